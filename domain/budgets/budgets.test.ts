import fc from 'fast-check';
import { anyEntry, anyHistory, booksOf, entry, limit, standingOf } from '@/test/budgets/books';
import { budgetMonthOf } from '../ledger/budgetMonth';
import { placeAt } from '../ledger/categoryOrder';
import { budgetIdOf, budgetIn } from './budget';
import { holdingFrom, keptAcross, limitsJoined } from './changes';
import { crossingAmong, effectsOf, mostTelling } from './effect';
import { byUrgency, monthStanding } from './standing';
import { suggestLimits } from './suggestions';
import { thresholdReached, wholePercentUsed } from './thresholds';

const DINING = 'personal_dining';
const dining = (cost: string, date: string, kind = 'expense') => ({
  cost,
  date,
  kind,
  category: 'dining',
});

describe('a month’s standing', () => {
  it('counts expenses less refunds, and neither income nor transfers', () => {
    const entries = [
      dining('120', '2027-03-02'),
      dining('45', '2027-03-03', 'refund'),
      dining('3000', '2027-03-04', 'income'),
      dining('500', '2027-03-05', 'transfer'),
    ];
    const books = booksOf({ entries, budgets: [limit(null, '2027-03', 200)] });
    expect(standingOf(books, '2027-03')).toMatchObject({ spent: 7500, left: 12_500 });
  });

  it('leaves February 50 over when March gets a larger budget', () => {
    const books = booksOf({
      entries: [dining('550', '2027-02-10')],
      budgets: [limit(null, '2027-02', 500), limit(null, '2027-03', 700)],
    });
    expect(
      ['2027-01', '2027-02', '2027-04'].map((month) => standingOf(books, month)?.left),
    ).toEqual([undefined, -5000, 70_000]);
  });

  it('puts 24 March in 25 February to 24 March', () => {
    const books = booksOf({
      monthStartDay: 25,
      entries: [dining('1', '2027-02-24'), dining('20', '2027-03-24'), dining('300', '2027-03-25')],
    });
    expect(monthStanding(books, budgetMonthOf('2027-03-24', books.ledger))).toMatchObject({
      range: { first: '2027-02-25', last: '2027-03-24' },
      spent: 2000,
    });
  });

  it('ranks limits by how much of each is used', () => {
    const books = booksOf({
      entries: [
        dining('90', '2027-03-01'),
        { cost: '400', date: '2027-03-01', category: 'groceries' },
        { cost: '30', date: '2027-02-01', category: 'fun' },
      ],
      budgets: [
        limit('groceries', '2027-03', 650),
        limit('dining', '2027-03', 100),
        limit('fun', '2027-02', 10, true),
      ],
    });
    const ranked = byUrgency(monthStanding(books, '2027-03').categories);
    expect(ranked.map(({ category }) => category.name)).toEqual(['Fun', 'Dining', 'Groceries']);
  });
});

describe('rollover', () => {
  const rolling = limit('dining', '2027-02', 200, true);
  const marchLimit = (spent: string, budgets) =>
    standingOf(booksOf({ entries: [dining(spent, '2027-02-10')], budgets }), '2027-03', DINING)
      .limit / 100;

  it.each([
    ['150', 250],
    ['230', 170],
    ['450', -50],
  ])('turns 200 with %s spent into %d', (spent, next) =>
    expect(marchLimit(spent, [rolling])).toBe(next),
  );

  it('starts in the month it is turned on, and ends when it is turned off', () => {
    expect(marchLimit('150', [limit('dining', '2026-06', 200), rolling])).toBe(250);
    expect(marchLimit('150', [rolling, limit('dining', '2027-03', 200)])).toBe(200);
    expect(marchLimit('150', [rolling, limit('dining', '2027-03', 300, true)])).toBe(350);
  });

  it('always carries exactly what the month before had left', () =>
    fc.assert(
      fc.property(anyHistory, (history) => {
        const [february, march] = ['2027-02', '2027-03'].map((month) =>
          standingOf(booksOf(history), month, DINING),
        );
        expect(march?.carried ?? 0).toBe(february?.rollover && march?.rollover ? february.left : 0);
      }),
    ));
});

it.each([
  [39_999, 50_000, null],
  [40_000, 50_000, 80],
  [49_999, 50_000, 80],
  [50_000, 50_000, 100],
  [0, -500, null],
  [1, -500, 100],
])('says that %d of %d reaches %s', (spent, limit, threshold) =>
  expect(thresholdReached({ spent, limit })).toBe(threshold),
);

it('never rounds a percentage up to a threshold', () =>
  expect(wholePercentUsed({ spent: 49_999, limit: 50_000 })).toBe(99));

