import { SettlementScreen } from '@/src/components/trips/SettlementScreen';
import { TripRoute } from '@/src/components/trips/TripRoute';

export default function SettlementRoute() {
  return <TripRoute screen={SettlementScreen} />;
}
