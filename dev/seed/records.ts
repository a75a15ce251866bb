import { randomUUID } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import type { CollectionName, FieldsOf, RecordOf } from '@/domain/records/collections';
import type { Space } from '@/domain/records/space';
import { toLocalDate } from '@/domain/values/day';
import { chunk } from '@/domain/values/lists';
import { records, transact } from '@/functions/src/platform/records';
import { entryFields, type EntrySketch } from './entryFields';
import type { SeededLedger } from './people';
import './server';

const BATCH_SIZE = 500;

/** Writes records as their owner would have. One with a date in the past was made on that day. */
export async function addRecords<Name extends CollectionName>(
  owner: { id: string },
  space: Space,
  collection: Name,
  list: (FieldsOf<Name> & { id?: string })[],
): Promise<RecordOf<Name>[]> {
  const stored: RecordOf<Name>[] = [];
  for (const part of chunk(list, BATCH_SIZE)) {
    const batch = getFirestore().batch();
    for (const { id = randomUUID(), ...fields } of part) {
      const dated =
        'date' in fields && fields.date ? toLocalDate(String(fields.date)).getTime() : Infinity;
      const by = { ownerId: owner.id, now: Math.min(Date.now(), dated) };
      stored.push(records(space, collection).create(batch, id, fields as FieldsOf<Name>, by));
    }
    await batch.commit();
  }
  return stored;
}

export const addEntries = (author: { id: string }, ledger: SeededLedger, sketches: EntrySketch[]) =>
  addRecords(
    author,
    ledger.space,
    'entries',
    sketches.map((sketch) => entryFields(author, ledger, sketch)),
  );

export const changeRecord = <Name extends CollectionName>(
  space: Space,
  collection: Name,
  id: string,
  changes: Partial<FieldsOf<Name>>,
) =>
  transact(async (transaction) => {
    const stored = await records(space, collection).get(id, transaction);
    if (!stored) throw new Error(`${space}/${collection}/${id} does not exist`);
    return records(space, collection).update(transaction, stored, changes, Date.now());
  });
