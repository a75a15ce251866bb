import { addCouple, addPerson } from '@/dev/seed/people';
import { goalFields } from '@/dev/seed/planning';
import { grantPlus } from '@/dev/seed/plus';
import { addRecords, changeRecord } from '@/dev/seed/records';
import { server } from '@/dev/seed/server';
import { manageGoalCall } from '@/domain/goals/calls';
import { fieldsOf, ONLY } from '@/domain/records/envelope';
import { ROOT } from '@/domain/records/space';
import { records } from '@/functions/src/platform/records';
import { outcomeOf, outcomesOf, times } from './support';

const { status: _status, ...details } = goalFields();
const call = (person, action, goalId, householdId = null) =>
  server.call(person, manageGoalCall, { action, goalId, householdId, details });
const manage = (...input: Parameters<typeof call>) => outcomeOf(call(...input));
const addGoals = (owner, space, ...ids) =>
  addRecords(
    owner,
    space,
    'goals',
    ids.map((id) => ({ id, ...goalFields() })),
  );

describe('the free limit', () => {
  it('gives 3 of 5 goals made at once', async () => {
    const maya = await addPerson('Maya');
    const outcomes = await outcomesOf(times(5, (index) => call(maya, 'create', `goal${index}`)));
    expect(outcomes).toEqual({ ok: 3, needsPlus: 2 });
  });

  it('counts a person’s own goals, private and shared, and not their partner’s', async () => {
    const { maya, theo, household } = await addCouple();
    await addGoals(maya, maya.space, 'bike');
    await addGoals(maya, household.space, 'sofa', 'trip');
    expect(await manage(maya, 'create', 'fourth')).toBe('needsPlus');
    expect(await manage(maya, 'create', 'fourth', household.id)).toBe('needsPlus');
    expect(await manage(maya, 'create', 'bike')).toBe('ok');
    expect(await manage(theo, 'create', 'first', household.id)).toBe('ok');

    await changeRecord(ROOT, 'households', household.id, { status: 'ended' });
    await changeRecord(maya.space, 'standing', ONLY, { householdId: null });
    expect(await manage(maya, 'finish', 'sofa', household.id)).toBe('householdEnded');
    expect(await manage(maya, 'create', 'fourth')).toBe('ok');
  });

  it('frees a place on finishing, and counts a reopened goal again', async () => {
    const maya = await addPerson('Maya');
    await addGoals(maya, maya.space, 'a', 'b', 'c');
    expect(await manage(maya, 'finish', 'a')).toBe('ok');
    expect(await manage(maya, 'create', 'd')).toBe('ok');
    expect(await manage(maya, 'reopen', 'a')).toBe('needsPlus');
    await manage(maya, 'create', 'a');
    expect(await records(maya.space, 'goals').get('a')).toMatchObject({ status: 'finished' });

    await grantPlus(maya);
    expect(await manage(maya, 'reopen', 'a')).toBe('ok');
    expect(await records(maya.space, 'goals').get('a')).toMatchObject({ status: 'active' });
  });
});

it('lets only its author manage a shared goal', async () => {
  const { maya, theo, household } = await addCouple();
  await addGoals(maya, household.space, 'sofa');
  for (const action of ['create', 'finish', 'reopen', 'delete'])
    expect(await manage(theo, action, 'sofa', household.id)).toBe('notYourGoal');
  expect(await manage(await addPerson('Sam'), 'create', 'own', household.id)).toBe('notAllowed');
});

it('deletes a goal for good, with its contributions and no others', async () => {
  const maya = await addPerson('Maya');
  await addGoals(maya, maya.space, 'bike', 'sofa');
  const given = (goalId) => ({
    goalId,
    amount: 5000,
    date: '2027-01-08',
    note: 'Bonus',
    seat: null,
  });
  await addRecords(
    maya,
    maya.space,
    'contributions',
    ['bike', 'sofa'].map((id) => ({ id, ...given(id) })),
  );

  expect(await manage(maya, 'delete', 'sofa')).toBe('ok');
  expect(await manage(maya, 'reopen', 'sofa')).toBe('notFound');
  await manage(maya, 'create', 'sofa');
  const stored = async (name) => (await records(maya.space, name).list()).map(fieldsOf);
  expect(await stored('goals')).toEqual([goalFields(), {}]);
  expect(await stored('contributions')).toEqual([given('bike'), {}]);
});
