import Svg, { Line } from 'react-native-svg';
import { VStack } from '../common';

const SIZE = 16;

interface SwatchProps {
  tint: string;
  thickness?: number;
  dashed?: boolean;
}

/** The key to one series of a chart. */
export const Swatch = ({ tint, thickness = 2.5, dashed }: SwatchProps) => (
  <VStack aria-hidden>
    <Svg width={SIZE} height={SIZE}>
      <Line
        x1={thickness / 2}
        x2={SIZE - thickness / 2}
        y1={SIZE / 2}
        y2={SIZE / 2}
        stroke={tint}
        strokeWidth={thickness}
        strokeLinecap="round"
        strokeDasharray={dashed ? [4, 5.5] : undefined}
      />
    </Svg>
  </VStack>
);
