import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeTrip } from '@/src/hooks/trips/useChangeTrip';
import type { TripView } from '@/src/hooks/trips/useTripView';
import { Dialog, Icon, ListCard, Row, Sheet, type IconName } from '../common';
import { NameSheet } from './NameSheet';

type Ending = 'settle' | 'archive' | 'leave' | 'delete';

const ICONS: Record<Ending | 'rename', IconName> = {
  rename: 'pencil',
  settle: 'checkmark-circle-outline',
  archive: 'archive-outline',
  leave: 'exit-outline',
  delete: 'trash-outline',
};

const isDeparture = (action: string) => action === 'leave' || action === 'delete';

interface TripMenuProps {
  view: TripView;
  onClose(): void;
}

/** Each of these changes the trip for everyone on it, so it asks first. */
export function EndingDialog({ view, action, onClose }: TripMenuProps & { action: Ending }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips.menu' });
  const router = useRouter();
  const change = useChangeTrip(view.trip.id, () => {
    onClose();
    if (isDeparture(action)) router.dismissTo('/trips');
  });
  return (
    <Dialog
      title={t(`${action}.question`)}
      message={t(`${action}.message`)}
      confirmLabel={t(`${action}.label`)}
      destructive={isDeparture(action)}
      busy={change.pending}
      refusal={change.refusal}
      onConfirm={() => change.run({ action })}
      onCancel={onClose}
    />
  );
}

export function TripMenu({ view, onClose }: TripMenuProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips' });
  const { trip, organises, active } = view;
  const [chosen, setChosen] = useState<keyof typeof ICONS | null>(null);

  if (chosen === 'rename') {
    return (
      <NameSheet
        tripId={trip.id}
        title={t('menu.rename.label')}
        label={t('create.name')}
        name={trip.name}
        changeFor={(name) => ({ action: 'rename', name })}
        onClose={onClose}
      />
    );
  }
  if (chosen) return <EndingDialog view={view} action={chosen} onClose={onClose} />;

  const actions: (keyof typeof ICONS)[] = [
    ...(organises && active ? (['rename', 'settle'] as const) : []),
    ...(organises && trip.status !== 'archived' ? (['archive'] as const) : []),
    trip.memberIds.length > 1 ? 'leave' : 'delete',
  ];
  return (
    <Sheet title={t('menu.title')} onClose={onClose}>
      <ListCard>
        {actions.map((action) => (
          <Row
            key={action}
            title={t(`menu.${action}.label`)}
            titleColor={isDeparture(action) ? 'danger' : undefined}
            leading={<Icon name={ICONS[action]} color={isDeparture(action) ? 'danger' : 'quiet'} />}
            onPress={() => setChosen(action)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
