import { getFirestore } from 'firebase-admin/firestore';
import { entryChange } from '@/domain/activity/entryChange';
import { readMarkIdOf } from '@/domain/activity/event';
import { newestFirst, type Entry } from '@/domain/ledger/entry';
import { ROOT } from '@/domain/records/space';
import { toLocalDate } from '@/domain/values/day';
import { HOUR, MINUTE } from '@/domain/values/duration';
import { logEvent } from '@/functions/src/activity/logEvent';
import { records } from '@/functions/src/platform/records';
import type { Demo } from '..';
import { addRecords } from '../../seed/records';

const LEFT_UNREAD = 4;

/** Writes the log that the triggers would have, had the history really taken that long. */
export async function add({ maya, theo, household: { id, space }, months }: Demo) {
  const household = await records(ROOT, 'households').get(id);
  if (!household) return;
  const activity = records(space, 'activity');
  const entries = (await records(space, 'entries').list()).sort(newestFirst);

  const start = getFirestore().batch();
  const now = toLocalDate(`${months[0]}-01`).getTime() - 5 * HOUR;
  for (const event of await activity.list((all) => all.where('what.action', '==', 'linked'))) {
    start.delete(activity.ref.doc(event.id));
    logEvent(start, household, { userId: theo.id, now }, event.what);
  }
  await start.commit();

  const logAdded = (added: Entry[]) => {
    const batch = getFirestore().batch();
    for (const entry of added) {
      const change = entryChange(undefined, entry);
      // Seeded entries are all made at noon, so their amounts spread them over the morning.
      const deed = {
        userId: entry.ownerId,
        now: entry.createdAt - (Math.abs(entry.amount) % 239) * MINUTE,
      };
      if (change) logEvent(batch, household, deed, { type: 'entry', entryId: entry.id, ...change });
    }
    return batch.commit();
  };

  await logAdded(entries.slice(LEFT_UNREAD));
  const mark = { id: readMarkIdOf(id), readUpTo: Date.now() + 1 };
  for (const person of [maya, theo]) await addRecords(person, person.space, 'readMarks', [mark]);
  await logAdded(entries.slice(0, LEFT_UNREAD));
}
