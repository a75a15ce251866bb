import fc from 'fast-check';
import { entryFields } from '@/dev/seed/entryFields';
import { monthStanding } from '@/domain/budgets/standing';
import { indexCategories } from '@/domain/ledger/category';
import { starterCategories } from '@/domain/ledger/starterCategories';
import { summarize } from '@/domain/ledger/summary';
import { addDays, monthOf } from '@/domain/values/day';
import { groupBy } from '@/domain/values/lists';
import { ledger as words } from '@/src/locales/en/ledger';

const PERSONAL = { id: 'personal', space: 'users/maya', currency: 'USD' } as const;

export const entry = (sketch) => entryFields({ id: 'maya' }, PERSONAL, sketch);

export const limit = (
  category: string | null,
  from: string,
  dollars: number | null,
  rollover = false,
) => ({
  ledgerId: 'personal',
  categoryId: category && `personal_${category}`,
  from,
  limit: dollars && dollars * 100,
  rollover,
});

/** What a phone would hold of the personal ledger. `merges` maps a deleted category to its heir. */
export function booksOf({ entries = [], budgets = [], monthStartDay = 1, merges = {} }) {
  const categories = starterCategories('personal', 'personal', words.starters).map((category) => ({
    ...category,
    mergedInto: merges[category.id] ?? null,
  }));
  const byMonth = groupBy(entries.map(entry), ({ date }) => monthOf(date));
  return {
    ledger: { id: 'personal', monthStartDay },
    budgets,
    categories: indexCategories(categories, 'personal'),
    summaries: Object.fromEntries([...byMonth].map(([month, list]) => [month, summarize(list)])),
  };
}

export function standingOf(books, month: string, categoryId: string | null = null) {
  const { total, categories } = monthStanding(books, month);
  return categoryId
    ? categories.find(({ category }) => category.id === categoryId).standing
    : total;
}

export const anyEntry = fc.record({
  cost: fc.integer({ min: 1, max: 30_000 }).map((cents) => (cents / 100).toFixed(2)),
  kind: fc.constantFrom('expense', 'expense', 'expense', 'refund', 'income', 'transfer'),
  category: fc.constantFrom('dining', 'fun', 'groceries', 'other', 'unknown'),
  date: fc.integer({ min: 0, max: 119 }).map((days) => addDays('2027-01-01', days)),
});

export const anyHistory = fc.record({
  entries: fc.array(anyEntry, { minLength: 15, maxLength: 40 }),
  budgets: fc.uniqueArray(
    fc
      .tuple(
        fc.constantFrom(null, 'dining', 'fun', 'other'),
        fc.constantFrom('2026-12', '2027-01', '2027-02', '2027-03'),
        fc.option(fc.integer({ min: 1, max: 400 })),
        fc.boolean(),
      )
      .map((terms) => limit(...terms)),
    { minLength: 4, maxLength: 10, selector: ({ categoryId, from }) => categoryId + from },
  ),
  monthStartDay: fc.constantFrom(1, 15, 25, 31),
  merges: fc.constantFrom(
    {},
    { personal_fun: 'personal_dining' },
    { personal_groceries: 'personal_fun', personal_fun: 'personal_dining' },
    { personal_groceries: 'personal_fun', personal_fun: 'personal_groceries' },
  ),
});
