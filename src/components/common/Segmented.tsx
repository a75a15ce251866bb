import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SHADOW } from '@/src/constants/theme';
import { haptics } from '@/src/hooks/common/haptics';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> {
  /** Read out by screen readers. */
  label: string;
  options: readonly { value: Value; label: string; leading?: ReactNode }[];
  value: Value;
  /** Also called when the chosen segment is tapped again. */
  onChange(value: NoInfer<Value>): void;
  /** The segments switch what the screen shows. */
  tabs?: boolean;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  tabs,
}: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(tabs
              ? { role: 'tab', 'aria-selected': chosen }
              : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => {
              haptics.tick();
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              {option.leading}
              <Text
                variant="secondary"
                weight={chosen ? 'semibold' : 'medium'}
                color={chosen ? 'text' : 'quiet'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
    boxShadow: `inset 0 0 0 1px ${colors.border}`,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 2,
    borderRadius: RADIUS.control - 3,
  },
  chosen: { backgroundColor: colors.raised, boxShadow: SHADOW.low },
}));
