import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Amount } from '@/domain/values/money';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import {
  AdaptiveStack,
  HStack,
  Icon,
  Money,
  ProgressBar,
  Text,
  Touchable,
  VStack,
} from '../common';

interface FigureRowProps {
  leading: ReactNode;
  title: string;
  amount: Amount;
  currency: string;
  bar?: { fraction: number; tint: string };
  detail?: string | null;
  /** Goes under the amount. */
  aside?: ReactNode;
  onPress(): void;
}

/** An amount that opens what is behind it. */
export const FigureRow = ({
  leading,
  title,
  bar,
  detail,
  aside,
  onPress,
  ...money
}: FigureRowProps) => (
  <Touchable testID="figure-row" onPress={onPress}>
    <HStack gap={12} style={styles.row}>
      {leading}
      <VStack gap={bar ? 4 : 0} grow>
        <AdaptiveStack>
          <Text weight="medium" numberOfLines={2} grow style={styles.words}>
            {title}
          </Text>
          <Money {...money} variant="body" weight="semibold" figures />
        </AdaptiveStack>
        {bar && <ProgressBar {...bar} height={6} />}
        {(!!detail || aside) && (
          <HStack justify="space-between" wrap>
            <Text variant="caption" color="quiet" style={styles.words}>
              {detail}
            </Text>
            {aside}
          </HStack>
        )}
      </VStack>
      {!useLargeText() && (
        <VStack style={styles.chevron}>
          <Icon name="chevron-forward" size={14} color="quiet" />
        </VStack>
      )}
    </HStack>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  words: { minWidth: 0 },
  chevron: { marginLeft: -6, marginRight: -4 },
});