describe('the effect of saving an entry', () => {
  function effects(spent: string, added: string, budgets, replacing = false) {
    const stored = dining(spent, '2027-03-01');
    const books = booksOf({ entries: [stored], budgets });
    const replaced = replacing ? entry(stored) : undefined;
    return effectsOf(
      monthStanding(books, '2027-03'),
      books.categories,
      entry(dining(added, '2027-03-02')),
      replaced,
    );
  }
  const total = [limit(null, '2027-03', 500)];

  it.each([
    ['390', '9.99', undefined],
    ['390', '10', 80],
    ['400', '50', undefined],
    ['350', '200', 100],
    ['500', '0.01', 100],
    ['510', '5', undefined],
  ])('at %s of 500, adding %s crosses %s', (spent, added, threshold) =>
    expect(crossingAmong(effects(spent, added, total))?.threshold).toBe(threshold),
  );

  it('does not count an edited entry twice', () => {
    expect(mostTelling(effects('300', '310', total, true)).left).toBe(19_000);
    expect(crossingAmong(effects('300', '310', total, true))).toBeNull();
  });

  it('speaks of the category, unless only the total is overspent', () => {
    const both = [...total, limit('dining', '2027-03', 600)];
    expect(mostTelling(effects('100', '10', both)).categoryId).toBe(DINING);
    expect(mostTelling(effects('100', '410', both))).toMatchObject({
      categoryId: null,
      left: -1000,
    });
  });

  it('foretells the standing after any edit', () =>
    fc.assert(
      fc.property(anyHistory, anyEntry, (history, edited) => {
        const [original, ...others] = history.entries;
        const [books, saved] = [
          booksOf(history),
          booksOf({ ...history, entries: [edited, ...others] }),
        ];
        const month = budgetMonthOf(edited.date, history);
        for (const { after } of effectsOf(
          monthStanding(books, month),
          books.categories,
          entry(edited),
          entry(original),
        )) {
          expect(after).toEqual(standingOf(saved, month, after.categoryId));
        }
      }),
    ));
});

describe('changing budgets', () => {
  const saved = (budgets, changes) => [
    ...new Map([...budgets, ...changes].map((each) => [budgetIdOf(each), each])).values(),
  ];
  const limitIn = (budgets, categoryId, month) =>
    budgetIn(budgets, { ledgerId: 'personal', categoryId }, month)?.limit ?? null;

  it('adds a deleted category’s limit to its heir’s, so that the rollover stays right', () => {
    const budgets = [limit('dining', '2027-01', 200, true), limit('fun', '2027-02', 100)];
    const entries = [
      dining('200', '2027-01-05'),
      dining('150', '2027-02-05'),
      { cost: '90', date: '2027-02-05', category: 'fun' },
    ];
    const { joined, apart } = limitsJoined(budgets, 'personal', 'personal_fun', DINING);
    const merged = booksOf({
      entries,
      budgets: saved(budgets, joined),
      merges: { personal_fun: DINING },
    });
    expect(standingOf(merged, '2027-03', DINING)).toMatchObject({ monthly: 30_000, carried: 6000 });
    const undone = booksOf({ entries, budgets: saved(merged.budgets, apart) });
    expect(standingOf(undone, '2027-03', DINING)).toMatchObject({ monthly: 20_000, carried: 5000 });
  });

  it('holds a new limit in every later month, and in no earlier one', () =>
    fc.assert(
      fc.property(anyHistory, ({ budgets }) => {
        const after = saved(budgets, holdingFrom(budgets, limit('dining', '2027-02', 777)));
        expect(limitIn(after, DINING, '2027-04')).toBe(77_700);
        expect(limitIn(after, DINING, '2027-01')).toBe(limitIn(budgets, DINING, '2027-01'));
      }),
    ));

  it.each([
    ['2027-03', '2027-02'],
    ['2027-02', '2027-03'],
  ])('keeps the limits in force when %s becomes %s', (was, becomes) =>
    fc.assert(
      fc.property(anyHistory, ({ budgets }) => {
        const after = saved(budgets, keptAcross(budgets, 'personal', was, becomes));
        for (const scope of [null, DINING])
          expect(limitIn(after, scope, becomes)).toBe(limitIn(budgets, scope, was));
      }),
    ),
  );
});

describe('suggested budgets', () => {
  const suggested = (entries, currency = 'USD') =>
    suggestLimits(booksOf({ entries }), '2027-04', currency);

  it('averages the three months before, and rounds up', () => {
    const entries = [
      dining('9000', '2026-12-31'),
      dining('400', '2027-01-01'),
      dining('437.80', '2027-02-01'),
      dining('400', '2027-03-31'),
      { cost: '10', date: '2027-03-01', category: 'fun' },
      { cost: '10', date: '2027-03-01', category: 'health', kind: 'refund' },
      dining('9000', '2027-04-01'),
    ];
    expect(suggested(entries).suggestions).toEqual([
      { categoryId: null, limit: 42_000 },
      { categoryId: DINING, limit: 42_000 },
      { categoryId: 'personal_fun', limit: 400 },
    ]);
  });

  it('leaves out months that were not logged', () => {
    expect(suggested([dining('300', '2027-03-01')])).toMatchObject({
      monthCount: 1,
      suggestions: [{ limit: 30_000 }, { limit: 30_000 }],
    });
    expect(suggested([]).suggestions).toEqual([]);
  });
});

it('saves only the categories that a move displaces', () => {
  const { list } = booksOf({}).categories;
  expect(placeAt(list, list[2], 1).map(({ name, order }) => [name, order])).toEqual([
    ['Transport', 1],
    ['Dining', 2],
  ]);
});
