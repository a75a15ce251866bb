import { CoupleRoute } from '@/src/components/household/CoupleRoute';
import { ReviewScreen } from '@/src/components/review/ReviewScreen';

export default function ReviewRoute() {
  return <CoupleRoute screen={ReviewScreen} />;
}
