import { asked, brief, lines, preview, skips } from '@/test/csv/read';
import { totalsByCurrency } from './preview';

const amountsOf = ({ entries }) => entries.map(({ amount }) => amount);
const datesOf = ({ entries }) => entries.map(({ date }) => date);
const kindsOf = ({ entries }) => entries.map(({ kind }) => kind);
const withAmounts = (...cells) =>
  lines('Date;Amount', ...cells.map((cell) => `2027-03-04;${cell}`));
const withDates = (...cells) => lines('Date;Amount', ...cells.map((cell) => `${cell};-1.00`));

describe('amounts', () => {
  test.each([
    ['($1,234.50)', -123450],
    ['1.234,50-', -123450],
    ['−1 234,5', -123450],
    ["-1'234.50", -123450],
    ['- $1,23,450.00', -12345000],
    ['12.50DR', -1250],
    ['12,50 H', 1250],
    ['-.5', -50],
    ['12,-', 1200],
    ['-1.25E+01', -1250],
    ['-１２.５０', -1250],
    ['-12.499999999', -1250],
  ])('%s is %d cents', (cell, amount) =>
    expect(amountsOf(preview(withAmounts(cell)))).toEqual([amount]),
  );

  test('the column decides the decimal mark before the locale', () => {
    const result = preview(withAmounts('-1.234', '-7,35'));
    expect([amountsOf(result), asked(result)]).toEqual([[-123400, -735], []]);
  });

  test('1.234 alone is asked about where the locale and the currency disagree', () => {
    const file = withAmounts('-1.234');
    const german = preview(file, { locale: 'de-DE', currency: 'EUR' });
    expect([amountsOf(german), asked(german)]).toEqual([[-123400], []]);
    expect(amountsOf(preview(file, { currency: 'KWD' }))).toEqual([-1234]);
    expect(asked(preview(file))).toEqual(['decimalMark']);
    const answered = preview(file, {}, { decimalMark: '.' });
    expect([amountsOf(answered), asked(answered)]).toEqual([[-123], []]);
  });

  test.each([
    ['debit and credit columns', 'Paid out,Paid in', '5.00,', '6.00,-', ',9.00'],
    ['negative debits', 'Débit,Crédit', '-5.00,', '-6.00,', ',9.00'],
    ['a direction column', 'Bedrag,Af Bij', '5.00,Af', '6.00,Af', '9.00,Bij'],
    ['marked credits', 'Amount', '5.00', '6.00', '9.00 CR'],
    ['positive purchases', 'Amount,Type', '5.00,Purchase', '6.00,Purchase', '-9.00,Payment'],
    [
      'signs beside other types',
      'Amount,Type',
      '-5.00,Sent',
      '-6.00,Credit',
      '9.00,From debit card',
    ],
  ])('%s give the signs', (_, names, ...rows) => {
    const result = preview(lines(`Date,${names}`, ...rows.map((row) => `2027-03-04,${row}`)));
    expect([amountsOf(result), asked(result)]).toEqual([[-500, -600, 900], []]);
  });

  test('direction words outrank signs that run the other way', () => {
    const file = lines('Date,Type,Amount', '2027-03-04,Debit,5.00', '2027-03-05,Credit,-9.00');
    expect(amountsOf(preview(file))).toEqual([-500, 900]);
  });

  test('an amount whose cents slid into the note is skipped', () => {
    expect(skips(preview('Date,Amount,Note\n2027-03-04,-2,50,'))).toEqual(['2 extraCells']);
  });

  test('amounts that are all positive are asked about, and can be flipped', () => {
    const file = withAmounts('5.00', '6.00');
    expect(asked(preview(file))).toEqual(['signsAsWritten']);
    const flipped = preview(file, {}, { flipSigns: true });
    expect([amountsOf(flipped), asked(flipped)]).toEqual([[-500, -600], []]);
  });

  test('a card statement is flipped, with a question', () => {
    const result = preview(
      lines(
        'Date,Description,Amount',
        '2027-03-04,Books,20.00',
        '2027-03-05,PAYMENT - THANK YOU,-300.00',
      ),
    );
    expect(amountsOf(result)).toEqual([-2000, 30000]);
    expect([kindsOf(result), asked(result)]).toEqual([['expense', 'transfer'], ['signsFlipped']]);
  });

  test.each([
    ['79.00', -2100, []],
    ['80.00', -2000, []],
    ['', -2100, ['fee']],
  ])(
    'a fee of 1 on 20, with the balance going from 100 to "%s", costs %d',
    (balance, amount, questions) => {
      const result = preview(
        lines(
          'Date,Amount,Fee,Balance',
          '2027-03-04,-5.00,0,100.00',
          `2027-03-05,-20.00,1.00,${balance}`,
        ),
      );
      expect([amountsOf(result), asked(result)]).toEqual([[-500, amount], questions]);
    },
  );

  test.each([
    ['a column', 'Date,Amount,Currency\n2027-03-04,-5,eur'],
    ['a sign', 'Date,Amount\n2027-03-04,-€5'],
    ['a name', 'Date,Amount (EUR),Foreign amount,Currency\n2027-03-04,-5,-800,JPY'],
    ['a title', 'Währung:;EUR\nBuchungstag;Valuta;Betrag\n04.03.2027;05.03.2027;-5,00'],
  ])('%s gives the currency', (_, file) =>
    expect(brief(preview(file))).toEqual(['2027-03-04 -5.00 EUR']),
  );

  test('totals are kept apart by currency', () => {
    expect(totalsByCurrency(preview(withAmounts('-5.00', '2.00', '-¥300')).entries)).toEqual([
      { currency: 'USD', count: 2, moneyOut: -500, moneyIn: 200 },
      { currency: 'JPY', count: 1, moneyOut: -300, moneyIn: 0 },
    ]);
  });
});

