import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateInvite } from '@/src/hooks/invites/useInvites';
import { useChangeTrip } from '@/src/hooks/trips/useChangeTrip';
import type { TripPerson } from '@/src/hooks/trips/useTripPeople';
import type { TripView } from '@/src/hooks/trips/useTripView';
import { Button, Dialog, RefusalNotice, Sheet, Text } from '../common';
import { InviteSheet } from '../invites/InviteSheet';
import { NameSheet } from './NameSheet';

interface PersonSheetProps {
  view: TripView;
  person: TripPerson;
  onClose(): void;
}

export function PersonSheet({ view: { trip, organises }, person, onClose }: PersonSheetProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips.people' });
  const { id: placeId, name, kind } = person;
  const { create, invite } = useCreateInvite();
  const change = useChangeTrip(trip.id, onClose);
  const [action, setAction] = useState<'renameGuest' | 'makeOrganiser' | 'remove' | null>(null);

  if (invite)
    return <InviteSheet invite={invite} title={t('claimTitle', { name })} onClose={onClose} />;
  if (action === 'renameGuest') {
    return (
      <NameSheet
        tripId={trip.id}
        title={t('rename')}
        label={t('guestName')}
        name={name}
        changeFor={(next) => ({ action, placeId, name: next })}
        onClose={onClose}
      />
    );
  }
  if (action) {
    return (
      <Dialog
        title={t(`${action}.question`, { name })}
        message={t(`${action}.message`)}
        confirmLabel={t(`${action}.label`)}
        destructive={action === 'remove'}
        busy={change.pending}
        refusal={change.refusal}
        onConfirm={() => change.run({ action, placeId })}
        onCancel={onClose}
      />
    );
  }

  return (
    <Sheet title={name} onClose={onClose}>
      {kind === 'guest' && (
        <>
          <Text variant="secondary" color="quiet">
            {t('claimHint', { name })}
          </Text>
          <RefusalNotice refusal={create.refusal} />
          <Button
            label={t('claim')}
            icon="qr-code"
            busy={create.pending}
            onPress={() => create.run({ kind: 'trip', tripId: trip.id, placeId })}
          />
          <Button label={t('rename')} variant="neutral" onPress={() => setAction('renameGuest')} />
        </>
      )}
      {organises && kind === 'member' && (
        <Button
          label={t('makeOrganiser.label')}
          variant="neutral"
          onPress={() => setAction('makeOrganiser')}
        />
      )}
      {organises && (
        <Button label={t('remove.label')} variant="danger" onPress={() => setAction('remove')} />
      )}
    </Sheet>
  );
}
