import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { RADIUS } from '@/src/constants/theme';
import { PAINT } from '@/src/constants/togetherColors';
import { useScenery } from '@/src/hooks/couple/useScenery';
import { Heart, placed, Sparkle, type Spot } from './Motifs';

const LINE = { fill: 'none', strokeLinecap: 'round' } as const;

const Purse = ({ cloth, ...spot }: Spot & { cloth: 'blue' | 'pink' }) => (
  <G transform={placed(spot)}>
    <Circle cx={-5} cy={-39} r={5.5} fill={PAINT.goldDark} />
    <Circle cx={5} cy={-39} r={5.5} fill={PAINT.gold} />
    <Path
      d="M-29-29H29C38-17 46-2 46 12 46 31 30 37 0 37S-46 31-46 12C-46-2-38-17-29-29Z"
      fill={PAINT[cloth]}
    />
    <Rect x={-33} y={-35} width={66} height={10} rx={5} fill={PAINT.gold} />
    <Path d="M-29-14Q-34-6-36 2" stroke={PAINT[`${cloth}Light`]} strokeWidth={3} {...LINE} />
    <Path
      d="M-19 4q5-6 10 0M9 4q5-6 10 0M-6 13q6 7 12 0"
      stroke={PAINT.face}
      strokeWidth={2.5}
      {...LINE}
    />
    {[-24, 24].map((cx) => (
      <Ellipse key={cx} cx={cx} cy={13} rx={5.5} ry={3.5} fill={PAINT[`${cloth}Light`]} />
    ))}
  </G>
);

/** Two purses leaning on each other. */
export function PursesArt() {
  const { ground, halo, ink } = useScenery('rings');
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: ground }]}>
      <Svg width="100%" height="100%" viewBox="0 0 250 150" preserveAspectRatio="xMidYMax meet">
        <Circle cx={125} cy={132} r={120} fill={halo} />
        <Ellipse cx={125} cy={134} rx={88} ry={5} fill={ink} opacity={0.12} />
        <Purse cloth="blue" x={81} y={96} turn={7} />
        <Purse cloth="pink" x={169} y={96} turn={-7} />
        <Heart x={125} y={38} scale={1.4} />
        <Heart x={149} y={26} scale={0.5} turn={20} />
        <Sparkle x={42} y={52} />
        <Sparkle x={57} y={35} scale={0.5} />
        <Sparkle x={212} y={56} scale={0.8} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 156, borderRadius: RADIUS.card, overflow: 'hidden' },
});
