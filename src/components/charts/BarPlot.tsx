import { Line, RoundedRect, vec } from '@shopify/react-native-skia';
import { useTheme } from '@/src/hooks/common/useTheme';
import { GridLines } from './GridLines';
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

interface BarPlotProps extends PlotProps<BarSeries> {
  selected: number;
  /** With ticks there are no figures over the bars, so a band marks the selected slot. */
  ticks?: readonly number[];
}

export default function BarPlot({ selected, ticks, ...plot }: BarPlotProps) {
  const { colors } = useTheme();
  const { series, scale } = plot;
  const zero = scale.levelOf(0);
  const slots = series[0]?.values.length ?? 1;

  return (
    <Plot {...plot}>
      {(points, plotWidth) => (
        <>
          {ticks && (
            <>
              <RoundedRect
                x={(plotWidth * selected) / slots}
                y={0}
                width={plotWidth / slots}
                height={scale.height}
                r={6}
                color={colors.inset}
              />
              <GridLines
                levels={ticks.map(scale.levelOf)}
                width={plotWidth}
                color={colors.border}
              />
            </>
          )}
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
