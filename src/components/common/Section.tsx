import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
    <HStack wrap justify="space-between" style={styles.heading}>
      <Text role="heading" aria-level={2} variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" small {...action} />}
    </HStack>
    <View style={styles.body}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  heading: { marginTop: -8 },
  title: { paddingVertical: 10 },
  body: { gap: 12 },
});
