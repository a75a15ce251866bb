import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Amount } from '@/domain/values/money';
import { Card, HStack, Money, Text } from '../common';

interface FigureProps {
  label: string;
  amount: Amount;
  currency: string;
  leading?: ReactNode;
}

/** A small tile with one labelled amount. Two of them share a row. */
export const Figure = ({ label, leading, ...money }: FigureProps) => (
  <Card tinted gap={2} accessible testID="figure" style={styles.tile}>
    <HStack>
      {leading}
      <Text variant="secondary" color="quiet" numberOfLines={2}>
        {label}
      </Text>
    </HStack>
    <Money {...money} variant="section" weight="bold" fits={10} />
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    paddingVertical: 10,
    paddingRight: 8,
  },
});
