import { useMemo } from 'react';
import { ONLY } from '@/domain/records/envelope';
import { hasLeftTrip } from '@/domain/records/groups';
import { ROOT } from '@/domain/records/space';
import type { Trip } from '@/domain/trips/trip';
import { shardKey } from '@/src/store/recordStore';
import { useCoverage, useRecord, useRecords } from '../records/useRecords';
import { useOwnSpace, useSync } from '../session/useSession';

/** The trips that the person is on, newest first. */
export function useTrips() {
  const mirrored = useRecords(ROOT, 'trips');
  const standing = useRecord(useOwnSpace(), 'standing', ONLY);
  const trips = useMemo<Trip[]>(
    () =>
      mirrored
        .filter((trip) => !hasLeftTrip(trip, standing))
        .sort((a, b) => b.createdAt - a.createdAt),
    [mirrored, standing],
  );
  const covered = useCoverage(ROOT, 'trips') === 'all';
  return { trips, loading: !covered || trips.length < (standing?.tripIds.length ?? 0) };
}

/** Waits for a trip that was just made or joined, or for the connection to go. */
export function useTripArrival() {
  const sync = useSync();
  const key = shardKey({ space: ROOT, collection: 'trips' });
  return (tripId: string) =>
    Promise.allSettled([
      sync.until(({ shards }) => !!shards[key]?.some(({ id }) => id === tripId)),
    ]);
}
