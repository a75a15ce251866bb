import { goalFields } from '@/dev/seed/planning';
import { addRecords, changeRecord } from '@/dev/seed/records';
import { ruleFields } from '@/dev/seed/ruleFields';
import { ROOT } from '@/domain/records/space';
import { records, transact } from '@/functions/src/platform/records';
import {
  addWorld,
  BOTH,
  canWrite,
  checkAccess,
  OWNER,
  PRIVATE,
  SHARED,
  type Sample,
} from './support';

const rule = (owner, ledger, fields = {}): Sample => ({
  space: ledger.space,
  collection: 'recurringRules',
  id: 'rent',
  fields: { ...ruleFields(owner, ledger, { cost: '1450', nextDate: '2199-01-31' }), ...fields },
});
const goal = ({ space }, fields = {}): Sample => ({
  space,
  collection: 'goals',
  id: 'sofa',
  fields: goalFields(fields),
});
const contribution = ({ space }, seat, fields = {}): Sample => ({
  space,
  collection: 'contributions',
  id: `by_${seat}`,
  fields: { goalId: 'sofa', amount: 5000, date: '2027-01-08', note: '', seat, ...fields },
});
const addGoal = (owner, { space }, fields = {}) =>
  addRecords(owner, space, 'goals', [{ id: 'sofa', ...goalFields(fields) }]);

checkAccess('users/recurringRules', ({ owner }) => rule(owner, owner.personal), PRIVATE);
checkAccess('households/recurringRules', ({ owner, household }) => rule(owner, household), SHARED);
checkAccess('users/goals', ({ owner }) => goal(owner), { read: OWNER, update: OWNER });
checkAccess('households/goals', ({ household }) => goal(household), { read: BOTH, update: OWNER });
checkAccess(
  'users/contributions',
  ({ owner }) => addGoal(owner, owner).then(() => contribution(owner, null)),
  PRIVATE,
);
checkAccess(
  'households/contributions',
  ({ owner, household }) => addGoal(owner, household).then(() => contribution(household, 'a')),
  { ...SHARED, create: OWNER },
);
checkAccess(
  'users/accounts',
  ({ owner: { space } }) => ({
    space,
    id: 'checking',
    fields: { type: 'bank', name: 'Checking', balance: 500_000, currency: 'USD', typedRate: null },
  }),
  PRIVATE,
);
checkAccess(
  'users/snapshots',
  ({ owner: { space } }) => ({
    space,
    id: '2027-01',
    fields: { currency: 'USD', assets: 500_000, liabilities: 380_000 },
  }),
  { ...PRIVATE, tombstone: [] },
);

it('lets a partner contribute from their own seat, to an active goal only', async () => {
  const { owner, partner, household } = await addWorld();
  const give = (fields = {}) => canWrite(partner, contribution(household, 'b', fields));
  expect(await give()).toBe(false);
  await addGoal(owner, household);
  expect([await give({ amount: 0 }), await give({ amount: -1 })]).toEqual([false, true]);
  await changeRecord(household.space, 'goals', 'sofa', { status: 'finished' });
  expect(await give()).toBe(false);
});

it('leaves a client no way back to an active goal', async () => {
  const { owner } = await addWorld();
  const [stored] = await addGoal(owner, owner, { status: 'finished' });
  expect(await canWrite(owner, goal(owner, { status: 'finished', name: 'Armchair' }))).toBe(true);
  expect(await canWrite(owner, goal(owner, { status: 'finished', currency: 'EUR' }))).toBe(false);
  expect(await canWrite(owner, goal(owner))).toBe(false);
  await transact(async (writes) =>
    records(owner.space, 'goals').remove(writes, stored, Date.now()),
  );
  expect(await canWrite(owner, goal(owner))).toBe(false);
});

it('refuses a rule whose entries would be refused', async () => {
  const { owner, household } = await addWorld();
  const unsound = [
    rule(owner, owner.personal, { ledgerId: 'missing', categoryId: 'missing_other' }),
    rule(owner, owner.personal, { amount: 100, amountHome: 100 }),
    rule(owner, owner.personal, { amountHome: -1 }),
    rule(owner, owner.personal, { paidBy: 'a' }),
    rule(owner, household, { ledgerId: 'personal', categoryId: 'personal_other' }),
    rule(owner, household, { split: { mode: 'exact', shareA: 145_001 } }),
  ];
  for (const sample of unsound)
    expect([sample, await canWrite(owner, sample)]).toEqual([sample, false]);
});

it('takes nothing in an ended household', async () => {
  const { owner, household } = await addWorld();
  await addGoal(owner, household);
  await changeRecord(ROOT, 'households', household.id, { status: 'ended' });
  for (const sample of [rule(owner, household), goal(household), contribution(household, 'a')])
    expect([sample.collection, await canWrite(owner, sample)]).toEqual([sample.collection, false]);
});
