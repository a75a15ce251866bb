import fc from 'fast-check';
import { convert } from '../values/conversion';
import { sumOf } from '../values/money';
import { balancesOf } from './balances';
import { afterDeparture } from './roster';
import { planOf } from './settlement';

let made = 0;
const usd = (amount: number) => ({
  id: `r${++made}`,
  date: '2027-02-12',
  amount,
  currency: 'USD',
  amountHome: amount,
});
const yen = (amount: number, rate = '0.0067', date = '2027-02-12') => ({
  ...usd(amount),
  date,
  currency: 'JPY',
  amountHome: convert(amount, 'JPY', 'USD', rate),
});
const paid = (payer, payment, among: string, shares = []) => ({
  ...payment,
  payer,
  participants: [...among],
  shares,
});
const put = (from, payment) => ({ ...payment, from });
const book = (people: string, records) => ({
  places: [...people].map((id) => ({ id, kind: 'member', keptRemainder: 0 })),
  poolHolder: 'A',
  expenses: [],
  contributions: [],
  repayments: [],
  ...records,
});
const netsOf = (trip) => balancesOf(trip).balances.map(({ net }) => net);
const transfersOf = (trip) =>
  planOf(balancesOf(trip).balances, trip.repayments).map(
    ({ from, to, amount }) => `${from}>${to} ${amount}`,
  );

describe('rounding', () => {
  it('gives the remainder of 10.00 for three to the largest creditor', () => {
    expect(netsOf(book('ABC', { expenses: [paid('A', usd(1000), 'ABC')] }))).toEqual([
      666, -333, -333,
    ]);
  });

  it('does not drift over 3,000 expenses', () => {
    const expenses = Array.from({ length: 3000 }, () => paid('A', usd(1000), 'ABC'));
    expect(netsOf(book('ABC', { expenses }))).toEqual([2_000_000, -1_000_000, -1_000_000]);
  });

  it('sees that a third and a sixth make a half', () => {
    const expenses = [paid('A', usd(100), 'ABC'), paid('A', usd(103), 'ABCDEF')];
    expect(netsOf(book('ABCDEF', { expenses }))).toEqual([153, -51, -51, -17, -17, -17]);
  });

  it('splits by weight, and carries exact parts in yen into dollars', () => {
    expect(
      netsOf(book('ABC', { expenses: [paid('A', usd(12000), 'ABC', ['1', '2', '3'])] })),
    ).toEqual([10000, -4000, -6000]);
    expect(
      netsOf(book('ABC', { expenses: [paid('A', yen(15000), 'BC', ['5000', '10000'])] })),
    ).toEqual([10050, -3350, -6700]);
  });
});

describe('the pool', () => {
  it('acceptance 6: a pool of 300 and an advance of 90 settle in two transfers', () => {
    const trip = book('ABC', {
      contributions: [put('A', usd(30000))],
      expenses: [paid(null, usd(30000), 'ABC'), paid('B', usd(9000), 'ABC')],
    });
    expect(transfersOf(trip)).toEqual(['C>A 13000', 'B>A 4000']);
  });

  it('charges its holder with what is left', () => {
    const trip = book('ABCDE', {
      contributions: [...'ABCDE'].map((from) => put(from, yen(20000))),
      expenses: [paid(null, yen(85000), 'ABCDE'), paid('B', yen(30000), 'ABCDE')],
    });
    expect(transfersOf(trip)).toEqual(['A>B 12060', 'C>B 2010', 'D>B 2010', 'E>B 2010']);
    expect(balancesOf(trip)).toMatchObject({
      total: 77050,
      pool: { putIn: 67000, left: 10050, cashLeft: [{ amount: 15000, currency: 'JPY' }] },
    });
  });

  it('counts overspending as the holder’s advance, at the expense’s own rate', () => {
    const trip = book('AB', {
      contributions: [put('B', yen(10000))],
      expenses: [paid(null, yen(15000, '0.008'), 'AB')],
    });
    expect(balancesOf(trip)).toMatchObject({ total: 10700, pool: { left: -4000, cashLeft: [] } });
    expect(netsOf(trip)).toEqual([-1350, 1350]);
  });

  it('leaves earlier spending alone when cash is added at another rate', () => {
    const [early, late] = [yen(5000, '0.009'), yen(15000, '0.009', '2027-02-15')];
    const { costOf, pool } = balancesOf(
      book('AB', {
        contributions: [put('A', yen(10000, '0.006')), put('B', yen(10000, '0.007', '2027-02-14'))],
        expenses: [paid(null, early, 'AB'), paid(null, late, 'AB')],
      }),
    );
    expect([costOf(early), costOf(late), pool.left]).toEqual([3000, 10000, 0]);
  });

  it('pays for yen out of dollars at the day’s rate', () => {
    const trip = book('AB', {
      contributions: [put('B', usd(30000))],
      expenses: [paid(null, yen(15000), 'AB')],
    });
    expect(balancesOf(trip).pool).toEqual({
      putIn: 30000,
      spent: 10050,
      left: 19950,
      cashLeft: [],
    });
  });
});

