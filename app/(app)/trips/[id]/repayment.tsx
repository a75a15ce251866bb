import { RepaymentScreen } from '@/src/components/trips/RepaymentScreen';
import { TripRoute } from '@/src/components/trips/TripRoute';

export default function RepaymentRoute() {
  return <TripRoute screen={RepaymentScreen} />;
}
