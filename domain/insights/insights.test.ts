import fc from 'fast-check';
import { entryFields } from '@/dev/seed/entryFields';
import { anyEntry, anyHistory, booksOf, entry } from '@/test/budgets/books';
import { plainSum } from '@/test/budgets/plainSum';
import { monthStanding } from '../budgets/standing';
import { sharedTotalsOf } from '../household/balance';
import { budgetMonthOf } from '../ledger/budgetMonth';
import { spendingOf } from '../ledger/entry';
import { addDays, isWithin } from '../values/day';
import { sumOf } from '../values/money';
import { outlook } from '../widgets/outlook';
import { averageSpent, compareMonths, relativeSize, yearUpTo } from './comparison';
import { billsAmong, budgetPace, daysOf, runningTotals } from './pace';
import { comparableUpTo, periodOf } from './period';
import { biggestMoves, goalInMonth, monthToReview, noSpendDays } from './review';
import { rankPayees, select } from './selection';
import { shareOf } from './share';
import { slicesOf } from './slices';

const APRIL = { first: '2027-04-01', last: '2027-04-30' };
const anyDay = fc.integer({ min: 0, max: 150 }).map((days) => addDays('2027-01-01', days));
const stored = (sketches): any[] =>
  sketches.map((sketch, id) => ({ ...entry(sketch), id: String(id), createdAt: id }));

function periodOn(today: string, monthStartDay = 1) {
  const ledger = { id: 'personal', monthStartDay };
  return periodOf(budgetMonthOf(today, ledger), ledger, today);
}
const compare = (today: string, entries) => compareMonths(booksOf({ entries }), periodOn(today));

describe('comparing months', () => {
  it.each([
    ['2027-03-18', 1, '2027-02-01', '2027-02-18'],
    ['2027-03-30', 1, '2027-02-01', '2027-02-28'],
    ['2027-02-28', 1, '2027-01-01', '2027-01-31'],
    ['2027-03-01', 25, '2027-01-25', '2027-02-01'],
    ['2027-02-28', 25, '2027-01-25', '2027-01-31'],
    ['2027-03-24', 25, '2027-01-25', '2027-02-24'],
    ['2027-02-28', 31, '2027-01-31', '2027-01-31'],
  ])('on %s, from day %i, looks at %s to %s', (today, start, first, last) => {
    expect(periodOn(today, start).comparable).toEqual({ first, last });
  });

  it('moves through the month before without leaving it or turning back', () =>
    fc.assert(
      fc.property(anyDay, fc.integer({ min: 1, max: 31 }), (today, start) => {
        const period = periodOn(today, start);
        const ends = daysOf(period.range).map((day) => comparableUpTo(day, period).last);
        expect(ends.every((day) => isWithin(day, period.before))).toBe(true);
        expect(ends).toEqual([...ends].sort());
        expect(ends.at(-1)).toBe(period.before.last);
      }),
    ));

  it('counts an entry dated ahead in the month, and leaves it out of the change', () => {
    const { categories, ...total } = compare('2027-03-10', [
      { cost: '100', category: 'dining', date: '2027-02-10' },
      { cost: '40', category: 'fun', date: '2027-02-03' },
      { cost: '900', category: 'dining', date: '2027-02-11' },
      { cost: '120', category: 'dining', date: '2027-03-10' },
      { cost: '50', category: 'dining', date: '2027-03-11' },
    ]);
    expect(total).toEqual({ spent: 17_000, datedAhead: 5000, change: { by: -2000, from: 14_000 } });
    expect(
      biggestMoves(categories).map(({ category, change }) => [category.name, change.by]),
    ).toEqual([
      ['Fun', -4000],
      ['Dining', 2000],
    ]);
  });

  it('compares with nothing from before the ledger was in use', () => {
    const entries = [
      { cost: '80', date: '2027-02-20' },
      { cost: '30', date: '2027-03-02' },
    ];
    expect(compare('2027-02-25', entries).change).toBeNull();
    expect(compare('2027-03-19', entries).change).toBeNull();
    expect(compare('2027-03-20', entries).change).toEqual({ by: -5000, from: 8000 });
    expect(compare('2027-03-19', [...entries, { cost: '1', date: '2027-01-05' }]).change).toEqual({
      by: 3000,
      from: 0,
    });
  });

  it.each([
    [-25, 100, 0.25],
    [-100, 100, 1],
    [50, 0, null],
    [50, -20, null],
    [-150, 100, null],
    [1, 1000, null],
  ])('puts a change of %i from %i at %p', (by, from, size) => {
    expect(relativeSize({ by, from })).toBe(size);
  });

  it('averages only the months that were logged', () => {
    const entries = [
      { cost: '999', date: '2026-03-31' },
      { cost: '100', date: '2026-04-01' },
      { cost: '300', date: '2027-03-31' },
    ];
    expect(averageSpent(yearUpTo(booksOf({ entries }), '2027-03'))).toBe(20_000);
    expect(averageSpent(yearUpTo(booksOf({ entries }), '2027-04'))).toBeNull();
  });
});

