import { currencyOfLocale, currencyOfSign } from './currencySigns';
import { dateOrderOf, dayFromParts, dayInOrder, monthNumber } from './dates';

test.each([
  ['MÄRZ', 3],
  ['févr.', 2],
  ['Sept', 9],
  ['dic', 12],
  ['juil', 7],
  ['jui', null],
  ['market', null],
])('the month named %s is %s', (name, number) => expect(monthNumber(name)).toBe(number));

test('parts make a day only if the calendar has it', () => {
  expect(dayFromParts('28', 'Feb', '29')).toBe('2028-02-29');
  expect(dayFromParts('27', '2', '29')).toBeNull();
  expect(dayFromParts('99', '12', '1')).toBe('1999-12-01');
});

test.each([
  ['en-US', '2005-03-04'],
  ['en', '2005-03-04'],
  ['en_GB', '2005-04-03'],
  ['fr-CA', '2005-04-03'],
  ['zh-Hant-TW', '2003-04-05'],
  ['', '2005-04-03'],
])('03/04/05 in "%s" is %s', (locale, day) =>
  expect(dayInOrder(['03', '04', '05'], dateOrderOf(locale))).toBe(day),
);

test.each([
  ['de-CH', 'CHF'],
  ['de', 'EUR'],
  ['ja', 'JPY'],
  ['es-EC', 'USD'],
  ['fr-SN', 'XOF'],
  ['ar-KW', 'KWD'],
  ['', 'USD'],
  ['constructor', 'USD'],
])('the currency of "%s" is %s', (locale, currency) =>
  expect(currencyOfLocale(locale)).toBe(currency),
);

test.each([
  ['$', 'CAD', 'CAD'],
  ['$', 'EUR', 'USD'],
  ['kr.', 'DKK', 'DKK'],
  ['zł', 'USD', 'PLN'],
  ['eur', 'USD', 'EUR'],
  ['kg', 'USD', null],
])('%s where people use %s is %s', (sign, local, currency) =>
  expect(currencyOfSign(sign, local)).toBe(currency),
);
