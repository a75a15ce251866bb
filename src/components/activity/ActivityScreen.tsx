import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/src/constants/theme';
import {
  ACTIVITY_FILTERS,
  useActivity,
  useMarkAsRead,
  type ActivityFilter,
} from '@/src/hooks/activity/useActivity';
import type { Couple } from '@/src/hooks/household/useCouple';
import { Arriving, Chip, ChipRow, EmptyState, Header, Screen, Skeleton } from '../common';
import { EventList } from './EventList';

const PAGE = 40;

export function ActivityScreen({ couple }: { couple: Couple }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'activity' });
  const [{ filter, count }, show] = useState({ filter: 'all' as ActivityFilter, count: PAGE });
  const { events, loading, complete } = useActivity(couple, count, filter);
  const readUpTo = useMarkAsRead(couple, events);

  function footer() {
    if (loading) return <Skeleton />;
    if (!complete) return <Arriving />;
    if (events.length > 0) return null;
    return <EmptyState icon="time" hue="pink" title={t('emptyTitle')} hint={t('emptyHint')} />;
  }

  return (
    <Screen fixed header={<Header title={t('title')} />}>
      <View style={styles.filters}>
        <ChipRow>
          {ACTIVITY_FILTERS.map((each) => (
            <Chip
              key={each}
              label={t(`filters.${each}`, { name: couple.partner.name })}
              selected={each === filter}
              onPress={() => show({ filter: each, count: PAGE })}
            />
          ))}
        </ChipRow>
      </View>
      <EventList
        key={filter}
        couple={couple}
        events={events}
        readUpTo={readUpTo}
        footer={footer()}
        onEndReached={() => show({ filter, count: events.length + PAGE })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: GUTTER } });
