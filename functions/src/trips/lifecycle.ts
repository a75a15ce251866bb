import type { Transaction } from 'firebase-admin/firestore';
import type { Standing } from '@/domain/account/collections';
import type { Stored } from '@/domain/records/envelope';
import { Refusal } from '@/domain/server/refusal';
import type { NewTrip } from '@/domain/trips/calls';
import { firstPlaces } from '@/domain/trips/roster';
import { placeIdAt, rosterFields } from '@/domain/trips/trip';
import { readProfile, readStanding, updateStanding } from '../account/standing';
import { transact, type Writes } from '../platform/records';
import { removalRef } from '../platform/removals';
import { claimPlace } from '../plus/limits';
import { countOpenedBy, trips } from './tripRecords';

export interface TripRequest {
  tripId: string;
  userId: string;
  now: number;
}

/** Counts one more active trip against a person's free limit. It writes, so read first. */
export async function claimActiveTrip(transaction: Transaction, userId: string, now: number) {
  const standing = await readStanding(userId, transaction);
  const active = await countOpenedBy(transaction, userId);
  return claimPlace(transaction, standing, { feature: 'trips', active }, now);
}

export const listTrip = (writes: Writes, standing: Stored<Standing>, tripId: string, now: number) =>
  updateStanding(writes, standing, { tripIds: [...standing.tripIds, tripId] }, now);

export const unlistTrip = (
  writes: Writes,
  standing: Stored<Standing>,
  tripId: string,
  now: number,
) =>
  updateStanding(
    writes,
    standing,
    { tripIds: standing.tripIds.filter((id) => id !== tripId) },
    now,
  );

export const createTrip = (
  { tripId, userId, now }: TripRequest,
  { name, currency, guests }: NewTrip,
) =>
  transact(async (transaction) => {
    const existing = await trips().get(tripId, transaction);
    if (existing?.memberIds.includes(userId)) return;
    // A new trip under a deleted one's id could read what is left of it.
    const removal = await transaction.get(removalRef({ kind: 'trip', id: tripId, userId }));
    if (existing || removal.exists) throw new Refusal('notAllowed');

    const { displayName } = await readProfile(userId, transaction);
    const me = placeIdAt(0);
    const places = firstPlaces({ userId, name: displayName }, guests);
    listTrip(transaction, await claimActiveTrip(transaction, userId, now), tripId, now);

    const roles = { namedBy: me, organiser: me, poolHolder: me, openedBy: me };
    trips().create(
      transaction,
      tripId,
      { name, currency, status: 'active', epoch: 0, ...roles, ...rosterFields(places) },
      { ownerId: tripId, now },
    );
  });
