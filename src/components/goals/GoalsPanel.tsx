import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { groupBy } from '@/domain/values/lists';
import { useGoals, type GoalView } from '@/src/hooks/goals/useGoals';
import { useCurrentCouple } from '@/src/hooks/household/useCouple';
import { Arriving, Button, EmptyState, Section } from '../common';
import { GoalList } from './GoalList';

const SECTIONS = ['together', 'personal', 'finished'] as const;

const sectionOf = ({ goal, couple }: GoalView) =>
  goal.status === 'finished' ? 'finished' : couple ? 'together' : 'personal';

export function GoalsPanel() {
  const { t } = useTranslation();
  const [router, couple] = [useRouter(), useCurrentCouple()];
  const [own, shared] = [useGoals(null), useGoals(couple)];
  const sections = groupBy([...own.goals, ...(couple ? shared.goals : [])], sectionOf);
  const add = { label: t('goals.add'), onPress: () => router.push('/goal-form') };

  if (own.loading || shared.loading) return <Arriving />;
  if (sections.size === 0) {
    return (
      <EmptyState
        icon="flag"
        hue="violet"
        title={t('goals.emptyTitle')}
        hint={t('goals.emptyHint')}
        action={add}
      />
    );
  }
  return (
    <>
      {SECTIONS.filter((name) => sections.has(name)).map((name) => (
        <Section key={name} title={t(`goals.${name}`)}>
          <GoalList goals={sections.get(name) ?? []} />
        </Section>
      ))}
      <Button {...add} icon="add" variant="secondary" />
    </>
  );
}
