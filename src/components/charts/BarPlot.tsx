import { Line, RoundedRect, vec } from '@shopify/react-native-skia';
import { useTheme } from '@/src/hooks/common/useTheme';
import { Plot, type PlotProps } from './Plot';
import type { Values } from './scale';

const WIDEST_BAR = 24;
/** How much of a slot its bars may fill. */
const FILL = 0.7;

export interface BarSeries {
  values: Values;
  tint: string;
  /** For the bars that hang below zero. */
  negativeTint?: string;
}

export default function BarPlot({
  selected,
  ...plot
}: PlotProps<BarSeries> & { selected: number }) {
  const { colors } = useTheme();
  const { series, scale } = plot;
  const zero = scale.levelOf(0);

  return (
    <Plot {...plot}>
      {(points, plotWidth) => (
        <>
          <Line p1={vec(0, zero)} p2={vec(plotWidth, zero)} color={colors.border} strokeWidth={1} />
          {series.flatMap(({ values, tint, negativeTint = tint }, place) => {
            const width = Math.min(WIDEST_BAR, (FILL * plotWidth) / values.length / series.length);
            const shift = (place - series.length / 2) * width;
            return points[place]?.map(
              ({ x, y }, slot) =>
                typeof y === 'number' && (
                  <RoundedRect
                    key={`${place} ${slot}`}
                    x={x + shift + 0.5}
                    y={Math.min(y, zero)}
                    width={width - 1}
                    height={Math.abs(y - zero)}
                    r={4}
                    color={y > zero ? negativeTint : tint}
                    opacity={slot === selected ? 1 : 0.8}
                  />
                ),
            );
          })}
        </>
      )}
    </Plot>
  );
}
