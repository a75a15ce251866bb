import type { Query } from 'firebase-admin/firestore';
import {
  COLLECTION_NAMES,
  collectionNamed,
  type CollectionName,
} from '@/domain/records/collections';

/** The private collections whose records belong to a ledger, and have any fields given. */
export const ledgerContents = (...fields: string[]): CollectionName[] =>
  COLLECTION_NAMES.filter((name) => {
    const { schema, writers } = collectionNamed(name);
    return writers.users && ['ledgerId', ...fields].every((field) => field in schema.shape);
  });

/** A tombstone names no ledger, so it is never found. */
export const inLedger = (ledgerId: string) => (all: Query) => all.where('ledgerId', '==', ledgerId);
