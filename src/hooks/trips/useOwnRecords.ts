import { useTranslation } from 'react-i18next';
import type { RecordOf } from '@/domain/records/collections';
import type { Envelope } from '@/domain/records/envelope';
import { deleting, saving } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { useSync } from '../session/useSession';
import type { TripView } from './useTripView';

type TripCollection = 'tripExpenses' | 'poolContributions' | 'repayments';

/** Only its author changes a record, and only while the trip is active. */
export function useOwnRecords({ space, active, trip, person }: TripView) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips' });
  const sync = useSync();
  return {
    canChange: ({ ownerId }: Envelope) => active && ownerId === sync.userId,
    authorOf({ ownerId }: Envelope) {
      const place = trip.places.find(({ userId }) => userId === ownerId);
      return place ? person(place.id).label : t('people.former');
    },
    remove(collection: TripCollection, record: RecordOf<TripCollection>) {
      const restore = () => sync.commit(saving(space, collection, record.id, record));
      sync
        .commit(deleting(space, collection, record.id))
        .then(() => feedback.undoable(t(`deleted.${collection}`), restore), feedback.failed);
    },
  };
}
