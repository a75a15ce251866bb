import { t } from 'i18next';
import type { Category } from '@/domain/ledger/category';
import type { EntryFields } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import { useFormat } from '../common/useFormat';
import { useCouple } from '../household/useCouple';
import { useCategories } from './useCategories';

export const entryTitle = (entry: Pick<EntryFields, 'payee' | 'kind'>, category?: Category) =>
  entry.payee || category?.name || t(`entry.kinds.${entry.kind}`);

/** How an entry is described, wherever it is shown. */
export function useEntryWords(ledger: Ledger, entry: EntryFields) {
  const format = useFormat();
  const couple = useCouple(ledger.id);
  const category = useCategories(ledger).find(entry.categoryId);
  const payer =
    entry.paidBy === 'joint' ? 'joint' : entry.paidBy === couple?.me.seat ? 'you' : 'partner';

  return {
    couple,
    category,
    title: entryTitle(entry, category),
    amount: format.money(entry.amountHome, ledger.currency, { signed: true }),
    payment:
      couple &&
      t(`ledger.${entry.amount < 0 ? 'paid' : 'received'}.${payer}`, { name: couple.partner.name }),
  };
}
