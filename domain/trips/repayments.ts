import { groupBy } from '../values/lists';
import { positionAfter } from '../values/position';
import { earliestMarkFirst, type PaidMark } from './records';
import { transferKey } from './settlement';
import type { Transfer } from './transfers';

/** An id is the payment's number among identical ones, then this, then a part of its own. */
const SEPARATOR = '-as-';

const paymentOf = (mark: Transfer & { id: string }) =>
  `${transferKey(mark)}/${mark.id.split(SEPARATOR)[0]}`;

/**
 * Payer and payee may both mark one transfer paid, each without signal. Each gets a record of their
 * own, which nobody else's undo can touch, and both give it the same number.
 */
export function markFor(
  { from, to, amount }: Transfer,
  seen: readonly PaidMark[],
  uniquePart: string,
): PaidMark {
  const mark = { from, to, amount, sequence: positionAfter(seen.map(({ sequence }) => sequence)) };
  const paid = new Set(seen.map(paymentOf));
  let number = 1;
  while (paid.has(paymentOf({ ...mark, id: String(number) }))) number++;
  return { ...mark, id: `${number}${SEPARATOR}${uniquePart}` };
}

/** The first mark of each payment, which is all that counts. */
export function distinctPayments<Mark extends PaidMark>(marks: readonly Mark[]): Mark[] {
  const byPayment = groupBy([...marks].sort(earliestMarkFirst), paymentOf);
  return [...byPayment.values()].flatMap(([first]) => first ?? []);
}
