import type { Import } from '@/domain/imports/record';
import { fieldsOf, isLive } from '@/domain/records/envelope';
import { SECOND } from '@/domain/values/duration';
import { logEvent, type Deed } from '../activity/logEvent';
import type { Clock } from '../platform/clock';
import { records, transact } from '../platform/records';
import { importsOf, readImport, requireOpenLedger, spaceOf } from './importRecords';

const ROWS_A_PAGE = 500;
const TIME_A_CALL = 20 * SECOND;

/** Shuts out further rows, takes the settlements back and logs the event, all of it once. */
const beginUndoing = (importId: string, deed: Deed) =>
  transact(async (transaction) => {
    const { userId, now } = deed;
    const stored = await readImport(userId, importId, transaction);
    if (stored.status === 'undone') return stored;
    const household = await requireOpenLedger(userId, stored, transaction);
    if (stored.status === 'undoing') return stored;

    if (household) {
      const settlements = records(spaceOf(stored), 'settlements');
      const own = new Set(stored.settlementIds);
      for (const settlement of await settlements.list(undefined, transaction)) {
        if (own.has(settlement.id) && isLive(settlement))
          settlements.remove(transaction, settlement, now, fieldsOf(settlement));
      }
      const count = stored.count || own.size;
      logEvent(transaction, household, deed, { type: 'import', action: 'undone', count });
    }
    return importsOf(userId).update(transaction, stored, { status: 'undoing' }, now);
  });

/** Resolves to true for the last page. Tombstones with no content are not logged one by one. */
const removePage = ({ id, ownerId }: Import, now: number) =>
  transact(async (transaction) => {
    const stored = await readImport(ownerId, id, transaction);
    const entries = records(spaceOf(stored), 'entries');
    const rows = await entries.list(
      (all) =>
        all
          .where('importId', '==', id)
          // A partner can read an import's id off its rows, and open one of their own with it.
          .where('ownerId', '==', ownerId)
          .where('deletedAt', '==', null)
          .limit(ROWS_A_PAGE),
      transaction,
    );
    for (const row of rows) entries.remove(transaction, row, now);
    if (rows.length === ROWS_A_PAGE) return false;
    importsOf(ownerId).update(transaction, stored, { status: 'undone' }, now);
    return true;
  });

/** Resolves to false when there is more to do. */
export async function undoImport(clock: Clock, userId: string, importId: string) {
  const now = clock.now();
  const undoing = await beginUndoing(importId, { userId, now });
  if (undoing.status === 'undone') return true;
  while (!(await removePage(undoing, now))) {
    if (clock.now() - now > TIME_A_CALL) return false;
  }
  return true;
}
