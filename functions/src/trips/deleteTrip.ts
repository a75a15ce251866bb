import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/server/refusal';
import { readStanding } from '../account/standing';
import { transact } from '../platform/records';
import { removalRef, type Removal } from '../platform/removals';
import { unlistTrip, type TripRequest } from './lifecycle';
import { readOwnTrip, trips } from './tripRecords';

/** Once the trip's own document is gone, the rules let nothing new in. */
export function beginRemovingTrip(transaction: Transaction, removal: Removal) {
  transaction.delete(trips().ref.doc(removal.id));
  transaction.set(removalRef(removal), removal);
}

export async function removeTripContents(removal: Removal) {
  await getFirestore().recursiveDelete(trips().ref.doc(removal.id));
  await removalRef(removal).delete();
}

/** Only a trip's last member may delete it, so nobody loses a history that they can read. */
export async function deleteTrip({ tripId, userId, now }: TripRequest) {
  const removal: Removal = { kind: 'trip', id: tripId, userId };
  await transact(async (transaction) => {
    const { trip } = await readOwnTrip(transaction, tripId, userId);
    if (trip.memberIds.length > 1) throw new Refusal('tripHasMembers');
    unlistTrip(transaction, await readStanding(userId, transaction), tripId, now);
    beginRemovingTrip(transaction, removal);
  });
  await removeTripContents(removal);
}
