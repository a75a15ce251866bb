import type { Converted } from '@/domain/values/conversion';
import type { Amount } from '@/domain/values/money';
import { useFormat } from '@/src/hooks/common/useFormat';
import { Money, Text } from '../common';

interface PaymentValueProps {
  payment: Converted;
  worth: Amount;
  homeCurrency: string;
}

/** A row's value: an amount in the trip's currency, over what was really handed over. */
export function PaymentValue({ payment, worth, homeCurrency }: PaymentValueProps) {
  const format = useFormat();
  return (
    <>
      <Money amount={worth} currency={homeCurrency} variant="body" weight="semibold" figures />
      {payment.currency !== homeCurrency && (
        <Text variant="caption" color="quiet" figures>
          {format.money(payment.amount, payment.currency)}
        </Text>
      )}
    </>
  );
}
