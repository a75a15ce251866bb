import type { Transaction } from 'firebase-admin/firestore';
import type { Standing } from '@/domain/account/collections';
import { ONLY, type Stored } from '@/domain/records/envelope';
import { userSpace } from '@/domain/records/space';
import { Refusal } from '@/domain/server/refusal';
import { records, type Writes } from '../platform/records';

/** Refuses an account that has not been set up, or has been deleted. */
async function readOnly<Name extends 'standing' | 'profile'>(
  collection: Name,
  userId: string,
  transaction?: Transaction,
) {
  const record = await records(userSpace(userId), collection).get(ONLY, transaction);
  if (!record) throw new Refusal('notAllowed');
  return record;
}

export const readStanding = (userId: string, transaction?: Transaction) =>
  readOnly('standing', userId, transaction);

export const readProfile = (userId: string, transaction?: Transaction) =>
  readOnly('profile', userId, transaction);

export const updateStanding = (
  writes: Writes,
  standing: Stored<Standing>,
  changes: Partial<Standing>,
  now: number,
) => records(userSpace(standing.ownerId), 'standing').update(writes, standing, changes, now);
