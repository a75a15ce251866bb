import type { Transaction } from 'firebase-admin/firestore';
import type { Household } from '@/domain/household/household';
import { plusFrom } from '@/domain/plus/entitlement';
import { householdSpace, ROOT } from '@/domain/records/space';
import { readStanding, updateStanding } from '../account/standing';
import { logEvent, type Deed } from '../activity/logEvent';
import { records } from '../platform/records';

/**
 * Unlinks the two people of an active household and returns it as ended. It reads and then writes,
 * so it goes between a caller's own reads and writes.
 */
export async function endHousehold(transaction: Transaction, household: Household, deed: Deed) {
  const { now } = deed;
  const standings = await Promise.all(
    household.memberIds.map((userId) => readStanding(userId, transaction)),
  );
  const rules = records(householdSpace(household.id), 'recurringRules');
  const running = await rules.list((all) => all.where('active', '==', true), transaction);

  for (const rule of running) rules.update(transaction, rule, { active: false }, now);
  for (const standing of standings) {
    updateStanding(transaction, standing, { householdId: null, ...plusFrom(null) }, now);
  }
  logEvent(transaction, household, deed, { type: 'membership', action: 'unlinked' });
  return records(ROOT, 'households').update(
    transaction,
    household,
    { status: 'ended', endedAt: now, incomeConsent: { a: false, b: false }, incomeShareA: null },
    now,
  );
}
