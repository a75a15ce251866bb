import { z } from 'zod';
import { budgetIdOf, type Budget } from '@/domain/budgets/budget';
import { holdingFrom } from '@/domain/budgets/changes';
import { budgetMonthOf } from '@/domain/ledger/budgetMonth';
import type { Ledger } from '@/domain/ledger/ledger';
import { saving, type Change } from '@/src/sync/changes';
import { useToday } from '../common/useToday';
import { useLocalValue } from '../records/useLocalValue';
import { useServices } from '../session/runtime';
import { useSync } from '../session/useSession';
import { booksIn, type BookedLedger } from './booksIn';

export type Limit = Pick<Budget, 'categoryId' | 'limit' | 'rollover'>;

const askedSchema = z.boolean().catch(false);

export const savingBudgets = ({ space }: Pick<Ledger, 'space'>, budgets: Budget[]): Change[] =>
  budgets.map((budget) => saving(space, 'budgets', budgetIdOf(budget), budget));

/** Sets limits from this month on. The first one set on a phone asks to show its alerts. */
export function useSetLimits() {
  const [sync, today, { notifications }] = [useSync(), useToday(), useServices()];
  const [asked, setAsked] = useLocalValue('askedToNotify', askedSchema);

  return async (ledger: BookedLedger, limits: readonly Limit[]) => {
    const { budgets } = booksIn(sync.store.getState(), ledger);
    const start = { ledgerId: ledger.id, from: budgetMonthOf(today, ledger) };
    const changed = limits.flatMap((limit) => holdingFrom(budgets, { ...limit, ...start }));
    await sync.commit(savingBudgets(ledger, changed));

    if (asked || !limits.some(({ limit }) => limit)) return;
    setAsked(true);
    // The budget is saved whatever the answer, and alerts still show inside the app.
    void Promise.allSettled([notifications.requestPermission()]);
  };
}
