import { sumOf } from '../values/money';
import { earliestMarkFirst, type PaidMark } from './records';
import { fewestTransfers, type Net, type Transfer } from './transfers';

type Repayments = readonly PaidMark[];

interface PlannedTransfer extends Transfer {
  /** The repayment that paid it. */
  repaymentId: string | null;
}

export const transferKey = ({ from, to, amount }: Transfer): string => `${from}_${to}_${amount}`;

/** The plan as it was before some repayments, if each of them is one of its transfers. */
function planPaidBy(repayments: Repayments, nets: readonly Net[]): PlannedTransfer[] | null {
  const before = nets.map(({ placeId, net }) => ({
    placeId,
    net:
      net +
      sumOf(repayments, ({ from, to, amount }) =>
        to === placeId ? amount : from === placeId ? -amount : 0,
      ),
  }));
  const plan = fewestTransfers(before).map((transfer) => ({
    ...transfer,
    repaymentId: repayments.find((paid) => transferKey(paid) === transferKey(transfer))?.id ?? null,
  }));
  return plan.filter(({ repaymentId }) => repaymentId).length === repayments.length ? plan : null;
}

/**
 * Planning afresh after each payment could reshuffle who pays whom. So the plan is the oldest one
 * that every repayment since has followed, and only a change to the sums replaces it.
 */
export function planOf(nets: readonly Net[], repayments: Repayments): PlannedTransfer[] {
  const netOf = new Map(nets.map(({ placeId, net }) => [placeId, net]));
  const newestFirst = [...repayments].sort(earliestMarkFirst).reverse();
  // Following a plan never takes anyone past zero, which rules out most stale plans unsearched.
  const overshot = newestFirst.findIndex(
    ({ from, to }) => (netOf.get(from) ?? 0) > 0 || (netOf.get(to) ?? 0) < 0,
  );
  const candidates = newestFirst.slice(
    0,
    Math.min(nets.length, overshot < 0 ? Infinity : overshot),
  );
  for (;;) {
    const plan = planPaidBy(candidates, nets);
    if (plan) return plan;
    candidates.pop();
  }
}
