import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GUTTER, RADIUS, TOUCH_SIZE } from '@/src/constants/theme';
import { haptics } from '@/src/hooks/common/haptics';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { Touchable } from '../common';

interface ChoiceGridProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** What a screen reader calls an option. */
  nameOf(option: Value): string;
  draw(option: Value, chosen: boolean): ReactNode;
  /** Column counts in order of preference. The first that leaves room for a thumb is used. */
  columns?: readonly number[];
}

/** Picks one of many small things, such as a day, an icon or a colour. */
export function ChoiceGrid<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  nameOf,
  draw,
  columns = [7, 6],
}: ChoiceGridProps<Value>) {
  const styles = useStyles();
  const fitting = Math.floor((useWindowDimensions().width - 2 * GUTTER) / TOUCH_SIZE);
  const count = columns.find((each) => each <= fitting) ?? fitting;
  // Rounded down, or the last cell of a row can wrap.
  const width = `${Math.floor(10_000 / count) / 100}%` as const;

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-label={nameOf(option)}
          aria-checked={option === value}
          onPress={() => {
            haptics.tick();
            onChange(option);
          }}
          style={[styles.cell, { width }, option === value && styles.chosen]}
        >
          {draw(option, option === value)}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center', borderRadius: RADIUS.control },
  chosen: { backgroundColor: colors.tint, boxShadow: `inset 0 0 0 2px ${colors.accent}` },
}));
