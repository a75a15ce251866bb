import type {
  DocumentReference,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import type { CollectionName } from '@/domain/records/collections';
import { fromSnapshot } from '@/domain/records/envelope';
import type { Space } from '@/domain/records/space';
import { records, transact } from './records';
import type { Steps } from './steps';

const PAGE = 500;

type Change = (transaction: Transaction, document: QueryDocumentSnapshot) => unknown;

/** Changes every document of a query, a page at a time. The change must take it out of the query. */
export async function* sweep(query: Query, change: Change): Steps {
  for (let size = PAGE; size === PAGE;) {
    size = await transact(async (transaction) => {
      const page = await transaction.get(query.limit(PAGE));
      for (const document of page.docs) change(transaction, document);
      return page.size;
    });
    if (size > 0) yield;
  }
}

export const deleteAll = (query: Query): Steps =>
  sweep(query.select(), (transaction, { ref }) => transaction.delete(ref));

/** Asks the database what is there, so a collection that no list names goes too. */
export async function* deleteBelow(parent: DocumentReference): Steps {
  for (const collection of await parent.listCollections()) yield* deleteAll(collection);
}

/** For records that phones mirror. A tombstone has no fields, so it leaves any query on one. */
export function leaveTombstones(
  space: Space,
  collection: CollectionName,
  narrow: (all: Query) => Query,
  now: number,
): Steps {
  const held = records(space, collection);
  return sweep(narrow(held.ref), (transaction, document) => {
    const record = fromSnapshot(document);
    if (record) held.remove(transaction, record, now);
  });
}
