import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/common/useTheme';

export const clampFraction = (fraction: number): number => Math.min(1, Math.max(0, fraction || 0));

interface ProgressBarProps {
  fraction: number;
  tint?: string;
  track?: string;
  height?: number;
}

/** Decoration: the figures that it pictures belong in text beside it. */
export function ProgressBar({ fraction, tint, track, height = 8 }: ProgressBarProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.round, { height, backgroundColor: track ?? colors.inset }]}>
      <View
        style={[
          styles.round,
          {
            height,
            width: `${clampFraction(fraction) * 100}%`,
            backgroundColor: tint ?? colors.accent,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ round: { borderRadius: RADIUS.round, overflow: 'hidden' } });
