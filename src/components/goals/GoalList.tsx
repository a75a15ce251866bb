import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUTTER, RADIUS } from '@/src/constants/theme';
import { addressOf, type GoalView } from '@/src/hooks/goals/useGoals';
import { useGoalWords } from '@/src/hooks/goals/useGoalWords';
import { Button, HStack, ListCard, Text, Touchable, VStack } from '../common';
import { ContributionSheet } from './ContributionSheet';
import { GoalRing } from './GoalRing';

function GoalRow({ view }: { view: GoalView }) {
  const { t } = useTranslation();
  const [router, words] = [useRouter(), useGoalWords(view)];
  const [adding, setAdding] = useState(false);
  const { goal, remaining, overdue, takesContributions } = view;
  const late = overdue && takesContributions;

  return (
    <HStack testID="goal-row" style={styles.row}>
      <Touchable
        style={styles.summary}
        onPress={() => router.push({ pathname: '/goal', params: addressOf(view) })}
      >
        <GoalRing view={view} />
        <VStack grow>
          <Text weight="semibold" numberOfLines={2}>
            {goal.name}
          </Text>
          <Text variant="secondary" color="quiet">
            {words.savedOf}
          </Text>
          <Text variant="caption" color={remaining === 0 ? 'positive' : late ? 'warning' : 'quiet'}>
            {words.outlook}
          </Text>
        </VStack>
      </Touchable>
      {takesContributions && remaining > 0 && (
        <Button
          label={t('common.add')}
          aria-label={t('goals.addTo', { name: goal.name })}
          icon="add"
          variant="secondary"
          small
          style={styles.add}
          onPress={() => setAdding(true)}
        />
      )}
      {adding && <ContributionSheet view={view} direction="add" onClose={() => setAdding(false)} />}
    </HStack>
  );
}

export const GoalList = ({ goals }: { goals: readonly GoalView[] }) => (
  <ListCard>
    {goals.map((view) => (
      <GoalRow key={view.goal.id} view={view} />
    ))}
  </ListCard>
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  add: { gap: 2, paddingHorizontal: 12, borderRadius: RADIUS.round },
});
