import { StyleSheet } from 'react-native';
import { VStack } from './Stack';
import { Text } from './Text';

/** Heads a screen that asks for one thing. */
export const Question = ({ title, hint }: { title: string; hint: string }) => (
  <VStack gap={8} style={styles.frame}>
    <Text role="heading" variant="question" align="center">
      {title}
    </Text>
    <Text variant="secondary" color="quiet" align="center">
      {hint}
    </Text>
  </VStack>
);

const styles = StyleSheet.create({
  frame: { paddingTop: 24, paddingBottom: 16, paddingHorizontal: 16 },
});
