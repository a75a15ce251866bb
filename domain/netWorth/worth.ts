import { convertAt, type Converter } from '../fx/rates';
import type { Converted } from '../values/conversion';
import { dayInMonth, monthOf, monthsOf, type Day, type Month } from '../values/day';
import { negate, sumOf, type Amount } from '../values/money';
import {
  isLiability,
  type AccountFields,
  type AccountType,
  type Snapshot,
  type SnapshotFields,
} from './account';

/** How balances are put into the home currency. */
export interface Valuation {
  currency: string;
  today: Day;
  convert: Converter;
}

/** An account's balance in the home currency, or null with no rate to go by. */
export function convertBalance(
  { balance, currency, typedRate }: AccountFields,
  home: Valuation,
): Converted | null {
  const published = home.convert(balance, currency, home.currency, home.today);
  if (published || typedRate?.to !== home.currency) return published;
  const quote = { fxRate: typedRate.rate, rateDate: null, rateSource: 'typed' } as const;
  return convertAt(balance, currency, home.currency, quote);
}

/** What a balance adds to net worth. */
export const asWorth = (type: AccountType, balance: Amount): Amount =>
  isLiability(type) ? negate(balance) : balance;

/** An account that has no rate is left out. */
export const totalBalance = (accounts: readonly AccountFields[], home: Valuation): Amount =>
  sumOf(accounts, (account) => convertBalance(account, home)?.amountHome ?? 0);

export const lackingRates = <Held extends AccountFields>(
  accounts: readonly Held[],
  home: Valuation,
): Held[] => accounts.filter((account) => !convertBalance(account, home));

export function snapshotOf(accounts: readonly AccountFields[], home: Valuation): SnapshotFields {
  const side = (owed: boolean) => accounts.filter(({ type }) => isLiability(type) === owed);
  return {
    currency: home.currency,
    assets: totalBalance(side(false), home),
    liabilities: totalBalance(side(true), home),
  };
}

export const netOf = ({ assets, liabilities }: SnapshotFields): Amount => assets - liabilities;

const latestOf = (snapshots: readonly Snapshot[]) =>
  snapshots.reduce<Snapshot | undefined>((a, b) => (a && a.id > b.id ? a : b), undefined);

/**
 * What to store for this month, if anything. A month that would repeat the one before needs none,
 * a total that leaves an account out is not kept, and a clock set back rewrites no history.
 */
export function snapshotDue(
  accounts: readonly AccountFields[],
  snapshots: readonly Snapshot[],
  home: Valuation,
): SnapshotFields | null {
  const [now, month] = [snapshotOf(accounts, home), monthOf(home.today)];
  const latest = latestOf(snapshots) ?? { ...snapshotOf([], home), id: month };
  const unchanged =
    latest.currency === now.currency &&
    latest.assets === now.assets &&
    latest.liabilities === now.liabilities;
  return unchanged || latest.id > month || lackingRates(accounts, home).length > 0 ? null : now;
}

export interface TrendPoint {
  month: Month;
  net: Amount;
  /** Since the month before; null for the first. */
  change: Amount | null;
}

export const lastDayOf = ({ id }: Snapshot): Day => dayInMonth(id, 31);

/**
 * Every month from the first snapshot to this one, which shows `now`. A month with no snapshot
 * carries the last one forward. One taken in another home currency converts at its own month's rate.
 */
export function trendOf(
  snapshots: readonly Snapshot[],
  now: SnapshotFields,
  { currency, today, convert }: Valuation,
): TrendPoint[] {
  const nets = new Map<Month, Amount>();
  for (const snapshot of snapshots) {
    const net = convert(netOf(snapshot), snapshot.currency, currency, lastDayOf(snapshot));
    if (net) nets.set(snapshot.id, net.amountHome);
  }
  nets.set(monthOf(today), netOf(now));

  const [first] = [...nets.keys()].sort();
  const points: TrendPoint[] = [];
  for (const month of monthsOf({ first: `${first}-01`, last: today })) {
    const before = points.at(-1);
    const net = nets.get(month) ?? before?.net ?? 0;
    points.push({ month, net, change: before ? net - before.net : null });
  }
  return points;
}

/** A month's change as a fraction of the month before. There is none of nothing, or of a debt. */
export const growthOf = ({ net, change }: TrendPoint): number | null =>
  change !== null && net - change > 0 ? change / (net - change) : null;
