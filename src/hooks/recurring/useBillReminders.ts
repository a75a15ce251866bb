import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { billsThrough } from '@/domain/recurring/upcoming';
import { addDays, toLocalDate, type Day } from '@/domain/values/day';
import { groupBy } from '@/domain/values/lists';
import type { LocalNotification, Notifications } from '@/src/services/notifications';
import type { Format } from '@/src/utils/format';
import { useFormat } from '../common/useFormat';
import { useToday } from '../common/useToday';
import { useServices } from '../session/runtime';
import { useProfile } from '../session/useProfile';
import type { LedgerRules } from './useRules';

const ID_PREFIX = 'bills_';
const HOUR_OF_DAY = 9;
const DAYS_AHEAD = 366;
/** iOS keeps 64 for an app. Each launch tops them up. */
const MOST_SCHEDULED = 30;

type Reminder = LocalNotification & { at: number };

/** One for each day on which a ledger has bills. With no `format`, they name no amount. */
function remindersFor({ ledger, rules }: LedgerRules, today: Day, format: Format | null) {
  const bills = billsThrough(rules, addDays(today, DAYS_AHEAD), ({ amount }) => amount);
  const days = [...groupBy(bills, ({ date }) => date)].filter(([date]) => date > today);
  return days.slice(0, MOST_SCHEDULED).map(([date, due]): Reminder => ({
    id: `${ID_PREFIX}${ledger.id}_${date}`,
    topic: 'bills',
    title: t('recurring.reminder.title', { count: due.length }),
    body: due
      .map(({ rule: { payee, currency }, cost }) =>
        format ? `${payee} ${format.money(cost, currency)}` : payee,
      )
      .join(' · '),
    route: `/upcoming?ledger=${ledger.id}`,
    at: toLocalDate(addDays(date, -1)).setHours(HOUR_OF_DAY),
  }));
}

async function replaceReminders(notifications: Notifications, wanted: Reminder[]) {
  const isStale = (id: string) => id.startsWith(ID_PREFIX) && !wanted.some((r) => r.id === id);
  await notifications.cancel((await notifications.scheduledIds()).filter(isStale));
  await Promise.all(wanted.map(({ at, ...reminder }) => notifications.schedule(reminder, at)));
}

/** Keeps the system's scheduled reminders in step with the rules and the person's settings. */
export function useBillReminders(ledgers: readonly LedgerRules[]) {
  const [{ notifications }, format, today] = [useServices(), useFormat(), useToday()];
  const { billReminders, maskWidget } = useProfile();
  const previous = useRef(Promise.resolve());

  useEffect(() => {
    let current = true;
    const wanted = (billReminders ? ledgers : [])
      .flatMap((each) => remindersFor(each, today, maskWidget ? null : format))
      .sort((a, b) => a.at - b.at)
      .slice(0, MOST_SCHEDULED);
    // One at a time, or an earlier run could put back an amount that has since been masked.
    previous.current = previous.current.then(async () => {
      if (current) await Promise.allSettled([replaceReminders(notifications, wanted)]);
    });
    return () => void (current = false);
  }, [notifications, ledgers, today, format, billReminders, maskWidget]);
}
