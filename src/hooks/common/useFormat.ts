import { createContext } from 'react';
import { useTranslation } from 'react-i18next';
import { daysBetween, type Day } from '@/domain/values/day';
import type { DayStyle, Format } from '@/src/utils/format';
import { useRequired } from './useRequired';
import { useToday } from './useToday';

export const FormatContext = createContext<Format | null>(null);

/** Amounts and dates in the device's locale. */
export const useFormat = (): Format => useRequired(FormatContext);

/** "Today", "Yesterday" or "Tomorrow", and otherwise the date, with its year if that differs. */
export function useDayName() {
  const { t } = useTranslation();
  const [format, today] = [useFormat(), useToday()];
  return (day: Day, style?: DayStyle): string => {
    const distance = daysBetween(today, day);
    if (distance === 0) return t('common.today');
    if (Math.abs(distance) === 1) return t(distance < 0 ? 'common.yesterday' : 'common.tomorrow');
    return format.date(day, today, style);
  };
}
