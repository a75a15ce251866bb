import { useTranslation } from 'react-i18next';
import { isOver, type Schedule } from '@/domain/recurring/schedule';
import { useDayName } from '../common/useFormat';

export function useScheduleWords(schedule: Schedule) {
  const { t } = useTranslation();
  const dayName = useDayName();
  const { interval, anchorDay, active, nextDate } = schedule;
  const often = t(`recurring.intervals.${interval}`);
  const day = t('budgets.start.day', { count: anchorDay, ordinal: true });
  return {
    often,
    repeats: interval === 'monthly' ? t('recurring.monthlyOn', { day }) : often,
    next: active ? dayName(nextDate) : t(isOver(schedule) ? 'recurring.ended' : 'recurring.paused'),
  };
}
