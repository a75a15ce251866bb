import type { Opening } from '@/domain/imports/calls';
import { rowIdOf } from '@/domain/imports/record';
import { DAY } from '@/domain/values/duration';
import { readStanding } from '../account/standing';
import { logEvent, type Deed } from '../activity/logEvent';
import { transact } from '../platform/records';
import { requirePlus } from '../plus/limits';
import { importsOf, requireOpenLedger } from './importRecords';

/** Long enough for a phone that lost its connection half way to find one again. */
const OPEN_FOR = 7 * DAY;

export const openImport = (importId: string, opening: Opening, deed: Deed) =>
  transact(async (transaction) => {
    const { userId, now } = deed;
    if (await importsOf(userId).get(importId, transaction)) return;
    requirePlus(await readStanding(userId, transaction), 'csv', now);
    const household = await requireOpenLedger(userId, opening, transaction);

    importsOf(userId).create(
      transaction,
      importId,
      {
        ...opening,
        status: 'open',
        settlementIds: [],
        endRowId: rowIdOf(importId, opening.count),
        expiresAt: now + OPEN_FOR,
      },
      { ownerId: userId, now },
    );
    if (!household) return;
    const count = opening.count || opening.payments.length;
    logEvent(transaction, household, deed, { type: 'import', action: 'imported', count });
  });
