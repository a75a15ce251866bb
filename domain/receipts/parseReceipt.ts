import { currencyOfLocale } from '../reading/currencySigns';
import { dateOrderOf } from '../reading/dates';
import { decimalsOf } from '../values/currency';
import type { Day } from '../values/day';
import { withLatinDigits } from '../values/typedAmount';
import { toDecimalText } from './amounts';
import { toBill } from './bill';
import { findCurrency } from './currency';
import { findDate } from './date';
import { findMerchant } from './merchant';
import { textOf, toRows, type TextLine } from './rows';
import { findTotal } from './total';

/** Each field is null where nothing was read. */
export interface ParsedReceipt {
  merchant: string | null;
  date: Day | null;
  /** A positive decimal such as `23.40`. */
  total: string | null;
  /** An ISO code, only when the receipt shows a sign or a code. */
  currency: string | null;
}

const MAX_LINES = 600;
const MAX_LINE_LENGTH = 160;

const hasBox = ({ x, y, width, height }: TextLine) =>
  Number.isFinite(x + y + width + height) && width > 0 && height > 0;

/** An overlong receipt loses its middle, which holds only items. */
function usableLines(lines: readonly TextLine[]): TextLine[] {
  const sorted = lines.filter(hasBox).sort((a, b) => a.y - b.y);
  sorted.splice(MAX_LINES / 2, sorted.length - MAX_LINES);
  return sorted
    .map((line) => ({
      ...line,
      text: withLatinDigits(line.text.slice(0, MAX_LINE_LENGTH)).trim(),
    }))
    .filter((line) => line.text);
}

interface ReceiptContext {
  locale: string;
  today?: Day;
  /** The currency that the person expects, which decides a shared sign such as `$`. */
  expected?: string;
}

export function parseReceipt(
  lines: readonly TextLine[],
  { locale, today, expected }: ReceiptContext,
): ParsedReceipt {
  const rows = toRows(usableLines(lines));
  const texts = rows.map(textOf);
  const home = currencyOfLocale(locale);
  const currency = findCurrency(texts, expected ?? home, home);
  const total = findTotal(toBill(texts, decimalsOf(currency ?? home) === 3));
  // A foreign currency's code begins with its country, which has its own way with dates.
  const printedIn = currency && currency !== home ? `en-${currency.slice(0, 2)}` : locale;

  return {
    merchant: findMerchant(rows),
    date: findDate(texts, dateOrderOf(printedIn), today),
    total: total === null ? null : toDecimalText(total),
    currency,
  };
}
