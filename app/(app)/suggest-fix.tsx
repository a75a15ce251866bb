import { CoupleRoute } from '@/src/components/household/CoupleRoute';
import { SuggestFixScreen } from '@/src/components/reactions/SuggestFixScreen';

export default function SuggestFixRoute() {
  return <CoupleRoute screen={SuggestFixScreen} />;
}
