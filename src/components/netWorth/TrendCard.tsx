import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TrendPoint } from '@/domain/netWorth/worth';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useTheme } from '@/src/hooks/common/useTheme';
import { useToday } from '@/src/hooks/common/useToday';
import { BarChart } from '../charts/BarChart';
import { ChartFrame } from '../charts/ChartFrame';
import { LineChart } from '../charts/LineChart';
import { Card, Chip, HStack, Money, OptionSheet, Text, VStack } from '../common';
import { ChangeBadge } from './ChangeBadge';

const PERIODS = ['half', 'year', 'all'] as const;
type Period = (typeof PERIODS)[number];
const MONTHS_IN: Record<Period, number> = { half: 6, year: 12, all: Infinity };

function PeriodChip(choice: { value: Period; onChange(period: Period): void }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [title, label] = [t('netWorth.period'), t(`netWorth.periods.${choice.value}`)];
  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        menu
        quiet
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          {...choice}
          title={title}
          options={PERIODS.map((value) => ({ value, title: t(`netWorth.periods.${value}`) }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** The headline figure follows the month that is touched in the chart. */
export function TrendCard({ trend, currency }: { trend: TrendPoint[]; currency: string }) {
  const { t } = useTranslation();
  const [format, today, { colors, hues }] = [useFormat(), useToday(), useTheme()];
  const [period, setPeriod] = useState<Period>('half');
  const [touchedMonth, setTouchedMonth] = useState<string>();
  const points = trend.slice(-MONTHS_IN[period]);
  const point = points.find(({ month }) => month === touchedMonth) ?? points.at(-1);
  if (!point) return null;

  const current = point === points.at(-1);
  const month = format.month(point.month, today);
  const chart = { currency, selected: points.indexOf(point) };

  return (
    <Card gap={8} testID="net-worth">
      <VStack>
        <HStack justify="space-between" wrap style={styles.heading}>
          <Text variant="secondary" color="quiet">
            {current ? t('netWorth.title') : t('netWorth.inMonth', { month })}
          </Text>
          <ChangeBadge point={point} currency={currency} current={current} />
        </HStack>
        <HStack justify="space-between" wrap>
          <Money amount={point.net} currency={currency} fits={15} smallDecimals />
          {trend.length > MONTHS_IN.half && <PeriodChip value={period} onChange={setPeriod} />}
        </HStack>
      </VStack>
      {points.length === 1 ? (
        <Text variant="caption" color="quiet">
          {t('netWorth.firstMonth')}
        </Text>
      ) : (
        <ChartFrame
          label={t('netWorth.chart')}
          reading={t('netWorth.reading', { month, amount: format.money(point.net, currency) })}
          slots={points.map((each) =>
            format.day(
              `${each.month}-01`,
              points.length > MONTHS_IN.year ? 'shortMonthAndYear' : 'shortMonth',
            ),
          )}
          selected={chart.selected}
          onSelect={(slot) => setTouchedMonth(points[slot]?.month)}
        >
          <LineChart
            {...chart}
            series={[{ values: points.map(({ net }) => net), tint: colors.accent }]}
          />
          <Text variant="caption" weight="semibold">
            {t('netWorth.monthlyChange')}
          </Text>
          <BarChart
            {...chart}
            series={[
              {
                values: points.map(({ change }) => change),
                tint: colors.accent,
                negativeTint: hues.coral.solid,
              },
            ]}
          />
        </ChartFrame>
      )}
    </Card>
  );
}

// As tall with no badge as with one, so that the chart stays still under a finger.
const styles = StyleSheet.create({ heading: { minHeight: 24 } });