describe('the budget’s pace', () => {
  const rent = { date: '2027-04-01', cost: 50_000 };

  it('is even without bills', () => {
    expect(budgetPace({ limit: 90_000, range: APRIL }, [])[9]).toBe(30_000);
  });

  it('counts bills on their dates and spreads the rest', () => {
    const upcoming = [
      { date: '2027-04-20', cost: 10_000 },
      { date: '2027-05-01', cost: 50_000 },
    ];
    const pace = budgetPace({ limit: 90_000, range: APRIL }, [rent, ...upcoming]);
    expect([0, 18, 19, 29].map((day) => pace[day] / 100)).toEqual([510, 690, 800, 900]);
  });

  it('takes an entry for a bill if a rule posted it, or has its payee and amount', () => {
    const entries = stored([
      { cost: '30', date: '2027-04-03', recurringId: 'gym' },
      { cost: '500', date: '2027-04-01', payee: 'LANDLORD' },
      { cost: '25', date: '2027-04-09', payee: 'Landlord' },
    ]);
    const rules = [{ payee: 'Landlord', amount: -50_000, currency: 'USD' }];
    expect(billsAmong(entries, rules)).toEqual([{ date: '2027-04-03', cost: 3000 }, rent]);
  });

  it('never passes a budget that the bills outgrow', () => {
    expect(Math.max(...budgetPace({ limit: 40_000, range: APRIL }, [rent]))).toBe(40_000);
  });
});

it('ranks payees however they were spelled, net of refunds', () => {
  const payees = rankPayees(
    stored([
      { cost: '30', payee: 'CAFE ZOES', date: '2027-04-01' },
      { cost: '5', payee: "cafe zoe's", kind: 'refund', date: '2027-04-02' },
      { cost: '20', payee: 'Café Zoë’s', date: '2027-04-03' },
      { cost: '40', payee: '寿司' },
      { cost: '900' },
      { cost: '3000', payee: 'Employer', kind: 'income' },
      { cost: '10', payee: 'Returned', kind: 'refund' },
    ]),
  );
  expect(payees.map(({ latest, count, spent }) => [latest.payee, count, spent])).toEqual([
    ['Café Zoë’s', 3, 4500],
    ['寿司', 1, 4000],
  ]);
});

