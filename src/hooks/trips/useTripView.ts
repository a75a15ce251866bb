import { useEffect, useMemo } from 'react';
import { shallow } from 'zustand/shallow';
import { tripSpace } from '@/domain/records/space';
import { balancesOf, type TripBook, type TripSums } from '@/domain/trips/balances';
import { distinctPayments } from '@/domain/trips/repayments';
import type { Trip } from '@/domain/trips/trip';
import { useCoverage, useRecords } from '../records/useRecords';
import { useSync } from '../session/useSession';
import { useTripPeople } from './useTripPeople';

type Records = Pick<TripBook, 'expenses' | 'contributions' | 'repayments'>;

const lastSums = new WeakMap<Trip, { records: Records; sums: TripSums }>();

/** Several of a trip's screens are open at once, and one change is added up once for them all. */
function sumsOf(trip: Trip, records: Records): TripSums {
  const last = lastSums.get(trip);
  const sums =
    last && shallow(last.records, records) ? last.sums : balancesOf({ ...trip, ...records });
  lastSums.set(trip, { records, sums });
  return sums;
}

/** A trip with its people, records and sums: what each of its screens starts from. */
export function useTripView(trip: Trip) {
  const [sync, space] = [useSync(), tripSpace(trip.id)];
  useEffect(() => sync.keepFresh(space), [sync, space]);
  const expenses = useRecords(space, 'tripExpenses');
  const contributions = useRecords(space, 'poolContributions');
  const repayments = useRecords(space, 'repayments');
  const complete = [
    useCoverage(space, 'tripExpenses'),
    useCoverage(space, 'poolContributions'),
    useCoverage(space, 'repayments'),
  ].every((coverage) => coverage === 'all');
  const people = useTripPeople(trip);

  return useMemo(() => {
    const sums = sumsOf(trip, { expenses, contributions, repayments });
    return {
      trip,
      space,
      expenses,
      contributions,
      repayments: distinctPayments(repayments),
      /** Until every record has arrived, the sums would be wrong. */
      complete,
      ...people,
      ...sums,
      netOf: (id: string) => sums.balances.find(({ placeId }) => placeId === id)?.net ?? 0,
      active: trip.status === 'active',
      organises: trip.organiser === people.me.id,
    };
  }, [trip, space, expenses, contributions, repayments, complete, people]);
}
export type TripView = ReturnType<typeof useTripView>;
