import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Comparison } from '@/domain/insights/comparison';
import type { Period } from '@/domain/insights/period';
import type { Ledger } from '@/domain/ledger/ledger';
import { dayOfMonth, daysBetween, isWithin, type Day } from '@/domain/values/day';
import type { Amount } from '@/domain/values/money';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useTheme } from '@/src/hooks/common/useTheme';
import { directionOf } from '@/src/hooks/insights/useComparison';
import { useOpenFigure } from '@/src/hooks/insights/useFigureLink';
import { usePace } from '@/src/hooks/insights/usePace';
import { useRangeName } from '@/src/hooks/insights/usePeriod';
import { ChartFrame } from '../charts/ChartFrame';
import { LineChart } from '../charts/LineChart';
import { Card, Divider, HStack, Icon, Money, Text, Touchable, VStack } from '../common';
import { ChangeBadge } from './ChangeMark';
import { FigureRow } from './FigureRow';
import { Swatch } from './Swatch';

export interface ComparedMonth {
  ledger: Ledger;
  period: Period;
  comparison: Comparison;
}

/** Spending against last month and the budget's pace. Its figures follow the day that is touched. */
export function SpendingCard({ ledger, period, comparison }: ComparedMonth) {
  const { t } = useTranslation();
  const [format, { colors, hues }, nameOf] = [useFormat(), useTheme(), useRangeName(period)];
  const [router, open, { totals, pace }] = [useRouter(), useOpenFigure(), usePace(ledger, period)];
  const [touched, setTouched] = useState<Day>();
  const { month, range, elapsed } = period;
  const day = touched && isWithin(touched, elapsed) ? touched : elapsed.last;
  const selected = daysBetween(range.first, day);
  const [soFar, paced] = [totals[selected], pace?.[selected]];
  if (!soFar) return null;

  const { currency } = ledger;
  const whole = day === elapsed.last;
  const headline = whole ? { range, spent: comparison.spent } : soFar;
  const before = comparison.change && soFar.before;
  const money = (amount: Amount) => format.money(amount, currency);
  const verdict = (against: 'before' | 'gap', by: Amount) =>
    t(`insights.spending.${against}.${directionOf(by)}`, { size: money(Math.abs(by)) });
  const ownLine = {
    values: totals.map((each) => (each.range.last <= elapsed.last ? each.spent : null)),
    tint: colors.accent,
  };
  const beforeLine = { values: totals.map((each) => each.before.spent), tint: colors.outline };
  const paceLine = { values: pace ?? [], tint: hues.amber.solid, dashed: true };

  return (
    <Card feature gap={8} testID="insights-spending" style={styles.card}>
      <Touchable testID="insights-spent" onPress={() => open(ledger, { range: headline.range })}>
        <HStack justify="space-between" wrap style={styles.label}>
          <Text variant="secondary" color="quiet">
            {whole && ledger.monthStartDay === 1
              ? t('home.spentIn', { month: nameOf(range) })
              : t('home.spentDuring', { range: nameOf(headline.range) })}
          </Text>
          {before && (
            <ChangeBadge
              change={{ by: soFar.spent - before.spent, from: before.spent }}
              currency={currency}
            />
          )}
        </HStack>
        <HStack gap={4}>
          <Money amount={headline.spent} currency={currency} fits={13} smallDecimals />
          <Icon name="chevron-forward" size={16} color="quiet" />
        </HStack>
      </Touchable>
      <ChartFrame
        label={t('insights.spending.chart')}
        reading={t('insights.spending.reading', {
          range: nameOf(soFar.range),
          amount: money(soFar.spent),
        })}
        slots={totals.map((each) => String(dayOfMonth(each.range.last)))}
        selected={selected}
        onSelect={(slot) => setTouched(totals[slot]?.range.last)}
      >
        <LineChart
          series={[ownLine, ...(before ? [beforeLine] : []), ...(pace ? [paceLine] : [])]}
          currency={currency}
          selected={selected}
          height={148}
          fromZero
        />
      </ChartFrame>
      {(before || pace) && <Divider />}
      <VStack>
        {before && (
          <FigureRow
            leading={<Swatch {...beforeLine} />}
            title={nameOf(before.range)}
            detail={verdict('before', soFar.spent - before.spent)}
            amount={before.spent}
            currency={currency}
            onPress={() => open(ledger, { range: before.range })}
          />
        )}
        {paced !== undefined && (
          <FigureRow
            leading={<Swatch {...paceLine} />}
            title={t(day === range.last ? 'insights.spending.budget' : 'insights.spending.pace')}
            detail={verdict('gap', soFar.spent - paced)}
            amount={paced}
            currency={currency}
            onPress={() =>
              router.dismissTo({
                pathname: '/plan',
                params: { section: 'budgets', ledger: ledger.id, month },
              })
            }
          />
        )}
        {comparison.datedAhead !== 0 && (
          <Text variant="caption" color="quiet" style={styles.note}>
            {t('insights.spending.datedAhead', { amount: money(comparison.datedAhead) })}
          </Text>
        )}
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 8 },
  label: { minHeight: 24 },
  note: { paddingVertical: 6 },
});
