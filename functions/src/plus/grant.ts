import type { Transaction } from 'firebase-admin/firestore';
import type { Standing } from '@/domain/account/collections';
import { plusFrom } from '@/domain/plus/entitlement';
import { ONLY, type Stored } from '@/domain/records/envelope';
import { ROOT, userSpace } from '@/domain/records/space';
import { updateStanding } from '../account/standing';
import { records } from '../platform/records';
import type { PaidUntil } from './stores';

function plusFor(paid: PaidUntil[]) {
  const ends = paid.filter((until) => typeof until === 'number');
  return {
    plusUntil: ends.length > 0 ? Math.max(...ends) : null,
    plusLifetime: paid.includes('forever'),
  };
}

/** Brings accounts, and their partners, in line with what each account's purchases are paid until. */
export async function applyPurchases(
  transaction: Transaction,
  paidByUser: Map<string, PaidUntil[]>,
  now: number,
) {
  const standingOf = (id: string) => records(userSpace(id), 'standing').get(ONLY, transaction);
  // Gathered first, since a subscription that moves between partners changes each of them twice.
  const updates = new Map<string, [Stored<Standing>, Partial<Standing>]>();
  const change = (standing: Stored<Standing>, changes: Partial<Standing>) =>
    updates.set(standing.ownerId, [
      standing,
      { ...updates.get(standing.ownerId)?.[1], ...changes },
    ]);

  for (const [userId, paid] of paidByUser) {
    const [own, plus] = [await standingOf(userId), plusFor(paid)];
    if (!own || (own.plusUntil === plus.plusUntil && own.plusLifetime === plus.plusLifetime))
      continue;
    change(own, plus);

    if (!own.householdId) continue;
    const household = await records(ROOT, 'households').get(own.householdId, transaction);
    const partnerId = household?.memberIds.find((id) => id !== userId);
    const partner = partnerId && (await standingOf(partnerId));
    if (partner) change(partner, plusFrom(plus));
  }

  for (const [standing, changes] of updates.values())
    updateStanding(transaction, standing, changes, now);
}
