import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Couple } from '@/src/hooks/household/useCouple';
import { Header, Screen, Segmented } from '../common';
import { SharedGoals } from '../goals/SharedGoals';
import { EndedNotice } from '../household/EndedNotice';
import { Pair } from '../together/Pair';
import { Countdowns } from './Countdowns';
import { NextCountdown } from './NextCountdown';
import { SharedList } from './SharedList';

const TABS = ['shopping', 'todo', 'countdowns', 'wishlist'] as const;

export function SpaceScreen({ couple }: { couple: Couple }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'couple' });
  const params = useLocalSearchParams<{ tab?: string }>();
  const [tab, setTab] = useState(TABS.find((each) => each === params.tab) ?? TABS[0]);
  return (
    <Screen header={<Header title={t('title')} trailing={<Pair couple={couple} size={28} />} />}>
      <EndedNotice couple={couple} />
      <NextCountdown couple={couple} onPress={() => setTab('countdowns')} />
      <Segmented
        tabs
        label={t('title')}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'countdowns' ? (
        <Countdowns couple={couple} />
      ) : (
        <SharedList key={tab} couple={couple} list={tab} />
      )}
      <SharedGoals couple={couple} />
    </Screen>
  );
}
