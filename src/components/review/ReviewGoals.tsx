import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { addressOf } from '@/src/hooks/goals/useGoals';
import { useGoalWords } from '@/src/hooks/goals/useGoalWords';
import type { Review } from '@/src/hooks/review/useReview';
import { HStack, Icon, Text, Touchable, VStack } from '../common';
import { GoalRing } from '../goals/GoalRing';
import { TopicCard } from '../insights/TopicCard';

function GoalInMonth({ view }: { view: Review['goals'][number] }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'review.goals' });
  const [router, { money, savedOf }] = [useRouter(), useGoalWords(view)];
  const { added } = view;
  const movement = added > 0 ? 'added' : added < 0 ? 'withdrawn' : 'still';
  return (
    <Touchable onPress={() => router.push({ pathname: '/goal', params: addressOf(view) })}>
      <HStack gap={12} style={styles.row}>
        <GoalRing view={view} />
        <VStack grow>
          <Text weight="semibold" numberOfLines={2}>
            {view.goal.name}
          </Text>
          <Text variant="secondary" weight="medium" color={added > 0 ? 'positive' : 'quiet'}>
            {t(movement, { amount: money(Math.abs(added)) })}
          </Text>
          <Text variant="caption" color="quiet">
            {savedOf}
          </Text>
        </VStack>
        {!useLargeText() && <Icon name="chevron-forward" size={14} color="quiet" />}
      </HStack>
    </Touchable>
  );
}

/** The shared goals as the month left them. */
export function ReviewGoals({ goals }: Pick<Review, 'goals'>) {
  const { t } = useTranslation();
  if (goals.length === 0) return null;
  return (
    <TopicCard testID="review-goals" title={t('review.goals.title')}>
      {goals.map((view) => (
        <GoalInMonth key={view.goal.id} view={view} />
      ))}
    </TopicCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 6 } });
