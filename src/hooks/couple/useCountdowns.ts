import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import {
  occasionsOf,
  type Countdown,
  type CountdownFields,
  type Occasion,
} from '@/domain/couple/countdown';
import { deleting, saving } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { useFormat } from '../common/useFormat';
import { useToday } from '../common/useToday';
import type { Couple } from '../household/useCouple';
import { useCoverage, useRecords } from '../records/useRecords';
import { useSync } from '../session/useSession';

export function useOccasions({ ledger: { space } }: Couple) {
  const [countdowns, today] = [useRecords(space, 'countdowns'), useToday()];
  const occasions = useMemo(() => occasionsOf(countdowns, today), [countdowns, today]);
  return {
    occasions,
    next: occasions.find(({ daysToGo }) => daysToGo >= 0),
    arrived: useCoverage(space, 'countdowns') === 'all',
  };
}

/** "April 11 · 4 years", or the weekday where there are no years to count. */
export function useOccasionDay() {
  const { t } = useTranslation();
  const [format, today] = [useFormat(), useToday()];
  return ({ day, years }: Occasion): string => {
    if (years > 0) return `${format.day(day)} · ${t('couple.countdown.years', { count: years })}`;
    return format.date(day, today, 'weekday');
  };
}

export function useCountdownActions({ household, ledger: { space } }: Couple) {
  const { t } = useTranslation();
  const [sync, router] = [useSync(), useRouter()];
  const save = (fields: CountdownFields, id: string = uuid()) =>
    sync.commit(saving(space, 'countdowns', id, fields));
  return {
    save,
    openForm: (countdown?: string) =>
      router.push({ pathname: '/countdown', params: { id: household.id, countdown } }),
    remove: (countdown: Countdown) =>
      void sync
        .commit(deleting(space, 'countdowns', countdown.id))
        .then(
          () =>
            feedback.undoable(t('couple.countdown.deleted'), () => save(countdown, countdown.id)),
          feedback.failed,
        ),
  };
}
