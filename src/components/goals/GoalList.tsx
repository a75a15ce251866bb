import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GUTTER, RADIUS, ROOMY_WIDTH, TOUCH_SIZE } from '@/src/constants/theme';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { addressOf, type GoalView } from '@/src/hooks/goals/useGoals';
import { useGoalWords } from '@/src/hooks/goals/useGoalWords';
import { AdaptiveStack, Button, IconTile, ListCard, Text, Touchable, VStack } from '../common';
import { ContributionSheet } from './ContributionSheet';
import { GoalRing } from './GoalRing';

function AddButton({ label, onPress }: { label: string; onPress(): void }) {
  const { t } = useTranslation();
  const [{ width }, stacked] = [useWindowDimensions(), useLargeText()];
  return width < ROOMY_WIDTH && !stacked ? (
    <Touchable aria-label={label} onPress={onPress}>
      <IconTile icon="add" size={TOUCH_SIZE} />
    </Touchable>
  ) : (
    <Button
      label={t('common.add')}
      aria-label={label}
      icon="add"
      variant="secondary"
      small
      grow={stacked}
      style={[styles.add, stacked && styles.addUnder]}
      onPress={onPress}
    />
  );
}

function GoalRow({ view }: { view: GoalView }) {
  const { t } = useTranslation();
  const [router, words] = [useRouter(), useGoalWords(view)];
  const [adding, setAdding] = useState(false);
  const { goal, remaining, overdue, takesContributions } = view;
  const late = overdue && takesContributions;

  return (
    <AdaptiveStack testID="goal-row" style={styles.row}>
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
        <AddButton label={t('goals.addTo', { name: goal.name })} onPress={() => setAdding(true)} />
      )}
      {adding && <ContributionSheet view={view} direction="add" onClose={() => setAdding(false)} />}
    </AdaptiveStack>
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
  addUnder: { marginBottom: GUTTER },
  add: { gap: 2, paddingHorizontal: 12, borderRadius: RADIUS.round },
});
