import { getFirestore, type CollectionReference } from 'firebase-admin/firestore';

/**
 * Written with the first step of removing something and deleted after the last, so that the hourly
 * job can finish whatever is cut off in between.
 */
export interface Removal {
  kind: 'trip' | 'ledger' | 'import';
  id: string;
  userId: string;
}

export const removals = () => getFirestore().collection('removals') as CollectionReference<Removal>;

/** A trip's id is the same for everyone. A ledger's or an import's is only its owner's. */
export const removalRef = ({ kind, id, userId }: Removal) =>
  removals().doc(kind === 'trip' ? `${kind}:${id}` : `${kind}:${id}:${userId}`);
