import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import type { Trip } from '@/domain/trips/trip';
import { useTrips } from '@/src/hooks/trips/useTrips';
import { useTripView, type TripView } from '@/src/hooks/trips/useTripView';
import { tripName } from '@/src/hooks/trips/useTripWords';
import { LoadingScreen, MissingScreen } from '../common';

export interface TripScreenProps {
  view: TripView;
  /** The record that a form edits. */
  recordId?: string;
}

interface TripRouteProps {
  screen: ComponentType<TripScreenProps>;
}

function LoadedTrip({
  trip,
  screen: TripScreen,
  recordId,
}: TripRouteProps & { trip: Trip; recordId?: string }) {
  const view = useTripView(trip);
  return view.complete ? (
    <TripScreen view={view} recordId={recordId} />
  ) : (
    <LoadingScreen title={tripName(trip)} />
  );
}

/** Shows a screen of the trip that the route names, once all of it is on the device. */
export function TripRoute({ screen }: TripRouteProps) {
  const { id, record } = useLocalSearchParams<{ id: string; record?: string }>();
  const { trips, loading } = useTrips();
  const trip = trips.find((candidate) => candidate.id === id);
  if (!trip) return loading ? <LoadingScreen /> : <MissingScreen />;
  return <LoadedTrip trip={trip} screen={screen} recordId={record} />;
}
