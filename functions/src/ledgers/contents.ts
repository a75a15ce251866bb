import type { Transaction } from 'firebase-admin/firestore';
import {
  COLLECTION_NAMES,
  collectionNamed,
  type CollectionName,
} from '@/domain/records/collections';
import { userSpace } from '@/domain/records/space';
import { records, type Authorship } from '../platform/records';

/** The private collections whose records belong to a ledger, and have any fields given. */
export const ledgerContents = (...fields: string[]): CollectionName[] =>
  COLLECTION_NAMES.filter((name) => {
    const { schema, writers } = collectionNamed(name);
    return writers.users && ['ledgerId', ...fields].every((field) => field in schema.shape);
  });

/** Up to `most` of the records that name a ledger. A tombstone names none, so it is never found. */
export async function readContents(
  transaction: Transaction,
  { collection, ledgerId, most }: { collection: CollectionName; ledgerId: string; most: number },
  { ownerId, now }: Authorship,
) {
  const held = records(userSpace(ownerId), collection);
  const found = await held.list(
    (all) => all.where('ledgerId', '==', ledgerId).limit(most),
    transaction,
  );
  return {
    count: found.length,
    remove: () => found.forEach((record) => held.remove(transaction, record, now)),
  };
}
