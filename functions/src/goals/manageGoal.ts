import type { Transaction } from 'firebase-admin/firestore';
import { manageGoalCall } from '@/domain/goals/calls';
import { isLive } from '@/domain/records/envelope';
import { householdSpace, userSpace, type Space } from '@/domain/records/space';
import type { InputOf } from '@/domain/server/call';
import { Refusal } from '@/domain/server/refusal';
import { readStanding } from '../account/standing';
import { readActiveHousehold } from '../household/membership';
import { callable } from '../platform/callable';
import type { Clock } from '../platform/clock';
import { records, transact, type Authorship } from '../platform/records';
import { claimPlace } from '../plus/limits';

/** Counts the goals that a person made. Those left in an ended household can't be finished, so don't count. */
async function claimGoalPlace(transaction: Transaction, { ownerId, now }: Authorship) {
  const standing = await readStanding(ownerId, transaction);
  const spaces = [userSpace(ownerId)];
  if (standing.householdId) spaces.push(householdSpace(standing.householdId));
  const goals = await Promise.all(
    spaces.map((space) =>
      records(space, 'goals').list(
        (all) => all.where('ownerId', '==', ownerId).where('status', '==', 'active'),
        transaction,
      ),
    ),
  );
  claimPlace(transaction, standing, { feature: 'goals', active: goals.flat().length }, now);
}

async function changeGoal(
  transaction: Transaction,
  space: Space,
  input: InputOf<typeof manageGoalCall>,
  by: Authorship,
) {
  const household =
    input.householdId && (await readActiveHousehold(input.householdId, by.ownerId, transaction));
  const goals = records(space, 'goals');
  const goal = await goals.get(input.goalId, transaction);
  if (goal && goal.ownerId !== by.ownerId) throw new Refusal('notYourGoal');

  if (input.action === 'create') {
    // The phone chooses the id, so a call that is sent again makes nothing new.
    if (goal) return;
    if (household && household.currency !== input.details.currency) throw new Refusal('invalid');
    await claimGoalPlace(transaction, by);
    goals.create(transaction, input.goalId, { ...input.details, status: 'active' }, by);
  } else if (goal && input.action === 'delete') {
    const contributions = records(space, 'contributions');
    const given = await contributions.list(
      (all) => all.where('goalId', '==', goal.id),
      transaction,
    );
    for (const contribution of given) contributions.remove(transaction, contribution, by.now);
    if (isLive(goal)) goals.remove(transaction, goal, by.now);
  } else {
    if (!goal || !isLive(goal)) throw new Refusal('notFound');
    const status = input.action === 'reopen' ? 'active' : 'finished';
    if (goal.status === status) return;
    if (status === 'active') await claimGoalPlace(transaction, by);
    goals.update(transaction, goal, { status }, by.now);
  }
}

export const manageGoal = (clock: Clock) =>
  callable(manageGoalCall, async (input, ownerId) => {
    const space = input.householdId ? householdSpace(input.householdId) : userSpace(ownerId);
    const now = clock.now();
    await transact((transaction) => changeGoal(transaction, space, input, { ownerId, now }));
    return null;
  });
