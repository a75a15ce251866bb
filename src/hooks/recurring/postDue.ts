import type { Ledger } from '@/domain/ledger/ledger';
import { catchUp, rateDaysOf } from '@/domain/recurring/catchUp';
import { datesThrough } from '@/domain/recurring/schedule';
import { monthOf, type Day } from '@/domain/values/day';
import type { Caller } from '@/src/api/calls';
import { adjusting, creating } from '@/src/sync/changes';
import type { Sync } from '@/src/sync/sync';
import { loadConverter } from '../fx/rateCache';

/**
 * Shows the entries that one of the person's own rules owes, with no need of a connection. What the
 * server then posts, from the rule as it stands there, takes their place.
 */
export async function postDue(
  sync: Sync,
  call: Caller,
  { space, currency }: Ledger,
  ruleId: string,
  today: Day,
) {
  const seen = sync.find(space, 'recurringRules', ruleId);
  if (!seen?.active) return;
  const [convert] = await Promise.all([
    loadConverter(sync, call, rateDaysOf(seen, today)),
    // Only a loaded month shows that an occurrence was posted before, and perhaps deleted.
    sync.read(space, 'entries', [...new Set(datesThrough(seen, today).map(monthOf))]),
  ]);

  const rule = sync.find(space, 'recurringRules', ruleId);
  const step = rule && catchUp(rule, { today, currency, convert });
  if (!step) return;
  const changes = [
    ...step.occurrences.map(({ id, fields }) => creating(space, 'entries', id, fields)),
    adjusting(space, 'recurringRules', ruleId, { ...rule, ...step.advanced }),
  ];
  await sync.commit(changes.map((change) => ({ ...change, previews: { ruleId, through: today } })));
}
