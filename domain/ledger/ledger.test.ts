import fc from 'fast-check';
import { entryFields } from '@/dev/seed/entryFields';
import { addDays, isWithin } from '../values/day';
import { sumOf } from '../values/money';
import { budgetMonthOf, budgetMonthRange } from './budgetMonth';
import { indexCategories } from './category';
import { entryKindSchema, entrySchema, spendingOf } from './entry';
import { entryMatcher, suggestPayees } from './search';
import { summarize, totalsOver } from './summary';

const PERSONAL = { id: 'personal', space: 'users/maya', currency: 'USD' } as const;
const entry = (sketch) => entryFields({ id: 'maya' }, PERSONAL, { date: '2027-01-15', ...sketch });
const anyDay = fc.integer({ min: 0, max: 120 }).map((offset) => addDays('2027-12-01', offset));
const anyStart = fc.integer({ min: 1, max: 31 }).map((monthStartDay) => ({ monthStartDay }));

function totalsOf(entries, range) {
  const months = [...new Set<string>(entries.map(({ date }) => date.slice(0, 7)))];
  const summaries = months.map((month) => [
    month,
    summarize(entries.filter(({ date }) => date.startsWith(month))),
  ]);
  return totalsOver(Object.fromEntries(summaries), 'personal', range, (id) => id);
}

describe('spending', () => {
  it('is 75 after buying 120 and a refund of 45, whatever the salary and transfers', () => {
    const entries = [
      { cost: '120' },
      { cost: '45', kind: 'refund' },
      { cost: '3000', kind: 'income' },
      { cost: '500', kind: 'transfer' },
    ];
    expect(totalsOf(entries.map(entry), { first: '2027-01-01', last: '2027-01-31' })).toMatchObject(
      { spent: 7500, income: 300_000 },
    );
  });

  it('is the same from summaries as from the entries, for any budget month', () => {
    const anyEntry = fc
      .record({
        cost: fc.integer({ min: 1, max: 1e6 }).map(String),
        kind: fc.constantFrom(...entryKindSchema.options),
        category: fc.constantFrom('fun', 'other'),
        ledgerId: fc.constantFrom('personal', 'studio'),
        date: anyDay,
      })
      .map(entry);
    fc.assert(
      fc.property(
        fc.array(anyEntry, { maxLength: 60, size: 'max' }),
        anyDay,
        anyStart,
        (entries, day, start) => {
          const range = budgetMonthRange(budgetMonthOf(day, start), start);
          const { spent, spentByCategory } = totalsOf(entries, range);
          expect(isWithin(day, range)).toBe(true);
          expect(spent).toBe(
            sumOf(
              entries.filter((each) => each.ledgerId === 'personal' && isWithin(each.date, range)),
              spendingOf,
            ),
          );
          expect(sumOf([...spentByCategory.values()], Number)).toBe(spent);
        },
      ),
    );
  });
});

it('puts 24 March in 25 February to 24 March when the month starts on the 25th', () => {
  const payday = { monthStartDay: 25 };
  expect(budgetMonthRange(budgetMonthOf('2027-03-24', payday), payday)).toEqual({
    first: '2027-02-25',
    last: '2027-03-24',
  });
});

it('refuses an entry whose sign does not fit its kind, or whose day does not exist', () => {
  for (const changes of [{ kind: 'refund' }, { amountHome: 5 }, { date: '2027-02-30' }]) {
    expect(entrySchema.safeParse({ ...entry({ cost: '5' }), ...changes }).success).toBe(false);
  }
});

it('follows merged categories, and falls back to Other from a loop', () => {
  const merges = { other: null, a: 'b', b: 'c', c: null, x: 'y', y: 'x' };
  const categories = Object.entries(merges).map(([key, into], order) => ({
    id: `l_${key}`,
    ledgerId: 'l',
    order,
    mergedInto: into && `l_${into}`,
  }));
  const { list, resolveId } = indexCategories(categories as never, 'l');
  expect(list.map(({ id }) => id)).toEqual(['l_other', 'l_c']);
  expect(['l_a', 'l_x', 'l_unknown'].map(resolveId)).toEqual(['l_c', 'l_other', 'l_other']);
});

it.each([
  ['CAFE zoe', true],
  ['latte café', true],
  ['7,35', true],
  ['zoë 7.35', true],
  ['7', false],
  ['tea', false],
])('searches payee, note and amount for "%s"', (query, found) => {
  expect(
    entryMatcher(query, '.', 'USD')(entry({ cost: '7.35', payee: 'Café Zoë', note: 'Latte' })),
  ).toBe(found);
});

it('suggests the most used payees, each as it was last entered', () => {
  const entries = ['Marina', 'Corner Market', 'corner market', 'Bakery'].map((payee) =>
    entry({ cost: '1', payee }),
  );
  expect(suggestPayees(entries as never, 'mar', 5).map(({ payee }) => payee)).toEqual([
    'Corner Market',
    'Marina',
  ]);
});
