import type { Day } from '../values/day';
import type { AmountColumn, Money } from './amounts';
import { fitText, fromCell, joinNotes, type EntryText } from './cellText';
import type { DateColumn } from './dateColumn';
import { looksLikeNumber } from './numberCell';
import type { SkippedRow } from './preview';
import { cellProblem, isProblem, type SkipReason } from './problems';
import type { Row } from './records';
import { cellOf, MONEY_ROLES, type Roles, type Sheet } from './sheet';
import { mentioning, oneOf, plainWords } from './words';

/** A row with a date and an amount, before its layout says what it means. */
export interface Draft extends Money, EntryText {
  row: Row;
  date: Day;
  lostText: boolean;
}

const NOT_COMPLETED =
  oneOf(`declined, denied, failed, reverted, rejected, cancell?ed, void(ed)?, abgelehnt,
  storniert, fehlgeschlagen, annulee?, refusee?, cancelad[oa], rechazad[oa]`);
const BALANCE_LINE = oneOf(`(closing|ending|final) balance, balance (brought|carried) forward,
  (anfangs|end|schluss)saldo, (alter |neuer )?kontostand, (ancien|nouveau) solde, saldo (final|anterior)`);
const TOTAL = mentioning(
  '(sub)?totals?, totale, balance, summe, gesamt[a-z]*, [a-z]*saldo, solde, kontostand',
);

const WHOLE_NUMBER = /^\D*(\d+|\d{1,3}(\.\d{3})+)$/;
const TEXT_ROLES: Roles = ['category', 'payee', 'note'];

/** An unquoted comma has cut an amount in two, or pushed another number into its place. */
const isAmountBroken = ({ roles, separator }: Sheet, { cells }: Row, width: number) =>
  roles.some((role, index) => {
    if (!role || !MONEY_ROLES.includes(role) || !WHOLE_NUMBER.test(cells[index] ?? ''))
      return false;
    const next = cells[index + 1] ?? '';
    if (cells.length > width) return looksLikeNumber(next);
    return (
      separator === ',' && TEXT_ROLES.includes(roles[index + 1] ?? null) && /^\d\d$/.test(next)
    );
  });

/** `verbatim` text is a person's own. Banks pad theirs with spaces and repeat it across columns. */
function textOf(sheet: Sheet, { cells }: Row, width: number, verbatim: boolean): EntryText {
  const textAt = (index: number) => {
    const cell =
      index === width - 1 ? cells.slice(index).join(`${sheet.separator.trim()} `) : cells[index];
    return fromCell((verbatim ? cell : cell?.replace(/ {2,}/g, ' ')) ?? '');
  };
  const payee = textAt(sheet.roles.indexOf('payee'));
  const notes = sheet.roles.map((role, index) => (role === 'note' ? textAt(index) : ''));
  return {
    category: textAt(sheet.roles.indexOf('category')),
    payee,
    note: joinNotes(notes.filter((note) => verbatim || note !== payee)),
  };
}

export function readDrafts(
  sheet: Sheet,
  dates: DateColumn,
  { amounts }: AmountColumn,
  verbatim: boolean,
) {
  const width = sheet.header.map(Boolean).lastIndexOf(true) + 1 || sheet.header.length;

  function draftOf(row: Row, money: Money | SkipReason): Draft | SkipReason {
    if (isAmountBroken(sheet, row, width)) return { code: 'extraCells' };

    const written = cellOf(sheet, row, 'date');
    const date = dates.dayOf(written);
    const lacksParts = !/\d/.test(written) || (isProblem(money) && money.code === 'amountMissing');
    if (lacksParts && TOTAL.test(plainWords(row.cells.join(' ')))) return { code: 'summary' };
    if (!date && isProblem(money)) return { code: 'notAnEntry' };
    if (!date) return written ? cellProblem('dateUnreadable', written) : { code: 'dateMissing' };
    if (isProblem(money)) return money;

    const status = cellOf(sheet, row, 'status');
    if (NOT_COMPLETED.test(plainWords(status))) return cellProblem('notCompleted', status);

    const text = textOf(sheet, row, width, verbatim);
    if (!verbatim && BALANCE_LINE.test(plainWords(text.payee || text.note)))
      return { code: 'summary' };
    return { row, date, ...money, ...fitText(text) };
  }

  const drafts: Draft[] = [];
  const skipped: SkippedRow[] = [];
  for (const [index, row] of sheet.rows.entries()) {
    const result = draftOf(row, amounts[index] ?? { code: 'amountMissing' });
    if (isProblem(result)) skipped.push({ line: row.line, reason: result });
    else drafts.push(result);
  }
  return { drafts, skipped };
}
