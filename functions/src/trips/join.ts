import type { Transaction } from 'firebase-admin/firestore';
import type { TripTarget } from '@/domain/invites/calls';
import { Refusal } from '@/domain/server/refusal';
import { requireRoom, withMember } from '@/domain/trips/roster';
import { rosterFields, type Trip } from '@/domain/trips/trip';
import { readProfile, readStanding } from '../account/standing';
import { codeNotFound, type Invite } from '../invites/invite';
import { listTrip } from './lifecycle';
import { readOwnTrip, requireActive, trips } from './tripRecords';

const hasGuest = ({ places }: Trip, placeId: string) =>
  places.some(({ id, kind }) => id === placeId && kind === 'guest');

/** Refuses to make a code that could not be used. */
export async function checkTripInvite(
  transaction: Transaction,
  { tripId, placeId }: TripTarget,
  userId: string,
) {
  const { trip } = await readOwnTrip(transaction, tripId, userId);
  requireActive(trip);
  if (!placeId) requireRoom(trip.places);
  else if (!hasGuest(trip, placeId)) throw new Refusal('notFound');
}

/** Adds the person who entered a code to its trip, and returns the trip's id. */
export async function joinTrip(
  transaction: Transaction,
  { createdBy, target: { tripId, placeId } }: Invite<TripTarget>,
  userId: string,
  now: number,
): Promise<string> {
  const trip = await trips().get(tripId, transaction);
  // A code goes with its maker, or someone who was removed could let themselves back in.
  if (!trip?.memberIds.includes(createdBy)) throw codeNotFound();
  if (trip.memberIds.includes(userId)) throw new Refusal('alreadyOnTrip');
  if (placeId && !hasGuest(trip, placeId)) throw codeNotFound();
  requireActive(trip);

  const standing = await readStanding(userId, transaction);
  const { displayName: name } = await readProfile(userId, transaction);
  const places = withMember(trip.places, { userId, name }, placeId);
  trips().update(transaction, trip, rosterFields(places), now);
  listTrip(transaction, standing, tripId, now);
  return tripId;
}
