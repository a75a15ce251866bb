import fc from 'fast-check';
import { isCurrency } from '../values/currency';
import { isDay } from '../values/day';
import { parseReceipt } from './parseReceipt';

/** ` | ` parts the rows. Two spaces send the rest of a row to its own box at the right edge. */
const print = (receipt) =>
  receipt.split(' | ').flatMap((row, index) =>
    row.split('  ').map((text, column) => {
      const width = text.length * 12;
      return { text, x: column ? 480 - width : 0, y: index * 26, width, height: 20 };
    }),
  );

/** The upright boxes that recognition draws round the lines of a turned photo. */
function turn(lines, degrees) {
  const [sin, cos] = [Math.sin, Math.cos].map((ratio) => ratio((degrees * Math.PI) / 180));
  return lines.map((line) => {
    const [x, y] = [line.x + line.width / 2, line.y + line.height / 2];
    const width = Math.abs(line.width * cos) + Math.abs(line.height * sin);
    const height = Math.abs(line.width * sin) + Math.abs(line.height * cos);
    const corner = { x: x * cos - y * sin - width / 2, y: x * sin + y * cos - height / 2 };
    return { text: line.text, ...corner, width, height };
  });
}

const read = (receipt, locale = 'en-US') => parseReceipt(print(receipt), { locale });

describe('a whole receipt', () => {
  const RECEIPT = [
    'Juniper Lane Grocer | 48 Orchard Street | 03/04/2026  18:22',
    'Sourdough loaf  6.50 | Olive oil, half litre  15.17',
    'SUBTOTAL  21.67 | TAX  1.73 | TOTAL  $23.40 | CASH  50.00',
  ].join(' | ');
  const READ = {
    merchant: 'Juniper Lane Grocer',
    date: '2026-03-04',
    total: '23.40',
    currency: 'USD',
  };

  test('reads from separate boxes in any order', () => {
    expect(parseReceipt(print(RECEIPT).reverse(), { locale: 'en-US' })).toEqual(READ);
  });

  test('reads from one box a row', () => {
    expect(read(RECEIPT.replaceAll('  ', ' '))).toEqual(READ);
  });

  test.each([-90, -10, -4, 2, 4, 10, 90])('reads when turned by %d degrees', (degrees) => {
    expect(parseReceipt(turn(print(RECEIPT), degrees), { locale: 'en-US' })).toEqual(READ);
  });

  test('keeps its head and foot when it is far too long', () => {
    const long = RECEIPT.replace('Sourdough', `${'Bag  0.00 | '.repeat(20_000)}Sourdough`);
    expect(read(`${long} | ${'9,'.repeat(500_000)}`)).toEqual(READ);
  });

  test('is all null when blank', () => {
    expect(read('')).toEqual({ merchant: null, date: null, total: null, currency: null });
  });
});

test.each([
  ['Fern Café', '*** TAX INVOICE *** | 0042 | 14/03/2026 | * Fern Café * | Mill Lane'],
  ['Fern Café', 'Welcome to Fern Café'],
  ['Fern Café', 'Thank you for eating at | Fern Café'],
  ['Fern Café', 'Take our survey | and get a free bun | Validation code | Fern Café'],
  ['Fern Café', 'e ~i | Fern Café'],
  ['Fern Café', 'Fern Café | Bracken Holdings Ltd'],
  ['Fern Café', 'Fern Café | Bracken Sdn Bhd (123456-X) | www.ferncafe.example'],
  ['Bracken Sdn Bhd', 'claim for Sam | Bracken Sdn Bhd (123456-X)'],
  ['Bracken Tools & Timber Pte Ltd', 'Bracken Tools & | Timber | Pte Ltd'],
  ['Fern Café', 'Fern Café  Phone 555-010-0100'],
  ['Fern Café', 'Fern Café  14/03/2026'],
  ['Fern Café', 'Fern Café | Owned by Bracken Sdn Bhd (123456-X)'],
  ['FERN', 'F E R N'],
  ['さくら食堂', '領収書 | さくら食堂'],
  [null, 'Soup  6.50 | TOTAL  6.50'],
  [null, 'TOTAL  650 | See you soon'],
])('the merchant is %s in %s', (merchant, receipt) => {
  expect(read(receipt).merchant).toBe(merchant);
});

test.each([
  ['2026-03-04', 'en-US', 'Total 5.00'],
  ['2026-04-03', 'en-GB', 'Total 5.00'],
  ['2026-04-03', 'en-AU', 'Total $5.00'],
  ['2026-04-03', 'en-US', 'Total €5.00'],
  ['2026-03-04', 'de-DE', 'Total $5.00'],
])('03/04 is %s in %s above %s', (date, locale, total) => {
  expect(read(`03/04/2026 | ${total}`, locale).date).toBe(date);
});

test.each([
  [null, 'en-US', 'Total 5.00'],
  [null, 'en-US', 'BBQ RUB 3.00 | PEN 2.00 | SUB TL 5.00 | Total for all 5.00'],
  [null, 'en-MY', 'Bracken Services Sdn Bhd (123456-X) | Total 5.00'],
  ['CAD', 'en-CA', 'Total $5.00'],
  ['USD', 'en-GB', 'Total $5.00'],
  ['CAD', 'en-US', 'Tea $2.00 | Bun $3.00 | Total CAD $5.00'],
  ['SGD', 'en-US', 'Total S$5.00'],
  ['EUR', 'en-US', 'Summe EUR  5,00'],
  ['MYR', 'en-US', 'Total (RM): 5.00'],
  ['NOK', 'nb-NO', 'Totalt 50,00 kr'],
  ['TRY', 'en-US', 'Toplam 50,00 TL'],
  ['PLN', 'en-US', 'Razem 50,00 zł'],
  ['CZK', 'en-US', 'Celkem 50,00 Kč'],
  ['JPY', 'zh-CN', 'おにぎり | 合計 ￥500'],
  ['CNY', 'en-US', '合计 ¥50.00'],
  ['KRW', 'en-US', '합계 5,000원'],
])('the currency is %s in %s for %s', (currency, locale, receipt) => {
  expect(read(receipt, locale).currency).toBe(currency);
});

test.each([
  ['3.260', 'Total KWD 3.260', 3.26],
  ['1.255', 'Total KWD 1.255', 1.255],
  ['full-width digits', '合計 ￥４，８００', 4800],
  ['Arabic digits', 'المجموع ٢٣٫٤٠', 23.4],
])('reads a total of %s', (_, receipt, total) => {
  expect(Number(read(receipt).total)).toBe(total);
});

test('gives a well-formed answer to any input', () => {
  const piece = fc.constantFrom(
    ...'TOTAL|Cash|Change|Tax|Mar|$|€|.|,|/|-|:| |(|0|12|345|2026'.split('|'),
  );
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: piece, maxLength: 30 }));
  const measure = fc.oneof({ arbitrary: fc.nat(400), weight: 9 }, fc.double());
  const line = fc.record({ text, x: measure, y: measure, width: measure, height: measure });
  const locales = fc.oneof(fc.constantFrom('en-US', 'ar-KW', 'ja-JP'), fc.string());

  fc.assert(
    fc.property(fc.array(line, { size: 'medium' }), locales, (lines, locale) => {
      const { merchant, date, total, currency } = parseReceipt(lines, {
        locale,
        today: '2026-03-20',
      });
      expect(merchant).not.toBe('');
      expect(date === null || isDay(date)).toBe(true);
      expect(total ?? '1.00').toMatch(/^(?=.*[1-9])\d{1,10}\.\d{2,3}$/);
      expect(currency === null || isCurrency(currency)).toBe(true);
    }),
  );
});
