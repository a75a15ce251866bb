import { forDownload, type ServerHoldings } from '@/domain/account/ownData';
import { seatOf } from '@/domain/household/household';
import type { Seat } from '@/domain/household/split';
import { mirroredIn } from '@/domain/records/collections';
import { ONLY } from '@/domain/records/envelope';
import { hasLeftTrip } from '@/domain/records/groups';
import { householdSpace, ROOT, tripSpace, userSpace, type Space } from '@/domain/records/space';
import { placeOfUser } from '@/domain/trips/trip';
import { placeKey } from '@/src/store/recordStore';
import type { Sync } from '@/src/sync/sync';

interface Membership {
  space: Space;
  /** What the records need in order to be understood, with nobody's user id. */
  about?: { yourSeat?: Seat } & Record<string, unknown>;
}

const arrivalOf = (sync: Sync, space: Space) =>
  sync.until(({ coverage }) =>
    mirroredIn(space).every((place) => coverage[placeKey(place)] === 'all'),
  );

async function membershipsOf(sync: Sync): Promise<Membership[]> {
  const own = userSpace(sync.userId);
  await arrivalOf(sync, ROOT);
  const households = (await sync.read(ROOT, 'households')).map((household) => {
    const { id, currency, status, seats } = household;
    const people = { a: seats.a.name, b: seats.b.name };
    const yourSeat = seatOf(household, sync.userId);
    return { space: householdSpace(id), about: { currency, status, people, yourSeat } };
  });
  const trips = (await sync.read(ROOT, 'trips'))
    .filter((trip) => !hasLeftTrip(trip, sync.find(own, 'standing', ONLY)))
    .map((trip) => {
      const { id, name, currency, status, places } = trip;
      const people = Object.fromEntries(places.map((place) => [place.id, place.name]));
      const yourPlace = placeOfUser(trip, sync.userId)?.id;
      return { space: tripSpace(id), about: { name, currency, status, people, yourPlace } };
    });
  return [{ space: own }, ...households, ...trips];
}

/** What the person wrote or holds jointly in one space. What others wrote or did is theirs. */
async function recordsIn(sync: Sync, { space, about }: Membership) {
  await arrivalOf(sync, space);
  const found: Record<string, object[]> = {};
  for (const { collection } of mirroredIn(space)) {
    found[collection] = (await sync.read(space, collection))
      .filter(({ ownerId }) => ownerId === sync.userId || space.endsWith(`/${ownerId}`))
      .filter((record) => !('actor' in record) || record.actor === about?.yourSeat)
      .map(forDownload);
  }
  return found;
}

/** Joins every collection that the phone mirrors to what only the server holds. */
export async function gatherOwnData(sync: Sync, held: ServerHoldings) {
  const spaces: Record<string, object> = { ...held.spaces };
  for (const membership of await membershipsOf(sync)) {
    const { space, about } = membership;
    spaces[space] = { about, ...(await recordsIn(sync, membership)), ...held.spaces[space] };
  }
  return { ...held, spaces };
}
