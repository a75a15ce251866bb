import { MAX_AMOUNT } from '@/domain/values/money';
import { createFormat } from './format';

const [american, german] = [createFormat('en-US'), createFormat('de-DE')];
const plain = (text: string) => text.replace(/\s/g, ' ');

it('shows each currency with its own decimals, in the locale', () => {
  expect(american.money(4800, 'JPY')).toBe('¥4,800');
  expect(plain(american.money(3260, 'KWD'))).toBe('KWD 3.260');
  expect(plain(german.money(-123_450, 'EUR'))).toBe('−1.234,50 €');
  expect(american.money(MAX_AMOUNT, 'USD')).toBe('$99,999,999,999.99');
  expect([american.decimalMark, german.decimalMark]).toEqual(['.', ',']);
});

it('trims only an amount that is whole, and never signs zero', () => {
  expect([320_000, 320_001].map((amount) => american.money(amount, 'USD', { trim: true }))).toEqual(
    ['$3,200', '$3,200.01'],
  );
  expect([5, 0].map((amount) => american.money(amount, 'USD', { signed: true }))).toEqual([
    '+$0.05',
    '$0.00',
  ]);
});

it('gives a day of another year its year, and keeps its weekday', () => {
  expect(
    ['2027-01-01', '2026-12-31'].map((day) => american.date(day, '2027-01-08', 'weekday')),
  ).toEqual(['Friday, January 1', 'Thu, Dec 31, 2026']);
});

it('names days and months in the locale', () => {
  expect(german.day('2027-01-31')).toBe('31. Januar');
  expect(['2027-01', '2026-12'].map((month) => american.month(month, '2027-01-08'))).toEqual([
    'January',
    'December 2026',
  ]);
});
