import { randomUUID } from 'node:crypto';
import { budgetIdOf } from '@/domain/budgets/budget';
import { manageLedgerCall } from '@/domain/ledger/calls';
import { categoryIdOf } from '@/domain/ledger/category';
import type { Month } from '@/domain/values/day';
import { fromDecimal } from '@/domain/values/money';
import { ledgerSetup, type Person, type SeededLedger } from './people';
import { addRecords } from './records';
import { server } from './server';

/** With no `category` it is the monthly total, and with no `from` it has always held. */
interface BudgetSketch {
  limit: string;
  category?: string;
  from?: Month;
  rollover?: boolean;
}

export const addBudgets = (owner: { id: string }, ledger: SeededLedger, sketches: BudgetSketch[]) =>
  addRecords(
    owner,
    ledger.space,
    'budgets',
    sketches.map(({ limit, category, from = '2000-01', rollover = false }) => {
      const budget = {
        ledgerId: ledger.id,
        categoryId: category ? categoryIdOf(ledger.id, category) : null,
        limit: fromDecimal(limit, ledger.currency),
        from,
        rollover,
      };
      return { ...budget, id: budgetIdOf(budget) };
    }),
  );

export async function addSubLedger(
  owner: Person,
  name: string,
  currency = 'USD',
): Promise<SeededLedger> {
  const id = randomUUID();
  await server.call(owner, manageLedgerCall, {
    action: 'create',
    ledgerId: id,
    name,
    ...ledgerSetup(currency),
  });
  return { id, space: owner.space, currency };
}
