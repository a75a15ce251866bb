import fc from 'fast-check';
import { asked, HOUSEHOLD, preview, skips } from '@/test/csv/read';
import { EQUAL_SPLIT } from '../household/split';
import { convert, unconverted } from '../values/conversion';
import { addDays, monthOf } from '../values/day';
import { compareText } from '../values/text';
import { cleanText } from './cellText';
import { newEntries } from './duplicates';
import { exportCsv } from './export';

const entry = (fields = {}) => ({
  ...unconverted(-1250, 'USD'),
  date: '2027-03-04',
  kind: 'expense',
  categoryId: 'Dining',
  payee: 'Deli',
  note: '',
  paidBy: null,
  split: null,
  ...fields,
});
const write = (entries, household = undefined) =>
  exportCsv({ currency: 'USD', entries, categoryName: (id) => id, household });

test('plain entries take six columns, after a byte-order mark', () => {
  expect(write([entry()])).toBe(
    '\ufeffdate,amount,currency,category,payee,note\r\n2027-03-04,-12.50,USD,Dining,Deli,\r\n',
  );
});

test('a further column is written only when an entry needs it', () => {
  expect(write([entry({ kind: 'transfer' })])).toContain(',note,kind\r\n');
  const abroad = entry({ amount: -15000, currency: 'JPY', amountHome: -10050, fxRate: '0.0067' });
  expect(write([abroad])).toContain(',note,rate\r\n2027-03-04,-15000,JPY,Dining,Deli,,0.0067 USD');
  expect(preview(write([abroad]), { currency: 'EUR' }).entries[0].rate).toBeNull();
});

test('a formula stays text, and any text comes back as it was', () => {
  const text = { payee: '=2+3', note: '寿司, café\nfor two, "really"' };
  const file = write([entry(text)]);
  expect(file).toContain(",'=2+3,");
  expect(preview(file).entries).toMatchObject([text]);
});

test('dates that a spreadsheet rewrote are asked about, unless the column decides them', () => {
  const savedWith = (date) => preview(write([entry()]).replace('2027-03-04', date));
  expect(asked(savedWith('04/03/2027'))).toEqual(['dateOrder']);
  expect(savedWith('14/03/2027')).toMatchObject({
    entries: [{ date: '2027-03-14' }],
    questions: [],
  });
});

test('payers and shares follow the names into a household with swapped seats', () => {
  const shared = entry({ paidBy: 'a', split: { mode: 'percent', shareA: 6000 } });
  const file = write([shared], { ...HOUSEHOLD, settlements: [] });
  expect(file).toContain(',Ana,60%');
  const result = preview(file, { household: { mySeat: 'a', names: { a: 'Ben', b: 'Ana' } } });
  expect(result.entries).toMatchObject([{ paidBy: 'b', split: { mode: 'percent', shareA: 4000 } }]);
  expect(asked(result)).toEqual([]);
});

test.each([
  ['income,,Ana,50%', 'kindUnfit'],
  ['expense,high,Ana,50%', 'rateUnreadable'],
  ['expense,,Ana,140%', 'sharesUnreadable'],
])('the edited cells %s are skipped as %s', (cells, code) => {
  const file = `date,amount,currency,category,payee,note,kind,rate,payer,share\n2027-03-04,-5,EUR,,,,${cells}`;
  expect(skips(preview(file, { household: HOUSEHOLD }))).toEqual([`2 ${code}`]);
});

describe('export then import', () => {
  const tricky = fc.constantFrom(
    '=',
    "'",
    '"',
    ',',
    ';',
    '\t',
    '\n',
    ' ',
    '-',
    '@',
    '1',
    'Total',
    'Transfer',
    'refund',
    'debit',
    'Closing balance',
    '2027-01-01',
  );
  const text = fc
    .string({ unit: fc.oneof(tricky, fc.string({ unit: 'grapheme', maxLength: 1 })), maxLength: 6 })
    .map(cleanText)
    .filter(({ length }) => length <= 40);
  const size = fc.oneof(fc.integer({ min: 1, max: 9999 }), fc.integer({ min: 1, max: 2e9 }));
  const date = fc.nat(900).map((days) => addDays('2026-01-01', days));
  const seat = fc.constantFrom('a', 'b');

  const anyEntry = fc
    .record({
      date,
      size,
      charged: size,
      categoryId: text,
      payee: text,
      note: text,
      currency: fc.constantFrom('USD', 'JPY', 'KWD'),
      direction: fc.constantFrom(
        ['expense', -1],
        ['refund', 1],
        ['income', 1],
        ['transfer', -1],
        ['transfer', 1],
      ),
    })
    .map(({ size, charged, direction: [kind, sign], ...fields }) => {
      const amountHome = sign * (fields.currency === 'USD' ? size : charged);
      return entry({ ...fields, kind, amount: sign * size, amountHome });
    });
  const anyShared = anyEntry.chain((fields) =>
    fc
      .record({
        paidBy: fc.constantFrom('a', 'b', 'joint'),
        split: fc.oneof(
          fc.constantFrom(
            EQUAL_SPLIT,
            { mode: 'percent', shareA: 0 },
            { mode: 'income', shareA: 5988 },
          ),
          fc.nat(Math.abs(fields.amount)).map((shareA) => ({ mode: 'exact', shareA })),
        ),
      })
      .map((sharing) => ({ ...fields, ...sharing })),
  );
  const byDate = (rows) =>
    [...rows].sort((a, b) => compareText(a.date ?? a.month, b.date ?? b.month));

  function expectSame(imported, entries) {
    const restored = imported.map(({ category, rate, ...row }) => ({
      ...row,
      categoryId: category,
      amountHome: convert(row.amount, row.currency, 'USD', rate ?? '1'),
    }));
    expect(restored).toMatchObject(
      byDate(entries).map(({ fxRate, rateDate, rateSource, ...kept }) => kept),
    );
    expect(
      newEntries(
        imported,
        entries.map((fields) => ({ ...fields, deletedAt: null })),
      ),
    ).toEqual([]);
  }

  test('returns a private ledger’s entries', () => {
    fc.assert(
      fc.property(fc.array(anyEntry, { minLength: 1 }), (entries) =>
        expectSame(preview(write(entries)).entries, entries),
      ),
    );
  });

  test('returns a household’s entries and settlements', () => {
    const name = fc.oneof(fc.constantFrom('Sam', 'sam', 'Sam Lee', 'Joint'), text.filter(Boolean));
    const settlement = fc.record({ month: date.map(monthOf), from: seat, amount: size });
    fc.assert(
      fc.property(
        fc.array(anyShared, { minLength: 1 }),
        fc.array(settlement),
        fc.record({ a: name, b: name }),
        seat,
        (entries, settlements, names, mySeat) => {
          const result = preview(write(entries, { names, settlements }), {
            household: { names, mySeat },
          });
          expectSame(result.entries, entries);
          expect(result.settlements).toMatchObject(byDate(settlements));
        },
      ),
    );
  });
});
