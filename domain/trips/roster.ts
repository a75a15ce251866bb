import { Refusal } from '../server/refusal';
import { fold } from '../values/text';
import type { TripSums } from './balances';
import {
  isPresent,
  MAX_PLACES,
  MAX_TRIP_PEOPLE,
  placeIdAt,
  rosterFields,
  type TripFields,
  type TripPlace,
} from './trip';

export function requireRoom(places: readonly TripPlace[]) {
  if (places.filter(isPresent).length >= MAX_TRIP_PEOPLE || places.length >= MAX_PLACES) {
    throw new Refusal('tripFull', { most: MAX_TRIP_PEOPLE });
  }
}

/** Two guests of one name could not be told apart in a list of who pays whom. */
export function requireFreeName(places: readonly TripPlace[], name: string) {
  const names = places.filter(isPresent).map((place) => fold(place.name));
  if (names.includes(fold(name))) throw new Refusal('tripNameTaken', { name });
}

export const withPlaceChanged = (places: TripPlace[], id: string, changes: Partial<TripPlace>) =>
  places.map((place) => (place.id === id ? { ...place, ...changes } : place));

export function withGuest(places: TripPlace[], name: string, namedBy: string): TripPlace[] {
  requireRoom(places);
  requireFreeName(places, name);
  const id = placeIdAt(places.length);
  return [...places, { id, kind: 'guest', userId: null, name, namedBy, keptRemainder: 0 }];
}

/** Seats a person in the guest's place they claim, else the one they once left, else a new one. */
export function withMember(
  places: TripPlace[],
  person: { userId: string; name: string },
  claimedId: string | null = null,
): TripPlace[] {
  if (!claimedId) requireRoom(places);
  const heldId = claimedId ?? places.find(({ userId }) => userId === person.userId)?.id;
  const id = heldId ?? placeIdAt(places.length);
  const place: TripPlace = { id, kind: 'member', ...person, namedBy: id, keptRemainder: 0 };
  return heldId ? withPlaceChanged(places, id, place) : [...places, place];
}

/** The places of a new trip, its organiser's first. */
export const firstPlaces = (organiser: { userId: string; name: string }, guests: string[]) =>
  guests.reduce((places, name) => withGuest(places, name, placeIdAt(0)), withMember([], organiser));

/** What changes when someone goes. Their place stays, and every balance stays as it was. */
export function afterDeparture(trip: TripFields, placeId: string, { balances, pool }: TripSums) {
  const keptRemainder = balances.find((balance) => balance.placeId === placeId)?.remainder ?? 0;
  const places = withPlaceChanged(trip.places, placeId, { kind: 'former', keptRemainder });
  const successor = places.find(({ kind }) => kind === 'member')?.id ?? placeId;
  const organiser = trip.organiser === placeId ? successor : trip.organiser;
  const poolHolder = trip.poolHolder === placeId && pool.left === 0 ? organiser : trip.poolHolder;
  return { ...rosterFields(places), organiser, poolHolder };
}
