import { useLocalSearchParams } from 'expo-router';
import { CategoryScreen } from '@/src/components/categories/CategoryScreen';
import { MissingScreen } from '@/src/components/common';
import { useRecord } from '@/src/hooks/records/useRecords';
import { useRoutedLedger } from '@/src/hooks/subLedgers/useRoutedLedger';

export default function CategoryRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const ledger = useRoutedLedger();
  const category = useRecord(ledger?.space, 'categories', id);
  if (!ledger || ledger.archived || (id && category?.ledgerId !== ledger.id))
    return <MissingScreen />;
  return <CategoryScreen ledger={ledger} category={category} />;
}
