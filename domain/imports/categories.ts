import { categoryCalled } from '../capture/categoryNames';
import { merchantMatcher, type MerchantRule } from '../capture/merchantRules';
import type { ImportedEntry } from '../csv/preview';
import {
  categoryIdOf,
  HUES,
  indexCategories,
  otherCategoryId,
  type Category,
} from '../ledger/category';
import { groupBy } from '../values/lists';
import { positionAfter } from '../values/position';
import { fold } from '../values/text';

export const MAX_NEW_CATEGORIES = 50;

const NO_CATEGORY = /^(uncategori[sz]ed)?$/;

type Row = Pick<ImportedEntry, 'category' | 'payee' | 'kind'>;

export interface Filing {
  ledgerId: string;
  /** Those of all the person's ledgers. */
  categories: readonly Category[];
  rules: readonly MerchantRule[];
  newId(): string;
}

const nameKey = (name: string) => fold(name.trim());

/** Finds each row's category by name, or makes it. Merchant rules place the rows left over. */
export function fileRows(rows: readonly Row[], { ledgerId, categories, rules, newId }: Filing) {
  const ids = new Map<string, string>();
  const missing: { name: string; uses: Row[] }[] = [];
  for (const [key, uses] of groupBy(rows, ({ category }) => nameKey(category))) {
    const name = uses[0]?.category.trim() ?? '';
    const id = name && categoryCalled(categories, ledgerId, name);
    if (id) ids.set(key, id);
    else if (!NO_CATEGORY.test(key)) missing.push({ name, uses });
  }

  const last = indexCategories(categories, ledgerId).list.at(-1);
  const orderOfNew = (index: number) => positionAfter([last?.order ?? 0], index + 1);
  const created = missing
    .sort((a, b) => b.uses.length - a.uses.length)
    .slice(0, MAX_NEW_CATEGORIES)
    .map(({ name, uses }, index): Category => {
      const namesake = categories.find((category) => nameKey(category.name) === nameKey(name));
      return {
        id: categoryIdOf(ledgerId, newId()),
        ledgerId,
        name,
        icon: namesake?.icon ?? 'pricetag',
        hue: namesake?.hue ?? HUES[index % HUES.length] ?? 'slate',
        order: orderOfNew(index),
        forIncome: uses.every(({ kind }) => kind === 'income'),
        mergedInto: null,
      };
    });
  for (const { id, name } of created) ids.set(nameKey(name), id);

  const other = otherCategoryId(ledgerId);
  const byMerchant = merchantMatcher(rules, [...categories, ...created], ledgerId);
  return {
    created,
    /** "Other", when it has to move to stay last. */
    moved:
      last?.id === other && created.length > 0
        ? [{ ...last, order: orderOfNew(created.length) }]
        : [],
    /** How many names are past the limit. */
    leftOut: missing.length - created.length,
    idOf: ({ category, payee, kind }: Row) =>
      ids.get(nameKey(category)) ?? byMerchant(payee, kind) ?? other,
  };
}
