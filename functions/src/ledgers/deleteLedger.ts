import type { CollectionName } from '@/domain/records/collections';
import { isLive } from '@/domain/records/envelope';
import { userSpace } from '@/domain/records/space';
import { Refusal } from '@/domain/server/refusal';
import { transact } from '../platform/records';
import { removalRef, type Removal } from '../platform/removals';
import type { Steps } from '../platform/steps';
import { leaveTombstones } from '../platform/sweep';
import { inLedger, ledgerContents } from './contents';
import { ledgersOf } from './subLedgers';

// Rules go first so that they post nothing more, and budgets so that no alert is set off.
const LAST: CollectionName[] = ['entries', 'notices'];
const FIRST = ledgerContents().filter((name) => name !== 'categories' && !LAST.includes(name));

/** Spares the categories. */
async function* emptyLedger(userId: string, ledgerId: string, now: number): Steps {
  for (const collection of [...FIRST, ...LAST]) {
    yield* leaveTombstones(userSpace(userId), collection, inLedger(ledgerId), now);
  }
}

export async function* removeSubLedger(removal: Removal, now: number): Steps {
  const { id, userId } = removal;
  yield* emptyLedger(userId, id, now);
  yield* leaveTombstones(userSpace(userId), 'categories', inLedger(id), now);
  await transact(async (transaction) => {
    const ledger = await ledgersOf(userId).get(id, transaction);
    if (ledger && isLive(ledger)) ledgersOf(userId).remove(transaction, ledger, now);
    transaction.delete(removalRef(removal));
  });
}

/**
 * The personal ledger is only emptied. It goes on taking entries, so nothing may finish that later
 * without being asked.
 */
export async function* deleteLedger(userId: string, id: string, now: number): Steps {
  const removal: Removal = { kind: 'ledger', id, userId };
  const kind = await transact(async (transaction) => {
    const ledger = await ledgersOf(userId).get(id, transaction);
    if (!ledger) throw new Refusal('notFound');
    if (!isLive(ledger)) return null;
    if (ledger.kind === 'sub') {
      // The rules refuse writes to an archived ledger, so nothing arrives behind the sweep.
      if (!ledger.archived) ledgersOf(userId).update(transaction, ledger, { archived: true }, now);
      transaction.set(removalRef(removal), removal);
    }
    return ledger.kind;
  });
  if (kind === 'sub') yield* removeSubLedger(removal, now);
  if (kind === 'personal') yield* emptyLedger(userId, id, now);
}
