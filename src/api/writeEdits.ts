import { doc, runTransaction, serverTimestamp, type Transaction } from 'firebase/firestore';
import { isUnconverted } from '@/domain/ledger/revalue';
import { isLogged } from '@/domain/records/collections';
import { applyEdit, asSuperseded, judgeEdit, type Edit } from '@/domain/records/edit';
import { fromSnapshot, toDocument, versionOf, type Envelope } from '@/domain/records/envelope';
import { collectionPath } from '@/domain/records/space';
import { createCaller } from './calls';
import { refusalFrom } from './errors';
import type { Firebase } from './firebase';
import { undoOverruledMove } from './overruledMove';
import { revalueEdits, type Address, type Reader } from './revalueEdits';

interface Outcome {
  /** The record as it will stand, if there is one. */
  record: Envelope | undefined;
  writes: { edit: Edit; record: Envelope }[];
}

async function outcomeAgainst(
  stored: Envelope | undefined,
  edit: Edit,
  userId: string,
  read: Reader,
): Promise<Outcome> {
  const verdict = edit.previews ? 'yielded' : judgeEdit(stored, edit);
  const isContested = stored && versionOf(stored) !== edit.baseVersion;
  if (isContested && isLogged(edit) && (verdict === 'apply' || verdict === 'superseded')) {
    const { writes } = await outcomeOf(asSuperseded(edit), userId, read);
    // An edit that was logged as lost stays lost when it is sent again.
    if (verdict === 'superseded' || writes.length === 0) return { record: stored, writes };
  }
  if (verdict !== 'apply') return { record: stored, writes: [] };
  const record = applyEdit(stored, edit, userId);
  return { record, writes: [{ edit, record }] };
}

async function outcomeOf(edit: Edit, userId: string, read: Reader): Promise<Outcome> {
  const stored = await read(edit);
  const { record, writes } = await outcomeAgainst(stored, edit, userId, read);
  const undone = stored && record ? await undoOverruledMove(edit, stored, record, read) : [];
  return { record, writes: [...writes, ...undone] };
}

/**
 * Writes in a transaction because a plain write would also queue inside Firestore while offline,
 * and that second copy could land on top of a newer edit.
 *
 * New records are first tried without a read. The rules demand the next revision, so a denial
 * can mean that the document had changed; it is final only when a fresh read shows no change.
 */
export async function writeEdits(firebase: Firebase, userId: string, edits: Edit[]) {
  const { firestore } = firebase;
  const refOf = ({ space, collection, recordId }: Address) =>
    doc(firestore, collectionPath(space, collection), recordId);
  const allNew = edits.every(({ baseVersion, previews }) => baseVersion === null && !previews);
  let revisionsTried = '';
  let revisionsDenied = '';

  async function attempt(transaction: Transaction): Promise<Envelope[]> {
    const isFirst = !revisionsDenied;
    const read: Reader = async (address) => fromSnapshot(await transaction.get(refOf(address)));
    const readStored: Reader = isFirst && allNew ? async () => undefined : read;
    const valued =
      isFirst && edits.every(isUnconverted)
        ? edits
        : await revalueEdits(edits, read, createCaller(firebase));

    const outcomes = await Promise.all(valued.map((edit) => outcomeOf(edit, userId, readStored)));
    revisionsTried = outcomes
      .map(({ record, writes }) => `${record?.revision}+${writes.length}`)
      .join();
    for (const { edit, record } of outcomes.flatMap(({ writes }) => writes))
      transaction.set(refOf(edit), toDocument(record, serverTimestamp()));
    return outcomes.flatMap(({ record }) => record ?? []);
  }

  for (;;) {
    try {
      return await runTransaction(firestore, attempt, { maxAttempts: 1 });
    } catch (error) {
      const refusal = refusalFrom(error);
      if (refusal.reason !== 'notAllowed' || revisionsTried === revisionsDenied) throw refusal;
      revisionsDenied = revisionsTried;
    }
  }
}
