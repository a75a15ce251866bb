import { namesDateAndAmount } from './columnNames';
import type { Draft } from './drafts';
import type { SkippedRow } from './preview';
import type { Question, SkipReason } from './problems';
import type { Table } from './table';

const MISREAD: readonly SkipReason['code'][] = [
  'dateUnreadable',
  'amountMissing',
  'amountUnreadable',
  'currencyUnknown',
  'extraCells',
];
const MAX_WORDY_ROWS = 200;

/** Asks about columns that were guessed from their cells, or that many rows don't fit. */
export function columnsQuestion(
  { drafts, skipped }: { drafts: readonly Draft[]; skipped: readonly SkippedRow[] },
  named: boolean,
): Question | undefined {
  const codes = skipped.map(({ reason }) => reason.code);
  const misread = codes.filter((code) => MISREAD.includes(code)).length;
  const fits = drafts.length > 0 && (misread < 2 || misread * 2 < drafts.length);
  return named && fits && !codes.includes('directionUnknown') ? undefined : { code: 'columns' };
}

/** A later header with other columns means that the rows below it are read by the wrong ones. */
export function secondTableQuestion({ header, rows }: Table): Question | undefined {
  const other = rows
    .filter(({ cells }) => !cells.some((cell) => /\d\d/.test(cell)))
    .slice(0, MAX_WORDY_ROWS)
    .find(
      ({ cells }) =>
        cells.some((cell, index) => cell !== header[index]) && namesDateAndAmount(cells),
    );
  return other && { code: 'secondTable', line: other.line };
}

export function cutTextQuestion(drafts: readonly Draft[]): Question | undefined {
  const cut = drafts.filter(({ lostText }) => lostText);
  return cut[0] && { code: 'textCut', count: cut.length, line: cut[0].row.line };
}
