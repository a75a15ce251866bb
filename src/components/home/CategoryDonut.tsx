import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Hue } from '@/domain/ledger/category';
import type { Ledger } from '@/domain/ledger/ledger';
import { sumOf, type Amount } from '@/domain/values/money';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useTheme } from '@/src/hooks/common/useTheme';
import { useCategories } from '@/src/hooks/ledger/useCategories';
import { useBudgetMonth, useTotals } from '@/src/hooks/ledger/useTotals';
import { Card, HStack, Money, Ring, Text, VStack } from '../common';

const MOST_SLICES = 6;

interface Slice {
  name: string;
  hue: Hue;
  amount: Amount;
}

export function CategoryDonut({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const [{ hues }, format, categories] = [useTheme(), useFormat(), useCategories(ledger)];
  const month = useBudgetMonth(ledger);
  const { spent, spentByCategory } = useTotals(ledger, month.range);

  const slices = categories.list
    .map(({ id, name, hue }): Slice => ({ name, hue, amount: spentByCategory.get(id) ?? 0 }))
    .filter(({ amount }) => amount !== 0)
    .sort((a, b) => b.amount - a.amount);
  if (slices.length > MOST_SLICES) {
    const amount = sumOf(slices.splice(MOST_SLICES - 1), (slice) => slice.amount);
    slices.push({ name: t('home.everythingElse'), hue: 'slate', amount });
  }
  // A category whose refunds outweigh its spending is listed, and has no arc.
  const drawn = sumOf(slices, ({ amount }) => Math.max(0, amount));
  if (drawn === 0) return null;

  return (
    <Card tinted style={styles.card}>
      <Ring
        size={120}
        thickness={14}
        arcs={slices.map(({ amount, hue }) => ({
          fraction: amount / drawn,
          tint: hues[hue].solid,
        }))}
      >
        <Text variant="caption" color="quiet" align="center" style={styles.period}>
          {month.name}
        </Text>
        <Money
          amount={spent}
          currency={ledger.currency}
          variant="secondary"
          weight="bold"
          fits={10}
          maxFontSizeMultiplier={1}
        />
      </Ring>
      <VStack gap={4} style={styles.legend}>
        {slices.map(({ name, hue, amount }, index) => (
          <HStack key={index} accessible>
            <View style={[styles.dot, { backgroundColor: hues[hue].solid }]} />
            <Text variant="caption" weight="medium" numberOfLines={1} grow>
              {name}
            </Text>
            <Text variant="caption" weight="semibold" figures>
              {format.money(amount, ledger.currency)}
            </Text>
          </HStack>
        ))}
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 20,
    paddingVertical: 12,
  },
  period: { maxWidth: 80 },
  legend: { flexGrow: 1, flexBasis: 160 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
