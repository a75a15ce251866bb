import {
  doc,
  runTransaction,
  serverTimestamp,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';
import { isLogged } from '@/domain/records/collections';
import { applyEdit, asSuperseded, judgeEdit, type Edit } from '@/domain/records/edit';
import { fromSnapshot, toDocument, versionOf, type Envelope } from '@/domain/records/envelope';
import { collectionPath } from '@/domain/records/space';
import { refusalFrom } from './errors';

type Reader = (edit: Edit) => Promise<Envelope | undefined>;

interface Outcome {
  /** The record as it will stand. */
  record: Envelope;
  write?: { edit: Edit; record: Envelope };
}

async function outcomeOf(edit: Edit, userId: string, read: Reader): Promise<Outcome> {
  const stored = await read(edit);
  const verdict = judgeEdit(stored, edit);
  const isContested = stored && versionOf(stored) !== edit.baseVersion;
  if (isContested && isLogged(edit) && (verdict === 'apply' || verdict === 'superseded')) {
    const { write } = await outcomeOf(asSuperseded(edit), userId, read);
    // An edit that was logged as lost stays lost when it is sent again.
    if (verdict === 'superseded' || !write) return { record: stored, write };
  }
  if (stored && verdict !== 'apply') return { record: stored };
  const record = applyEdit(stored, edit, userId);
  return { record, write: { edit, record } };
}

/**
 * Writes in a transaction because a plain write would also queue inside Firestore while offline,
 * and that second copy could land on top of a newer edit.
 *
 * New records are first tried without a read. The rules demand the next revision, so a denial
 * can mean that the document had changed; it is final only when a fresh read shows no change.
 */
export async function writeEdits(firestore: Firestore, userId: string, edits: Edit[]) {
  const refOf = (edit: Edit) =>
    doc(firestore, collectionPath(edit.space, edit.collection), edit.recordId);
  let unread = edits.every(({ baseVersion }) => baseVersion === null);
  let revisionsTried = '';
  let revisionsDenied = '';

  async function attempt(transaction: Transaction): Promise<Envelope[]> {
    const read: Reader = async (edit) =>
      unread ? undefined : fromSnapshot(await transaction.get(refOf(edit)));
    const outcomes = await Promise.all(edits.map((edit) => outcomeOf(edit, userId, read)));
    revisionsTried = outcomes.map(({ record, write }) => `${record.revision}${!!write}`).join();
    for (const { write } of outcomes) {
      if (write) transaction.set(refOf(write.edit), toDocument(write.record, serverTimestamp()));
    }
    return outcomes.map(({ record }) => record);
  }

  for (;;) {
    try {
      return await runTransaction(firestore, attempt, { maxAttempts: 1 });
    } catch (error) {
      const refusal = refusalFrom(error);
      if (refusal.reason !== 'notAllowed' || revisionsTried === revisionsDenied) throw refusal;
      revisionsDenied = revisionsTried;
      unread = false;
    }
  }
}
