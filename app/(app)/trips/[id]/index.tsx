import { TripScreen } from '@/src/components/trips/TripScreen';
import { TripRoute } from '@/src/components/trips/TripRoute';

export default function TripHomeRoute() {
  return <TripRoute screen={TripScreen} />;
}
