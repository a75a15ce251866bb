import type { Transaction } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/server/refusal';
import { changeTripCall, type TripChange } from '@/domain/trips/calls';
import {
  afterDeparture,
  requireFreeName,
  withGuest,
  withPlaceChanged,
} from '@/domain/trips/roster';
import {
  isPresent,
  rosterFields,
  type Trip,
  type TripFields,
  type TripPlace,
} from '@/domain/trips/trip';
import { readStanding } from '../account/standing';
import { callable } from '../platform/callable';
import type { Clock } from '../platform/clock';
import { transact } from '../platform/records';
import { deleteTrip } from './deleteTrip';
import { claimActiveTrip, createTrip, unlistTrip, type TripRequest } from './lifecycle';
import { readOwnTrip, readSums, requireActive, trips } from './tripRecords';

type Edit = Exclude<TripChange, { action: 'create' | 'delete' }>;

interface Context extends TripRequest {
  transaction: Transaction;
  trip: Trip;
  me: TripPlace;
}

const ALLOWED_ONCE_CLOSED: Edit['action'][] = ['leave', 'settle', 'archive', 'reopen'];

function presentPlace({ places }: Trip, placeId: string) {
  const place = places.filter(isPresent).find(({ id }) => id === placeId);
  if (!place) throw new Refusal('notFound');
  return place;
}

function isPermitted({ trip, me }: Context, { action }: Edit) {
  if (action === 'handPool' && me.id === trip.poolHolder) return true;
  return me.id === trip.organiser || ['addGuest', 'renameGuest', 'leave'].includes(action);
}

async function depart({ transaction, trip, now }: Context, { id, userId }: TripPlace) {
  if (userId && trip.memberIds.length === 1) throw new Refusal('lastTripMember');
  const sums = await readSums(transaction, trip);
  if (sums.balances.some(({ placeId, net }) => placeId === id && net !== 0)) {
    throw new Refusal('tripBalanceOpen');
  }
  // Once the trip is over, the holder's balance has already accounted for the cash they kept.
  if (trip.status === 'active' && trip.poolHolder === id && sums.pool.left !== 0) {
    throw new Refusal(sums.pool.left > 0 ? 'poolNotEmpty' : 'poolOverspent');
  }
  if (userId) unlistTrip(transaction, await readStanding(userId, transaction), trip.id, now);
  return afterDeparture(trip, id, sums);
}

async function changesFor(context: Context, edit: Edit): Promise<Partial<TripFields>> {
  const { transaction, trip, me, userId, now } = context;
  switch (edit.action) {
    case 'rename':
      return { name: edit.name, namedBy: me.id };
    case 'addGuest':
      return rosterFields(withGuest(trip.places, edit.name, me.id));
    case 'renameGuest': {
      const guest = presentPlace(trip, edit.placeId);
      if (guest.kind !== 'guest') throw new Refusal('notAllowed');
      const others = trip.places.filter((place) => place !== guest);
      requireFreeName(others, edit.name);
      return {
        places: withPlaceChanged(trip.places, guest.id, { name: edit.name, namedBy: me.id }),
      };
    }
    case 'leave':
      return depart(context, me);
    case 'remove':
      return depart(context, presentPlace(trip, edit.placeId));
    case 'makeOrganiser':
      if (presentPlace(trip, edit.placeId).kind !== 'member') throw new Refusal('invalid');
      return { organiser: edit.placeId };
    case 'handPool':
      // What the holder advanced would be credited to the next one.
      if ((await readSums(transaction, trip)).pool.left < 0) throw new Refusal('poolOverspent');
      return { poolHolder: presentPlace(trip, edit.placeId).id };
    case 'settle': {
      const { balances } = await readSums(transaction, trip);
      if (balances.some(({ net }) => net !== 0)) throw new Refusal('tripUnsettled');
      return { status: 'settled' };
    }
    case 'archive':
      return { status: 'archived' };
    case 'reopen':
      if (trip.status === 'active') return {};
      await claimActiveTrip(transaction, userId, now);
      return { status: 'active', openedBy: me.id };
  }
}

const editTrip = (request: TripRequest, edit: Edit) =>
  transact(async (transaction) => {
    const { trip, me } = await readOwnTrip(transaction, request.tripId, request.userId);
    const context = { ...request, transaction, trip, me };
    if (!isPermitted(context, edit)) throw new Refusal('organiserOnly');
    if (!ALLOWED_ONCE_CLOSED.includes(edit.action)) requireActive(trip);
    trips().update(transaction, trip, await changesFor(context, edit), request.now);
  });

export const changeTrip = (clock: Clock) =>
  callable(changeTripCall, async ({ tripId, change }, userId) => {
    const request = { tripId, userId, now: clock.now() };
    if (change.action === 'create') await createTrip(request, change);
    else if (change.action === 'delete') await deleteTrip(request);
    else await editTrip(request, change);
    return null;
  });
