import { lazy } from 'react';
import { fromDecimal } from '@/domain/values/money';
import { useCompactMoney } from '@/src/hooks/charts/useCompactMoney';
import { PlotRow } from './ChartFrame';
import type { LineSeries } from './LinePlot';
import { extentOf, scaleOf, ticksFor } from './scale';

const LinePlot = lazy(() => import('./LinePlot'));
const MARGIN = 12;

interface LineChartProps {
  /** Amounts. The first series is shaded and marked; the rest are thin lines to compare it with. */
  series: readonly LineSeries[];
  currency: string;
  selected: number;
  height?: number;
  /** Keeps zero on the axis, for amounts that build up from it. */
  fromZero?: boolean;
}

/** Goes inside a ChartFrame. */
export function LineChart({ currency, height = 108, fromZero, ...plot }: LineChartProps) {
  const compact = useCompactMoney(currency);
  const ticks = ticksFor(
    extentOf(plot.series, ...(fromZero ? [0] : [])),
    fromDecimal('1', currency),
  );
  const scale = scaleOf([ticks[0], ticks[2]], height, MARGIN);
  return (
    <PlotRow
      height={height}
      axis={ticks.map((tick) => ({
        label: compact.amount(tick),
        at: scale.levelOf(tick),
      }))}
      plot={<LinePlot {...plot} scale={scale} ticks={ticks} />}
    />
  );
}
