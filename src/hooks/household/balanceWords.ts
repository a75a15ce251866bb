import { t } from 'i18next';
import { seenFrom, type SettlementFields } from '@/domain/household/balance';
import type { Amount } from '@/domain/values/money';
import type { Couple } from './useCouple';

export function whoOwes({ me, partner: { name } }: Couple, owedToA: Amount): string {
  if (owedToA === 0) return t('household.balance.even');
  return t(
    seenFrom(me.seat, owedToA) > 0 ? 'household.balance.owesYou' : 'household.balance.youOwe',
    { name },
  );
}

export const whoPaid = (
  { me, partner: { name } }: Couple,
  { from }: Pick<SettlementFields, 'from'>,
): string =>
  t(from === me.seat ? 'household.months.youPaid' : 'household.months.paidYou', { name });
