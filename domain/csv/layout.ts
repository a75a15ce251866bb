import type { Payer, Seat, Split } from '../household/split';
import type { EntryKind } from '../ledger/entry';
import type { Amount } from '../values/money';
import type { Draft } from './drafts';
import { kindGuesser } from './kinds';
import type { Question, SkipReason } from './problems';

/** The seat of a person that the file names. Null for a third name. */
export type SeatOf = (name: string) => Seat | null;

export type Meaning =
  | { kind: EntryKind; rate?: string; paidBy?: Payer; split?: Split }
  | { kind: 'settlement'; from: Seat; amount: Amount };

/** What one family of files says about a row beyond its date, amount and text. */
export interface Layout {
  people: string[];
  /** Called once for each row, in the file's order. `seatOf` is given only in the household. */
  meaningOf: (draft: Draft, seatOf?: SeatOf) => Meaning | SkipReason;
  /** Called after the last row. */
  checkTotals?: () => Question[];
}

/** A bank's or a budgeting app's list, which names no payers. */
export function statementLayout(drafts: readonly Draft[]): Layout {
  const kindOf = kindGuesser(drafts);
  return { people: [], meaningOf: (draft) => ({ kind: kindOf(draft) }) };
}
