import { ExpenseScreen } from '@/src/components/trips/ExpenseScreen';
import { TripRoute } from '@/src/components/trips/TripRoute';

export default function ExpenseRoute() {
  return <TripRoute screen={ExpenseScreen} />;
}
