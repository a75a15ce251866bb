import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGoals } from '@/src/hooks/goals/useGoals';
import type { Couple } from '@/src/hooks/household/useCouple';
import { Arriving, IconTile, ListCard, Row, Section } from '../common';
import { GoalList } from './GoalList';

/** A couple's active goals. An ended household lists them all, since Plan no longer does. */
export function SharedGoals({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { goals, loading } = useGoals(couple);
  const { id: household, archived: ended } = couple.ledger;
  const shown = goals.filter(({ goal }) => ended || goal.status === 'active');
  const seeAll = {
    label: t('goals.all'),
    onPress: () => router.navigate({ pathname: '/plan', params: { section: 'goals' } }),
  };

  if (ended && shown.length === 0) return null;
  return (
    <Section title={t('goals.together')} action={ended ? undefined : seeAll}>
      {loading ? (
        <Arriving rows={1} />
      ) : shown.length > 0 ? (
        <GoalList goals={shown} />
      ) : (
        <ListCard>
          <Row
            title={t('goals.emptyTogether')}
            subtitle={t('goals.emptyTogetherHint')}
            leading={<IconTile icon="flag" hue="violet" />}
            chevron
            onPress={() => router.push({ pathname: '/goal-form', params: { household } })}
          />
        </ListCard>
      )}
    </Section>
  );
}
