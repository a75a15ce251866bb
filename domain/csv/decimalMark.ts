import { decimalsOf } from '../values/currency';
import type { DecimalMark } from '../values/typedAmount';
import { decimalOf, type NumberCell } from './numberCell';
import type { Question } from './problems';

const markOfLocale = (locale: string): DecimalMark =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';

/**
 * Only a number such as `1,234` can be read two ways. The file's other numbers decide it. Failing
 * those, the currency does (three decimals or thousands), with a question if the locale disagrees.
 */
export function guessDecimalMark(
  numbers: readonly NumberCell[],
  currencyOf: (number: NumberCell) => string,
  locale: string,
): { mark: DecimalMark; matters: boolean; question?: Question } {
  const points = numbers.filter(({ mark }) => mark === '.').length;
  const commas = numbers.filter(({ mark }) => mark === ',').length;
  const byColumn = points === commas ? markOfLocale(locale) : points > commas ? '.' : ',';
  const open = numbers.find(({ mark, digits }) => !mark && /[.,]/.test(digits));
  if (!open) return { mark: byColumn, matters: false };

  const isDecimal = decimalsOf(currencyOf(open)) >= 3;
  const byCurrency = open.digits.includes('.') === isDecimal ? '.' : ',';
  const mark = points + commas > 0 ? byColumn : byCurrency;
  if (mark === byColumn && (points === 0 || commas === 0)) return { mark, matters: true };
  const reading = decimalOf({ ...open, sign: 0 }, mark);
  return { mark, matters: true, question: { code: 'decimalMark', value: open.digits, reading } };
}
