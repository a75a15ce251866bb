import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { latestFirst } from '@/domain/trips/records';
import { useDayName, useFormat } from '@/src/hooks/common/useFormat';
import { useTheme } from '@/src/hooks/common/useTheme';
import { useChangeTrip } from '@/src/hooks/trips/useChangeTrip';
import type { TripView } from '@/src/hooks/trips/useTripView';
import { joinFacts } from '@/src/hooks/trips/useTripWords';
import {
  AdaptiveStack,
  Avatar,
  Button,
  Card,
  EmptyState,
  Fact,
  HStack,
  ListCard,
  Money,
  OptionSheet,
  ProgressBar,
  RefusalNotice,
  Row,
  Section,
  Sheet,
  Text,
  TILE_INSET,
  VStack,
} from '../common';
import { RateFacts } from '../fx/RateFacts';
import { PaymentValue } from './PaymentValue';
import { RecordActions } from './RecordActions';

function Holder({ view: { trip, pool, person, present, active, organises } }: { view: TripView }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips.pool' });
  const [choosing, setChoosing] = useState(false);
  const handOver = useChangeTrip(trip.id);
  const { name, hue, isMe } = person(trip.poolHolder);
  return (
    <>
      <AdaptiveStack>
        <HStack grow>
          <Avatar name={name} hue={hue} size={28} />
          <Text variant="secondary" grow>
            {t(`${pool.left < 0 ? 'covered' : 'held'}.${isMe ? 'you' : 'other'}`, { name })}
          </Text>
        </HStack>
        {active && (organises || isMe) && present.length > 1 && (
          <Button
            label={t('handOver')}
            variant="link"
            small
            busy={handOver.pending}
            onPress={() => setChoosing(true)}
          />
        )}
      </AdaptiveStack>
      <RefusalNotice refusal={handOver.refusal} />
      {choosing && (
        <OptionSheet
          title={t('whoHolds')}
          options={present.map((option) => ({
            value: option.id,
            title: option.label,
            leading: <Avatar name={option.name} hue={option.hue} />,
          }))}
          value={trip.poolHolder}
          onChange={(placeId) => handOver.run({ action: 'handPool', placeId })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

function PoolSummary({ view }: { view: TripView }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips.pool' });
  const [format, { colors }] = [useFormat(), useTheme()];
  const { putIn, spent, left, cashLeft } = view.pool;
  const home = view.trip.currency;
  // People count the pool in the cash that it holds, when that is all of one currency.
  const worth = { amount: Math.abs(left), currency: home };
  const headline = (cashLeft.length === 1 && cashLeft[0]) || worth;
  const detail =
    cashLeft.length > 1
      ? cashLeft.map(({ amount, currency }) => format.money(amount, currency)).join(' + ')
      : headline.currency !== home && t('worth', { amount: format.money(left, home) });

  return (
    <Card testID="pool" tinted gap={8}>
      <VStack>
        <Text variant="secondary" color="quiet">
          {t(left < 0 ? 'overspent' : 'left')}
        </Text>
        <Money {...headline} />
        {detail && (
          <Text variant="secondary" color="quiet">
            {detail}
          </Text>
        )}
      </VStack>
      <ProgressBar
        fraction={spent / putIn}
        track={colors.tintBorder}
        tint={left < 0 ? colors.warning : undefined}
      />
      <Text variant="caption" color="quiet">
        {t('spent', { spent: format.money(spent, home), putIn: format.money(putIn, home) })}
      </Text>
      <Holder view={view} />
    </Card>
  );
}

export function PoolPanel({ view }: { view: TripView }) {
  const { t } = useTranslation();
  const [router, dayName] = [useRouter(), useDayName()];
  const { trip, contributions, person } = view;
  const [openId, setOpenId] = useState<string | null>(null);
  const open = contributions.find(({ id }) => id === openId);
  const close = () => setOpenId(null);
  const add = view.active
    ? { label: t('trips.pool.add'), onPress: () => router.push(`/trips/${trip.id}/contribution`) }
    : undefined;

  return (
    <>
      {(contributions.length > 0 || view.pool.spent > 0) && <PoolSummary view={view} />}
      {contributions.length === 0 ? (
        <EmptyState
          icon="cash"
          hue="green"
          title={t('trips.pool.emptyTitle')}
          hint={t('trips.pool.emptyHint')}
          action={add}
        />
      ) : (
        <Section title={t('trips.pool.contributions')} action={add}>
          <ListCard inset={TILE_INSET}>
            {[...contributions].sort(latestFirst).map((contribution) => {
              const { name, hue, label } = person(contribution.from);
              const pending = contribution.rateSource === 'pending' && t('fx.pending');
              return (
                <Row
                  key={contribution.id}
                  testID="contribution"
                  title={label}
                  subtitle={joinFacts([dayName(contribution.date), pending])}
                  leading={<Avatar name={name} hue={hue} size={40} />}
                  value={
                    <PaymentValue
                      payment={contribution}
                      worth={contribution.amountHome}
                      homeCurrency={trip.currency}
                    />
                  }
                  onPress={() => setOpenId(contribution.id)}
                />
              );
            })}
          </ListCard>
        </Section>
      )}
      {open && (
        <Sheet title={t('trips.pool.contribution')} onClose={close}>
          <Money amount={open.amountHome} currency={trip.currency} />
          <Card>
            <Fact label={t('trips.pool.from')} value={person(open.from).label} />
            <Fact label={t('trips.payment.date')} value={dayName(open.date, 'weekday')} />
            <RateFacts money={open} homeCurrency={trip.currency} />
          </Card>
          <RecordActions view={view} collection="poolContributions" record={open} onClose={close} />
        </Sheet>
      )}
    </>
  );
}
