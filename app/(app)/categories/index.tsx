import { CategoriesScreen } from '@/src/components/categories/CategoriesScreen';
import { MissingScreen } from '@/src/components/common';
import { useRoutedLedger } from '@/src/hooks/subLedgers/useRoutedLedger';

export default function CategoriesRoute() {
  const ledger = useRoutedLedger();
  return ledger && !ledger.archived ? <CategoriesScreen ledger={ledger} /> : <MissingScreen />;
}
