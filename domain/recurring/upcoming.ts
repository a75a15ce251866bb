import { daysBetween, isWithin, type Day, type DayRange } from '../values/day';
import { negate, sumOf, type Amount } from '../values/money';
import { compareText } from '../values/text';
import type { Rule, RuleFields } from './rule';
import { datesThrough, type Interval } from './schedule';

/** What one occurrence of a rule comes to in its ledger's currency, signed. */
export type Valuer = (rule: RuleFields) => Amount;

export interface Bill {
  rule: Rule;
  date: Day;
  cost: Amount;
}

/** The expenses still to be posted up to a day, soonest first. */
export const billsThrough = (rules: readonly Rule[], last: Day, valueOf: Valuer): Bill[] =>
  rules
    .filter(({ kind }) => kind === 'expense')
    .flatMap((rule) => {
      const cost = negate(valueOf(rule));
      return datesThrough(rule, last).map((date) => ({ rule, date, cost }));
    })
    .sort((a, b) => compareText(a.date, b.date) || b.cost - a.cost);

interface MonthSoFar {
  limit: Amount;
  spent: Amount;
  bills: readonly Pick<Bill, 'date' | 'cost'>[];
  /** The budget month that today is in. */
  range: DayRange;
  today: Day;
}

/** Today is one of the days left. The daily amount is rounded down, so it never adds up to too much. */
export function safeToSpend({ limit, spent, bills, range, today }: MonthSoFar) {
  const due = sumOf(bills, ({ date, cost }) => (isWithin(date, range) ? cost : 0));
  const free = limit - spent - due;
  const days = daysBetween(today, range.last) + 1;
  return { limit, spent, due, free, days, daily: Math.max(0, Math.floor(free / days)) };
}
export type SafeSum = ReturnType<typeof safeToSpend>;

const TIMES_A_YEAR: Record<Interval, number> = {
  weekly: 52,
  fortnightly: 26,
  monthly: 12,
  yearly: 1,
};

/** What the running rules of one kind come to in an average month. */
export function monthlyAverage(
  rules: readonly RuleFields[],
  kind: RuleFields['kind'],
  valueOf: Valuer,
): Amount {
  const running = rules.filter((rule) => rule.active && rule.kind === kind);
  const yearly = sumOf(running, (rule) => Math.abs(valueOf(rule)) * TIMES_A_YEAR[rule.interval]);
  return Math.round(yearly / 12);
}
