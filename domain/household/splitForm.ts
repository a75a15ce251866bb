import { z } from 'zod';
import type { Amount } from '../values/money';
import { optionalAmountField, withLatinDigits, type DecimalMark } from '../values/typedAmount';
import { splitSettingSchema } from './split';

/** A whole percentage, as typed. */
export const percentField = z
  .string()
  .transform((text) => (text.trim() === '' ? NaN : Number(withLatinDigits(text))))
  .pipe(splitSettingSchema.shape.percentA);

/** One person's part of an amount, as typed. It may be nothing or all of it. */
export const shareField = (whole: Amount, currency: string, mark: DecimalMark) =>
  optionalAmountField(currency, mark).pipe(z.number('required').max(whole, 'shareTooLarge'));
