import { z } from 'zod';
import { positionSchema } from '../values/position';
import { compareText, idSchema, nameSchema } from '../values/text';

export const HUES = ['blue', 'green', 'coral', 'amber', 'teal', 'violet', 'pink', 'slate'] as const;
export type Hue = (typeof HUES)[number];

export const categorySchema = z.strictObject({
  ledgerId: idSchema,
  name: nameSchema,
  /** An Ionicons name. */
  icon: z.string().regex(/^[a-z0-9-]{1,40}$/),
  hue: z.enum(HUES),
  order: positionSchema,
  forIncome: z.boolean(),
  /** Set in place of deleting, so that no entry has to be rewritten. */
  mergedInto: idSchema.nullable(),
});
export type CategoryFields = z.infer<typeof categorySchema>;
export type Category = CategoryFields & { id: string };

/** A category's id starts with its ledger's, so rules check a reference without a read. */
export const categoryIdOf = (ledgerId: string, key: string): string => `${ledgerId}_${key}`;
export const belongsToLedger = (categoryId: string, ledgerId: string): boolean =>
  categoryId.startsWith(categoryIdOf(ledgerId, ''));
export const otherCategoryId = (ledgerId: string): string => categoryIdOf(ledgerId, 'other');

export interface CategoryIndex {
  /** The categories in use, in their order. */
  list: Category[];
  /** Follows merges. An unknown id, or two categories merged into each other, gives "Other". */
  resolveId(categoryId: string): string;
  find(categoryId: string): Category | undefined;
}

export function indexCategories(all: readonly Category[], ledgerId: string): CategoryIndex {
  const own = all.filter((category) => category.ledgerId === ledgerId);
  const byId = new Map(own.map((category) => [category.id, category]));

  function resolveId(categoryId: string) {
    let category = byId.get(categoryId);
    for (let hops = 0; category?.mergedInto && hops < own.length; hops++) {
      category = byId.get(category.mergedInto);
    }
    return category && !category.mergedInto ? category.id : otherCategoryId(ledgerId);
  }

  return {
    list: own
      .filter((category) => !category.mergedInto)
      .sort((a, b) => a.order - b.order || compareText(a.id, b.id)),
    resolveId,
    find: (categoryId) => byId.get(resolveId(categoryId)),
  };
}
