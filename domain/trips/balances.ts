import { groupBy } from '../values/lists';
import { sumOf, type Amount } from '../values/money';
import { roundFine, toFine, type FineAmount } from './fineAmount';
import { homeValueOf, valuePool, type Payment } from './pool';
import type { PaidMark, PoolContribution, TripExpense } from './records';
import { distinctPayments } from './repayments';
import { isPresent, type TripPlace } from './trip';

type Expense = Payment & Pick<TripExpense, 'payer' | 'participants' | 'shares'>;

/** Everything that a trip's sums rest on. */
export interface TripBook {
  places: readonly Pick<TripPlace, 'id' | 'kind' | 'keptRemainder'>[];
  poolHolder: string;
  expenses: readonly Expense[];
  contributions: readonly (Payment & Pick<PoolContribution, 'from'>)[];
  repayments: readonly PaidMark[];
}

/** net = advanced + contributed − holds − share + remainder + repaid − received */
export interface Balance {
  placeId: string;
  advanced: Amount;
  contributed: Amount;
  /** What is left in the pool, for its holder. Below zero, it is what they added to cover it. */
  holds: Amount;
  share: Amount;
  remainder: Amount;
  repaid: Amount;
  received: Amount;
  /** Above zero, the others owe them. */
  net: Amount;
}

function addUpShares(expenses: readonly Expense[], costOf: (expense: Expense) => FineAmount) {
  const totals = new Map<string, FineAmount>();
  for (const expense of expenses) {
    const cost = costOf(expense);
    // Exact parts are weights too, which carries them into the trip's currency.
    const whole = BigInt(sumOf(expense.shares, Number) || expense.participants.length);
    const equalPart = cost / whole;
    expense.participants.forEach((placeId, index) => {
      const weight = expense.shares[index];
      const part = weight ? (cost * BigInt(Number(weight))) / whole : equalPart;
      totals.set(placeId, (totals.get(placeId) ?? 0n) + part);
    });
  }
  return totals;
}

/**
 * Rounds each net once and gives the remainder to the largest creditor. That is decided before
 * repayments and among the people still on the trip, so paying or leaving never moves a cent.
 */
export function balancesOf({ places, poolHolder, expenses, contributions, repayments }: TripBook) {
  const paidBy = groupBy(expenses, ({ payer }) => payer);
  const pool = valuePool(contributions, paidBy.get(null) ?? []);
  const costOf = ({ id, amountHome }: Payment) => pool.values.get(id) ?? toFine(amountHome);
  const shares = addUpShares(expenses, costOf);

  const accounts = places.map((place) => {
    const advanced = homeValueOf(paidBy.get(place.id) ?? []);
    const contributed = homeValueOf(contributions.filter(({ from }) => from === place.id));
    const held = place.id === poolHolder ? pool.left : 0n;
    const exact = toFine(advanced + contributed) - held - (shares.get(place.id) ?? 0n);
    const kept = exact === 0n ? 0 : place.keptRemainder;
    return { place, advanced, contributed, holds: roundFine(held), exact, kept };
  });

  const leftOver = sumOf(accounts, ({ exact, kept }) => roundFine(exact) + kept);
  const [largestCreditor] = accounts
    .filter(({ exact }) => exact !== 0n)
    .sort(
      (a, b) =>
        Number(isPresent(b.place)) - Number(isPresent(a.place)) ||
        Number(b.exact - a.exact) ||
        (a.place.id < b.place.id ? -1 : 1),
    );
  const payments = distinctPayments(repayments);
  const sent = (side: 'from' | 'to', placeId: string) =>
    sumOf(payments, (payment) => (payment[side] === placeId ? payment.amount : 0));

  const balances = accounts.map(({ place, exact, kept, ...paid }): Balance => {
    const rounded = roundFine(exact);
    const remainder = kept - (place === largestCreditor?.place ? leftOver : 0);
    const [repaid, received] = [sent('from', place.id), sent('to', place.id)];
    const share = paid.advanced + paid.contributed - paid.holds - rounded;
    const net = rounded + remainder + repaid - received;
    return { placeId: place.id, ...paid, share, remainder, repaid, received, net };
  });

  const [putIn, left] = [homeValueOf(contributions), roundFine(pool.left)];
  return {
    balances,
    total: sumOf(balances, ({ advanced }) => advanced) + putIn - left,
    pool: { putIn, spent: putIn - left, left, cashLeft: pool.cashLeft },
    /** An expense in the trip's currency. The pool's are at the rate of its cash. */
    costOf: (expense: Payment): Amount => roundFine(costOf(expense)),
  };
}
export type TripSums = ReturnType<typeof balancesOf>;
