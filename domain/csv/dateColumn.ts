import { DATE_ORDERS, dateOrderOf, type DateOrder } from '../reading/dates';
import { localeParts } from '../reading/locale';
import { daysBetween, type Day } from '../values/day';
import { readDateCell, type DateReadings } from './dateCell';
import type { Question } from './problems';

const DOTTED = /^\d\d?\. ?\d\d?\./;
/** A reading is suspect when another packs the same dates into this much less time. */
const TIGHTER = 8;

interface WrittenDate extends DateReadings {
  text: string;
}

interface DateClues {
  locale: string;
  /** The order that the file's money suggests. */
  hint?: DateOrder;
  /** The dates were rewritten by a spreadsheet, whose locale may not be the phone's. */
  rewritten: boolean;
}

export interface DateColumn {
  dayOf: (cell: string) => Day | null;
  /** Null when the spelling leaves no doubt, as in 2027-03-04 or 4 March. */
  order: DateOrder | null;
  question?: Question;
}

function shapeOf(dates: readonly WrittenDate[], order: DateOrder) {
  const days = [...new Set(dates.flatMap((date) => date[order] ?? []))];
  const rising = [...days].sort();
  const [first, last] = [rising[0], rising.at(-1)];
  return {
    sorted:
      days.every((day, index) => day === rising[index]) ||
      days.every((day, index) => day === rising.at(-1 - index)),
    span: first && last && days.length > 2 ? daysBetween(first, last) : 0,
  };
}

/** Statements run in date order and cover weeks, not one day in each of many months. */
function looksLikelier(dates: readonly WrittenDate[], rival: DateOrder, order: DateOrder) {
  const [theirs, ours] = [shapeOf(dates, rival), shapeOf(dates, order)];
  const tighter = theirs.span * TIGHTER < ours.span;
  return tighter || (theirs.sorted && !ours.sorted && theirs.span < ours.span);
}

function guessOrder(dates: readonly WrittenDate[], { locale, hint, rewritten }: DateClues) {
  const counts = DATE_ORDERS.map((order) => dates.filter((date) => date[order]).length);
  const fitting = DATE_ORDERS.filter((_, index) => counts[index] === Math.max(...counts));
  const local = dateOrderOf(locale);
  const dotted = dates.some(({ text }) => DOTTED.test(text));
  const ofFile = dotted ? 'dmy' : hint;
  const preferred = local === 'ymd' ? [local, ofFile] : [ofFile, local];
  const order =
    [...preferred, ...DATE_ORDERS].find((each) => each && fitting.includes(each)) ?? local;

  // Nobody puts the month first between dots. Canadians write either order.
  const localeDecides = order === local && !rewritten && localeParts(locale).region !== 'CA';
  const settled = localeDecides || (dotted && order === 'dmy');
  const rival = DATE_ORDERS.find((other) => {
    if (other === order || (dotted && other === 'mdy')) return false;
    if (!fitting.includes(other)) {
      return other !== 'ymd' && dates.some((date) => date[other] && !date[order]);
    }
    return (other !== 'ymd' && !settled) || looksLikelier(dates, other, order);
  });
  return { order, rival };
}

function questionAbout(dates: readonly WrittenDate[], order: DateOrder, rival: DateOrder) {
  for (const { text: value, [order]: day, [rival]: otherDay } of dates) {
    if (day && otherDay && day !== otherDay)
      return { code: 'dateOrder', value, day, otherDay } as const;
  }
  return undefined;
}

/**
 * The order is the one in which most of the column can be read, then the locale's. It is
 * questioned when the file speaks against it.
 */
export function readDateColumn(
  cells: readonly string[],
  clues: DateClues,
  chosen?: DateOrder,
): DateColumn {
  const dates = [...new Set(cells)].flatMap((text) => {
    const readings = readDateCell(text);
    return readings ? { text, ...readings } : [];
  });
  const matters = dates.some(({ dmy, mdy, ymd }) => dmy !== mdy || dmy !== ymd);
  const guess = matters && !chosen ? guessOrder(dates, clues) : null;
  const order = chosen ?? guess?.order ?? 'ymd';
  const days = new Map(dates.map((date) => [date.text, date[order]]));
  return {
    dayOf: (cell) => days.get(cell) ?? null,
    order: matters ? order : null,
    question: guess?.rival && questionAbout(dates, order, guess.rival),
  };
}
