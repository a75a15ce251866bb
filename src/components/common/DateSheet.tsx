import { useCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import DatePicker, { type DateType } from 'react-native-ui-datepicker';
import { addDays, fromLocalDate, isDay, toLocalDate, type Day } from '@/domain/values/day';
import { FONTS, RADIUS, TOUCH_SIZE, TYPE } from '@/src/constants/theme';
import { useDayName, useFormat } from '@/src/hooks/common/useFormat';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { useToday } from '@/src/hooks/common/useToday';
import { Button } from './Button';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { HStack } from './Stack';

const ARROWS = {
  IconPrev: <Icon name="chevron-back" />,
  IconNext: <Icon name="chevron-forward" />,
};

interface DateSheetProps {
  title: string;
  value: Day | null;
  earliest?: Day;
  onChange(day: Day): void;
  /** Offered for a date that is optional. */
  onClear?(): void;
  onClose(): void;
}

export function DateSheet({ title, value, earliest, onChange, onClear, onClose }: DateSheetProps) {
  const { t } = useTranslation();
  const [today, dayName, { locale }] = [useToday(), useDayName(), useFormat()];
  const [{ firstWeekday }] = useCalendars();
  const choose = (day: Day) => {
    if (!isDay(day)) return;
    onClose();
    onChange(day);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <HStack>
        {[today, addDays(today, -1)]
          .filter((day) => !earliest || day >= earliest)
          .map((day) => (
            <Chip
              key={day}
              label={dayName(day)}
              selected={day === value}
              onPress={() => choose(day)}
            />
          ))}
      </HStack>
      <DatePicker
        mode="single"
        date={value ? toLocalDate(value) : undefined}
        minDate={earliest}
        onChange={({ date }: { date: DateType }) =>
          date instanceof Date && choose(fromLocalDate(date))
        }
        locale={locale.split('-')[0]}
        firstDayOfWeek={(firstWeekday ?? 1) - 1}
        components={ARROWS}
        styles={useStyles()}
      />
      {onClear && (
        <Button
          label={t('common.noDate')}
          variant="neutral"
          onPress={() => {
            onClose();
            onClear();
          }}
        />
      )}
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => {
  const label = { ...TYPE.body, color: colors.text };
  const heading = { ...label, fontFamily: FONTS.semibold };
  const chosen = { backgroundColor: colors.accent, borderRadius: RADIUS.control };
  const chosenLabel = { ...heading, color: colors.onAccent };
  const button = {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return {
    day_label: label,
    month_label: label,
    year_label: label,
    weekday_label: { ...TYPE.caption, color: colors.quiet },
    month_selector: button,
    year_selector: button,
    month_selector_label: heading,
    year_selector_label: heading,
    button_prev: button,
    button_next: button,
    today_label: { ...heading, color: colors.accent },
    disabled: { opacity: 0.35 },
    selected: chosen,
    selected_month: chosen,
    selected_year: chosen,
    selected_label: chosenLabel,
    selected_month_label: chosenLabel,
    selected_year_label: chosenLabel,
  };
});
