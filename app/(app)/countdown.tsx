import { CountdownScreen } from '@/src/components/couple/CountdownScreen';
import { CoupleRoute } from '@/src/components/household/CoupleRoute';

export default function CountdownRoute() {
  return <CoupleRoute screen={CountdownScreen} />;
}
