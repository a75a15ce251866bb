import type { Transaction } from 'firebase-admin/firestore';
import { plusFrom } from '@/domain/plus/entitlement';
import { ONLY } from '@/domain/records/envelope';
import { ROOT, userSpace } from '@/domain/records/space';
import { updateStanding } from '../account/standing';
import { records } from '../platform/records';
import type { StorePurchase } from './stores';

/**
 * Brings an account and its partner in line with what the account's purchases are paid until.
 * It reads now and returns the writing, because a transaction must finish all its reads first.
 */
export async function prepareGrant(
  transaction: Transaction,
  userId: string,
  paid: StorePurchase['paidUntil'][],
) {
  const standingOf = (id: string) => records(userSpace(id), 'standing').get(ONLY, transaction);
  const ends = paid.filter((until) => typeof until === 'number');
  const plus = {
    plusUntil: ends.length > 0 ? Math.max(...ends) : null,
    plusLifetime: paid.includes('forever'),
  };

  const own = await standingOf(userId);
  if (!own || (own.plusUntil === plus.plusUntil && own.plusLifetime === plus.plusLifetime))
    return null;

  const household = own.householdId
    ? await records(ROOT, 'households').get(own.householdId, transaction)
    : undefined;
  const partnerId = household?.memberIds.find((id) => id !== userId);
  const partner = partnerId ? await standingOf(partnerId) : undefined;

  return (now: number) => {
    updateStanding(transaction, own, plus, now);
    if (partner) updateStanding(transaction, partner, plusFrom(plus), now);
  };
}
