import { useTranslation } from 'react-i18next';
import { noteListing, type ListLine } from '@/domain/couple/lists';
import { signedAmount, type EntryFields } from '@/domain/ledger/entry';
import { unconverted } from '@/domain/values/conversion';
import { deleting } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { useAction } from '../common/useAction';
import { useToday } from '../common/useToday';
import { useSaveEntry } from '../entry/useSaveEntry';
import type { Couple } from '../household/useCouple';
import { useSync } from '../session/useSession';
import { useSetTicks } from './useLists';

type Purchase = Pick<EntryFields, 'amount' | 'payee' | 'categoryId'>;

/** What a shop of this size costs: the reader paid, and the household's split applies. */
export const costOfShopping = ({ ledger, me, defaultSplit }: Couple, size: number) => ({
  ...unconverted(signedAmount('expense', size), ledger.currency),
  kind: 'expense' as const,
  paidBy: me.seat,
  split: defaultSplit,
});

/** Makes one shared expense of the ticked items, and clears them. */
export function useLogShopping(couple: Couple, ticked: readonly ListLine[], onLogged: () => void) {
  const { t } = useTranslation();
  const { ledger } = couple;
  const [sync, entries, setTicks] = [useSync(), useSaveEntry(), useSetTicks(couple)];
  const today = useToday();

  return useAction(async ({ amount, ...purchase }: Purchase) => {
    const entryId = await entries.log(ledger, {
      ...purchase,
      ...costOfShopping(couple, amount),
      ledgerId: ledger.id,
      date: today,
      note: noteListing(ticked),
      recurringId: null,
      importId: null,
      receiptPath: null,
    });
    onLogged();
    feedback.undoable(t('couple.expense.logged'), async () => {
      await sync.commit(deleting(ledger.space, 'entries', entryId));
      await setTicks(ticked, 'done');
    });
    await setTicks(ticked, 'cleared').catch(feedback.failed);
  });
}
