import type { Transaction } from 'firebase-admin/firestore';
import { ROOT } from '@/domain/records/space';
import { Refusal } from '@/domain/server/refusal';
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
