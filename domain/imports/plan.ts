import { newEntries, newSettlements } from '../csv/duplicates';
import { totalsByCurrency, type ImportedEntry, type Preview } from '../csv/preview';
import { cellProblem, isProblem, type SkipReason } from '../csv/problems';
import { convertAt, type Converter } from '../fx/rates';
import type { SettlementFields } from '../household/balance';
import type { Payer, Split } from '../household/split';
import type { Entry, EntryFields } from '../ledger/entry';
import type { Converted } from '../values/conversion';
import { toDecimal } from '../values/money';
import { fileRows, type Filing } from './categories';

/** The ledger that a file goes into, as it stands. */
export interface Target extends Filing {
  currency: string;
  /** At least those in the file's months. */
  entries: readonly Entry[];
  settlements: readonly SettlementFields[];
  convert: Converter;
  /** In the household, for the rows that name no payer or share. */
  sharing?: { paidBy: Payer; split: Split };
}

type Priced = Pick<ImportedEntry, 'line' | 'date' | 'amount' | 'currency'> & {
  rate?: string | null;
};

function valueOf({ amount, currency, date, rate }: Priced, target: Target): Converted | SkipReason {
  const inLedger = (size: number) =>
    rate && currency !== target.currency
      ? convertAt(size, currency, target.currency, {
          fxRate: rate,
          rateDate: null,
          rateSource: 'typed',
        })
      : target.convert(size, currency, target.currency, date);
  const money = inLedger(amount);
  if (money) return money;
  const hasRate = inLedger(0) !== null;
  return hasRate
    ? cellProblem('amountTooLarge', toDecimal(amount, currency))
    : cellProblem('rateMissing', currency);
}

/** The records that importing a preview would write, and what it would leave out. */
export function planImport(preview: Preview, target: Target) {
  const skipped = [...preview.skipped];
  const valued = <Row extends Priced>(rows: readonly Row[]) =>
    rows.flatMap((row) => {
      const money = valueOf(row, target);
      if (!isProblem(money)) return { row, money };
      skipped.push({ line: row.line, reason: money });
      return [];
    });

  const unheld = newEntries(preview.entries, target.entries);
  const added = valued(unheld);
  const rows = added.map(({ row }) => row);
  const { idOf, ...categories } = fileRows(rows, target);
  const payments = valued(preview.settlements).flatMap(({ row: { month, from }, money }) =>
    money.amountHome > 0 ? { month, from, amount: money.amountHome } : [],
  );

  return {
    entries: added.map(({ row, money }): Omit<EntryFields, 'importId'> => ({
      ...money,
      ledgerId: target.ledgerId,
      kind: row.kind,
      date: row.date,
      payee: row.payee,
      categoryId: idOf(row),
      note: row.note,
      paidBy: row.paidBy ?? target.sharing?.paidBy ?? null,
      split: row.split ?? target.sharing?.split ?? null,
      recurringId: null,
      receiptPath: null,
    })),
    totals: totalsByCurrency(rows),
    categories,
    payments,
    newPayments: newSettlements(payments, target.settlements).length,
    alreadyThere: preview.entries.length - unheld.length,
    skipped: skipped.sort((a, b) => a.line - b.line),
  };
}
export type ImportPlan = ReturnType<typeof planImport>;
