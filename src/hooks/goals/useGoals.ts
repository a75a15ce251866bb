import { useMemo } from 'react';
import type { Contribution, Goal } from '@/domain/goals/goal';
import { progressOf, type Progress } from '@/domain/goals/progress';
import type { Space } from '@/domain/records/space';
import { groupBy } from '@/domain/values/lists';
import { compareText } from '@/domain/values/text';
import { useToday } from '../common/useToday';
import { useCouple, type Couple } from '../household/useCouple';
import { useCoverage, useRecords } from '../records/useRecords';
import { useOwnSpace, useUserId } from '../session/useSession';

/** A goal with all that a screen shows about it. */
export interface GoalView extends Progress {
  goal: Goal;
  space: Space;
  /** Null for a personal goal. */
  couple: Couple | null;
  /** Newest first. */
  contributions: Contribution[];
  takesContributions: boolean;
  editable: boolean;
}

/** A couple's shared goals or, with null, the person's own. Oldest first. */
export function useGoals(couple: Couple | null) {
  const [ownSpace, userId, today] = [useOwnSpace(), useUserId(), useToday()];
  const space = couple?.ledger.space ?? ownSpace;
  const [stored, given] = [useRecords(space, 'goals'), useRecords(space, 'contributions')];
  const coverage = [useCoverage(space, 'goals'), useCoverage(space, 'contributions')];

  const goals = useMemo(() => {
    const byGoal = groupBy(given, ({ goalId }) => goalId);
    const open = !couple?.ledger.archived;
    return [...stored]
      .sort((a, b) => a.createdAt - b.createdAt)
      .map((goal): GoalView => {
        const contributions = (byGoal.get(goal.id) ?? []).sort(
          (a, b) => compareText(b.date, a.date) || b.createdAt - a.createdAt,
        );
        return {
          ...progressOf(goal, contributions, today),
          goal,
          space,
          couple,
          contributions,
          takesContributions: open && goal.status === 'active',
          editable: open && goal.ownerId === userId,
        };
      });
  }, [stored, given, space, couple, userId, today]);

  return { goals, loading: coverage.some((each) => each !== 'all') };
}

/** The parameters of a route that shows one goal. */
export type GoalAddress = { id?: string; household?: string };

export const addressOf = ({ goal, couple }: GoalView): GoalAddress => ({
  id: goal.id,
  household: couple?.household.id,
});

export function useGoal({ id, household }: GoalAddress) {
  const { goals, loading } = useGoals(useCouple(household));
  return { view: goals.find(({ goal }) => goal.id === id), loading };
}
