import { createHash } from 'node:crypto';
import { GrpcStatus } from 'firebase-admin/firestore';
import { entryChange, factsOf } from '@/domain/activity/entryChange';
import type { HappeningOf } from '@/domain/activity/event';
import type { Entry } from '@/domain/ledger/entry';
import type { RecordOf } from '@/domain/records/collections';
import { isLive, versionOf, type Envelope } from '@/domain/records/envelope';
import { householdSpace, ROOT } from '@/domain/records/space';
import { logEvent } from '../activity/logEvent';
import { records, transact } from '../platform/records';

/** Rules make a phone keep a deleted shared entry's content, so only the server leaves none. */
const hasContent = (entry: Envelope) => 'amount' in entry;

/** A phone chooses its edit ids, and must not be able to hide an edit by using one twice. */
const eventIdOf = (written: Envelope, { action }: HappeningOf<'entry'>) =>
  createHash('sha256')
    .update([versionOf(written), written.id, written.revision, action].join('/'))
    .digest('hex')
    .slice(0, 32);

async function logOnce(householdId: string, written: Envelope, what: HappeningOf<'entry'>) {
  const deed = { userId: written.ownerId, now: written.syncedAt };
  await transact(async (transaction) => {
    const household = await records(ROOT, 'households').get(householdId, transaction);
    // What a deleted account typed must not come back with a late delivery.
    if (!household?.memberIds.includes(deed.userId)) return;
    logEvent(transaction, household, deed, what, eventIdOf(written, what));
  }).catch((error: { code?: unknown }) => {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
  });
}

/** An import, and the undoing of one, log a single event of their own instead. */
export async function logEntryWrite(householdId: string, before: Entry | undefined, after: Entry) {
  const change = hasContent(after) && entryChange(before, after);
  if (change) await logOnce(householdId, after, { type: 'entry', entryId: after.id, ...change });
}

export async function logSupersededEdit(householdId: string, lost: RecordOf<'supersededEdits'>) {
  const kept = await records(householdSpace(householdId), 'entries').get(lost.entryId);
  if (!kept || !hasContent(kept)) return;
  await logOnce(householdId, lost, {
    type: 'entry',
    action: isLive(lost) ? 'lostEdit' : 'lostDelete',
    entryId: kept.id,
    entry: factsOf(kept),
    before: isLive(lost) ? factsOf(lost) : null,
  });
}
