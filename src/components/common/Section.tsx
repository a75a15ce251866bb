import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '@/src/constants/theme';
import { Button, type ButtonProps } from './Button';
import { HStack } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: ButtonProps;
  children: ReactNode;
}

export const Section = ({ title, action, children }: SectionProps) => (
  <View>
    <HStack style={styles.heading}>
      <Text role="heading" aria-level={2} variant="section" grow>
        {title}
      </Text>
      {action && <Button variant="link" small {...action} />}
    </HStack>
    <View style={styles.body}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_SIZE, marginTop: -8 },
  body: { gap: 12 },
});
