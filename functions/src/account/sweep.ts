import type {
  DocumentReference,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import { transact } from '../platform/records';

const PAGE = 500;

/** Work that yields after each write, and can be dropped there and begun again from the top. */
export type Steps = AsyncGenerator<void, void>;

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