describe('any trip', () => {
  const PEOPLE = 'ABCDEFG';
  const someone = fc.constantFrom(...PEOPLE);
  const inYen = fc
    .tuple(
      fc.integer({ min: 1, max: 90000 }),
      fc.integer({ min: 600, max: 799 }),
      fc.integer({ min: 10, max: 14 }),
    )
    .map(([amount, rate, day]) => yen(amount, `0.00${rate}`, `2027-02-${day}`));
  const payment = fc.oneof(inYen, fc.integer({ min: 1, max: 50000 }).map(usd));
  const expense = fc
    .tuple(fc.option(someone), payment, fc.subarray([...PEOPLE], { minLength: 1 }), fc.nat(3))
    .map(([payer, money, among, step]) =>
      paid(
        payer,
        money,
        among.join(''),
        step ? among.map((_, index) => `${1 + index * step}`) : [],
      ),
    );
  const trips = fc
    .record({
      expenses: fc.array(expense, { maxLength: 25 }),
      contributions: fc.array(fc.tuple(someone, payment).map(([from, money]) => put(from, money))),
      poolHolder: someone,
    })
    .map((records) => book(PEOPLE, records));

  it('has nets that sum to 0, each the sum of its own lines', () => {
    fc.assert(
      fc.property(trips, (trip) => {
        const { balances, total } = balancesOf(trip);
        expect(sumOf(balances, ({ net }) => net)).toBe(0);
        expect(sumOf(balances, ({ share, remainder }) => share - remainder)).toBe(total);
        for (const { net, advanced, contributed, holds, share, remainder } of balances) {
          expect(advanced + contributed - holds - share + remainder).toBe(net);
        }
      }),
    );
  });

  it('settles the same whatever the order of its records', () => {
    const backwards = (list) => [...list].reverse();
    fc.assert(
      fc.property(trips, (trip) => {
        const reordered = {
          ...trip,
          places: backwards(trip.places),
          contributions: backwards(trip.contributions),
          expenses: backwards(trip.expenses).map((each) => ({
            ...each,
            participants: backwards(each.participants),
            shares: backwards(each.shares),
          })),
        };
        expect(backwards(netsOf(reordered))).toEqual(netsOf(trip));
        expect(transfersOf(reordered)).toEqual(transfersOf(trip));
      }),
    );
  });

  it('values an empty pool at 0, whatever the rates and dates', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(inYen, inYen)), (pairs) => {
        const trip = book('AB', {
          contributions: pairs.map(([cash]) => put('A', cash)),
          expenses: pairs.map(([{ amount }, spent]) => paid(null, { ...spent, amount }, 'AB')),
        });
        expect(balancesOf(trip).pool).toMatchObject({ left: 0, cashLeft: [] });
      }),
    );
  });

  it('keeps every net when someone leaves, and theirs when the others go on spending', () => {
    fc.assert(
      fc.property(trips, someone, fc.integer({ min: 100, max: 999 }), (trip, leaver, amount) => {
        const after = {
          ...trip,
          ...afterDeparture({ ...trip, organiser: 'A' }, leaver, balancesOf(trip)),
        };
        expect(netsOf(after)).toEqual(netsOf(trip));

        const rest = PEOPLE.replace(leaver, '');
        const later = { ...after, expenses: [...trip.expenses, paid(rest[0], usd(amount), rest)] };
        expect(netsOf(later)[PEOPLE.indexOf(leaver)]).toBe(netsOf(trip)[PEOPLE.indexOf(leaver)]);
      }),
    );
  });
});
