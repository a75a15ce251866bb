import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeTrip } from '@/src/hooks/trips/useChangeTrip';
import type { TripView } from '@/src/hooks/trips/useTripView';
import { tripName, useOwnBalanceWords } from '@/src/hooks/trips/useTripWords';
import {
  Fab,
  Header,
  IconButton,
  Notice,
  RefusalNotice,
  Row,
  Screen,
  Segmented,
  Text,
  VStack,
} from '../common';
import { ExpenseList } from './ExpenseList';
import { PeoplePanel } from './PeoplePanel';
import { PoolPanel } from './PoolPanel';
import { TripBanner } from './TripBanner';
import { TripMenu } from './TripMenu';

const TABS = ['expenses', 'pool', 'people'] as const;

function ClosedNotice({ view: { trip, organises } }: { view: TripView }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips.closed' });
  const { run, pending, refusal } = useChangeTrip(trip.id);
  const reopen = { label: t('reopen'), busy: pending, onPress: () => run({ action: 'reopen' }) };
  return (
    <>
      <Notice
        tone={trip.status === 'settled' ? 'positive' : 'neutral'}
        icon={trip.status === 'settled' ? 'checkmark-circle' : 'archive'}
        message={t(trip.status === 'settled' ? 'settled' : 'archived')}
        action={organises ? reopen : undefined}
      />
      <RefusalNotice refusal={refusal} />
    </>
  );
}

export function TripScreen({ view }: { view: TripView }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips' });
  const { trip, active, balances } = view;
  const unsettled = active && balances.some(({ net }) => net !== 0);
  const [router, balance] = [useRouter(), useOwnBalanceWords(view)];
  const [tab, setTab] = useState<(typeof TABS)[number]>('expenses');
  const [menuOpen, setMenuOpen] = useState(false);

  const overview = (
    <VStack gap={12}>
      <TripBanner view={view}>
        <Row
          testID="own-balance"
          title={balance}
          chevron
          value={
            <Text variant="secondary" weight="semibold" color="accent">
              {t(unsettled ? 'settlement.open' : 'settlement.see')}
            </Text>
          }
          onPress={() => router.push(`/trips/${trip.id}/settlement`)}
        />
      </TripBanner>
      {!active && <ClosedNotice view={view} />}
      <Segmented
        tabs
        label={t('tabs.label')}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </VStack>
  );

  return (
    <Screen
      fixed={tab === 'expenses'}
      header={
        <Header
          title={tripName(trip)}
          trailing={
            <IconButton
              icon="ellipsis-horizontal"
              label={t('menu.title')}
              onPress={() => setMenuOpen(true)}
            />
          }
        />
      }
      fab={
        active &&
        tab === 'expenses' && (
          <Fab label={t('expense.add')} onPress={() => router.push(`/trips/${trip.id}/expense`)} />
        )
      }
    >
      {tab === 'expenses' ? <ExpenseList view={view} header={overview} /> : overview}
      {tab === 'pool' && <PoolPanel view={view} />}
      {tab === 'people' && <PeoplePanel view={view} />}
      {menuOpen && <TripMenu view={view} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}