describe('dates', () => {
  test.each([
    '2027-03-04T23:30:00-08:00',
    '2027-03-04 10:15:00.000',
    '2027. 3. 4.',
    '2027年3月4日',
    '20270304',
    '20270304120000[0:GMT]',
    '3/4/27 6:50 PM',
    "3/4'27",
    '04.03.2027',
    '04-Mar-27',
    '04MAR2027',
    'March 4th, 2027',
    'Thu, 4 Mar 2027',
    '4 de marzo de 2027',
    '4. März 2027',
    'Thu Mar 04 10:00:00 GMT 2027',
    '03042027',
    '46450',
  ])('%s is 4 March 2027', (cell) => {
    const result = preview(withDates(cell));
    expect([datesOf(result), asked(result)]).toEqual([['2027-03-04'], []]);
  });

  test('the whole column decides the order, then the locale', () => {
    expect(datesOf(preview(withDates('03/04/2027', '13/04/2027')))).toEqual([
      '2027-04-03',
      '2027-04-13',
    ]);
    expect(datesOf(preview(withDates('03/04/2027'), { locale: 'en-GB' }))).toEqual(['2027-04-03']);
  });

  test('it asks when the file speaks against the locale', () => {
    const file = withDates('01/04/2027', '02/04/2027', '05/04/2027');
    expect(preview(file).questions).toEqual([
      { code: 'dateOrder', value: '01/04/2027', day: '2027-01-04', otherDay: '2027-04-01' },
    ]);
    const answered = preview(file, {}, { dateOrder: 'dmy' });
    expect([datesOf(answered)[2], asked(answered)]).toEqual(['2027-04-05', []]);
    expect(asked(preview('Date,Amount\n03/04/2027,-£5.00'))).toEqual(['dateOrder']);
  });
});

describe('files without known names', () => {
  test.each([
    [
      'a balance before the amount',
      '14-03-2027;88123;Bakery;95,00;-5,00',
      '15-03-2027;88124;Wages;104,00;9,00',
    ],
    ['two money columns', '03/14/2027,Bakery,5.00,,95.00', '03/15/2027,Wages,,9.00,104.00'],
    ['direction words', 'DEBIT,20270314,Bakery,5.00', 'CREDIT,20270315,Wages,9.00'],
    [
      'another language',
      'Dyddiad,Disgrifiad,Swm\n14/03/2027,Bakery,-5.00',
      '15/03/2027,Wages,9.00',
    ],
  ])('%s is read by its cells, with a question', (_, ...rows) => {
    const result = preview(lines(...rows));
    expect(brief(result)).toEqual(['2027-03-14 -5.00 USD Bakery', '2027-03-15 9.00 USD Wages']);
    expect(asked(result)).toEqual(['columns']);
  });

  test('a choice between unfamiliar date columns is asked about', () => {
    const file = 'Print date,Deal date,Amount\n2027-03-31,2027-03-04,-5.00';
    expect(asked(preview(file))).toEqual(['columns']);
  });

  test('chosen columns replace the guess', () => {
    const result = preview(
      '2027-03-14,-1.00,Bakery,5.00',
      {},
      { roles: ['date', null, 'payee', 'debit'] },
    );
    expect([brief(result), asked(result)]).toEqual([['2027-03-14 -5.00 USD Bakery'], []]);
  });
});

