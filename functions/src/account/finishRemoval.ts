import { removeRows } from '../imports/undoImport';
import { removeSubLedger } from '../ledgers/deleteLedger';
import type { Removal } from '../platform/removals';
import type { Steps } from '../platform/steps';
import { removeTripContents } from '../trips/deleteTrip';

export async function* finishRemoval(removal: Removal, now: number): Steps {
  if (removal.kind === 'trip') await removeTripContents(removal);
  else if (removal.kind === 'ledger') yield* removeSubLedger(removal, now);
  else yield* removeRows(removal, now);
}
