import { groupBy } from '../values/lists';
import { sumOf, type Amount } from '../values/money';
import { compareText } from '../values/text';
import { toFine, type FineAmount } from './fineAmount';
import type { PoolContribution } from './records';

export type Payment = Pick<PoolContribution, 'id' | 'date' | 'amount' | 'currency' | 'amountHome'>;

interface Cash {
  amount: Amount;
  currency: string;
}

const oldestFirst = (payments: readonly Payment[]) =>
  [...payments].sort((a, b) => compareText(a.date, b.date) || compareText(a.id, b.id));

export const cashOf = (payments: readonly Payment[]): Amount =>
  sumOf(payments, ({ amount }) => amount);

export const homeValueOf = (payments: readonly Payment[]): Amount =>
  sumOf(payments, ({ amountHome }) => amountHome);

/**
 * Values one currency's spending at the average rate of the cash in the pool that day, so a later
 * top-up leaves earlier days alone. Spending beyond that draws on the next cash to be put in, and
 * what no cash covers keeps the expense's own rate.
 */
function valueSpending(putIn: readonly Payment[], spent: readonly Payment[]) {
  const days = [...groupBy(oldestFirst(putIn), ({ date }) => date)];
  let [cash, worth] = [0, 0n];

  return oldestFirst(spent).map(({ id, date, amount, amountHome }): [string, FineAmount] => {
    while (days[0] && (days[0][0] <= date || cash < amount)) {
      cash += cashOf(days[0][1]);
      worth += toFine(homeValueOf(days[0][1]));
      days.shift();
    }
    const covered = Math.min(amount, cash);
    const drawn = covered > 0 ? (worth * BigInt(covered)) / BigInt(cash) : 0n;
    cash -= covered;
    worth -= drawn;
    return [id, drawn + (toFine(amountHome) * BigInt(amount - covered)) / BigInt(amount)];
  });
}

export function valuePool(putIn: readonly Payment[], spent: readonly Payment[]) {
  const currencies = [...new Set([...putIn, ...spent].map(({ currency }) => currency))].sort();
  const purses = currencies.map((currency) => {
    const isInCurrency = (payment: Payment) => payment.currency === currency;
    const [added, taken] = [putIn.filter(isInCurrency), spent.filter(isInCurrency)];
    return { currency, amount: cashOf(added) - cashOf(taken), values: valueSpending(added, taken) };
  });
  const values = new Map(purses.flatMap((purse) => purse.values));

  // Once more of a currency went out than came in, cash was changed or added that nobody recorded.
  const countable = purses.every(({ amount }) => amount >= 0);
  return {
    /** What each expense cost, by its id. */
    values,
    left: [...values.values()].reduce((left, value) => left - value, toFine(homeValueOf(putIn))),
    cashLeft: purses.flatMap(({ amount, currency }): Cash[] =>
      countable && amount > 0 ? [{ amount, currency }] : [],
    ),
  };
}
