import { getFirestore } from 'firebase-admin/firestore';
import { ONLY } from '@/domain/records/envelope';
import { tripSpace, userSpace } from '@/domain/records/space';
import { afterDeparture, withPlaceChanged } from '@/domain/trips/roster';
import { placeOfUser, rosterFields, type TripFields } from '@/domain/trips/trip';
import { chunk } from '@/domain/values/lists';
import { records, transact } from '../platform/records';
import type { Removal } from '../platform/removals';
import { beginRemovingTrip, removeTripContents } from './deleteTrip';
import { unlistTrip } from './lifecycle';
import { readSums, trips } from './tripRecords';

const BATCH_SIZE = 400;

/** Every trip that names a person, those they have left included. */
export async function tripIdsNaming(userId: string): Promise<string[]> {
  const naming = await trips().list((all) => all.where('userIds', 'array-contains', userId));
  return naming.map(({ id }) => id);
}

/** Trips that they have left keep the name they had there. */
export async function renameOnTrips(userId: string, name: string, now: number) {
  for (const tripId of await tripIdsNaming(userId)) {
    await transact(async (transaction) => {
      const trip = await trips().get(tripId, transaction);
      const place = trip && placeOfUser(trip, userId);
      if (!trip || !place || place.name === name) return;
      const places = withPlaceChanged(trip.places, place.id, { name });
      trips().update(transaction, trip, { places }, now);
    });
  }
}

/** Other people's balances rest on these, so the amounts stay and the trip becomes their owner. */
async function disownRecords(tripId: string, userId: string, now: number) {
  for (const name of ['tripExpenses', 'poolContributions', 'repayments'] as const) {
    const collection = records(tripSpace(tripId), name);
    const owned = await collection.list((all) => all.where('ownerId', '==', userId));
    for (const part of chunk(owned, BATCH_SIZE)) {
      const batch = getFirestore().batch();
      for (const record of part) {
        const erased = 'title' in record ? { title: '' } : {};
        collection.update(batch, { ...record, ownerId: tripId }, erased, now);
      }
      await batch.commit();
    }
  }
}

function withoutTraceOf(userId: string, trip: TripFields) {
  const theirs = trip.places.filter((place) => place.userId === userId).map(({ id }) => id);
  const keptName = ({ name, namedBy }: Pick<TripFields, 'name' | 'namedBy'>) =>
    theirs.includes(namedBy) ? '' : name;
  const places = trip.places.map((place) => ({
    ...place,
    name: keptName(place),
    userId: place.userId === userId ? null : place.userId,
  }));
  return { ...rosterFields(places), name: keptName(trip), epoch: trip.epoch + 1 };
}

/**
 * Takes a deleted account out of one trip, whatever its balance. Its place stays with no user and
 * no name, and the trip goes with its last member. Safe to run again.
 */
export async function eraseFromTrip(tripId: string, userId: string, now: number) {
  const removal: Removal = { kind: 'trip', id: tripId, userId };
  await disownRecords(tripId, userId, now);
  const survives = await transact(async (transaction) => {
    const trip = await trips().get(tripId, transaction);
    if (!trip?.userIds.includes(userId)) return !!trip;
    const standing = await records(userSpace(userId), 'standing').get(ONLY, transaction);
    const place = placeOfUser(trip, userId);
    const departure = place && afterDeparture(trip, place.id, await readSums(transaction, trip));
    const changes = { ...departure, ...withoutTraceOf(userId, { ...trip, ...departure }) };

    if (standing) unlistTrip(transaction, standing, tripId, now);
    if (changes.memberIds.length > 0) trips().update(transaction, trip, changes, now);
    else beginRemovingTrip(transaction, removal);
    return changes.memberIds.length > 0;
  });
  // Their phone could still write until they were taken off the trip.
  await (survives ? disownRecords(tripId, userId, now) : removeTripContents(removal));
}
