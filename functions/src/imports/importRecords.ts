import type { Transaction } from 'firebase-admin/firestore';
import type { Import } from '@/domain/imports/record';
import { isLive } from '@/domain/records/envelope';
import { householdSpace, userSpace } from '@/domain/records/space';
import { Refusal } from '@/domain/server/refusal';
import { readActiveHousehold } from '../household/membership';
import { readLedger } from '../ledgers/subLedgers';
import { records } from '../platform/records';

export const importsOf = (userId: string) => records(userSpace(userId), 'imports');

export const spaceOf = ({ shared, ledgerId, ownerId }: Import) =>
  shared ? householdSpace(ledgerId) : userSpace(ownerId);

export async function readImport(userId: string, importId: string, transaction?: Transaction) {
  const stored = await importsOf(userId).get(importId, transaction);
  if (!stored || !isLive(stored)) throw new Refusal('notFound');
  return stored;
}

/** Refuses a ledger that the person cannot write to. Gives its household, if it has one. */
export async function requireOpenLedger(
  userId: string,
  { shared, ledgerId }: Pick<Import, 'shared' | 'ledgerId'>,
  transaction: Transaction,
) {
  if (shared) return readActiveHousehold(ledgerId, userId, transaction);
  if ((await readLedger(userId, ledgerId, transaction)).archived) throw new Refusal('notAllowed');
  return null;
}
