import { CoupleRoute } from '@/src/components/household/CoupleRoute';
import { PastEntriesScreen } from '@/src/components/household/PastEntriesScreen';

export default function PastEntriesRoute() {
  return <CoupleRoute screen={PastEntriesScreen} />;
}
