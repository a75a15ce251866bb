import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { slicesOf, type CategorySpending } from '@/domain/insights/slices';
import type { Amount } from '@/domain/values/money';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { useTheme } from '@/src/hooks/common/useTheme';
import { Card, HStack, Money, Ring, Text, VStack } from '../common';

const MOST_SLICES = 6;

interface DonutPanelProps {
  /** The month's. */
  name: string;
  spent: Amount;
  categories: readonly CategorySpending[];
  currency: string;
  /** Goes under the ring. */
  children: ReactNode;
}

/** A month's spending by category. It is drawn without Skia, since Home shows it. */
export function DonutPanel({ name, spent, categories, currency, children }: DonutPanelProps) {
  const { t } = useTranslation();
  const [{ hues }, format] = [useTheme(), useFormat()];
  const slices = slicesOf(categories, MOST_SLICES, t('home.everythingElse'));

  return (
    <Card tinted style={styles.card}>
      <View style={styles.picture}>
        <Ring
          size={120}
          thickness={14}
          arcs={slices.map(({ fraction, hue }) => ({ fraction, tint: hues[hue].solid }))}
        >
          <Text
            variant="caption"
            color="quiet"
            align="center"
            maxFontSizeMultiplier={1}
            style={styles.period}
          >
            {name}
          </Text>
          <Money
            amount={spent}
            currency={currency}
            variant="secondary"
            weight="bold"
            fits={10}
            maxFontSizeMultiplier={1}
          />
        </Ring>
        <VStack gap={4} style={[styles.legend, useLargeText() && styles.underRing]}>
          {slices.map((slice, index) => (
            <HStack key={index} accessible>
              <View style={[styles.dot, { backgroundColor: hues[slice.hue].solid }]} />
              <Text variant="caption" weight="medium" numberOfLines={1} grow>
                {slice.label}
              </Text>
              <Text variant="caption" weight="semibold" figures>
                {format.money(slice.spent, currency)}
              </Text>
            </HStack>
          ))}
        </VStack>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  picture: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: 12,
    columnGap: 20,
  },
  period: { maxWidth: 80 },
  legend: { flexGrow: 1, flexBasis: 160 },
  underRing: { flexBasis: '100%' },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