describe('budgeting apps', () => {
  test('YNAB', () => {
    const result = preview(
      lines(
        'Account,Flag,Date,Payee,Category Group/Category,Category Group,Category,Memo,Outflow,Inflow,Cleared',
        'Main,,03/13/2027,Starting Balance,Inflow: Ready to Assign,Inflow,Ready to Assign,,$0.00,$900.00,Cleared',
        'Main,,03/14/2027,Shoe shop,Wants: Clothes,Wants,Clothes,boots,$120.00,$0.00,Cleared',
        'Main,,03/15/2027,Outlet,Wants: Clothes,Wants,Clothes,,$0.00,$45.00,Cleared',
        'Main,,03/16/2027,Transfer : Savings,,,,,$50.00,$0.00,Cleared',
        'Main,,03/16/2027,Transfer : Mortgage,Home: Mortgage,Home,Mortgage,,$700.00,$0.00,Cleared',
        'Main,,03/17/2027,Studio,Inflow: Ready to Assign,Inflow,Ready to Assign,,$0.00,"$3,000.00",Cleared',
      ),
    );
    expect(kindsOf(result)).toEqual([
      'transfer',
      'expense',
      'refund',
      'transfer',
      'expense',
      'income',
    ]);
    expect(result.entries[1]).toMatchObject({ amount: -12000, category: 'Clothes', note: 'boots' });
  });

  test.each([
    [
      'Monarch',
      'Date,Merchant,Category,Account,Original Statement,Notes,Amount,Tags',
      '2027-03-04,Deli,Food,Card,,lunch,-8.50,',
    ],
    [
      'Mint',
      'Date,Description,Original Description,Amount,Transaction Type,Category,Account Name,Labels,Notes',
      '3/04/2027,Deli,Deli,8.50,debit,Food,Card,,lunch',
    ],
    [
      'Actual',
      'Account,Date,Payee,Notes,Category,Amount,Cleared,Reconciled',
      'Card,2027-03-04,Deli,lunch,Food,-8.5,true,false',
    ],
    [
      'Cashew',
      'account,amount,currency,title,note,date,income,type,category name,subcategory name,color,icon,emoji,budget,objective',
      'Card,-8.5,USD,Deli,lunch,2027-03-04 12:30:00.000,false,null,Food,Out,0xff607d8b,cutlery.png,,,',
    ],
  ])('%s', (_, ...rows) => {
    expect(preview(lines(...rows))).toMatchObject({
      entries: [
        {
          date: '2027-03-04',
          amount: -850,
          kind: 'expense',
          category: 'Food',
          payee: 'Deli',
          note: 'lunch',
        },
      ],
      questions: [],
    });
  });

  test('a split’s parent is skipped and its parts are read', () => {
    const result = preview(
      lines(
        'Account,Date,Payee,Notes,Category_Group,Category,Amount,Split_Amount,Cleared',
        'Card,2027-03-04,Store,,,,0,-30,Cleared',
        'Card,2027-03-04,Store,,Usual,Food,-20,0,Cleared',
        'Card,2027-03-04,Store,,Usual,Home,-10,0,Cleared',
      ),
    );
    expect([amountsOf(result), skips(result)]).toEqual([[-2000, -1000], ['2 amountZero']]);
  });
});

test('a long payee moves to the note, and text that is lost is asked about', () => {
  const [payee, note] = ['p'.repeat(130), 'n'.repeat(501)];
  const { entries, questions } = preview(
    lines('Date,Amount,Payee,Note', `2027-03-04,-1,${payee},`, `2027-03-04,-1,a,${note}`),
  );
  expect(entries[0]).toMatchObject({ payee: `${'p'.repeat(119)}…`, note: payee });
  expect(entries[1].note).toHaveLength(500);
  expect(questions).toEqual([{ code: 'textCut', count: 1, line: 3 }]);
});
