import { splitFor } from '@/domain/household/split';
import { starterCategories } from '@/domain/ledger/starterCategories';
import { ONLY } from '@/domain/records/envelope';
import type { Demo } from '..';
import { ledgerSetup } from '../../seed/people';
import { addEntries, addRecords, changeRecord } from '../../seed/records';
import { entriesFrom, type Habit } from '../habits';

const SETTING = { mode: 'percent', percentA: 60 } as const;

const EITHER_PAYS: Habit[] = [
  {
    category: 'groceries',
    payees: ['Corner Market', 'Green Basket', 'Miller’s Bakery'],
    cost: [14, 88],
    when: { times: 6 },
    notes: ['Big shop', 'Mangoes!'],
  },
  {
    category: 'dining',
    payees: ['Noodle House', 'Café Zoë', 'Taquería Sol'],
    cost: [22, 64],
    when: { times: 4 },
    notes: ['Date night'],
  },
  {
    category: 'transport',
    payees: ['Metro top-up', 'City Cabs'],
    cost: [12, 30],
    when: { times: 3 },
  },
  {
    category: 'fun',
    payees: ['Rialto Cinema', 'Harbor Bowling'],
    cost: [18, 46],
    when: { times: 2 },
  },
];
const MAYA_PAYS: Habit[] = [
  { category: 'rent', payees: ['Linden Street Rent'], cost: [1450, 1450], when: { day: 1 } },
];
const THEO_PAYS: Habit[] = [
  { category: 'utilities', payees: ['City Power'], cost: [68, 112], when: { day: 5 } },
  { category: 'utilities', payees: ['Fiber Home'], cost: [56, 56], when: { day: 12 } },
];

const personalHabits = (employer: string, salary: number): Habit[] => [
  {
    category: 'salary',
    kind: 'income',
    payees: [employer],
    cost: [salary, salary],
    when: { day: 1 },
  },
  {
    category: 'dining',
    payees: ['Little Owl Coffee', 'Green Bowl'],
    cost: [4, 15],
    when: { times: 14 },
  },
  {
    category: 'shopping',
    payees: ['Paper & Ink', 'North Loom'],
    cost: [12, 90],
    when: { times: 4 },
  },
  { category: 'health', payees: ['Riverside Gym'], cost: [45, 45], when: { day: 3 } },
  { category: 'transport', payees: ['Metro'], cost: [3, 9], when: { times: 6 } },
  { category: 'bills', payees: ['Pocket Mobile'], cost: [28, 28], when: { day: 7 } },
  {
    category: 'fun',
    payees: ['Second Spin Records', 'Clay Studio'],
    cost: [14, 48],
    when: { times: 2 },
  },
];

export async function add({ maya, theo, household, today, months }: Demo) {
  const range = { first: `${months[0]}-01`, last: today };
  const added = starterCategories('personal', household.id, ledgerSetup().categoryNames).filter(
    ({ id }) => /_(transport|fun)$/.test(id),
  );
  await addRecords(
    household,
    household.space,
    'categories',
    added.map((category, index) => ({ ...category, order: 4 + index })),
  );
  await changeRecord(household.space, 'categories', `${household.id}_other`, { order: 6 });
  await addRecords(household, household.space, 'splitSetting', [{ id: ONLY, ...SETTING }]);

  const shared = (habits: Habit[], seed: number) =>
    entriesFrom([...EITHER_PAYS, ...habits], range, seed).map((sketch) => ({
      ...sketch,
      split: splitFor(SETTING, null),
    }));
  await addEntries(maya, household, shared(MAYA_PAYS, 1));
  await addEntries(theo, household, shared(THEO_PAYS, 2));
  await addEntries(
    maya,
    maya.personal,
    entriesFrom(personalHabits('Brightline Studio', 4800), range, 3),
  );
  await addEntries(
    theo,
    theo.personal,
    entriesFrom(personalHabits('Harbor School', 3200), range, 4),
  );
}
