import { asked, brief, HOUSEHOLD, lines, preview, skips } from '@/test/csv/read';
import { monthBalance, sharedTotalsOf } from '../household/balance';

const together = { household: HOUSEHOLD };

/** What seat B owes seat A. */
function balanceOf({ entries, settlements }) {
  const totals = sharedTotalsOf(entries.map((entry) => ({ ...entry, amountHome: entry.amount })));
  return monthBalance('2027-03', totals, settlements).owedToA;
}

const SPLITWISE = lines(
  'Note: does not include group expenses',
  '',
  'Date,Description,Category,Cost,Currency,Ana Reyes,Ben Okafor',
  '',
  '2027-03-02,Dinner,Dining out,100.00,USD,40.00,-40.00',
  '2027-03-03,Power,Electricity,45.01,USD,-22.51,22.51',
  '2027-03-04,Returned lamp,Furniture,-10.00,USD,-5.00,5.00',
  '2027-03-05,Each our own,General,8.00,USD,0.00,0.00',
  '2027-03-06,Ben paid Ana,Payment,10.00,USD,-10.00,10.00',
  '',
  '2027-03-31,Total balance, , ,USD,2.49,-2.49',
);

describe('a two-person Splitwise file', () => {
  test('gives payers, shares and settlements that end at its own total', () => {
    const result = preview(SPLITWISE, together);
    expect(result.entries).toMatchObject([
      { amount: -10000, kind: 'expense', paidBy: 'a', split: { mode: 'exact', shareA: 6000 } },
      { amount: -4501, paidBy: 'b', split: { shareA: 2251 } },
      { amount: 1000, kind: 'refund', paidBy: 'a', split: { shareA: 500 } },
      { amount: -800, paidBy: 'joint' },
    ]);
    expect(result.settlements).toEqual([
      { line: 9, date: '2027-03-06', month: '2027-03', from: 'b', amount: 1000, currency: 'USD' },
    ]);
    expect([balanceOf(result), skips(result), asked(result)]).toEqual([249, ['11 summary'], []]);
  });

  test('gives the same balance when the other partner imports it', () => {
    const result = preview(SPLITWISE, { household: { ...HOUSEHOLD, mySeat: 'b' } });
    expect([result.me, balanceOf(result)]).toEqual(['Ben Okafor', 249]);
  });

  test('asks who is who when no name matches', () => {
    const destination = { household: { mySeat: 'a', names: { a: 'Bear', b: 'Bee' } } };
    expect(asked(preview(SPLITWISE, destination))).toEqual(['whoAmI']);
    const answered = preview(SPLITWISE, destination, { me: 'Ben Okafor' });
    expect([balanceOf(answered), asked(answered)]).toEqual([-249, []]);
  });

  test('says so when its rows don’t reach its total', () => {
    expect(preview(SPLITWISE.replace('100.00', ''), together).questions).toEqual([
      {
        code: 'balanceDiffers',
        name: 'Ana Reyes',
        stated: '2.49',
        imported: '-37.51',
        currency: 'USD',
      },
    ]);
  });

  test('doesn’t let half yen pile up', () => {
    const file = `Date,Description,Category,Cost,Currency,Ana,Ben\n${'2027-03-02,Tea,General,101.00,JPY,50.50,-50.50\n'.repeat(10)}`;
    expect(balanceOf(preview(file, together))).toBe(505);
  });

  test.each([
    ['Datum,Beschreibung,Kategorie,Kosten,Währung', 'Zahlung'],
    ['Fecha,Descripción,Categoría,Coste,Moneda', 'Pago'],
    ['วันที่,รายละเอียด,หมวดหมู่,ค่าใช้จ่าย,สกุลเงิน', 'การชำระเงิน'],
  ])('is read by position under %s', (names, payment) => {
    const result = preview(
      SPLITWISE.replace(/Date.*Currency/, names).replace('Payment', payment),
      together,
    );
    expect([balanceOf(result), result.settlements.length, asked(result)]).toEqual([249, 1, []]);
  });

  test('goes into a private ledger at full cost, without repayments', () => {
    const result = preview(SPLITWISE);
    expect(result.entries[0]).toMatchObject({ amount: -10000, paidBy: null, split: null });
    expect([skips(result), asked(result)]).toEqual([['9 repayment', '11 summary'], []]);
  });
});

test('a larger group’s rows are read at their full cost', () => {
  const result = preview(
    lines(
      'Date,Description,Category,Cost,Currency,Ana,Ben,Cy',
      '2027-03-02,Cabin,Hotel,90.00,EUR,60.00,-30.00,-30.00',
      '2027-03-03,Cy paid Ana,Payment,30.00,EUR,-30.00,0.00,30.00',
    ),
    together,
  );
  expect([brief(result), skips(result)]).toEqual([
    ['2027-03-02 -90.00 EUR Cabin'],
    ['3 repayment'],
  ]);
});

test.each([
  [
    'Spliit',
    lines(
      'Date,Description,Category,Currency,Cost,Original cost,Original currency,Conversion rate,Is Reimbursement,Split mode,Ana,Ben',
      '2027-03-02,Cabin,Hotel,€,90.00,99.00,USD,0.909,No,Unevenly – By amount,60,-30',
      '2027-03-03,Deposit back,Hotel,€,-20.00,,,,No,Evenly,-10,10',
      '2027-03-04,Reimbursement,Payment,€,5.00,,,,Yes,Evenly,-5,0',
    ),
  ],
  [
    'Tricount',
    lines(
      'Title,Amount,Currency,Exchange rate,Amount in default currency (EUR),Category,Paid by,Date & time,Transaction type,Paid by Ana,Paid by Ben,Impacted to Ana,Impacted to Ben',
      'Cabin,90.00,EUR,1,90.00,Hotel,Ana,2027-03-02 18:00:00,Normal,90,0,-60,-30',
      'Deposit back,20.00,EUR,1,20.00,Hotel,Ana,2027-03-03 18:00:00,Income,20,0,10,10',
      'Paying back,5.00,EUR,1,5.00,,Ben,2027-03-04 18:00:00,Money transfer,0,5,5,0',
    ),
  ],
])('%s cells are shares', (_, file) => {
  const result = preview(file, together);
  expect(brief(result)).toEqual([
    '2027-03-02 -90.00 EUR Cabin',
    '2027-03-03 20.00 EUR Deposit back',
  ]);
  expect([balanceOf(result), asked(result)]).toEqual([1500, []]);
});
