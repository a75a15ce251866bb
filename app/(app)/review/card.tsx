import { CoupleRoute } from '@/src/components/household/CoupleRoute';
import { ReviewCardScreen } from '@/src/components/review/ReviewCardScreen';

export default function ReviewCardRoute() {
  return <CoupleRoute screen={ReviewCardScreen} />;
}
