import { useRouter } from 'expo-router';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { transferKey } from '@/domain/trips/settlement';
import { GUTTER } from '@/src/constants/theme';
import { useTripPlan } from '@/src/hooks/trips/useTripPlan';
import type { TripView } from '@/src/hooks/trips/useTripView';
import { useTripWords } from '@/src/hooks/trips/useTripWords';
import {
  Button,
  Divider,
  Header,
  HStack,
  ListCard,
  Notice,
  Screen,
  Section,
  Text,
  VStack,
} from '../common';
import { Balances } from './Balances';
import { TransferRow } from './TransferRow';
import { TripBanner } from './TripBanner';
import { EndingDialog } from './TripMenu';

function Footnotes({ view }: { view: TripView }) {
  const { foreign, pool } = useTripWords(view);
  const notes = [foreign, pool].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <>
      <Divider />
      <HStack wrap justify="space-between" style={styles.notes}>
        {notes.map((note) => (
          <Text key={note} variant="caption" color="quiet">
            {note}
          </Text>
        ))}
      </HStack>
    </>
  );
}

export function SettlementScreen({ view }: { view: TripView }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips' });
  const router = useRouter();
  const { trip, expenses, contributions, repayments, active } = view;
  const { plan, unpaid, headline } = useTripPlan(view);
  const [finishing, setFinishing] = useState(false);
  const earlier = repayments.filter(
    ({ id }) => !plan.some(({ repaymentId }) => repaymentId === id),
  );
  const ratePending = [...expenses, ...contributions].some(
    ({ rateSource }) => rateSource === 'pending',
  );

  return (
    <Screen
      header={<Header title={t('settlement.title')} />}
      footer={
        <Button
          label={t('share.title')}
          icon="share-outline"
          onPress={() => router.push(`/trips/${trip.id}/card`)}
        />
      }
    >
      <TripBanner view={view}>
        <VStack testID="plan" style={styles.plan}>
          <HStack wrap justify="space-between" style={styles.headline}>
            <Text role="heading" aria-level={2} variant="caption" weight="semibold" color="quiet">
              {headline}
            </Text>
            {active && unpaid > 0 && (
              <Text variant="caption" color="quiet">
                {t('settlement.tickHint')}
              </Text>
            )}
          </HStack>
          {plan.map((transfer, index) => (
            <Fragment key={transferKey(transfer)}>
              {index > 0 && <Divider inset={GUTTER} />}
              <TransferRow
                view={view}
                transfer={transfer}
                repayment={repayments.find(({ id }) => id === transfer.repaymentId)}
              />
            </Fragment>
          ))}
        </VStack>
        <Footnotes view={view} />
      </TripBanner>
      {active && ratePending && (
        <Notice tone="warning" icon="time-outline" message={t('settlement.ratePending')} />
      )}
      {active && view.organises && unpaid === 0 && expenses.length > 0 && (
        <Notice
          tone="positive"
          icon="checkmark-circle"
          message={t('settlement.done')}
          action={{ label: t('menu.settle.label'), onPress: () => setFinishing(true) }}
        />
      )}
      <Section title={t('settlement.balances')}>
        <Balances view={view} />
      </Section>
      {earlier.length > 0 && (
        <Section title={t('settlement.earlier')}>
          <ListCard>
            {earlier.map((repayment) => (
              <TransferRow
                key={repayment.id}
                view={view}
                transfer={repayment}
                repayment={repayment}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {active && view.everyone.length > 1 && (
        <Button
          label={t('repayment.open')}
          icon="swap-horizontal"
          variant="link"
          small
          onPress={() => router.push(`/trips/${trip.id}/repayment`)}
        />
      )}
      {finishing && (
        <EndingDialog view={view} action="settle" onClose={() => setFinishing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  plan: { paddingTop: 8, paddingBottom: 4 },
  headline: { paddingHorizontal: GUTTER, paddingVertical: 4 },
  notes: { paddingHorizontal: GUTTER, paddingVertical: 12 },
});
