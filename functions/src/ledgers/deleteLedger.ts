import type { CollectionName } from '@/domain/records/collections';
import { isLive } from '@/domain/records/envelope';
import { Refusal } from '@/domain/server/refusal';
import { SECOND } from '@/domain/values/duration';
import type { Clock } from '../platform/clock';
import { transact } from '../platform/records';
import { ledgerContents, readContents } from './contents';
import { ledgersOf, setArchived } from './subLedgers';

const PAGE = 500;
/** Well inside the minute that a callable is given. */
const WORK_A_CALL = 20 * SECOND;

// Rules go first so that they post nothing more, and budgets so that no alert is set off.
const LAST: CollectionName[] = ['entries', 'notices', 'categories'];
const IN_ORDER = [...ledgerContents().filter((name) => !LAST.includes(name)), ...LAST];

/**
 * Leaves tombstones with no content for all that is in a ledger, and then for a sub-ledger itself.
 * The personal ledger stays, with its categories. Resolves to false when there is more to do.
 */
export async function deleteLedger(clock: Clock, userId: string, ledgerId: string) {
  const by = { ownerId: userId, now: clock.now() };
  const ledger = await ledgersOf(userId).get(ledgerId);
  if (!ledger) throw new Refusal('notFound');
  if (!isLive(ledger)) return true;

  const goesItself = ledger.kind === 'sub';
  // The rules refuse writes to an archived ledger, so nothing arrives behind the sweep.
  if (goesItself) await setArchived(ledgerId, true, by);

  for (const collection of IN_ORDER.filter((name) => goesItself || name !== 'categories')) {
    const removePage = () =>
      transact(async (transaction) => {
        const page = await readContents(transaction, { collection, ledgerId, most: PAGE }, by);
        page.remove();
        return page.count;
      });
    while ((await removePage()) === PAGE) {
      if (clock.now() - by.now > WORK_A_CALL) return false;
    }
  }

  if (goesItself) {
    await transact(async (transaction) => {
      const latest = await ledgersOf(userId).get(ledgerId, transaction);
      if (latest && isLive(latest)) ledgersOf(userId).remove(transaction, latest, by.now);
    });
  }
  return true;
}
