import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, HStack, Icon, IconTile, Logo, Text, VStack } from '../common';

interface IntroductionProps {
  /** Whether entries go from a file into the app, or out to one. */
  direction: 'in' | 'out';
  title: string;
  hint: string;
  children?: ReactNode;
}

export const Introduction = ({ direction, title, hint, children }: IntroductionProps) => (
  <Card tinted feature gap={16} style={styles.card}>
    <HStack aria-hidden gap={12} justify="center" style={direction === 'out' && styles.reversed}>
      <IconTile icon="document-text" hue="green" size={64} />
      <Icon name="arrow-forward" color="accent" size={22} />
      <Logo size={64} />
    </HStack>
    <VStack gap={4}>
      <Text variant="section" align="center">
        {title}
      </Text>
      <Text variant="secondary" color="quiet" align="center">
        {hint}
      </Text>
    </VStack>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: 24 },
  reversed: { flexDirection: 'row-reverse' },
});
