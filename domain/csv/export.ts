import Big from 'big.js';
import Papa from 'papaparse';
import type { SettlementFields } from '../household/balance';
import { partFor, WHOLE_SHARE, type Seat } from '../household/split';
import type { EntryFields } from '../ledger/entry';
import { convert } from '../values/conversion';
import { dayInMonth } from '../values/day';
import { negate, toDecimal } from '../values/money';
import { compareText } from '../values/text';
import { toCell } from './cellText';
import { kindBySign } from './kinds';
import { EXTRA_COLUMNS, OWN_COLUMNS, shareHolder } from './ownLayout';
import { JOINT, payerNames } from './people';

export interface LedgerExport {
  currency: string;
  /** The live ones. */
  entries: readonly EntryFields[];
  categoryName: (categoryId: string) => string;
  household?: { names: Record<Seat, string>; settlements: readonly SettlementFields[] };
}

type Column = (typeof OWN_COLUMNS | typeof EXTRA_COLUMNS)[number];
type Cells = { date: string } & Partial<Record<Column, string>>;

const BYTE_ORDER_MARK = '\ufeff';

/** With its currency, which also stops a spreadsheet from rounding it. */
function rateCell({ amount, currency, amountHome, fxRate }: EntryFields, home: string): string {
  if (currency === home) return '';
  if (convert(amount, currency, home, fxRate) === amountHome) return `${fxRate} ${home}`;
  // The rate shown for what a card was charged can be too short to give that charge back.
  const exact = new Big(toDecimal(amountHome, home)).div(toDecimal(amount, currency));
  return `${exact.abs().toFixed()} ${home}`;
}

function shareCell({ amount, currency, paidBy, split }: EntryFields): string {
  if (!paidBy || !split) return '';
  const partOf = (whole: number) => partFor(shareHolder(paidBy), split.shareA, whole);
  return split.mode === 'exact'
    ? `${toDecimal(partOf(Math.abs(amount)), currency)} ${currency}`
    : `${partOf(WHOLE_SHARE) / 100}%`;
}

/** A ledger as CSV text, oldest first, to be saved as UTF-8. */
export function exportCsv({ currency, entries, categoryName, household }: LedgerExport): string {
  const payers = household && { ...payerNames(household.names), joint: JOINT };
  const settlements = household?.settlements ?? [];

  const rows: Cells[] = [
    ...entries.map((entry) => ({
      date: entry.date,
      amount: toDecimal(entry.amount, entry.currency),
      currency: entry.currency,
      category: toCell(categoryName(entry.categoryId)),
      payee: toCell(entry.payee),
      note: toCell(entry.note),
      kind: entry.kind,
      rate: rateCell(entry, currency),
      payer: payers && entry.paidBy ? toCell(payers[entry.paidBy]) : '',
      share: shareCell(entry),
    })),
    ...settlements.map((settlement) => ({
      date: dayInMonth(settlement.month, 31),
      amount: toDecimal(negate(settlement.amount), currency),
      currency,
      kind: 'settlement',
      payer: payers && toCell(payers[settlement.from]),
    })),
  ].sort((a, b) => compareText(a.date, b.date));

  const needsKind =
    settlements.length > 0 || entries.some(({ kind, amount }) => kind !== kindBySign(amount));
  const extras = EXTRA_COLUMNS.filter((column) =>
    column === 'kind' ? needsKind : rows.some((row) => row[column]),
  );
  const columns = [...OWN_COLUMNS, ...extras];
  const records = [columns, ...rows.map((row) => columns.map((column) => row[column] ?? ''))];
  // Spreadsheets in many countries split at semicolons and tabs too.
  const text = Papa.unparse(records, { quotes: (cell: string) => /[;\t|]/.test(cell) });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
