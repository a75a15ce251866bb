import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import type { Contribution, ContributionFields } from '@/domain/goals/goal';
import { deleting, saving } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { useFormat } from '../common/useFormat';
import { useToday } from '../common/useToday';
import { useSync } from '../session/useSession';
import type { GoalView } from './useGoals';

export function useContributions({ goal, space, couple, remaining, takesContributions }: GoalView) {
  const { t } = useTranslation();
  const [sync, format, today] = [useSync(), useFormat(), useToday()];
  const put = (id: string, fields: ContributionFields) =>
    sync.commit(saving(space, 'contributions', id, fields));
  const drop = (id: string) => sync.commit(deleting(space, 'contributions', id));

  return {
    async add({ amount, note }: Pick<ContributionFields, 'amount' | 'note'>) {
      const id = uuid();
      await put(id, { goalId: goal.id, amount, note, date: today, seat: couple?.me.seat ?? null });
      const reaches = remaining > 0 && amount >= remaining;
      const outcome = reaches ? 'reached' : amount > 0 ? 'added' : 'withdrawn';
      const words = { name: goal.name, amount: format.money(Math.abs(amount), goal.currency) };
      feedback.undoable(t(`goals.contribution.${outcome}`, words), () => drop(id));
    },
    canRemove: ({ ownerId }: Contribution) => takesContributions && ownerId === sync.userId,
    remove(contribution: Contribution) {
      const restore = () => put(contribution.id, contribution);
      drop(contribution.id).then(
        () => feedback.undoable(t('goals.contribution.removed'), restore),
        feedback.failed,
      );
    },
  };
}