it('gives figures that their entries add up to, and the month that Budgets and the widget give', () =>
  fc.assert(
    fc.property(anyHistory, anyDay, (history, today) => {
      const [books, period] = [booksOf(history), periodOn(today, history.monthStartDay)];
      const entries = stored(history.entries.map((each) => ({ ...each, payee: each.category })));
      const behind = (range, selection = {}) =>
        select(
          entries.filter(({ date }) => isWithin(date, range)),
          { flow: 'spending', ...selection },
          books.categories.resolveId,
        ).total;
      const { spent, categories } = compareMonths(books, period);
      const totals = runningTotals(books, period);

      expect(
        new Set([
          spent,
          totals.at(-1).spent,
          sumOf(slicesOf(categories, 2, 'Rest'), (slice) => slice.spent),
          monthStanding(books, period.month).spent,
          outlook(books, undefined, today).now.spent,
        ]),
      ).toEqual(new Set([plainSum(history, today)]));

      const pairs = [
        ...totals.flatMap((day) => [day, day.before]).map((day) => [day.spent, behind(day.range)]),
        ...categories.map((each) => [
          each.spent,
          behind(period.range, { categoryId: each.category.id }),
        ]),
        ...yearUpTo(books, period.month).flatMap((month) => [
          [month.spent, behind(month.range)],
          [month.income, behind(month.range, { flow: 'income' })],
        ]),
        ...rankPayees(entries.filter(({ date }) => isWithin(date, period.range))).map((payee) => [
          payee.spent,
          behind(period.range, { payeeKey: payee.key }),
        ]),
      ];
      expect(pairs.filter(([figure, total]) => figure !== total)).toEqual([]);
    }),
  ));

describe('my share of the household', () => {
  const HOUSEHOLD = {
    id: 'ours',
    space: 'households/ours',
    currency: 'USD',
    seatA: 'maya',
  } as const;
  const shared = (sketch) => entryFields({ id: 'maya' }, HOUSEHOLD, sketch);

  it('takes in joint spending and refunds, whoever paid', () => {
    const split = { mode: 'percent', shareA: 6000 };
    const entries = [
      { cost: '100', paidBy: 'b', split },
      { cost: '20', kind: 'refund', split },
      { cost: '1000', paidBy: 'joint', split },
      { cost: '500', kind: 'income' },
    ].map(shared);
    expect(shareOf('a', entries)).toEqual({ ofPaid: 4800, ofJoint: 60_000, total: 64_800 });
  });

  it('adds up with the partner’s to what was spent, and agrees with the balance', () => {
    const anyShared = fc
      .tuple(anyEntry, fc.constantFrom('a', 'b', 'joint'), fc.integer({ min: 0, max: 10_000 }))
      .map(([each, paidBy, shareA]) =>
        shared({ ...each, paidBy, split: { mode: 'income', shareA } }),
      );
    fc.assert(
      fc.property(fc.array(anyShared), (entries) => {
        const [a, b] = [shareOf('a', entries), shareOf('b', entries)];
        expect(a.total + b.total).toBe(sumOf(entries, spendingOf));
        expect({ a: a.ofPaid, b: b.ofPaid }).toEqual(sharedTotalsOf(entries).share);
      }),
    );
  });
});

describe('the month in review', () => {
  it('is the one that last ended, if anything was spent in it', () => {
    const books = booksOf({ entries: [{ cost: '5', date: '2027-03-31' }] });
    expect(monthToReview(books, '2027-04')).toBe('2027-03');
    expect(monthToReview(books, '2027-03')).toBe('2027-03');
  });

  it('counts a day of only bills or refunds as one without spending', () => {
    const entries = stored([
      { cost: '500', date: '2027-04-01', recurringId: 'rent' },
      { cost: '5', date: '2027-04-02', kind: 'refund' },
      { cost: '5', date: '2027-04-03' },
    ]);
    expect(noSpendDays(entries, APRIL)).toBe(29);
  });

  it('shows a goal as the month left it', () => {
    const goal: any = {
      target: 1000,
      dueDate: null,
      status: 'active',
      createdAt: Date.UTC(2027, 2, 15),
    };
    const given: any[] = [
      { amount: 300, date: '2027-03-20' },
      { amount: 250, date: '2027-04-01' },
      { amount: -50, date: '2027-04-30' },
      { amount: 500, date: '2027-05-01' },
    ];
    const [february, june] = ['02', '06'].map((month) => periodOn(`2027-${month}-01`).range);
    expect(goalInMonth(goal, given, APRIL)).toMatchObject({
      saved: 500,
      added: 200,
      fraction: 0.5,
    });
    expect(goalInMonth(goal, given, february)).toBeNull();
    expect(goalInMonth({ ...goal, status: 'finished' }, given, june)).toBeNull();
  });
});
