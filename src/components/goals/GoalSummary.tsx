import { useTranslation } from 'react-i18next';
import { savedBy } from '@/domain/goals/progress';
import { useFormat } from '@/src/hooks/common/useFormat';
import type { GoalView } from '@/src/hooks/goals/useGoals';
import { useGoalWords } from '@/src/hooks/goals/useGoalWords';
import { Figure } from '../charts/Figure';
import { AdaptiveStack, Avatar, Badge, Card, Divider, Fact, Money, Text, VStack } from '../common';
import { GoalRing } from './GoalRing';

export function GoalSummary({ view }: { view: GoalView }) {
  const { t } = useTranslation();
  const [format, { money }] = [useFormat(), useGoalWords(view)];
  const { goal, couple, contributions, saved, remaining, monthly, overdue } = view;

  return (
    <>
      <Card feature testID="goal-summary">
        <VStack align="center" gap={12}>
          <GoalRing view={view} large />
          <VStack align="center">
            <Money amount={saved} currency={goal.currency} fits={14} smallDecimals />
            <Text variant="secondary" color="quiet" align="center">
              {t('goals.ofTarget', { target: money(goal.target) })}
            </Text>
          </VStack>
          {remaining === 0 && (
            <Badge label={t('goals.reached')} icon="checkmark-circle" tone="positive" large />
          )}
        </VStack>
        {remaining > 0 && view.takesContributions && (
          <>
            <Divider />
            <Fact label={t('goals.stillToSave')} value={money(remaining)} />
            {goal.dueDate && (
              <Fact
                label={t('goals.form.dueDate')}
                value={format.day(goal.dueDate, 'dated')}
                color={overdue ? 'warning' : undefined}
              />
            )}
            {monthly !== null && (
              <Fact label={t('goals.monthly')} value={money(monthly)} color="accent" />
            )}
          </>
        )}
      </Card>
      {couple && (
        <AdaptiveStack>
          {[couple.me, couple.partner].map((person) => (
            <Figure
              key={person.seat}
              label={person === couple.me ? t('common.you') : person.name}
              leading={<Avatar {...person} size={20} />}
              amount={savedBy(person.seat, contributions)}
              currency={goal.currency}
            />
          ))}
        </AdaptiveStack>
      )}
    </>
  );
}
