import { CoupleRoute } from '@/src/components/household/CoupleRoute';
import { HouseholdScreen } from '@/src/components/household/HouseholdScreen';

export default function HouseholdRoute() {
  return <CoupleRoute screen={HouseholdScreen} />;
}
