import { SpaceScreen } from '@/src/components/couple/SpaceScreen';
import { CoupleRoute } from '@/src/components/household/CoupleRoute';

export default function SpaceRoute() {
  return <CoupleRoute screen={SpaceScreen} />;
}
