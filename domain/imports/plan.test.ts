import { ledger as words } from '@/src/locales/en/ledger';
import { asked, brief, HOUSEHOLD, lines, preview, skips } from '@/test/csv/read';
import { otherReading } from '../csv/answers';
import { withRole } from '../csv/sheet';
import { converterOf } from '../fx/rates';
import { categorySchema } from '../ledger/category';
import { entrySchema } from '../ledger/entry';
import { starterCategories } from '../ledger/starterCategories';
import { fieldsOf } from '../records/envelope';
import { planImport } from './plan';

const RATES = { JPY: '0.0067', EUR: '1.1' };
const convert = converterOf((from) =>
  RATES[from] ? { fxRate: RATES[from], rateDate: '2027-03-01', rateSource: 'table' } : null,
);

function plan(file: string, target = {}, destination = {}) {
  let made = 0;
  const result = planImport(preview(file, destination), {
    ledgerId: 'personal',
    currency: 'USD',
    categories: starterCategories('personal', 'personal', words.starters),
    rules: [
      { id: 'r', match: 'uber', categoryId: 'personal_transport', categoryName: '', order: 0 },
    ],
    newId: () => `new${++made}`,
    entries: [],
    settlements: [],
    convert,
    ...target,
  });
  result.entries.forEach((entry) => entrySchema.parse({ ...entry, importId: null }));
  result.categories.created.forEach((category) => categorySchema.parse(fieldsOf(category)));
  return result;
}

describe('categories', () => {
  test('can be made after one that has the last position there is', () => {
    const categories = starterCategories('personal', 'personal', words.starters);
    categories[0].order = categorySchema.shape.order.maxValue;
    const made = plan(lines('Date,Amount,Category', '2027-03-01,-2,Pets'), { categories });
    expect(made.categories.created).toHaveLength(1);
  });

  test('are found by name, made when missing, and left to merchant rules when not given', () => {
    const { entries, categories } = plan(
      lines(
        'Date,Amount,Category,Payee',
        '2027-03-01,-1,DINING,Uber Eats',
        '2027-03-01,-2,Café,',
        '2027-03-01,-3,cafe,',
        '2027-03-01,400,Royalties,',
        '2027-03-01,-5,,Uber',
        '2027-03-01,-6,Uncategorized,Uber',
        '2027-03-01,-7,,Kiosk',
      ),
    );
    expect(entries.map(({ categoryId }) => categoryId.split('_')[1]).join()).toBe(
      'dining,new1,new1,new2,transport,transport,other',
    );
    expect([...categories.created, ...categories.moved]).toMatchObject([
      { name: 'Café', forIncome: false, order: 9 },
      { name: 'Royalties', forIncome: true, order: 10 },
      { name: 'Other', order: 11 },
    ]);
  });

  test('stop at 50, keeping the most used', () => {
    const rows = Array.from({ length: 53 }, (_, n) => `2027-03-01,-1,Hobby ${Math.min(n, 51)}`);
    const { entries, categories } = plan(lines('Date,Amount,Category', ...rows));
    expect([categories.created.length, categories.leftOut]).toEqual([50, 2]);
    expect(categories.created[0].name).toBe('Hobby 51');
    expect(entries.filter(({ categoryId }) => categoryId === 'personal_other')).toHaveLength(2);
  });
});

test('a foreign row takes the file’s rate, then the app’s, and is skipped without either', () => {
  const result = plan(
    lines(
      'date,amount,currency,category,payee,note,rate',
      '2027-03-01,-15000,JPY,,,,0.007 USD',
      '2027-03-01,-15000,JPY,,,,',
      '2027-03-01,-10.00,CHF,,,,',
      '2027-03-01,-99999999999.00,EUR,,,,',
    ),
  );
  expect(result.entries.map(({ amountHome }) => amountHome)).toEqual([-10_500, -10_050]);
  expect(skips(result)).toEqual(['4 rateMissing', '5 amountTooLarge']);
  expect(result.totals).toEqual([{ currency: 'JPY', count: 2, moneyOut: -30_000, moneyIn: 0 }]);
});

test('the household keeps a file’s payers, fills in the rest, and converts payments', () => {
  const sharing = { paidBy: 'joint', split: { mode: 'percent', shareA: 7000 } };
  const held = { month: '2027-03', from: 'b', amount: 500 };
  const result = plan(
    lines(
      'date,amount,currency,category,payee,note,kind,payer,share',
      '2027-03-01,-100.00,USD,,,,expense,Ana,60%',
      '2027-03-01,-8.00,USD,,,,expense,,',
      '2027-03-31,-5.00,USD,,,,settlement,Ben,',
      '2027-03-31,-1000,JPY,,,,settlement,Ben,',
    ),
    { sharing, settlements: [held] },
    { household: HOUSEHOLD },
  );
  expect(result.entries).toMatchObject([{ paidBy: 'a', split: { shareA: 6000 } }, sharing]);
  expect([result.payments, result.newPayments]).toEqual([[held, { ...held, amount: 670 }], 1]);
});

test.each([
  ['dateOrder', ['Date,Amount', '03/04/2027,-5.00'], { locale: 'en-CA' }],
  ['decimalMark', ['Date,Amount', '2027-03-04,-1.234'], {}],
  ['fee', ['Date,Amount,Fee', '2027-03-04,-5.00,1.00'], {}],
  ['signsAsWritten', ['Date,Amount,Payee', '2027-03-04,5.00,Kiosk'], {}],
])('answering no about %s reads the file the other way', (code, rows, destination) => {
  const guessed = preview(lines(...rows), destination);
  const answered = preview(
    lines(...rows),
    destination,
    otherReading(guessed.questions[0], guessed),
  );
  expect([asked(guessed), asked(answered)]).toEqual([[code], []]);
  expect(brief(answered)).toHaveLength(1);
  expect(brief(answered)).not.toEqual(brief(guessed));
});

test('a role moves to the column that is given it, and notes add up', () => {
  expect(withRole(['date', null, 'note'], 1, 'date')).toEqual([null, 'date', 'note']);
  expect(withRole(['date', null, 'note'], 1, 'note')).toEqual(['date', 'note', 'note']);
});
