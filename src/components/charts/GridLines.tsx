import { DashPathEffect, Line, vec } from '@shopify/react-native-skia';

interface GridLinesProps {
  /** Distances from the top. */
  levels: readonly number[];
  width: number;
  color: string;
}

export const GridLines = ({ levels, width, color }: GridLinesProps) =>
  levels.map((level) => (
    <Line key={level} p1={vec(0, level)} p2={vec(width, level)} color={color} strokeWidth={1}>
      <DashPathEffect intervals={[3, 4]} />
    </Line>
  ));
