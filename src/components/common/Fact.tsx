import { StyleSheet } from 'react-native';
import type { ColorName } from '@/src/constants/colors';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

interface FactProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** A label and its value, on one line unless the text is large. */
export function Fact({ label, value, color }: FactProps) {
  const beside = !useLargeText();
  const Frame = beside ? HStack : VStack;
  return (
    <Frame gap={beside ? 16 : 0} align={beside ? 'flex-start' : 'stretch'}>
      <Text variant="secondary" color="quiet">
        {label}
      </Text>
      <Text
        variant="secondary"
        weight="medium"
        color={color}
        align={beside ? 'right' : undefined}
        grow={beside}
        style={beside && styles.value}
      >
        {value}
      </Text>
    </Frame>
  );
}

// A long name leaves room for a long amount.
const styles = StyleSheet.create({ value: { minWidth: 128 } });
