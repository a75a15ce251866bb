import { ActivityScreen } from '@/src/components/activity/ActivityScreen';
import { CoupleRoute } from '@/src/components/household/CoupleRoute';

export default function ActivityRoute() {
  return <CoupleRoute screen={ActivityScreen} />;
}
