import { sharedTotalsOf, type SharedCost } from '../household/balance';
import type { Seat } from '../household/split';
import type { Amount } from '../values/money';

export interface Share {
  /** Of what the two paid themselves. It is the "fair share" that the balance rests on. */
  ofPaid: Amount;
  ofJoint: Amount;
  total: Amount;
}

/**
 * What a household's spending cost one of the two, whoever paid. Joint spending makes no debt but
 * is still a cost, divided by the split frozen on it. The two shares add up to the spending.
 */
export function shareOf(seat: Seat, entries: readonly SharedCost[]): Share {
  const joint = entries
    .filter(({ paidBy }) => paidBy === 'joint')
    .map((entry): SharedCost => ({ ...entry, paidBy: 'a' }));
  const ofPaid = sharedTotalsOf(entries).share[seat];
  const ofJoint = sharedTotalsOf(joint).share[seat];
  return { ofPaid, ofJoint, total: ofPaid + ofJoint };
}
