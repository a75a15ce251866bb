import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { growthOf, type TrendPoint } from '@/domain/netWorth/worth';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useTheme } from '@/src/hooks/common/useTheme';
import { useToday } from '@/src/hooks/common/useToday';
import { BarChart } from '../charts/BarChart';
import { ChartFrame } from '../charts/ChartFrame';
import { LineChart } from '../charts/LineChart';
import { Badge, Card, HStack, Money, Segmented, Text, VStack } from '../common';

const PERIODS = ['half', 'year', 'all'] as const;
const MONTHS_IN = { half: 6, year: 12, all: Infinity };
/** A smaller fraction would show as 0%. */
const LEAST_GROWTH = 0.0005;

interface ChangeProps {
  point: TrendPoint;
  currency: string;
  current: boolean;
}

function ChangeBadge({ point, currency, current }: ChangeProps) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!point.change) return null;
  const direction = point.change > 0 ? 'up' : 'down';
  const growth = Math.abs(growthOf(point) ?? 0);
  const size =
    current && growth >= LEAST_GROWTH
      ? format.percent(growth, 1)
      : format.money(Math.abs(point.change), currency, { trim: true });
  const change = current ? t('netWorth.thisMonth', { change: size }) : size;
  return (
    <View accessible role="img" aria-label={t(`netWorth.${direction}`, { change })}>
      <Badge
        icon={`arrow-${direction}`}
        tone={direction === 'up' ? 'positive' : 'danger'}
        label={change}
      />
    </View>
  );
}

/** The headline figure follows the month that is touched in the chart. */
export function TrendCard({ trend, currency }: { trend: TrendPoint[]; currency: string }) {
  const { t } = useTranslation();
  const [format, today, { colors, hues }] = [useFormat(), useToday(), useTheme()];
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('half');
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
        <HStack justify="space-between" wrap style={{ minHeight: 24 }}>
          <Text variant="secondary" color="quiet">
            {current ? t('netWorth.title') : t('netWorth.inMonth', { month })}
          </Text>
          <ChangeBadge point={point} currency={currency} current={current} />
        </HStack>
        <Money amount={point.net} currency={currency} fits={15} smallDecimals />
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
            points.length > MONTHS_IN.year
              ? each.month
              : format.day(`${each.month}-01`, 'shortMonth'),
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
      {trend.length > MONTHS_IN.half && (
        <Segmented
          label={t('netWorth.period')}
          options={PERIODS.filter((value) => value !== 'year' || trend.length > MONTHS_IN.year).map(
            (value) => ({ value, label: t(`netWorth.periods.${value}`) }),
          )}
          value={period}
          onChange={setPeriod}
        />
      )}
    </Card>
  );
}
