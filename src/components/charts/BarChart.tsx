import { lazy } from 'react';
import { useCompactMoney } from '@/src/hooks/charts/useCompactMoney';
import type { BarSeries } from './BarPlot';
import { LABEL_HEIGHT, PlotRow, SlotLabel } from './ChartFrame';
import { extentOf, scaleOf } from './scale';

const BarPlot = lazy(() => import('./BarPlot'));
const MARGIN = LABEL_HEIGHT + 2;
const MOST_FIGURES = 6;

interface BarChartProps {
  /** Amounts. One series shows its figures above its bars; several stand side by side. */
  series: readonly BarSeries[];
  currency: string;
  selected: number;
  height?: number;
}

/** Goes inside a ChartFrame. */
export function BarChart({ currency, height = 68, ...plot }: BarChartProps) {
  const compact = useCompactMoney(currency);
  const { series, selected } = plot;
  const [low, high] = extentOf(series, 0);
  const scale = scaleOf([low, low === high ? 1 : high], height, MARGIN, LABEL_HEIGHT / 2);
  const figures = series.length === 1 ? series[0]?.values : undefined;

  return (
    <PlotRow
      height={height}
      axis={(figures || high === 0 ? [0] : [0, high]).map((tick) => ({
        label: compact.amount(tick),
        at: scale.levelOf(tick),
      }))}
      plot={<BarPlot {...plot} scale={scale} />}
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
