import { useMemo } from 'react';
import { indexCategories, type CategoryIndex } from '@/domain/ledger/category';
import type { Ledger } from '@/domain/ledger/ledger';
import { useRecords } from '../records/useRecords';

export function useCategories({ space, id }: Ledger): CategoryIndex {
  const categories = useRecords(space, 'categories');
  return useMemo(() => indexCategories(categories, id), [categories, id]);
}
