import { categoryCalled, counterpartIn } from '@/domain/capture/categoryNames';
import { merchantMatcher } from '@/domain/capture/merchantRules';
import { otherCategoryId } from '@/domain/ledger/category';
import type { EntryDraft, Prefill } from '@/domain/ledger/entryDraft';
import type { Ledger } from '@/domain/ledger/ledger';
import { dayAt } from '@/domain/values/day';
import { useAllCategories, useMerchantRules } from '../capture/useMerchantRules';
import { useCurrentCouple } from '../household/useCouple';

/** The defaults that every way of making an entry shares. */
export function useDrafting() {
  const [couple, categories, { rules }] = [
    useCurrentCouple(),
    useAllCategories(),
    useMerchantRules(),
  ];

  const sharingIn = ({ kind }: Ledger) =>
    kind === 'household' && couple
      ? { paidBy: couple.me.seat, split: couple.defaultSplit }
      : { paidBy: null, split: null };

  const byRule = ({ ledgerId, payee, kind }: Pick<EntryDraft, 'ledgerId' | 'payee' | 'kind'>) =>
    payee ? merchantMatcher(rules, categories, ledgerId)(payee, kind) : null;

  /** "Other" is no choice: it leaves the entry to the merchant rules. */
  function chosenIn({ id }: Ledger, { categoryId }: Prefill) {
    const found = categoryId ? categoryCalled(categories, id, categoryId) : null;
    return found === otherCategoryId(id) ? null : found;
  }

  return {
    couple,
    sharingIn,
    byRule,
    chosenIn,
    counterpartIn: ({ id }: Ledger, categoryId: string) =>
      counterpartIn(categories, id, categoryId),
    newDraft(ledger: Ledger, { currency: _currency, ...prefill }: Prefill): EntryDraft {
      const draft = {
        ledgerId: ledger.id,
        kind: 'expense' as const,
        amount: '',
        // A link can wake the app on a new day, before `useToday` has noticed.
        date: dayAt(Date.now()),
        payee: '',
        note: '',
        ...sharingIn(ledger),
        ...prefill,
      };
      const categoryId = chosenIn(ledger, prefill) ?? byRule(draft) ?? otherCategoryId(ledger.id);
      return { ...draft, categoryId };
    },
  };
}
