import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isPresent, type Trip } from '@/domain/trips/trip';
import { useTrips } from '@/src/hooks/trips/useTrips';
import { useTripView } from '@/src/hooks/trips/useTripView';
import { joinFacts, tripName, useOwnBalanceWords } from '@/src/hooks/trips/useTripWords';
import {
  AdaptiveStack,
  Arriving,
  Avatar,
  Button,
  EmptyState,
  Header,
  HStack,
  IconTile,
  ListCard,
  Row,
  Screen,
  Section,
  TILE_INSET,
  Touchable,
} from '../common';
import { TripBanner } from './TripBanner';

const FACES_SHOWN = 4;

function ActiveTrip({ trip, onPress }: { trip: Trip; onPress(): void }) {
  const { t } = useTranslation();
  const view = useTripView(trip);
  const balance = useOwnBalanceWords(view);
  return (
    <Touchable testID="trip-card" onPress={onPress}>
      <TripBanner view={view}>
        <Row
          title={view.complete ? balance : t('common.loading')}
          chevron
          value={
            <HStack gap={2}>
              {view.present.slice(0, FACES_SHOWN).map(({ id, name, hue }) => (
                <Avatar key={id} name={name} hue={hue} size={24} />
              ))}
            </HStack>
          }
        />
      </TripBanner>
    </Touchable>
  );
}

export function TripsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips' });
  const router = useRouter();
  const { trips, loading } = useTrips();
  const open = (trip: Trip) => () => router.push(`/trips/${trip.id}`);
  const active = trips.filter(({ status }) => status === 'active');
  const past = trips.filter(({ status }) => status !== 'active');

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        <AdaptiveStack>
          <Button
            label={t('list.join')}
            variant="secondary"
            grow
            onPress={() => router.push('/join')}
          />
          <Button
            label={t('list.create')}
            icon="add"
            grow
            onPress={() => router.push('/trips/new')}
          />
        </AdaptiveStack>
      }
    >
      {active.map((trip) => (
        <ActiveTrip key={trip.id} trip={trip} onPress={open(trip)} />
      ))}
      {active.length === 0 &&
        (loading ? (
          <Arriving />
        ) : (
          <EmptyState icon="airplane" title={t('list.emptyTitle')} hint={t('list.emptyHint')} />
        ))}
      {past.length > 0 && (
        <Section title={t('list.past')}>
          <ListCard inset={TILE_INSET}>
            {past.map((trip) => (
              <Row
                key={trip.id}
                title={tripName(trip)}
                subtitle={joinFacts([
                  t(trip.status === 'settled' ? 'list.settled' : 'list.archived'),
                  t('summary.people', { count: trip.places.filter(isPresent).length }),
                ])}
                leading={
                  trip.status === 'settled' ? (
                    <IconTile icon="checkmark-circle" hue="green" />
                  ) : (
                    <IconTile icon="archive" hue="slate" />
                  )
                }
                chevron
                onPress={open(trip)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
