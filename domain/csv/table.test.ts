import fc from 'fast-check';
import { asked, brief, HOUSEHOLD, lines, preview, skips } from '@/test/csv/read';
import { entrySchema } from '../ledger/entry';
import { unconverted } from '../values/conversion';
import { interpret } from './interpret';
import { COLUMN_ROLES } from './sheet';
import { readTable } from './table';

const CLEAN = lines(
  'Date,Payee,Amount',
  '2027-03-14,Café Müller,-4.50',
  '2027-03-15,Bäckerei Süd,-2.00',
);
const READ = ['2027-03-14 -4.50 USD Café Müller', '2027-03-15 -2.00 USD Bäckerei Süd'];

test.each([
  ['with semicolons', CLEAN.replaceAll(',', ';')],
  ['with tabs', CLEAN.replaceAll(',', '\t')],
  ['with a sep line', `sep=|\n${CLEAN.replaceAll(',', '|')}`],
  ['with spaces before its quotes', CLEAN.replace(/,([^,\n]*)/g, ', "$1"')],
  ['with mixed line ends', CLEAN.replace('\n', '\r')],
  ['with capital names', CLEAN.replace(/.*/, (names) => names.toUpperCase())],
  [
    'with titles and a footer',
    `Statement, March\nPrinted,2027-04-01\n\n${CLEAN}\nTotal,,-6.50\nThank you\nPage 1`,
  ],
  ['with separate accents', CLEAN.normalize('NFD')],
  ['in UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ['in Windows-1252', Buffer.from(CLEAN, 'latin1')],
])('a file %s reads as the clean one does', (_, file) => {
  const result = preview(file);
  expect(brief(result)).toEqual(READ);
  expect(asked(result)).toEqual([]);
});

test('each skipped row has its line in the file and a reason', () => {
  const result = preview(
    lines(
      'Date,Payee,Currency,Status,Amount',
      '2027-03-01,"Two',
      'lines",USD,,-1.00',
      '',
      '2027-02-30,a,USD,,-1.00',
      ',a,USD,,-1.00',
      '2027-03-01,a,USD,,about 5',
      '2027-03-01,a,USD,,',
      '2027-03-01,a,USD,,0.00',
      '2027-03-01,a,Gold,,-1.00',
      '2027-03-01,a,USD,DECLINED,-1.00',
      '2027-03-01,a,USD,,-1e20',
      '2027-03-01,a,USD,,-12,50',
      '2027-03-31,Closing balance,USD,,80.00',
    ),
  );
  expect(result.entries).toHaveLength(1);
  expect(skips(result)).toEqual([
    '5 dateUnreadable',
    '6 dateMissing',
    '7 amountUnreadable',
    '8 amountMissing',
    '9 amountZero',
    '10 currencyUnknown',
    '11 notCompleted',
    '12 amountTooLarge',
    '13 extraCells',
    '14 summary',
  ]);
});

test('a stray quote costs only its own row', () => {
  const result = preview(CLEAN.replace('\n', '\n2027-03-13,"Open,-9.00\n'));
  expect(brief(result)).toEqual(READ);
  expect(skips(result)).toEqual(['2 amountMissing']);
});

test('a second table with other columns is pointed out', () => {
  const { questions } = preview(`${CLEAN}\n\nDate,Amount,Balance\n2027-03-16,-1.00,99.00`);
  expect(questions).toEqual([{ code: 'secondTable', line: 5 }]);
});

describe('limits', () => {
  const withRows = (count) => `Date,Amount\n${'2027-03-01,-1\n'.repeat(count)}`;

  test('50,000 rows are read', () => expect(preview(withRows(50_000)).entries.length).toBe(50_000));

  test.each([
    ['tooManyRows', () => withRows(50_001)],
    ['tooLarge', () => Buffer.alloc(20 * 2 ** 20 + 1)],
    ['tooManyColumns', () => 'a,'.repeat(300)],
    ['empty', () => ''],
    ['empty', () => 'Date,Amount\n'],
    ['notCsv', () => 'PK\x03\x04workbook,sheet'],
    ['notCsv', () => 'Dear customer\nYour statement is ready'],
  ])('refuses as %s', (code, file) => expect(() => preview(file())).toThrow(code));
});

describe('arbitrary input', () => {
  function check(bytes, choices) {
    const { table, refusal } = readTable(Uint8Array.from(bytes));
    if (!table) return expect(refusal.code).toBeDefined();
    const destination = { locale: 'en-US', currency: 'USD', household: HOUSEHOLD };
    const { entries, settlements, skipped } = interpret(table, destination, choices);
    const below = skipped.filter(({ reason }) => reason.code !== 'aboveHeader');
    expect(entries.length + settlements.length + below.length).toBe(table.rows.length);
    for (const { line, category, rate, ...fields } of entries) {
      const links = {
        ledgerId: 'l',
        categoryId: 'c',
        recurringId: null,
        importId: null,
        receiptPath: null,
      };
      entrySchema.parse({ ...fields, ...unconverted(fields.amount, fields.currency), ...links });
    }
  }

  test('any bytes give a refusal or a preview', () => {
    fc.assert(fc.property(fc.uint8Array({ maxLength: 400, size: 'max' }), (bytes) => check(bytes)));
  });

  test('any table accounts for every row, and gives only valid entries', () => {
    const header = fc.constantFrom(
      '',
      'date,amount,currency,category,payee,note,kind,rate,payer,share',
      'Date,Cost,Currency,Category,Ana,Ben',
      'Date,Debit,Credit,Balance',
      'Date,Amount,Type,Fee,Payee',
      'Date,Amount,Currency,Paid by,Impacted to Ana,Impacted to Ben',
    );
    const number = fc.constantFrom('-5', '5', '1,234', '(2.50)', '1e99', '0', '.5', '3 CR', '');
    const word = fc.constantFrom(
      'JPY',
      'Ana',
      'joint',
      'refund',
      'settlement',
      'Payment',
      '60%',
      'debit',
      '"',
      '',
    );
    const cell = fc.oneof(
      number,
      word,
      fc.string({ unit: 'binary' }),
      fc.string({ maxLength: 700, size: 'max' }),
    );
    const date = fc.constantFrom('2027-03-04', '3/4/27', '31.12.2026', '46000', 'soon');
    const row = fc
      .tuple(date, number, fc.constantFrom('', 'JPY', '5'), fc.array(cell))
      .map((cells) => cells.flat().join());
    const choices = fc.record(
      {
        roles: fc.array(fc.constantFrom(null, ...COLUMN_ROLES)),
        flipSigns: fc.boolean(),
        decimalMark: fc.constantFrom('.', ','),
      },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(header, fc.array(row), choices, (names, rows, chosen) =>
        check(Buffer.from(lines(names, ...rows)), chosen),
      ),
      { numRuns: 400 },
    );
  });
});
