import { useTranslation } from 'react-i18next';
import { effectsOf, mostTelling, type Spending } from '@/domain/budgets/effect';
import { budgetMonthOf } from '@/domain/ledger/budgetMonth';
import { isSpending } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import { useBudgetStanding } from '@/src/hooks/budgets/useBudgetStanding';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useBudgetMonth } from '@/src/hooks/ledger/useBudgetMonth';
import { useCategories } from '@/src/hooks/ledger/useCategories';
import { Text } from '../common';
import { standingLook } from './standingLook';

interface BudgetHintProps {
  ledger: Ledger;
  /** The entry as typed so far. `amountHome` is signed, and 0 while there is no amount. */
  entry: Spending;
  /** The stored version of an entry that is being edited. */
  replaced?: Spending;
}

/** What an entry would leave of its limit. Draws nothing where no limit applies. */
export function BudgetHint({ ledger, entry, replaced }: BudgetHintProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'budgets.hint' });
  const [format, categories] = [useFormat(), useCategories(ledger)];
  const { month, current, name } = useBudgetMonth(ledger, budgetMonthOf(entry.date, ledger));
  const before = useBudgetStanding(ledger, month);
  const after = mostTelling(effectsOf(before, categories, entry, replaced));
  if (!after || !isSpending(entry.kind)) return null;

  const amount = format.money(Math.abs(after.left), ledger.currency);
  const state = after.left < 0 ? 'over' : entry.amountHome === 0 ? 'left' : 'leaves';
  const sentence = t(`${after.categoryId ? 'category' : 'total'}.${state}`, {
    amount,
    name: categories.find(entry.categoryId)?.name ?? '',
    when: month === current ? t('thisMonth') : t('inMonth', { month: name }),
  });
  const amountAt = sentence.indexOf(amount);

  return (
    <Text testID="budget-hint" variant="secondary" color="quiet" numberOfLines={2}>
      {sentence.slice(0, amountAt)}
      <Text variant="secondary" weight="semibold" color={standingLook(after).alarm ?? 'positive'}>
        {amount}
      </Text>
      {sentence.slice(amountAt + amount.length)}
    </Text>
  );
}
