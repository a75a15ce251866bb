import { mirroredIn, type Place, type RecordOf } from '@/domain/records/collections';
import { isLive, ONLY } from '@/domain/records/envelope';
import { hasLeftTrip, isClosed, type Group } from '@/domain/records/groups';
import { ROOT, tripSpace, userSpace, type Space } from '@/domain/records/space';
import { shardKey } from '@/src/store/recordStore';
import { traceOf } from './filing';
import type { Mirror } from './mirror';

const TRIPS: Place = { space: ROOT, collection: 'trips' };

const groupsIn = (mirror: Mirror, place: Place) =>
  (mirror.table(shardKey(place))?.all().filter(isLive) ?? []) as Group[];

function leftTrips(mirror: Mirror, userId: string): Group[] {
  const standing = mirror
    .table(shardKey({ space: userSpace(userId), collection: 'standing' }))
    ?.get(ONLY) as RecordOf<'standing'> | undefined;
  return groupsIn(mirror, TRIPS).filter((trip) => hasLeftTrip(trip, standing));
}

/** Every space that an account belongs to, going by what the mirror holds. */
export function membershipsOf(mirror: Mirror, userId: string): { space: Space; group?: Group }[] {
  const left = leftTrips(mirror, userId);
  const shared = mirroredIn(ROOT).flatMap((place) =>
    groupsIn(mirror, place)
      .filter((group) => !left.includes(group))
      .map((group) => ({ space: `${place.collection}/${group.id}` as Space, group })),
  );
  return [{ space: userSpace(userId) }, { space: ROOT }, ...shared];
}

/** The open trip on which something last happened: the one that is worth having fresh offline. */
export function busiestTrip(mirror: Mirror): Space | undefined {
  const open = groupsIn(mirror, TRIPS).filter((trip) => !isClosed(trip));
  const changes = open.map(({ id, syncedAt }) => {
    const space = tripSpace(id);
    const records = mirroredIn(space).flatMap(
      (place) => mirror.table(shardKey(place))?.all() ?? [],
    );
    return { space, last: records.reduce((last, each) => Math.max(last, each.syncedAt), syncedAt) };
  });
  return changes.sort((a, b) => b.last - a.last)[0]?.space;
}

/** The server sends a former member no tombstone, so the device makes its own. */
export async function forgetLeftTrips(mirror: Mirror, userId: string) {
  const tombstones = leftTrips(mirror, userId).map((trip) => ({
    ...traceOf(trip),
    deletedAt: 0,
    syncedAt: trip.syncedAt + 1,
  }));
  if (tombstones.length > 0) await mirror.put(TRIPS, tombstones);
}
