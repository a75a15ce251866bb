import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Repayment } from '@/domain/trips/records';
import type { Transfer } from '@/domain/trips/transfers';
import { GUTTER } from '@/src/constants/theme';
import { feedback } from '@/src/hooks/common/feedback';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useOwnRecords } from '@/src/hooks/trips/useOwnRecords';
import type { TripPerson } from '@/src/hooks/trips/useTripPeople';
import { useMarkPaid } from '@/src/hooks/trips/useTripPlan';
import type { TripView } from '@/src/hooks/trips/useTripView';
import { Avatar, HStack, Icon, Text, Touchable } from '../common';

const Party = ({
  person: { name, hue, label },
  receives,
}: {
  person: TripPerson;
  receives?: boolean;
}) => (
  <HStack style={styles.party}>
    {receives && <Icon name="arrow-forward" size={16} color="quiet" />}
    <Avatar name={name} hue={hue} size={28} />
    <Text variant="secondary" weight="medium">
      {label}
    </Text>
  </HStack>
);

interface TransferRowProps {
  view: TripView;
  transfer: Transfer;
  repayment?: Repayment;
}

/** Who pays whom, ticked once it is paid. Long names and amounts take a line each. */
export function TransferRow({ view, transfer, repayment }: TransferRowProps) {
  const { t } = useTranslation();
  const [own, markPaid] = [useOwnRecords(view), useMarkPaid(view)];
  const [from, to] = [view.person(transfer.from), view.person(transfer.to)];
  const amount = useFormat().money(transfer.amount, view.trip.currency);

  function toggle() {
    if (!view.active) feedback.warn(t('refusals.tripClosed'));
    else if (!repayment) markPaid.run(transfer);
    else if (own.canChange(repayment)) own.remove('repayments', repayment);
    else feedback.warn(t('trips.authorOnly', { name: own.authorOf(repayment) }));
  }

  return (
    <Touchable
      testID="transfer"
      role="checkbox"
      aria-checked={!!repayment}
      aria-label={t('trips.settlement.transfer', { from: from.name, to: to.name, amount })}
      accessibilityHint={t('trips.settlement.tickHint')}
      onPress={toggle}
      style={styles.row}
    >
      <HStack wrap grow>
        <Party person={from} />
        <Party person={to} receives />
        <Text
          weight="semibold"
          color={repayment ? 'quiet' : 'text'}
          figures
          style={[styles.amount, repayment && styles.paid]}
        >
          {amount}
        </Text>
      </HStack>
      <Icon
        name={repayment ? 'checkmark-circle' : 'ellipse-outline'}
        color={repayment ? 'positive' : 'outline'}
        size={26}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  party: { minWidth: 78, maxWidth: '100%', minHeight: 32 },
  amount: { marginLeft: 'auto' },
  paid: { textDecorationLine: 'line-through' },
});
