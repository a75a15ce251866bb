import { useCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addDays,
  addMonths,
  dayOfMonth,
  isDay,
  monthOf,
  toLocalDate,
  type Day,
  type Month,
} from '@/domain/values/day';
import { chunk } from '@/domain/values/lists';
import { CONFINED_SCALE, RADIUS, TOUCH_SIZE } from '@/src/constants/theme';
import { useFormat } from '@/src/hooks/common/useFormat';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { useToday } from '@/src/hooks/common/useToday';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Always six, so that the arrows stay under the thumb. Sunday is weekday 1. */
function weeksAround(month: Month, firstWeekday: number): Day[][] {
  const first = `${month}-01`;
  const daysBefore = (toLocalDate(first).getDay() + 8 - firstWeekday) % 7;
  const days = Array.from({ length: 6 * 7 }, (_, index) => addDays(first, index - daysBefore));
  return chunk(days, 7);
}

export interface CalendarProps {
  value: Day | null;
  earliest?: Day;
  onChange(day: Day): void;
}

/** It works in calendar days alone: pickers that convert between time zones go wrong on Hermes. */
export function Calendar({ value, earliest = '', onChange }: CalendarProps) {
  const { t } = useTranslation();
  const [styles, format, today] = [useStyles(), useFormat(), useToday()];
  const [month, setMonth] = useState(monthOf(value ?? (earliest > today ? earliest : today)));
  const weeks = weeksAround(month, useCalendars()[0].firstWeekday ?? 1);

  const arrow = (icon: IconName, label: string, months: number) => (
    <IconButton
      icon={icon}
      label={label}
      plain
      onPress={() => setMonth(addMonths(month, months))}
    />
  );

  function cell(day: Day) {
    if (monthOf(day) !== month) return <VStack key={day} style={styles.cell} />;
    const [chosen, isToday] = [day === value, day === today];
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={chosen}
        aria-label={format.day(day, 'weekday')}
        disabled={day < earliest || !isDay(day)}
        onPress={() => onChange(day)}
        style={[styles.cell, chosen && styles.chosen]}
      >
        <Text
          weight={chosen || isToday ? 'semibold' : 'regular'}
          color={chosen ? 'onAccent' : isToday ? 'accent' : 'text'}
          maxFontSizeMultiplier={CONFINED_SCALE}
        >
          {dayOfMonth(day)}
        </Text>
      </Touchable>
    );
  }

  return (
    <VStack style={styles.frame}>
      <HStack gap={0}>
        {arrow('play-back-outline', t('common.previous.year'), -12)}
        {arrow('chevron-back', t('common.previous.month'), -1)}
        <Text
          accessibilityLiveRegion="polite"
          weight="semibold"
          align="center"
          grow
          maxFontSizeMultiplier={CONFINED_SCALE}
        >
          {format.day(`${month}-01`, 'monthAndYear')}
        </Text>
        {arrow('chevron-forward', t('common.next.month'), 1)}
        {arrow('play-forward-outline', t('common.next.year'), 12)}
      </HStack>
      <HStack aria-hidden gap={0} style={styles.weekdays}>
        {weeks[0]?.map((day) => (
          <Text
            key={day}
            variant="caption"
            color="quiet"
            align="center"
            grow
            numberOfLines={1}
            maxFontSizeMultiplier={CONFINED_SCALE}
          >
            {format.day(day, 'shortWeekday')}
          </Text>
        ))}
      </HStack>
      {weeks.map((week) => (
        <HStack key={week[0]} testID="week" gap={0}>
          {week.map(cell)}
        </HStack>
      ))}
    </VStack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // Seven full touch areas need more than a small phone has inside its margins.
  frame: { marginHorizontal: -12 },
  weekdays: { paddingVertical: 6 },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    borderRadius: RADIUS.control,
  },
  chosen: { backgroundColor: colors.accent },
}));
