import { Children } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import type { Spacing } from '@/src/constants/theme';
import { useLargeText } from '@/src/hooks/common/useLargeText';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the spare room of its parent. */
  grow?: boolean;
}

export const VStack = ({ gap, align, justify, grow, style, ...props }: StackProps) => (
  <View
    {...props}
    style={[{ gap, alignItems: align, justifyContent: justify }, grow && styles.grow, style]}
  />
);

export const HStack = ({ wrap, style, ...props }: StackProps & { wrap?: boolean }) => (
  <VStack gap={8} align="center" {...props} style={[styles.row, wrap && styles.wrap, style]} />
);

/** A row that gives each of its children a line of its own when the text is large. */
export function AdaptiveStack({ children, ...props }: StackProps) {
  if (!useLargeText()) return <HStack {...props}>{children}</HStack>;
  return (
    <VStack {...props} gap={8} align="stretch" justify="center">
      {Children.map(children, (child) => child && <HStack>{child}</HStack>)}
    </VStack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', rowGap: 0 },
  grow: { flex: 1 },
});
