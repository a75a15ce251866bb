import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { seenFrom, type MonthBalance } from '@/domain/household/balance';
import type { Seat } from '@/domain/household/split';
import type { Amount } from '@/domain/values/money';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { nameIn, type Couple } from '@/src/hooks/household/useCouple';
import { Avatar, Divider, Fact, HStack, Money, Text } from '../common';

interface Sum {
  name: 'paid' | 'share' | 'settled' | 'balance';
  amountOf(seat: Seat): Amount;
  signed?: boolean;
}

function sumsOf({ paid, share, settledByA, owedToA }: MonthBalance): Sum[] {
  const sums: Sum[] = [
    { name: 'paid', amountOf: (seat) => paid[seat] },
    { name: 'share', amountOf: (seat) => share[seat] },
    { name: 'settled', amountOf: (seat) => seenFrom(seat, settledByA), signed: true },
    { name: 'balance', amountOf: (seat) => seenFrom(seat, owedToA), signed: true },
  ];
  return sums.filter(({ name }) => name !== 'settled' || settledByA !== 0);
}

const colorOf = ({ name, amountOf }: Sum, seat: Seat) =>
  name === 'balance' && amountOf(seat) > 0 ? 'positive' : 'text';

function TableLine({ couple: { me, partner, ledger }, sum }: { couple: Couple; sum: Sum }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'household.sums' });
  const format = useFormat();
  const { name, amountOf, signed } = sum;
  const total = name === 'balance';
  const weight = total ? 'semibold' : 'regular';
  const spoken = (seat: Seat) => format.money(amountOf(seat), ledger.currency, { signed });
  return (
    <>
      {total && <Divider />}
      <HStack
        accessible
        role="group"
        aria-label={t('row', {
          label: t(name),
          mine: spoken(me.seat),
          theirs: spoken(partner.seat),
          name: partner.name,
        })}
      >
        <Text
          variant="secondary"
          weight={weight}
          color={total ? 'text' : 'quiet'}
          style={styles.label}
        >
          {t(name)}
        </Text>
        {[me, partner].map(({ seat }) => (
          <Money
            key={seat}
            amount={amountOf(seat)}
            currency={ledger.currency}
            signed={signed}
            variant="secondary"
            weight={weight}
            color={colorOf(sum, seat)}
            align="right"
            fits={10}
            figures
            grow
          />
        ))}
      </HStack>
    </>
  );
}

interface SumsByPersonProps {
  couple: Couple;
  balance: MonthBalance;
  /** What the two shares come to, or 0 when they make no ratio. */
  divided: Amount;
}

/** A column for each of the two or, when the text is large, one's figures after the other's. */
export function SumsByPerson({ couple, balance, divided }: SumsByPersonProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'household.sums' });
  const [format, stacked] = [useFormat(), useLargeText()];
  const { me, partner, ledger } = couple;
  const sums = sumsOf(balance);

  const heading = (person: typeof me) => (
    <HStack key={person.seat} gap={stacked ? 8 : 4} style={!stacked && styles.column}>
      <Avatar {...person} size={stacked ? 32 : 20} />
      <Text
        variant="secondary"
        weight="semibold"
        numberOfLines={1}
        style={person === me && styles.whole}
      >
        {nameIn(couple, person.seat)}
      </Text>
      {divided > 0 && (
        <Text variant="secondary" weight="semibold" figures>
          {format.percent(balance.share[person.seat] / divided)}
        </Text>
      )}
    </HStack>
  );

  if (stacked) {
    return [me, partner].map((person) => (
      <Fragment key={person.seat}>
        <Divider />
        {heading(person)}
        {sums.map((sum) => (
          <Fact
            key={sum.name}
            label={t(sum.name)}
            value={format.money(sum.amountOf(person.seat), ledger.currency, sum)}
            color={colorOf(sum, person.seat)}
          />
        ))}
      </Fragment>
    ));
  }
  return (
    <>
      <HStack>
        <View style={[styles.label, styles.givesWay]} />
        {[me, partner].map(heading)}
      </HStack>
      {sums.map((sum) => (
        <TableLine key={sum.name} couple={couple} sum={sum} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: { width: 72 },
  givesWay: { flexShrink: 1 },
  column: { flexGrow: 1, flexBasis: 112, justifyContent: 'flex-end' },
  whole: { flexShrink: 0 },
});
