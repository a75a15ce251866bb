import { budgetIdOf } from '@/domain/budgets/budget';
import type { Demo } from '..';
import { addRecords } from '../../seed/records';

export async function add({ maya, theo, household, months: [from = ''] }: Demo) {
  const totals = [
    [household, household, 320_000],
    [maya, maya.personal, 90_000],
    [theo, theo.personal, 70_000],
  ] as const;
  for (const [owner, ledger, limit] of totals) {
    const budget = { ledgerId: ledger.id, categoryId: null, from, limit, rollover: false };
    await addRecords(owner, ledger.space, 'budgets', [{ id: budgetIdOf(budget), ...budget }]);
  }
}
