import { addWorld, BOTH, canWrite, checkAccess, OWNER } from './support';

const ledger = {
  kind: 'sub',
  name: 'Studio',
  currency: 'EUR',
  timeZone: 'UTC',
  monthStartDay: 1,
  archived: false,
};
const category = (ledgerId) => ({
  ledgerId,
  name: 'Pets',
  icon: 'paw',
  hue: 'teal',
  order: 9,
  forIncome: false,
  mergedInto: null,
});
const budget = (ledgerId) => ({
  ledgerId,
  categoryId: null,
  from: '2027-01',
  limit: 50_000,
  rollover: false,
});
const KEPT = { read: OWNER, create: OWNER, update: OWNER };

checkAccess(
  'users/ledgers',
  ({ owner }) => ({ space: owner.space, id: 'studio', fields: ledger }),
  { read: OWNER, update: OWNER },
);
checkAccess(
  'users/categories',
  ({ owner }) => ({ space: owner.space, id: 'personal_pets', fields: category('personal') }),
  KEPT,
);
checkAccess(
  'users/budgets',
  ({ owner }) => ({ space: owner.space, id: 'personal_2027-01', fields: budget('personal') }),
  KEPT,
);
checkAccess(
  'households/categories',
  ({ household: { id, space } }) => ({ space, id: `${id}_pets`, fields: category(id) }),
  { read: BOTH },
);
checkAccess(
  'households/budgets',
  ({ household: { id, space } }) => ({ space, id: `${id}_2027-01`, fields: budget(id) }),
  { read: BOTH },
);

const personal = { ...ledger, kind: 'personal', currency: 'USD' };

it.each([
  ['a rename', 'ledgers', 'personal', personal, true],
  ['a change of currency', 'ledgers', 'personal', { ...personal, currency: 'EUR' }, false],
  ['a change of kind', 'ledgers', 'personal', { ...personal, kind: 'sub' }, false],
  ['archiving', 'ledgers', 'personal', { ...personal, archived: true }, false],
  [
    'a merge',
    'categories',
    'personal_fun',
    { ...category('personal'), mergedInto: 'personal_other' },
    true,
  ],
  [
    'deleting Other',
    'categories',
    'personal_other',
    { ...category('personal'), mergedInto: 'personal_fun' },
    false,
  ],
  [
    'a merge into another ledger',
    'categories',
    'personal_fun',
    { ...category('personal'), mergedInto: 'studio_fun' },
    false,
  ],
  ['a category of no ledger', 'categories', 'studio_pets', category('studio'), false],
  ['a budget under another id', 'budgets', 'personal_2027-02', budget('personal'), false],
  [
    'a limit on another ledger’s category',
    'budgets',
    'studio_fun_2027-01',
    { ...budget('personal'), categoryId: 'studio_fun' },
    false,
  ],
] as const)('judges %s', async (_, collection, id, fields, allowed) => {
  const { owner } = await addWorld();
  expect(await canWrite(owner, { space: owner.space, collection, id, fields })).toBe(allowed);
});
