import { TripRoute } from '@/src/components/trips/TripRoute';
import { TripScreen } from '@/src/components/trips/TripScreen';

export default function TripHomeRoute() {
  return <TripRoute screen={TripScreen} />;
}
