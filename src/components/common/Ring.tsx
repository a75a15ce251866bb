import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '@/src/hooks/common/useTheme';
import { clampFraction } from './ProgressBar';

const GAP = 2;

interface RingProps {
  size: number;
  thickness: number;
  /** One arc makes a round-capped progress ring; several make a donut. They run clockwise. */
  arcs: readonly { fraction: number; tint: string }[];
  track?: string;
  /** Drawn in the middle. */
  children?: ReactNode;
}

export function Ring({ size, thickness, arcs, track, children }: RingProps) {
  const { colors } = useTheme();
  const middle = size / 2;
  const circle = {
    cx: middle,
    cy: middle,
    r: middle - thickness / 2,
    strokeWidth: thickness,
    fill: 'none',
  };
  const around = 2 * Math.PI * circle.r;
  const lengths = arcs.map(({ fraction }) => clampFraction(fraction) * around);
  const alone = arcs.length <= 1;

  return (
    <View style={[styles.middle, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} style={styles.fromTop}>
          {alone && <Circle {...circle} stroke={track ?? colors.border} />}
          {lengths.map(
            (length, index) =>
              length > 0 && (
                <Circle
                  key={index}
                  {...circle}
                  stroke={arcs[index]?.tint}
                  strokeLinecap={alone ? 'round' : 'butt'}
                  strokeDasharray={[alone ? length : Math.max(length - GAP, length / 2), around]}
                  strokeDashoffset={-lengths.slice(0, index).reduce((sum, each) => sum + each, 0)}
                />
              ),
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
