import { currencyOfSign } from '../reading/currencySigns';
import type { DecimalMark } from '../values/typedAmount';

/** A number as a file writes it, before the decimal mark is known. */
export interface NumberCell {
  /** Digits, points and commas. */
  digits: string;
  exponent: string;
  /** 0 when the cell states no sign. */
  sign: -1 | 0 | 1;
  /** The currency sign or code beside the number, if any. */
  unit: string;
  /** The decimal mark, when only one reading of the digits is possible. */
  mark: DecimalMark | null;
}

const LONGEST = 60;
const NOT_ASCII = /[^ -~]/;
const NUMBER = /^(\D*)(\d(?:[\d.,]|[ '’](?=\d{3}))*)(e[+-]?\d{1,2})?(\D*)$/i;
const CREDIT_OR_DEBIT = /(?:^| )(?:(cr|c|h)|dr|db|d|s)\.?(?= |$)/i;
const WRITTEN_WITH = {
  '.': /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d*)?$/,
  ',': /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/,
};

const simplified = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\0\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, '');

/** A short sign in another script, or a currency symbol, that stands for the ledger's currency. */
const isLocalSign = (unit: string): boolean =>
  /^[\u0400-\u0e7f\u20a0-\u20cf][\u0400-\u0e7f.]{0,4}$/.test(unit);

export function readNumberCell(cell: string): NumberCell | null {
  if (cell.length > LONGEST) return null;
  const match = NUMBER.exec(NOT_ASCII.test(cell) ? simplified(cell) : cell);
  if (!match) return null;

  const [, lead = '', body = '', exponent = '', after = ''] = match;
  // The point of ".50" belongs to the number, and the point of "Rs.50" to the sign.
  const bareMark = /(?:^|[-+( $£€])([.,])$/.exec(lead)?.[1] ?? '';
  const digits = bareMark + body.replace(/[ '’]/g, '');
  const [point, comma] = [WRITTEN_WITH['.'].test(digits), WRITTEN_WITH[','].test(digits)];
  if (!point && !comma) return null;

  // The dash of "12,-" stands for no cents, not for a minus.
  const tail = /[.,]$/.test(body) ? after.replace(/^-+/, '') : after;
  const around = `${bareMark ? lead.slice(0, -1) : lead} ${tail}`;
  const words = around.replace(/[-+()']/g, ' ');
  const side = CREDIT_OR_DEBIT.exec(words);
  const unit = (side ? words.replace(side[0], '') : words).trim();
  if (unit && !currencyOfSign(unit) && !isLocalSign(unit)) return null;

  const negative = /-|\(.*\)/.test(around) || (side && !side[1]);
  const sign = negative ? -1 : side || around.includes('+') ? 1 : 0;
  return { digits, exponent, sign, unit, mark: point === comma ? null : point ? '.' : ',' };
}

export const looksLikeNumber = (cell: string): boolean => readNumberCell(cell) !== null;

/** A signed decimal string. The column's mark settles only what the cell leaves open: `1,234`. */
export function decimalOf(cell: NumberCell, columnMark: DecimalMark): string {
  const [whole = '', fraction] = cell.digits.split(cell.mark ?? columnMark);
  const size = (whole.replace(/\D/g, '') || '0') + (fraction ? `.${fraction}` : '');
  return (cell.sign < 0 ? '-' : '') + size + cell.exponent;
}

export function readDecimal(text: string, columnMark: DecimalMark): string | null {
  const cell = readNumberCell(text);
  return cell && decimalOf(cell, columnMark);
}
