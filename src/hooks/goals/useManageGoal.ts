import { useTranslation } from 'react-i18next';
import { manageGoalCall } from '@/domain/goals/calls';
import { feedback } from '../common/feedback';
import { useAction } from '../common/useAction';
import { useCaller } from '../common/useCaller';
import { useGoBack } from '../common/useGoBack';
import { useUpgrade } from '../plus/usePlus';
import { useSync } from '../session/useSession';
import type { GoalAddress } from './useGoals';

/** Finishes, reopens or deletes the goal that a screen shows. */
export function useManageGoal({ id: goalId = '', household }: GoalAddress) {
  const { t } = useTranslation();
  const [sync, call, upgrade, goBack] = [useSync(), useCaller(), useUpgrade(), useGoBack()];
  return useAction(
    async (action: 'finish' | 'reopen' | 'delete') => {
      // A contribution that was still on its way would be refused by a goal that is closed.
      await sync.allSent();
      await call(manageGoalCall, { action, householdId: household ?? null, goalId });
      if (action !== 'delete') return;
      goBack();
      feedback.done(t('goals.removed'));
    },
    { onRefused: upgrade.offerIfNeeded },
  );
}

export type ManageGoal = ReturnType<typeof useManageGoal>;
