import { Circle, DashPathEffect, Group, LinearGradient, vec } from '@shopify/react-native-skia';
import { Area, Line } from 'victory-native';
import { useTheme } from '@/src/hooks/common/useTheme';
import { GridLines } from './GridLines';
import { Plot, type PlotProps } from './Plot';
import type { Values } from './scale';

export interface LineSeries {
  values: Values;
  tint: string;
  dashed?: boolean;
}

interface LinePlotProps extends PlotProps<LineSeries> {
  ticks: readonly number[];
  selected: number;
}

export default function LinePlot({ ticks, selected, ...plot }: LinePlotProps) {
  // Context does not reach inside a Skia canvas.
  const { colors } = useTheme();
  const [main, ...others] = plot.series;
  const { levelOf } = plot.scale;
  const bottom = levelOf(Math.min(...ticks));
  if (!main) return null;

  return (
    <Plot {...plot}>
      {([points = [], ...otherPoints], width) => {
        const { x = 0, y } = points[selected] ?? {};
        return (
          <>
            <GridLines levels={ticks.map(levelOf)} width={width} color={colors.border} />
            <Area points={points} y0={bottom} curveType="monotoneX" opacity={0.22}>
              <LinearGradient
                start={vec(0, 0)}
                end={vec(0, bottom)}
                colors={[main.tint, colors.card]}
              />
            </Area>
            {others.map(({ tint, dashed }, index) => (
              <Line
                key={index}
                points={otherPoints[index] ?? []}
                curveType="monotoneX"
                color={tint}
                strokeWidth={1.5}
              >
                {dashed && <DashPathEffect intervals={[5, 5]} />}
              </Line>
            ))}
            <Line
              points={points}
              curveType="monotoneX"
              color={main.tint}
              strokeWidth={3}
              strokeCap="round"
            />
            {typeof y === 'number' && (
              <Group color={main.tint}>
                <Circle cx={x} cy={y} r={11} opacity={0.18} />
                <Circle cx={x} cy={y} r={6.5} />
                <Circle cx={x} cy={y} r={3.5} color={colors.card} />
              </Group>
            )}
          </>
        );
      }}
    </Plot>
  );
}
