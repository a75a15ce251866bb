import { z } from 'zod';
import { decimalsOf } from './currency';
import { fromDecimal, MAX_AMOUNT, toDecimal, type Amount } from './money';

export type DecimalMark = '.' | ',';
type AmountProblem = 'amountMissing' | 'amountUnreadable' | 'amountTooPrecise' | 'amountTooLarge';
type Reading = { amount: Amount; problem?: never } | { amount?: never; problem: AmountProblem };

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = {
  '.': /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  ',': /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

/** Arabic and Persian keypads type their own digits and decimal mark. */
export const withLatinDigits = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.');

/**
 * Reads an unsigned amount as a person types it. A lone comma or point is the decimal mark
 * wherever the currency has room for the digits after it; only then does the locale decide.
 */
export function readTypedAmount(text: string, currency: string, mark: DecimalMark = '.'): Reading {
  const typed = withLatinDigits(text).replace(/[\s'’]/g, '');
  if (/^[.,]?$/.test(typed)) return { problem: 'amountMissing' };

  const readings = [PLAIN.exec(typed), GROUPED[mark].exec(typed)].filter((match) => !!match);
  if (readings.length === 0) return { problem: 'amountUnreadable' };

  const fitting = readings.find(([, , fraction = '']) => fraction.length <= decimalsOf(currency));
  if (!fitting) return { problem: 'amountTooPrecise' };

  const [, whole = '', fraction] = fitting;
  const amount = fromDecimal(`0${whole.replace(/\D/g, '')}.${fraction || 0}`, currency);
  return amount > MAX_AMOUNT ? { problem: 'amountTooLarge' } : { amount };
}

/** The text that an amount field starts with. */
export const toTypedAmount = (amount: Amount | null, currency: string, mark: DecimalMark = '.') =>
  amount === null ? '' : toDecimal(Math.abs(amount), currency).replace('.', mark);

/** A form field that may be left empty, giving null. */
export const optionalAmountField = (currency: string, mark: DecimalMark) =>
  z.string().transform((text, context) => {
    const { amount, problem } = readTypedAmount(text, currency, mark);
    if (problem && problem !== 'amountMissing') context.addIssue(problem);
    return amount ?? null;
  });

/** A form field that must hold more than zero. */
export const amountField = (currency: string, mark: DecimalMark) =>
  optionalAmountField(currency, mark).pipe(z.number('amountMissing').positive('amountMissing'));
