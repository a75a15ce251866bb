import { dayInOrder, type DateOrder, type DateParts } from '../reading/dates';
import { addDays, type Day } from '../values/day';
import { repairDigits } from './amounts';
import { anyOf, wordsOf } from './words';

const WEIGHTS = { labelled: 2, timed: 2, fullYear: 1, otherDay: -5, blurred: -4 };

const LABEL = anyOf(`
  date <dt> datum fecha <data> <dato> tarih tarikh tanggal ngày дата 日 일시 วันที่ تاريخ`);
const OTHER_DAY = anyOf(`
  expir <exp> valid until <thru before duedate return <ends> <wef> since gültig <bis> jusqu
  hasta 期限 有效`);
const TIME = /\d:\d\d/;

/** Ends at a boundary, or where a time of day was run into it. */
const YEAR = String.raw`((?:19|20)\d\d|\d\d(?!:\d))(?=\d\d?:\d\d|(?!\d))`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th)?`;
const MONTH = '([A-Za-zÀ-ž]{3,12})';
const OUTSIDE_A_NUMBER = String.raw`(?<!\d[-/.])`;

/** Looking ahead finds matches that overlap, such as the month in "MONJAN 11, 2026". */
const form = (...template: Parameters<typeof String.raw>) =>
  new RegExp(`(?:(?<!\\d)|(?!\\d))(?=${String.raw(...template)})`, 'gi');

/** A blurred form could be any number, so it needs a label or a time beside it. */
const FORMS: { search: RegExp; order?: DateOrder; isBlurred?: boolean }[] = [
  { search: form`(\d{4}) ?[-/.年년] ?(\d\d?) ?[-/.月월] ?(\d\d?)`, order: 'ymd' },
  { search: form`(\d\d) ?[年년] ?(\d\d?) ?[月월] ?(\d\d?)`, order: 'ymd' },
  { search: form`(\d{4})[-/]${MONTH}[-/](\d\d?)`, order: 'ymd' },
  { search: form`${OUTSIDE_A_NUMBER}(\d\d?) ?/ ?(\d\d?) ?/ ?${YEAR}` },
  { search: form`${OUTSIDE_A_NUMBER}(\d\d?) ?- ?(\d\d?) ?- ?${YEAR}(?!-\d+(?![\d:]))` },
  { search: form`${OUTSIDE_A_NUMBER}(\d\d?)\. ?(\d\d?)\. ?${YEAR}(?!\.\d)` },
  {
    search: form`${DAY}(?: de)?[-/. ]{0,3}${MONTH}(?: de)?[-/.,' ]{0,3}${YEAR}(?![.']\d|, ?\d+(?![\d:]))`,
    order: 'dmy',
  },
  {
    search: form`${MONTH}[-/. ]{0,3}${DAY}(?:[-/,' ]{1,3}|\.? ?(?=\d{4}))${YEAR}(?![.,]\d\d(?!:))`,
    order: 'mdy',
  },
  {
    search: form`${OUTSIDE_A_NUMBER}(\d\d)[-/., ](\d\d)[-/.,' ]${YEAR}(?![-.,]\d)`,
    isBlurred: true,
  },
  { search: form`(20\d\d)(\d\d)(\d\d)(?!\d)`, order: 'ymd', isBlurred: true },
  { search: form`(\d\d)(\d\d)(20\d\d)(?!\d)`, isBlurred: true },
];

/** Thailand counts years from the Buddhist era, and Japan from the start of Reiwa. */
const withCommonYears = (text: string) =>
  text
    .replace(/(?<=\d[-/]\d\d?[-/])25[5-9]\d/g, (year) => String(Number(year) - 543))
    .replace(/令和 ?(\d\d?)/g, (_, year: string) => String(2018 + Number(year)));

const yearOf = (day: Day) => Number(day.slice(0, 4));

/** A day's grace allows for time zones. */
const hasCome = (day: Day | null, today?: Day): day is Day =>
  !!day && (!today || day <= addDays(today, 1));

/** The usual order holds unless it gives no day, one to come, or one years before another reading. */
function readOpenOrder(parts: DateParts, usual: DateOrder, today?: Day): Day | null {
  const readings = (...orders: DateOrder[]) =>
    orders.map((order) => dayInOrder(parts, order)).filter((day) => hasCome(day, today));
  const isRecent = (day: Day) => !today || yearOf(today) - yearOf(day) <= 1;
  return (
    readings(usual, 'dmy', 'mdy', 'ymd').find(isRecent) ?? readings(usual, 'dmy', 'mdy')[0] ?? null
  );
}

function weightOfRow(text: string): number {
  const words = wordsOf(text);
  return (
    (LABEL.test(words) ? WEIGHTS.labelled : 0) +
    (TIME.test(text) ? WEIGHTS.timed : 0) +
    (OTHER_DAY.test(words) ? WEIGHTS.otherDay : 0)
  );
}

/** The day of the purchase: the date with the best company on its row, and of equals the first. */
export function findDate(texts: readonly string[], usual: DateOrder, today?: Day): Day | null {
  let best: { day: Day; weight: number } | undefined;

  for (const text of texts.map((printed) => withCommonYears(repairDigits(printed)))) {
    const context = weightOfRow(text);
    for (const { search, order, isBlurred } of FORMS) {
      if (isBlurred && context <= 0) continue;
      for (const [, first = '', second = '', third = ''] of text.matchAll(search)) {
        const parts = [first, second, third] as const;
        const day = order ? dayInOrder(parts, order) : readOpenOrder(parts, usual, today);
        if (!hasCome(day, today)) continue;
        const weight =
          context +
          (parts.includes(String(yearOf(day))) ? WEIGHTS.fullYear : 0) +
          (isBlurred ? WEIGHTS.blurred : 0);
        if (!best || weight > best.weight) best = { day, weight };
      }
    }
  }
  return best?.day ?? null;
}
