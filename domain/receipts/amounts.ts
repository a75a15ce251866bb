/** A number on a receipt, without its sign. */
export interface Figure {
  /** In thousandths, which hold any currency's minor unit before the currency is known. */
  value: number;
  /** 12.50, 1,250 or 1250. A bare number may as well be a count or a code. */
  form: 'decimal' | 'grouped' | 'bare';
}

/** Dates, times, percentages, and order and card numbers. */
const NOT_MONEY = [
  /\d{1,4}([-/.])\d{1,2}\1\d{2,4}/g,
  /\d{1,2}:\d\d(:\d\d)?/g,
  /\d{1,3}([.,]\d{1,3})? ?%/g,
  /(#|[*x]{3}) ?\d+(?![.,]?\d)/gi,
];

const NUMBER = /\d+(?:[.,'’]\d+)*|(?<![^\s$£€:-])\.\d\d(?!\d)/g;
const WHOLE = /^(\d{0,9}|[1-9]\d{0,2}([.,'’]\d{2,3}){0,2}[.,'’]\d{3})$/;

/** Undoes the usual slips of recognition: "l2.5O", "12. 50". */
export const repairDigits = (text: string): string =>
  text
    .replace(/(?<=\d[.,]?)[Oo]{1,2}(?![A-Za-z])|(?<![A-Za-z])[Oo](?=[.,]?\d)/g, (letters) =>
      '0'.repeat(letters.length),
    )
    .replace(/(?<![A-Za-z])[lI](?=[.,]?\d)|(?<=\d[.,]\d)[lI](?![A-Za-z])/g, '1')
    .replace(/(?<=\d)(?: ([.,]) ?|([.,]) )(?=\d{2,3}(?![\d:]|[.,]\d))/g, '$1$2');

function toFigure(number: string, hasThreeDecimals: boolean): Figure[] {
  const decimals = hasThreeDecimals || /^0[.,]/.test(number) ? /[.,](\d{1,3})$/ : /[.,](\d{1,2})$/;
  const [whole = '', fraction = ''] = number.split(decimals);
  if (!WHOLE.test(whole)) return [];
  const value = Number(whole.replace(/\D/g, '') + fraction.padEnd(3, '0'));
  if (fraction) return [{ value, form: 'decimal' }];
  return [{ value, form: /\D/.test(whole) ? 'grouped' : 'bare' }];
}

/** A row's figures from left to right. 45.500 is thousands, unless money has three decimals. */
export function figuresIn(text: string, hasThreeDecimals: boolean): Figure[] {
  const numbers = NOT_MONEY.reduce((rest, other) => rest.replace(other, '  '), repairDigits(text))
    .replace(/(?<![\d.,])[1-9]\d{0,2}( \d{3})+(?!\d)/g, (spaced) => spaced.replace(/ /g, "'"))
    .match(NUMBER);
  return (numbers ?? []).flatMap((number) => toFigure(number, hasThreeDecimals));
}

/** With two decimals, or three where the third is not zero. */
export const toDecimalText = (value: number): string =>
  (value / 1000).toFixed(value % 10 === 0 ? 2 : 3);
