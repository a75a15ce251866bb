import { useTranslation } from 'react-i18next';
import type { EntryFields } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import { useFormat } from '../common/useFormat';
import { useCouple } from '../household/useCouple';
import { useCategories } from './useCategories';

/** How an entry is described, wherever it is shown. */
export function useEntryWords(ledger: Ledger, entry: EntryFields) {
  const { t } = useTranslation();
  const format = useFormat();
  const couple = useCouple(ledger.id);
  const category = useCategories(ledger).find(entry.categoryId);
  const payer =
    entry.paidBy === 'joint' ? 'joint' : entry.paidBy === couple?.me.seat ? 'you' : 'partner';

  return {
    couple,
    category,
    title: entry.payee || category?.name || t(`entry.kinds.${entry.kind}`),
    amount: format.money(entry.amountHome, ledger.currency, { signed: true }),
    payment:
      couple &&
      t(`ledger.${entry.amount < 0 ? 'paid' : 'received'}.${payer}`, { name: couple.partner.name }),
  };
}
