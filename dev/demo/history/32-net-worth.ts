import { addMonths, monthOf } from '@/domain/values/day';
import type { Demo } from '..';
import { addAccounts } from '../../seed/planning';
import { addRecords } from '../../seed/records';

/** Assets and liabilities, oldest first, ending with the accounts below. */
const HISTORY = [
  [3_965_000, 1_190_000],
  [4_001_500, 1_166_000],
  [4_098_000, 1_142_500],
  [4_071_000, 1_166_500],
  [4_228_000, 1_101_000],
  [4_348_500, 1_080_000],
  [4_452_040, 1_058_025],
] as const;

export async function add({ maya, theo, today }: Demo) {
  await addAccounts(theo, [
    { type: 'bank', name: 'Checking', balance: 274_315 },
    { type: 'investment', name: 'Retirement', balance: 1_862_000 },
    { type: 'loan', name: 'Car loan', balance: 615_000 },
  ]);
  await addAccounts(maya, [
    { type: 'investment', name: 'Index fund', balance: 3_124_000 },
    { type: 'bank', name: 'Everyday checking', balance: 386_040 },
    { type: 'bank', name: 'Savings', balance: 900_000 },
    { type: 'cash', name: 'Wallet', balance: 42_000 },
    { type: 'creditCard', name: 'Travel card', balance: 118_025 },
    { type: 'loan', name: 'Student loan', balance: 940_000 },
  ]);
  await addRecords(
    maya,
    maya.space,
    'snapshots',
    HISTORY.map(([assets, liabilities], index) => ({
      id: addMonths(monthOf(today), index + 1 - HISTORY.length),
      currency: 'USD',
      assets,
      liabilities,
    })),
  );
}
