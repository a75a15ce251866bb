import { ContributionScreen } from '@/src/components/trips/ContributionScreen';
import { TripRoute } from '@/src/components/trips/TripRoute';

export default function ContributionRoute() {
  return <TripRoute screen={ContributionScreen} />;
}
