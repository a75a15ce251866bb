import { useTranslation } from 'react-i18next';
import { useFormat } from '../common/useFormat';
import { useToday } from '../common/useToday';
import type { GoalView } from './useGoals';

export function useGoalWords({ goal, saved, remaining, overdue }: GoalView) {
  const { t } = useTranslation();
  const [format, today] = [useFormat(), useToday()];
  const money = (amount: number) => format.money(amount, goal.currency, { trim: true });

  function outlook() {
    if (remaining === 0) return t('goals.reached');
    if (goal.status === 'finished') return t('goals.finished');
    const amount = money(remaining);
    if (!goal.dueDate) return t('goals.toGo', { amount });
    const thisYear = goal.dueDate.slice(0, 4) === today.slice(0, 4);
    const date = format.day(goal.dueDate, thisYear ? 'short' : 'dated');
    return t(overdue ? 'goals.overdue' : 'goals.toGoBy', { amount, date });
  }

  return {
    money,
    savedOf: t('goals.savedOf', { saved: money(saved), target: money(goal.target) }),
    outlook: outlook(),
  };
}
