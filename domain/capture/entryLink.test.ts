import fc from 'fast-check';
import { fitToCurrency } from '../values/keypad';
import { ledgerInLink, readEntryLink, toEntryLink, toQuery } from './entryLink';

const ledger = (id, kind, name = '', currency = 'USD') => ({ id, kind, name, currency });
const ledgers = [
  ledger('personal', 'personal'),
  ledger('h1', 'household', '', 'CAD'),
  ledger('s1', 'sub', 'Café & Co', 'JPY'),
  ledger('s2', 'sub', 'Twin'),
  ledger('s3', 'sub', 'twin'),
];
const read = (query, fallback = ledgers[0]) =>
  readEntryLink(
    toEntryLink(Object.fromEntries(new URLSearchParams(query))),
    ledgers,
    fallback,
    '.',
  );

it('reads an expense of 6.00 to "100% Juice"', () => {
  expect(read('amount=6&payee=100%25%20Juice&ledger=')).toEqual({
    ledger: ledgers[0],
    prefill: { amount: '6.00', payee: '100% Juice', note: '' },
    problem: null,
  });
});

it.each([
  ['amount=7,35', '7.35', undefined],
  ['amount=1,234.50', '1234.50', undefined],
  ['amount=$6.50&ledger=HOUSEHOLD', '6.50', 'CAD'],
  ['amount=6,50%C2%A0€', '6.50', 'EUR'],
  ['amount=4800&currency=jpy', '4800', 'JPY'],
])('reads %s', (query, amount, currency) => {
  const { prefill, problem } = read(query);
  expect([prefill.amount, prefill.currency, problem]).toEqual([amount, currency, null]);
});

it.each([
  ...['abc', '0', '-6', '1e3', '6.505', '6k', '9'.repeat(15), '€6&currency=USD'].map((amount) => [
    `amount=${amount}`,
    'amount',
  ]),
  ['amount=', 'noAmount'],
  ['amount=6&currency=doubloons', 'currency'],
  ['amount=6&ledger=boat', 'ledger'],
  ['amount=6&ledger=twin', 'ledger'],
  [`amount=6&note=${'x'.repeat(501)}`, 'tooLong'],
])('finds what is wrong with link %#, and keeps the rest', (query, reason) => {
  expect(read(`payee=Tea&${query}`)).toMatchObject({
    prefill: { payee: 'Tea' },
    problem: { reason },
  });
});

it('offers the private ledger for an unknown one, never the shared one', () => {
  expect(read('ledger=gifts', ledgers[1]).ledger.id).toBe('personal');
});

it('reads back any link that it writes', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 10 });
  fc.assert(
    fc.property(text, fc.constantFrom(...ledgers), (payee, target) => {
      expect(read(toQuery({ payee, ledger: ledgerInLink(ledgers, target) }))).toMatchObject({
        ledger: target,
        prefill: { payee: payee.trim() },
        problem: null,
      });
    }),
  );
});

it.each([
  ['1200.00', 'JPY', '1200'],
  ['12.', 'JPY', '12'],
  ['12.50', 'JPY', '12.50'],
  ['1.250', 'USD', '1.25'],
  ['12.5', 'KWD', '12.5'],
])('fits %s to %s as %s, never changing its value', (text, currency, fitted) => {
  expect(fitToCurrency(text, currency)).toBe(fitted);
});
