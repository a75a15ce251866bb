import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { Picture } from '@/domain/couple/countdown';
import { PAINT } from '@/src/constants/togetherColors';
import { useScenery } from '@/src/hooks/couple/useScenery';
import { Heart, placed, Sparkle, type Spot } from '../together/Motifs';

const BAND = { fill: 'none', strokeWidth: 8 };
const THREAD = { fill: 'none', strokeWidth: 1.5, strokeLinecap: 'round', opacity: 0.5 } as const;

const Balloon = ({ fill, ...spot }: Spot & { fill: string }) => (
  <G transform={placed(spot)}>
    <Path d="M0-23C26-23 24 14 2 23L4 28H-4L-2 23C-24 14-26-23 0-23Z" fill={fill} />
    <Path d="M-11-6Q-10-14-3-16" {...THREAD} stroke={PAINT.white} strokeWidth={3} />
  </G>
);

const Cloud = (spot: Spot) => (
  <Path
    transform={placed(spot)}
    d="M-16 8a7 7 0 0 1 1-14 12 12 0 0 1 23-2 8 8 0 0 1 6 16Z"
    fill={PAINT.white}
  />
);

const DRAWINGS: Record<Picture, (ink: string) => ReactNode> = {
  rings: () => (
    <>
      <Circle cx={52} cy={76} r={27} stroke={PAINT.blue} {...BAND} />
      <Circle cx={88} cy={76} r={27} stroke={PAINT.pink} {...BAND} />
      <Path d="M52 49A27 27 0 0 1 79 76" stroke={PAINT.blue} {...BAND} />
      <Heart x={70} y={29} scale={0.95} />
      <Sparkle x={120} y={33} />
      <Sparkle x={109} y={23} scale={0.45} />
    </>
  ),
  balloons: (ink) => (
    <>
      <Path
        d="M53 81Q66 100 70 118M72 68Q69 95 70 118M91 85Q76 100 70 118q-5 6 1 12"
        {...THREAD}
        stroke={ink}
      />
      <Balloon fill={PAINT.blue} x={45} y={57} turn={-18} scale={0.92} />
      <Balloon fill={PAINT.pink} x={99} y={61} turn={18} scale={0.92} />
      <Balloon fill={PAINT.gold} x={72} y={40} />
      <Sparkle x={116} y={24} />
      <Sparkle x={32} y={98} scale={0.6} />
    </>
  ),
  plane: (ink) => (
    <>
      <Cloud x={44} y={30} scale={0.8} />
      <Cloud x={110} y={104} />
      <Path
        d="M14 100c22 14 44 2 34-7s-16 16 18-13"
        {...THREAD}
        stroke={ink}
        strokeDasharray="1 5"
      />
      <Path d="M124 28 72 62 76 84 88 70Z" fill={PAINT.pink} />
      <Path d="M124 28 52 52 72 62Z" fill={PAINT.blueLight} />
      <Path d="M124 28 81 67 104 80Z" fill={PAINT.blue} />
    </>
  ),
};

/** Fills the right-hand side of a countdown's card. */
export function CountdownArt({ picture }: { picture: Picture }) {
  const { halo, ink } = useScenery(picture);
  return (
    <Svg width="100%" height="100%" viewBox="0 0 140 128" preserveAspectRatio="xMaxYMid meet">
      <Circle cx={88} cy={66} r={86} fill={halo} />
      {DRAWINGS[picture](ink)}
    </Svg>
  );
}
