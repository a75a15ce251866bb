import type { Transaction } from 'firebase-admin/firestore';
import { householdLedger, privateLedger, type Ledger } from '@/domain/ledger/ledger';
import { fieldsOf, isLive } from '@/domain/records/envelope';
import { kindOfSpace, ROOT, type Space } from '@/domain/records/space';
import { catchUp, rateDaysOf } from '@/domain/recurring/catchUp';
import { ruleSchema, type Rule } from '@/domain/recurring/rule';
import { movedPast } from '@/domain/recurring/schedule';
import { dayAt, type Day } from '@/domain/values/day';
import { converterFor } from '../fx/rates';
import { records, transact } from '../platform/records';

/** No ledger's day is later than the one in the time zone that is furthest ahead. */
export const latestDayAt = (now: number): Day => dayAt(now, 'Pacific/Kiritimati');

const isSound = (rule: Rule) => ruleSchema.safeParse(fieldsOf(rule)).success;

/** Gives nothing for a ledger that will never take another entry. */
async function readLedger(
  transaction: Transaction,
  space: Space,
  { ledgerId }: Rule,
): Promise<Ledger | undefined> {
  if (kindOfSpace(space) === 'households') {
    const household = await records(ROOT, 'households').get(ledgerId, transaction);
    return household?.status === 'active' ? householdLedger(household) : undefined;
  }
  const ledger = await records(space, 'ledgers').get(ledgerId, transaction);
  return ledger && isLive(ledger) ? privateLedger(ledger) : undefined;
}

/** Takes one step for a rule that was seen to be due, and gives the rule as it then stands. */
export async function catchUpRule(
  space: Space,
  seen: Rule,
  now: number,
  through?: Day,
): Promise<Rule> {
  const [rules, entries] = [records(space, 'recurringRules'), records(space, 'entries')];
  const rateDays = isSound(seen) ? rateDaysOf(seen, through ?? latestDayAt(now)) : [];
  const convert = await converterFor(rateDays);

  return transact(async (transaction) => {
    const rule = await rules.get(seen.id, transaction);
    if (!rule?.active) return rule ?? seen;
    // The edit time stays, or this would beat a change that is waiting on an offline phone.
    const change = (changes: Partial<Rule>) =>
      rules.update(transaction, rule, changes, rule.editedAt);

    const ledger = isSound(rule) && (await readLedger(transaction, space, rule));
    if (!ledger) return change({ active: false });
    const today = through ?? dayAt(now, ledger.timeZone);
    const step = catchUp(rule, { today, currency: ledger.currency, convert });
    if (!step) return rule;
    if (ledger.archived) return change(movedPast(rule, today));

    const posted = await Promise.all(
      step.occurrences.map(({ id }) => entries.get(id, transaction)),
    );
    for (const { id, fields } of step.occurrences.filter((_, index) => !posted[index])) {
      entries.create(transaction, id, fields, { ownerId: rule.ownerId, now, yields: true });
    }
    return change(step.advanced);
  });
}
