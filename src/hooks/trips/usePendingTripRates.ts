import { useShallow } from 'zustand/react/shallow';
import { tripSpace } from '@/domain/records/space';
import { shardKey } from '@/src/store/recordStore';
import { useRecomputedRates, type ConvertedRecord } from '../fx/useRecomputedRates';
import { useRecordState } from '../records/useRecords';
import { useTrips } from './useTrips';

const CONVERTED = ['tripExpenses', 'poolContributions'] as const;

/** Gives "rate pending" expenses and contributions their day's rate. */
export function usePendingTripRates() {
  const places = useTrips()
    .trips.filter(({ status }) => status === 'active')
    .flatMap(({ id, currency: homeCurrency }) =>
      CONVERTED.map((collection) => ({ space: tripSpace(id), collection, homeCurrency })),
    );
  const shards = useRecordState(
    useShallow((state) => places.map((place) => state.shards[shardKey(place)])),
  );
  useRecomputedRates(
    places.flatMap((place, index) =>
      (shards[index] ?? []).map((record) => ({ ...place, record }) as ConvertedRecord),
    ),
  );
}
