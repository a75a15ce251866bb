import { View } from 'react-native';
import { RADIUS, SHADOW } from '@/src/constants/theme';
import { haptics } from '@/src/hooks/common/haptics';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, for the thumb and for a screen reader. */
export function SwitchRow({ value, onChange, leading, ...row }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Row
      {...row}
      leading={!useLargeText() && leading}
      role="switch"
      aria-checked={value}
      onPress={() => {
        haptics.tick();
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  on: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: colors.card,
    boxShadow: SHADOW.low,
  },
}));
