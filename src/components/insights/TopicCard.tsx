import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Text, VStack } from '../common';

interface TopicCardProps {
  title: string;
  caption?: string | null;
  testID: string;
  children: ReactNode;
}

/** One topic of a report. */
export const TopicCard = ({ title, caption, testID, children }: TopicCardProps) => (
  <Card gap={4} testID={testID} style={styles.card}>
    <VStack style={styles.heading}>
      <Text role="heading" aria-level={2} variant="section">
        {title}
      </Text>
      {!!caption && (
        <Text variant="caption" color="quiet">
          {caption}
        </Text>
      )}
    </VStack>
    {children}
  </Card>
);

const styles = StyleSheet.create({ card: { paddingBottom: 10 }, heading: { marginBottom: 2 } });
