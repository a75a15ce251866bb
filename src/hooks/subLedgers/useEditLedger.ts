import { keptAcross } from '@/domain/budgets/changes';
import { budgetMonthOf } from '@/domain/ledger/budgetMonth';
import type { Ledger } from '@/domain/ledger/ledger';
import { isLive } from '@/domain/records/envelope';
import { Refusal } from '@/domain/server/refusal';
import { changing } from '@/src/sync/changes';
import { booksIn } from '../budgets/booksIn';
import { savingBudgets } from '../budgets/useSetLimits';
import { useToday } from '../common/useToday';
import { useSync } from '../session/useSession';

/** Changes what a private ledger's owner may change without the server. */
export function useEditLedger(ledger: Ledger) {
  const [sync, today] = [useSync(), useToday()];

  return async (changes: Partial<Pick<Ledger, 'name' | 'monthStartDay'>>) => {
    const stored = sync.find(ledger.space, 'ledgers', ledger.id);
    if (!stored || !isLive(stored)) throw new Refusal('notFound');
    const next = { ...stored, ...changes };
    const kept = keptAcross(
      booksIn(sync.store.getState(), ledger).budgets,
      ledger.id,
      budgetMonthOf(today, stored),
      budgetMonthOf(today, next),
    );
    await sync.commit([
      changing(ledger.space, 'ledgers', stored, changes),
      ...savingBudgets(ledger, kept),
    ]);
  };
}
