import { StyleSheet } from 'react-native';
import type { Hue } from '@/domain/ledger/category';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { VStack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  /** What to do next. */
  hint: string;
  action?: ButtonProps;
}

export const EmptyState = ({ icon, hue, title, hint, action }: EmptyStateProps) => (
  <VStack gap={16} align="center" style={styles.frame}>
    <IconTile icon={icon} hue={hue} size={64} />
    <VStack gap={4} style={styles.words}>
      <Text variant="section" align="center">
        {title}
      </Text>
      <Text variant="secondary" color="quiet" align="center">
        {hint}
      </Text>
    </VStack>
    {action && <Button variant="secondary" small {...action} />}
  </VStack>
);

const styles = StyleSheet.create({
  frame: { paddingVertical: 32, paddingHorizontal: 16 },
  words: { maxWidth: 300, width: '100%' },
});
