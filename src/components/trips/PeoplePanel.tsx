import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPresent } from '@/domain/trips/trip';
import { useCreateInvite } from '@/src/hooks/invites/useInvites';
import type { TripPerson } from '@/src/hooks/trips/useTripPeople';
import type { TripView } from '@/src/hooks/trips/useTripView';
import { joinFacts } from '@/src/hooks/trips/useTripWords';
import { AdaptiveStack, Avatar, Button, ListCard, RefusalNotice, Row, TILE_INSET } from '../common';
import { InviteSheet } from '../invites/InviteSheet';
import { NameSheet } from './NameSheet';
import { PersonSheet } from './PersonSheet';

export function PeoplePanel({ view }: { view: TripView }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips.people' });
  const { trip, everyone, present, active, organises } = view;
  const { create, invite, dismiss } = useCreateInvite();
  const [addingGuest, setAddingGuest] = useState(false);
  const [chosen, setChosen] = useState<TripPerson | null>(null);
  // Their sheet closes by itself once they claim their place, or leave.
  const open = everyone.find(({ id, kind }) => id === chosen?.id && kind === chosen.kind);
  const canManage = ({ kind, isMe }: TripPerson) =>
    active && (kind === 'guest' || (kind === 'member' && organises && !isMe));

  return (
    <>
      {active && (
        <AdaptiveStack>
          <Button
            label={t('invite')}
            icon="qr-code"
            small
            grow
            busy={create.pending}
            onPress={() => create.run({ kind: 'trip', tripId: trip.id, placeId: null })}
          />
          <Button
            label={t('addGuest')}
            icon="person-add"
            variant="secondary"
            small
            grow
            onPress={() => setAddingGuest(true)}
          />
        </AdaptiveStack>
      )}
      <RefusalNotice refusal={create.refusal} />
      <ListCard inset={TILE_INSET}>
        {[...present, ...everyone.filter((person) => !isPresent(person))].map((person) => (
          <Row
            key={person.id}
            testID="trip-person"
            title={person.label}
            subtitle={joinFacts([
              t(person.id === trip.organiser ? 'organiser' : person.kind),
              person.id === trip.poolHolder && view.pool.putIn > 0 && t('holder'),
            ])}
            leading={<Avatar name={person.name} hue={person.hue} size={40} />}
            chevron={canManage(person)}
            onPress={canManage(person) ? () => setChosen(person) : undefined}
          />
        ))}
      </ListCard>
      {invite && <InviteSheet invite={invite} onClose={dismiss} />}
      {addingGuest && (
        <NameSheet
          tripId={trip.id}
          title={t('addGuest')}
          label={t('guestName')}
          hint={t('guestHint')}
          changeFor={(name) => ({ action: 'addGuest', name })}
          onClose={() => setAddingGuest(false)}
        />
      )}
      {open && <PersonSheet view={view} person={open} onClose={() => setChosen(null)} />}
    </>
  );
}
