import { checkBudgets } from '@/functions/src/budgets/checkBudgets';
import type { Demo } from '..';
import { devServices } from '../../functions/services';
import { addBudgets, addSubLedger } from '../../seed/budgets';
import { addEntries } from '../../seed/records';
import { entriesFrom, type Habit } from '../habits';

const POTTERY: Habit[] = [
  { category: 'bills', payees: ['Kiln Collective'], cost: [120, 120], when: { day: 1 } },
  {
    category: 'shopping',
    payees: ['Argile & Co', 'Glaze House'],
    cost: [14, 60],
    when: { times: 3 },
  },
];

export async function add({ maya, theo, household, months, today }: Demo) {
  const rolling = { rollover: true, from: months.at(-2) };
  await addBudgets(household, household, [
    { limit: '3200' },
    { limit: '650', category: 'groceries' },
    { limit: '250', category: 'dining' },
    { limit: '150', category: 'fun', ...rolling },
  ]);
  await addBudgets(maya, maya.personal, [
    { limit: '900' },
    { limit: '220', category: 'shopping', ...rolling },
    { limit: '50', category: 'health' },
  ]);
  await addBudgets(theo, theo.personal, [{ limit: '700' }]);

  const pottery = await addSubLedger(maya, 'Pottery shop', 'EUR');
  await addEntries(
    maya,
    pottery,
    entriesFrom(POTTERY, { first: `${months.at(-3)}-01`, last: today }, 5),
  );
  await addBudgets(maya, pottery, [{ limit: '300' }, { limit: '140', category: 'bills' }]);

  for (const { space, id } of [household, maya.personal, pottery]) {
    await checkBudgets(devServices, space, id);
  }
}
