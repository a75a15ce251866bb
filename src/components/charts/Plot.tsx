import type { ReactNode } from 'react';
import { CartesianChart, type PointsArray } from 'victory-native';
import type { Scale, Values } from './scale';

export interface PlotProps<Series> {
  series: readonly Series[];
  scale: Scale;
}

interface CanvasProps extends PlotProps<{ values: Values }> {
  /** Gets one list of points for each series. */
  children(points: PointsArray[], width: number): ReactNode;
}

const NO_AXIS = { lineWidth: 0, tickCount: 0, labelOffset: 0 };

/**
 * A canvas on which each value stands in the middle of an equal slot. Victory rounds a domain
 * outwards, away from the labels beside it, so it is given fractions of the height.
 */
export function Plot({ series, scale: { height, levelOf }, children }: CanvasProps) {
  const slots = Math.max(...series.map(({ values }) => values.length));
  const keys = series.map((_, index) => `y${index}`);
  const fractionOf = (value: number | null = null) =>
    value === null ? null : 1 - levelOf(value) / height;
  const data = Array.from({ length: slots }, (_, slot): Record<string, number> => ({
    slot,
    ...Object.fromEntries(
      series.map(({ values }, index) => [keys[index], fractionOf(values[slot])]),
    ),
  }));

  return (
    <CartesianChart
      data={data}
      xKey="slot"
      yKeys={keys}
      domain={{ x: [-0.5, slots - 0.5], y: [0, 1] }}
      xAxis={NO_AXIS}
      yAxis={[NO_AXIS]}
    >
      {({ points, chartBounds }) =>
        children(
          keys.map((key) => points[key] ?? []),
          chartBounds.right,
        )
      }
    </CartesianChart>
  );
}
