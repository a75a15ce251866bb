import { useTranslation } from 'react-i18next';
import { lastDayOf } from '@/domain/household/household';
import { dayAt } from '@/domain/values/day';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useToday } from '@/src/hooks/common/useToday';
import { useCouple } from '@/src/hooks/household/useCouple';
import { usePastHouseholds } from '@/src/hooks/household/useMembership';
import { useOpenPage } from '@/src/hooks/household/useOpenPage';
import { Avatar, EmptyState, Header, ListCard, Row, Screen, TILE_INSET } from '../common';

function PastHouseholdRow({ id }: { id: string }) {
  const { t } = useTranslation();
  const [couple, format, today, open] = [useCouple(id), useFormat(), useToday(), useOpenPage(id)];
  if (!couple) return null;
  const { household, partner } = couple;
  const days = [dayAt(household.createdAt), lastDayOf(household, today)];
  return (
    <Row
      leading={<Avatar name={partner.name} hue="slate" size={40} />}
      title={t('household.past.with', { name: partner.name })}
      subtitle={days.map((day) => format.day(day, 'dated')).join(' – ')}
      chevron
      onPress={() => open('household')}
    />
  );
}

export function PastHouseholdsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'household.past' });
  const past = usePastHouseholds();
  return (
    <Screen header={<Header title={t('title')} />}>
      {past.length === 0 ? (
        <EmptyState icon="archive" hue="slate" title={t('emptyTitle')} hint={t('emptyHint')} />
      ) : (
        <ListCard inset={TILE_INSET}>
          {past.map(({ id }) => (
            <PastHouseholdRow key={id} id={id} />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
