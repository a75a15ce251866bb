import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { manageGoalCall } from '@/domain/goals/calls';
import { goalFormSchema } from '@/domain/goals/forms';
import type { GoalDetails } from '@/domain/goals/goal';
import { toTypedAmount } from '@/domain/values/typedAmount';
import { saving } from '@/src/sync/changes';
import { haptics } from '../common/haptics';
import { useAction } from '../common/useAction';
import { useCaller } from '../common/useCaller';
import { useFormat } from '../common/useFormat';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useSchemaForm } from '../common/useSchemaForm';
import type { Couple } from '../household/useCouple';
import { useUpgrade } from '../plus/usePlus';
import { useProfile } from '../session/useProfile';
import { useSync } from '../session/useSession';
import type { GoalView } from './useGoals';

/** Edits a goal, or makes one: the person's own, or shared with a partner. */
export function useGoalForm(edited: GoalView | undefined, sharedWith: Couple | null) {
  const [sync, call, upgrade] = [useSync(), useCaller(), useUpgrade()];
  const [{ decimalMark }, { homeCurrency }] = [useFormat(), useProfile()];
  const [goalId] = useState(() => uuid());
  const goal = edited?.goal;
  const currency = goal?.currency ?? sharedWith?.ledger.currency ?? homeCurrency;

  const form = useSchemaForm(goalFormSchema(currency, decimalMark), {
    name: goal?.name ?? '',
    icon: goal?.icon ?? 'flag',
    hue: goal?.hue ?? 'violet',
    target: toTypedAmount(goal?.target ?? null, currency, decimalMark),
    dueDate: goal?.dueDate ?? null,
  });
  const guard = useLeaveGuard(form.formState.isDirty);

  const save = useAction(
    async (details: GoalDetails) => {
      const householdId = sharedWith?.household.id ?? null;
      await (goal
        ? sync.commit(saving(edited.space, 'goals', goal.id, { ...goal, ...details }))
        : call(manageGoalCall, { action: 'create', householdId, goalId, details }));
      haptics.success();
      guard.leave();
    },
    { onRefused: upgrade.offerIfNeeded },
  );

  return { form, currency, guard, save, submit: form.handleSubmit(save.run, haptics.warning) };
}
