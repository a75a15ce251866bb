import { lazy } from 'react';
import { fromDecimal } from '@/domain/values/money';
import { useCompactMoney } from '@/src/hooks/charts/useCompactMoney';
import type { BarSeries } from './BarPlot';
import { LABEL_HEIGHT, PlotRow, SlotLabel } from './ChartFrame';
import { extentOf, scaleOf, ticksFor } from './scale';

const BarPlot = lazy(() => import('./BarPlot'));
const MARGIN = LABEL_HEIGHT + 2;
const MOST_FIGURES = 6;

interface BarChartProps {
  /** Amounts. Several series stand side by side. */
  series: readonly BarSeries[];
  /** They are read off an axis. Otherwise they are changes, written above their bars. */
  totals?: boolean;
  currency: string;
  selected: number;
  height?: number;
}

/** Goes inside a ChartFrame. */
export function BarChart({ currency, height = 68, totals, ...plot }: BarChartProps) {
  const compact = useCompactMoney(currency);
  const { series, selected } = plot;
  const [low, high] = extentOf(series, 0);
  const ticks = totals ? ticksFor([low, high], fromDecimal('1', currency)) : undefined;
  const scale = ticks
    ? scaleOf([ticks[0], ticks[2]], height, LABEL_HEIGHT / 2)
    : scaleOf([low, low === high ? 1 : high], height, MARGIN, LABEL_HEIGHT / 2);
  const figures = totals ? undefined : series[0]?.values;

  return (
    <PlotRow
      height={height}
      axis={(ticks ?? [0]).map((tick) => ({
        label: compact.amount(tick),
        at: scale.levelOf(tick),
      }))}
      plot={<BarPlot {...plot} scale={scale} ticks={ticks} />}
    >
      {figures?.map(
        (value, slot) =>
          value !== null &&
          (figures.length <= MOST_FIGURES || slot === selected) && (
            <SlotLabel
              key={slot}
              slot={slot}
              slots={figures.length}
              top={scale.levelOf(Math.max(0, value)) - MARGIN}
              strong={slot === selected}
            >
              {compact.change(value)}
            </SlotLabel>
          ),
      )}
    </PlotRow>
  );
}
