import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { PAINT } from '@/src/constants/togetherColors';
import { useScenery } from '@/src/hooks/couple/useScenery';
import { placed, Sparkle } from '../together/Motifs';

/** A present with a keyhole. */
export function GiftArt({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 128 128">
      <Circle cx={64} cy={64} r={64} fill={useScenery('rings').halo} />
      <G transform={placed({ x: 64, y: 68, turn: -6 })}>
        <Path
          d="M0-21C-8-44-28-34-18-25-13-21-6-21 0-21 6-21 13-21 18-25 28-34 8-44 0-21Z"
          fill="none"
          stroke={PAINT.goldDark}
          strokeWidth={5}
          strokeLinejoin="round"
        />
        <Rect x={-29} y={-10} width={58} height={44} rx={7} fill={PAINT.blue} />
        <Rect x={-34} y={-21} width={68} height={16} rx={5} fill={PAINT.blueLight} />
        <Rect x={-6} y={-21} width={12} height={55} fill={PAINT.gold} />
        <Circle cy={14} r={12} fill={PAINT.white} />
        <Path d="M-1.8 14.4a4 4 0 1 1 3.6 0L3 21H-3Z" fill={PAINT.face} />
      </G>
      <Sparkle x={103} y={34} />
      <Sparkle x={20} y={76} scale={0.7} />
      <Sparkle x={110} y={82} scale={0.5} />
    </Svg>
  );
}
