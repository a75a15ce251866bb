import { useTranslation } from 'react-i18next';
import { crossingAmong, effectsOf, type Spending } from '@/domain/budgets/effect';
import { monthStanding } from '@/domain/budgets/standing';
import { budgetMonthOf } from '@/domain/ledger/budgetMonth';
import type { Ledger } from '@/domain/ledger/ledger';
import { useFormat } from '../common/useFormat';
import { alertWords } from '../notices/alertWords';
import { useSync } from '../session/useSession';
import { booksIn } from './booksIn';

/**
 * Gives the warning that saving an entry earns, or null. Ask before the save, and pass the stored
 * version of an entry being edited. It reads only the device.
 */
export function useBudgetWarning() {
  const { t } = useTranslation();
  const [sync, format] = [useSync(), useFormat()];

  return (ledger: Ledger, entry: Spending, replaced?: Spending): string | null => {
    const books = booksIn(sync.store.getState(), ledger);
    const month = monthStanding(books, budgetMonthOf(entry.date, ledger));
    const crossing = crossingAmong(effectsOf(month, books.categories, entry, replaced));
    if (!crossing) return null;
    const alert = { ...crossing, currency: ledger.currency };
    return t('notices.inOneLine', alertWords(alert, books.categories, format));
  };
}
