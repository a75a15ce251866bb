import { TripCardScreen } from '@/src/components/trips/TripCardScreen';
import { TripRoute } from '@/src/components/trips/TripRoute';

export default function TripCardRoute() {
  return <TripRoute screen={TripCardScreen} />;
}
