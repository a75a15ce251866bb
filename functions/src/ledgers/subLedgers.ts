import type { Transaction } from 'firebase-admin/firestore';
import type { LedgerSetup } from '@/domain/ledger/ledger';
import { isLive } from '@/domain/records/envelope';
import { userSpace } from '@/domain/records/space';
import { Refusal } from '@/domain/server/refusal';
import { readStanding } from '../account/standing';
import { records, transact, type Authorship } from '../platform/records';
import { removalRef } from '../platform/removals';
import { claimPlace } from '../plus/limits';
import { createPrivateLedger } from './newLedger';

export const ledgersOf = (userId: string) => records(userSpace(userId), 'ledgers');

export async function readLedger(userId: string, ledgerId: string, transaction: Transaction) {
  const ledger = await ledgersOf(userId).get(ledgerId, transaction);
  if (!ledger || !isLive(ledger)) throw new Refusal('notFound');
  return ledger;
}

async function claimSubLedger(transaction: Transaction, { ownerId, now }: Authorship) {
  const standing = await readStanding(ownerId, transaction);
  const active = await ledgersOf(ownerId).list(
    (all) => all.where('kind', '==', 'sub').where('archived', '==', false),
    transaction,
  );
  claimPlace(transaction, standing, { feature: 'subLedgers', active: active.length }, now);
}

export const createSubLedger = (
  id: string,
  setup: LedgerSetup & { name: string },
  by: Authorship,
) =>
  transact(async (transaction) => {
    if (await ledgersOf(by.ownerId).get(id, transaction)) return;
    await claimSubLedger(transaction, by);
    createPrivateLedger(transaction, { ...setup, id, kind: 'sub' }, by);
  });

export const setArchived = (ledgerId: string, archived: boolean, by: Authorship) =>
  transact(async (transaction) => {
    const ledger = await readLedger(by.ownerId, ledgerId, transaction);
    if (ledger.kind !== 'sub') throw new Refusal('notAllowed');
    if (ledger.archived === archived) return;
    const removal = removalRef({ kind: 'ledger', id: ledgerId, userId: by.ownerId });
    if ((await transaction.get(removal)).exists) throw new Refusal('notFound');
    if (!archived) await claimSubLedger(transaction, by);
    ledgersOf(by.ownerId).update(transaction, ledger, { archived }, by.now);
  });
