import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Refusal } from '@/domain/server/refusal';
import type { Action } from '@/src/hooks/common/useAction';
import { useDayName } from '@/src/hooks/common/useFormat';
import type { PaymentForm } from '@/src/hooks/trips/usePaymentForm';
import type { TripView } from '@/src/hooks/trips/useTripView';
import {
  AmountField,
  Button,
  DateSheet,
  HStack,
  PickerField,
  RefusalNotice,
  VStack,
} from '../common';
import { CurrencySheet } from '../currency/CurrencySheet';

function usePicker() {
  const [isOpen, setOpen] = useState(false);
  const open = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return { isOpen, open, close: () => setOpen(false) };
}

export function PaymentAmount({ payment, label }: { payment: PaymentForm; label: string }) {
  const { t } = useTranslation();
  const picker = usePicker();
  return (
    <HStack align="flex-start">
      <VStack grow>
        <AmountField
          control={payment.form.control}
          name="amount"
          label={label}
          currency={payment.currency}
          suffix=""
          autoFocus={payment.amount === 0}
        />
      </VStack>
      <View style={styles.currency}>
        <PickerField
          label={t('common.currency.title')}
          value={payment.currency}
          onPress={picker.open}
        />
      </View>
      {picker.isOpen && (
        <CurrencySheet
          value={payment.currency}
          onChange={payment.setCurrency}
          onClose={picker.close}
        />
      )}
    </HStack>
  );
}

export function PaymentDate({ payment: { date, setDate } }: { payment: PaymentForm }) {
  const label = useTranslation().t('trips.payment.date');
  const [picker, dayName] = [usePicker(), useDayName()];
  return (
    <>
      <PickerField label={label} value={dayName(date, 'weekday')} onPress={picker.open} />
      {picker.isOpen && (
        <DateSheet title={label} value={date} onChange={setDate} onClose={picker.close} />
      )}
    </>
  );
}

interface SavePaymentProps {
  view: TripView;
  label: string;
  save: Pick<Action, 'pending' | 'refusal'>;
  onPress(): void;
}

/** A trip can be finished while a form is open, which then keeps what was typed. */
export const SavePayment = ({ view: { active }, save, ...button }: SavePaymentProps) => (
  <>
    <RefusalNotice refusal={active ? save.refusal : new Refusal('tripClosed')} />
    <Button {...button} disabled={!active} busy={save.pending} />
  </>
);

const styles = StyleSheet.create({ currency: { minWidth: 104 } });
