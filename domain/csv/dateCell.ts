import { dayInOrder, type DateOrder, type DateParts } from '../reading/dates';
import { addDays, type Day } from '../values/day';
import { fold } from '../values/text';

/** The day that a cell gives in each order. A spelling that leaves no doubt gives one day. */
export type DateReadings = Record<DateOrder, Day | null>;

const LONGEST = 80;
const TIME =
  /(?:t|\b)\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)? ?(?:[ap]\.?m\.?)? ?(?:z|utc|[a-z]{2,3}t\b)?(?:[+-]\d\d:?\d*)?/;
const GAP = '[^\\da-z:]{1,4}';
const DAY = '(\\d{1,2})(?:st|nd|rd|th|er)?';
const MONTH = '([a-z]{3,12})';
const YEAR = '(\\d{4}|\\d{2})';

/** A weekday may come first, and a weekday or time zone last. */
const spelling = (pattern: string) =>
  new RegExp(`^(?:[a-z]{2,10}\\.?,? )?${pattern}(?:[^\\da-z]*| \\D{1,12}| \\d\\d[.h]\\d\\d.*)$`);

const SPELLINGS: [RegExp, DateOrder?][] = [
  [spelling(`(\\d{4})${GAP}(\\d{1,2}|[a-z]{3,12})${GAP}${DAY}`), 'ymd'],
  [spelling(`(\\d{1,2})[-./ ] ?(\\d{1,2})[-./ '] ?${YEAR}`)],
  [spelling(`${DAY}(?:${GAP})?(?:de |of )?${MONTH}(?:${GAP})?(?:de )?${YEAR}`), 'dmy'],
  [spelling(`${MONTH}${GAP}${DAY}${GAP}${YEAR}`), 'mdy'],
  [/^(\d{4})(\d\d)(\d\d)(?:t?\d{6}(?:\D.*)?)?$/, 'ymd'],
];
const RUN_TOGETHER = /^(\d\d)(\d\d)(\d{4}|\d\d)$/;
const SPREADSHEET_SERIAL = /^([3-6]\d{4})(?:[.,]\d+)?$/;
// Spreadsheets count days from the end of 1899.
const SERIAL_OF_2000 = 36_526;

const always = (day: Day | null): DateReadings => ({ dmy: day, mdy: day, ymd: day });

function readAs(text: string, pattern: RegExp, order?: DateOrder): DateReadings | null {
  const [, first, second, third] = pattern.exec(text) ?? [];
  if (!first || !second || !third) return null;
  const parts: DateParts = [first, second, third];
  const readings = order
    ? always(dayInOrder(parts, order))
    : {
        dmy: dayInOrder(parts, 'dmy'),
        mdy: dayInOrder(parts, 'mdy'),
        ymd: dayInOrder(parts, 'ymd'),
      };
  return readings.dmy || readings.mdy || readings.ymd ? readings : null;
}

function readSpelled(cell: string): DateReadings | null {
  if (cell.length < 6 || cell.length > LONGEST) return null;
  const text = fold(cell)
    .replace(TIME, ' ')
    .replace(/^'|\s+/g, ' ')
    .trim();
  for (const [pattern, order] of SPELLINGS) {
    const readings = readAs(text, pattern, order);
    if (readings) return readings;
  }
  return null;
}

export const looksLikeDate = (cell: string): boolean => readSpelled(cell) !== null;

/** For a cell known to hold a date, where a bare number can be one too. Times are dropped. */
export function readDateCell(cell: string): DateReadings | null {
  const serial = SPREADSHEET_SERIAL.exec(cell)?.[1];
  if (serial) return always(addDays('2000-01-01', Number(serial) - SERIAL_OF_2000));
  return readSpelled(cell) ?? readAs(cell, RUN_TOGETHER);
}
