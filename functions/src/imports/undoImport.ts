import type { Query } from 'firebase-admin/firestore';
import { isTakenBack } from '@/domain/imports/record';
import { fieldsOf, isLive } from '@/domain/records/envelope';
import { ROOT } from '@/domain/records/space';
import { logEvent } from '../activity/logEvent';
import { records, transact } from '../platform/records';
import { removalRef, type Removal } from '../platform/removals';
import type { Steps } from '../platform/steps';
import { leaveTombstones } from '../platform/sweep';
import { importsOf, readImport, requireOpenLedger, spaceOf } from './importRecords';

/** Shuts out further rows, takes the settlements back and logs the event, all of it once. */
const beginUndoing = (removal: Removal, now: number) =>
  transact(async (transaction) => {
    const { id, userId } = removal;
    const stored = await readImport(userId, id, transaction);
    if (isTakenBack(stored)) return;
    const household = await requireOpenLedger(userId, stored, transaction);

    if (household) {
      const settlements = records(spaceOf(stored), 'settlements');
      const own = new Set(stored.settlementIds);
      for (const settlement of await settlements.list(undefined, transaction)) {
        if (own.has(settlement.id) && isLive(settlement))
          settlements.remove(transaction, settlement, now, fieldsOf(settlement));
      }
      const count = stored.count || own.size;
      logEvent(
        transaction,
        household,
        { userId, now },
        { type: 'import', action: 'undone', count },
      );
    }
    importsOf(userId).update(transaction, stored, { status: 'undoing' }, now);
    transaction.set(removalRef(removal), removal);
  });

const endUndoing = (removal: Removal, now: number) =>
  transact(async (transaction) => {
    const [imports, households] = [importsOf(removal.userId), records(ROOT, 'households')];
    const stored = await imports.get(removal.id, transaction);
    if (stored?.status === 'undoing') {
      const household = stored.shared && (await households.get(stored.ledgerId, transaction));
      // Phones read an ended household again only when its own document changes.
      if (household && household.status === 'ended')
        households.update(transaction, household, {}, now);
      imports.update(transaction, stored, { status: 'undone' }, now);
    }
    transaction.delete(removalRef(removal));
  });

/**
 * Goes on even if the ledger has closed since, because half an import would leave a wrong balance.
 * Tombstones with no content are not logged one by one.
 */
export async function* removeRows(removal: Removal, now: number): Steps {
  const { id, userId } = removal;
  const rows = (all: Query) =>
    all
      .where('importId', '==', id)
      // A partner can read an import's id off its rows, and open one of their own with it.
      .where('ownerId', '==', userId)
      .where('deletedAt', '==', null);

  const stored = await importsOf(userId).get(id);
  if (stored?.status === 'undoing') yield* leaveTombstones(spaceOf(stored), 'entries', rows, now);
  await endUndoing(removal, now);
}

export async function* undoImport(userId: string, id: string, now: number): Steps {
  const removal: Removal = { kind: 'import', id, userId };
  await beginUndoing(removal, now);
  yield* removeRows(removal, now);
}
