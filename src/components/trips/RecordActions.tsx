import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { PoolContribution, TripExpense } from '@/domain/trips/records';
import { useOwnRecords } from '@/src/hooks/trips/useOwnRecords';
import type { TripView } from '@/src/hooks/trips/useTripView';
import { AdaptiveStack, Button, Text } from '../common';

const FORMS = { tripExpenses: 'expense', poolContributions: 'contribution' };

interface RecordActionsProps {
  view: TripView;
  collection: keyof typeof FORMS;
  record: TripExpense | PoolContribution;
  onClose(): void;
}

/** Edit and Delete for a record's author, and for anyone else, whom to ask. */
export function RecordActions({ view, collection, record, onClose }: RecordActionsProps) {
  const { t } = useTranslation();
  const [router, own] = [useRouter(), useOwnRecords(view)];
  if (!view.active) return null;
  if (!own.canChange(record)) {
    return (
      <Text variant="caption" color="quiet" align="center">
        {t('trips.authorOnly', { name: own.authorOf(record) })}
      </Text>
    );
  }
  const remove = () => {
    onClose();
    own.remove(collection, record);
  };
  const edit = () => {
    onClose();
    router.push(`/trips/${view.trip.id}/${FORMS[collection]}?record=${record.id}`);
  };
  return (
    <AdaptiveStack>
      <Button label={t('common.delete')} icon="trash" variant="danger" grow onPress={remove} />
      <Button label={t('common.edit')} icon="pencil" grow onPress={edit} />
    </AdaptiveStack>
  );
}
