import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Balance } from '@/domain/trips/balances';
import { isPresent } from '@/domain/trips/trip';
import type { Amount } from '@/domain/values/money';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import type { TripView } from '@/src/hooks/trips/useTripView';
import { joinFacts } from '@/src/hooks/trips/useTripWords';
import { Avatar, Card, Divider, Fact, ListCard, Row, Sheet, Text, TILE_INSET } from '../common';

/** The lines that add up to a person's net. */
const linesOf = (balance: Balance) =>
  (
    [
      ['contributed', balance.contributed],
      ['advanced', balance.advanced],
      [balance.holds > 0 ? 'holds' : 'covered', -balance.holds],
      ['share', -balance.share],
      ['remainder', balance.remainder],
      ['repaid', balance.repaid],
      ['received', -balance.received],
    ] as const
  ).filter(([line, amount]) => amount !== 0 || line === 'share');

/** Each person's net, which opens to the arithmetic behind it. */
export function Balances({ view: { trip, balances, person, me } }: { view: TripView }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips.balance' });
  const format = useFormat();
  const money = (amount: Amount, signed = false) => format.money(amount, trip.currency, { signed });
  const largeText = useLargeText();
  // A line breaks between two facts, and not between a word and its amount.
  const listed = (facts: (string | false)[]) =>
    largeText
      ? facts.filter(Boolean).join('\n')
      : joinFacts(facts.map((fact) => fact && fact.replace(' ', '\u00a0')));
  const [openId, setOpenId] = useState<string | null>(null);
  const open = balances.find(({ placeId }) => placeId === openId);
  const involved = balances
    .filter(
      (balance) =>
        isPresent(person(balance.placeId)) || linesOf(balance).some(([, amount]) => amount),
    )
    .sort((a, b) => Number(b.placeId === me.id) - Number(a.placeId === me.id));

  return (
    <>
      <ListCard inset={TILE_INSET}>
        {involved.map(({ placeId, contributed, advanced, holds, share, net }) => (
          <Row
            key={placeId}
            testID="trip-balance"
            title={person(placeId).label}
            subtitle={
              listed([
                contributed > 0 && t('brief.pool', { amount: money(contributed) }),
                advanced > 0 && t('brief.advance', { amount: money(advanced) }),
                holds !== 0 &&
                  t(holds > 0 ? 'brief.holds' : 'brief.covered', {
                    amount: money(Math.abs(holds)),
                  }),
              ]) || t('brief.share', { amount: money(share) })
            }
            leading={<Avatar name={person(placeId).name} hue={person(placeId).hue} size={40} />}
            value={money(net, true)}
            valueColor={net > 0 ? 'positive' : undefined}
            onPress={() => setOpenId(placeId)}
          />
        ))}
      </ListCard>
      {open && (
        <Sheet title={person(open.placeId).name} onClose={() => setOpenId(null)}>
          <Card testID="arithmetic">
            {linesOf(open).map(([line, amount]) => (
              <Fact key={line} label={t(`lines.${line}`)} value={money(amount, true)} />
            ))}
            <Divider />
            <Fact
              label={t('net')}
              value={money(open.net, true)}
              color={open.net > 0 ? 'positive' : undefined}
            />
          </Card>
          {open.remainder !== 0 && (
            <Text variant="caption" color="quiet">
              {t('rounding')}
            </Text>
          )}
        </Sheet>
      )}
    </>
  );
}
