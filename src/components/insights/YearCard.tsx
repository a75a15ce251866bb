import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { averageSpent, yearUpTo } from '@/domain/insights/comparison';
import type { Period } from '@/domain/insights/period';
import type { Ledger } from '@/domain/ledger/ledger';
import type { Amount } from '@/domain/values/money';
import { useBooks } from '@/src/hooks/budgets/useBudgetStanding';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useTheme } from '@/src/hooks/common/useTheme';
import { useOpenFigure } from '@/src/hooks/insights/useFigureLink';
import { useRangeName } from '@/src/hooks/insights/usePeriod';
import { BarChart } from '../charts/BarChart';
import { ChartFrame } from '../charts/ChartFrame';
import { Divider, VStack } from '../common';
import { FigureRow } from './FigureRow';
import { Swatch } from './Swatch';
import { TopicCard } from './TopicCard';

/** Income and spending over the twelve months that end with the period. */
export function YearCard({ ledger, period }: { ledger: Ledger; period: Period }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights' });
  const [format, { hues }, books] = [useFormat(), useTheme(), useBooks(ledger)];
  const [open, nameOf] = [useOpenFigure(), useRangeName()];
  const year = useMemo(() => yearUpTo(books, period.month), [books, period.month]);
  const [touch, setTouch] = useState<{ period: Period; slot: number }>();
  const selected = touch?.period === period ? touch.slot : year.length - 1;
  const shown = year[selected];
  const earns = year.some(({ income }) => income !== 0);
  if (!shown || (!earns && year.every(({ spent }) => spent === 0))) return null;

  const { currency } = ledger;
  const { range, income, spent } = shown;
  const money = (amount: Amount) => format.money(amount, currency);
  const average = averageSpent(period.running ? year.slice(0, -1) : year);
  const flows = [
    ...(earns ? [{ flow: 'income', key: 'income', tint: hues.green.solid } as const] : []),
    { flow: 'spending', key: 'spent', tint: hues.blue.solid } as const,
  ];

  return (
    <TopicCard
      testID="insights-year"
      title={t('year.title')}
      caption={average === null ? null : t('year.average', { amount: money(average) })}
    >
      <VStack gap={8} style={styles.chart}>
        <ChartFrame
          label={t('year.chart')}
          reading={t('year.reading', {
            month: nameOf(range),
            income: money(income),
            spent: money(spent),
          })}
          slots={year.map((each) => format.day(each.range.first, 'shortMonth'))}
          selected={selected}
          onSelect={(slot) => setTouch({ period, slot })}
        >
          <BarChart
            series={flows.map(({ key, tint }) => ({ values: year.map((each) => each[key]), tint }))}
            currency={currency}
            selected={selected}
            height={132}
            totals
          />
        </ChartFrame>
        <Divider />
      </VStack>
      <VStack>
        {flows.map(({ flow, key, tint }) => (
          <FigureRow
            key={flow}
            leading={<Swatch tint={tint} thickness={10} />}
            title={t(`flows.${flow}`)}
            detail={nameOf(range)}
            amount={shown[key]}
            currency={currency}
            onPress={() => open(ledger, { range, flow })}
          />
        ))}
      </VStack>
    </TopicCard>
  );
}

const styles = StyleSheet.create({ chart: { paddingTop: 6, paddingBottom: 4 } });
