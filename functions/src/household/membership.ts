import type { Transaction } from 'firebase-admin/firestore';
import { seatOf } from '@/domain/household/household';
import { ROOT } from '@/domain/records/space';
import { Refusal } from '@/domain/server/refusal';
import type { Deed } from '../activity/logEvent';
import { records } from '../platform/records';

/** The household, if the caller is in it and it can still be changed. */
export async function readActiveHousehold(
  householdId: string,
  userId: string,
  transaction?: Transaction,
) {
  const household = await records(ROOT, 'households').get(householdId, transaction);
  if (!household?.memberIds.includes(userId)) throw new Refusal('notAllowed');
  if (household.status !== 'active') throw new Refusal('householdEnded');
  return household;
}

/**
 * Puts a new name on a person's seat, which a former partner never learns. It reads and then
 * writes, like `endHousehold`.
 */
export async function renameInHouseholds(
  transaction: Transaction,
  { userId, now }: Deed,
  name: string,
) {
  const households = records(ROOT, 'households');
  const theirs = await households.list(
    (all) => all.where('memberIds', 'array-contains', userId),
    transaction,
  );
  for (const household of theirs.filter(({ status }) => status === 'active')) {
    const seats = { ...household.seats, [seatOf(household, userId)]: { userId, name } };
    households.update(transaction, household, { seats }, now);
  }
}
