import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MOST_SCALE, RADIUS, SHADOW } from '@/src/constants/theme';
import { haptics } from '@/src/hooks/common/haptics';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ONE_LINE_SCALE = 1.1;
/** A label this short stays whole beside a long name. */
const SHORT_LABEL = 8;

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
  const [styles, wraps] = [useStyles(), useLargeText()];
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, wraps && styles.wrapping]}
    >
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
            style={[styles.target, option.label.length > SHORT_LABEL && styles.givesWay]}
          >
            <View style={[styles.segment, wraps && styles.padded, chosen && styles.chosen]}>
              {option.leading}
              <Text
                variant="secondary"
                weight={chosen ? 'semibold' : 'medium'}
                color={chosen ? 'text' : 'quiet'}
                numberOfLines={1}
                maxFontSizeMultiplier={wraps ? MOST_SCALE.secondary : ONE_LINE_SCALE}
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
  wrapping: { flexWrap: 'wrap' },
  target: { flexGrow: 1, padding: 3 },
  givesWay: { flexShrink: 1 },
  padded: { paddingHorizontal: 6 },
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
