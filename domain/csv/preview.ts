import type { SettlementFields } from '../household/balance';
import type { Seat } from '../household/split';
import type { EntryFields } from '../ledger/entry';
import type { DateOrder } from '../reading/dates';
import type { Day, DayRange } from '../values/day';
import { groupBy } from '../values/lists';
import { sumOf, type Amount } from '../values/money';
import type { DecimalMark } from '../values/typedAmount';
import type { Question, SkipReason } from './problems';
import type { Roles } from './sheet';

/** Who is importing, and into which ledger. */
export interface Destination {
  locale: string;
  /** The ledger's, which is also that of any row that states none. */
  currency: string;
  /** Given only for the household's ledger. */
  household?: { mySeat: Seat; names: Record<Seat, string> };
}

/** What the person set in the preview. Whatever is left out is guessed. */
export interface Choices {
  roles?: Roles;
  flipSigns?: boolean;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  /** One of the preview's `people`, or null when the file names only the partner. */
  me?: string | null;
}

/** Payer and split are null unless the file gives them and the ledger is the household's. */
export interface ImportedEntry extends Pick<
  EntryFields,
  'date' | 'amount' | 'currency' | 'kind' | 'payee' | 'note' | 'paidBy' | 'split'
> {
  line: number;
  /** A name, or empty. */
  category: string;
  /** The file's own rate into the ledger's currency, if it has one. */
  rate: string | null;
}

/** Its amount is in `currency`, which may have to be converted at the rate of `date`. */
export interface ImportedSettlement extends SettlementFields {
  line: number;
  date: Day;
  currency: string;
}

export interface SkippedRow {
  line: number;
  reason: SkipReason;
}

/** What an import would add, and the choices, made or guessed, that gave it. */
export interface Preview {
  entries: ImportedEntry[];
  settlements: ImportedSettlement[];
  skipped: SkippedRow[];
  questions: Question[];
  roles: Roles;
  flipSigns: boolean;
  /** Null when the dates can be read only one way. */
  dateOrder: DateOrder | null;
  /** Null when the numbers can. */
  decimalMark: DecimalMark | null;
  /** The one or two people that the file names, when it goes into the household. */
  people: string[];
  me: string | null;
}

export interface CurrencyTotal {
  currency: string;
  count: number;
  /** Zero or less. */
  moneyOut: Amount;
  moneyIn: Amount;
}

export const totalsByCurrency = (entries: readonly ImportedEntry[]): CurrencyTotal[] =>
  [...groupBy(entries, ({ currency }) => currency)].map(([currency, rows]) => ({
    currency,
    count: rows.length,
    moneyOut: sumOf(rows, ({ amount }) => Math.min(amount, 0)),
    moneyIn: sumOf(rows, ({ amount }) => Math.max(amount, 0)),
  }));

/** From the earliest of some rows to the latest. */
export function spanOf(rows: readonly { date: Day }[]): DayRange | null {
  const days = [...new Set(rows.map(({ date }) => date))].sort();
  const [first, last] = [days[0], days.at(-1)];
  return first && last ? { first, last } : null;
}
