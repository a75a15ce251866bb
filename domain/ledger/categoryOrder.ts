import type { Category } from './category';

/** Puts a category, new or not, at a position. Returns only those whose order has to be saved. */
export function placeAt(
  list: readonly Category[],
  category: Category,
  position: number,
): Category[] {
  const arranged = list.filter(({ id }) => id !== category.id);
  arranged.splice(Math.max(0, position), 0, category);
  return arranged.flatMap((each, order) =>
    each === category || each.order !== order ? { ...each, order } : [],
  );
}
