import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { seenFrom, type MonthBalance } from '@/domain/household/balance';
import type { Seat } from '@/domain/household/split';
import type { Amount } from '@/domain/values/money';
import { RADIUS } from '@/src/constants/theme';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useTheme } from '@/src/hooks/common/useTheme';
import type { Couple } from '@/src/hooks/household/useCouple';
import { Avatar, Card, Divider, HStack, Money, Text } from '../common';

interface LineProps {
  couple: Couple;
  label: string;
  amountOf(seat: Seat): Amount;
  signed?: boolean;
  total?: boolean;
}

function Line({ couple: { me, partner, ledger }, label, amountOf, signed, total }: LineProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const spoken = (seat: Seat) => format.money(amountOf(seat), ledger.currency, { signed });
  return (
    <HStack
      accessible
      role="group"
      aria-label={t('household.sums.row', {
        label,
        mine: spoken(me.seat),
        theirs: spoken(partner.seat),
        name: partner.name,
      })}
    >
      <Text
        variant="secondary"
        weight={total ? 'semibold' : 'regular'}
        color={total ? 'text' : 'quiet'}
        style={styles.label}
      >
        {label}
      </Text>
      {[me, partner].map(({ seat }) => (
        <Money
          key={seat}
          amount={amountOf(seat)}
          currency={ledger.currency}
          signed={signed}
          variant="secondary"
          weight={total ? 'semibold' : 'regular'}
          color={total && amountOf(seat) > 0 ? 'positive' : 'text'}
          align="right"
          fits={10}
          figures
          grow
        />
      ))}
    </HStack>
  );
}

/** The arithmetic behind one month's balance. */
export function MonthSums({ couple, balance }: { couple: Couple; balance: MonthBalance }) {
  const { t } = useTranslation();
  const [format, { hues }] = [useFormat(), useTheme()];
  const { me, partner, ledger } = couple;
  const { paid, share, settledByA, owedToA } = balance;
  const divided = share.a >= 0 && share.b >= 0 ? share.a + share.b : 0;

  return (
    <Card>
      <HStack>
        <Text variant="secondary" color="quiet" grow>
          {t('household.sums.spending')}
        </Text>
        <Text weight="semibold" figures>
          {format.money(paid.a + paid.b + paid.joint, ledger.currency)}
        </Text>
      </HStack>
      {divided > 0 && (
        <HStack aria-hidden gap={2}>
          {[me, partner].map(({ seat, hue }) => (
            <View
              key={seat}
              style={[
                styles.bar,
                { flex: share[seat] / divided, backgroundColor: hues[hue].solid },
              ]}
            />
          ))}
        </HStack>
      )}
      <HStack>
        <View style={styles.label} />
        {[me, partner].map((person) => (
          <HStack key={person.seat} gap={4} justify="flex-end" grow>
            <Avatar {...person} size={20} />
            <Text
              variant="secondary"
              weight="semibold"
              numberOfLines={1}
              style={person === me && styles.whole}
            >
              {person === me ? t('common.you') : person.name}
            </Text>
            {divided > 0 && (
              <Text variant="secondary" weight="semibold" figures>
                {format.percent(share[person.seat] / divided)}
              </Text>
            )}
          </HStack>
        ))}
      </HStack>
      <Line couple={couple} label={t('household.sums.paid')} amountOf={(seat) => paid[seat]} />
      <Line couple={couple} label={t('household.sums.share')} amountOf={(seat) => share[seat]} />
      {settledByA !== 0 && (
        <Line
          couple={couple}
          label={t('household.sums.settled')}
          amountOf={(seat) => seenFrom(seat, settledByA)}
          signed
        />
      )}
      <Divider />
      <Line
        couple={couple}
        label={t('household.sums.balance')}
        amountOf={(seat) => seenFrom(seat, owedToA)}
        signed
        total
      />
      {paid.joint !== 0 && (
        <Text variant="caption" color="quiet">
          {t('household.sums.joint', { amount: format.money(paid.joint, ledger.currency) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { width: 72 },
  whole: { flexShrink: 0 },
  bar: { height: 8, borderRadius: RADIUS.round },
});
