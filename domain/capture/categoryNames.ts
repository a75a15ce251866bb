import { categoryIdOf, indexCategories, type Category } from '../ledger/category';
import { fold } from '../values/text';

/** A category as it is now, after any renaming or merging, in whichever ledger holds it. */
export function currentCategory(all: readonly Category[], categoryId: string) {
  const stored = all.find(({ id }) => id === categoryId);
  return stored && indexCategories(all, stored.ledgerId).find(categoryId);
}

/** The id of a ledger's category with this name, key or id. A deleted one gives its successor. */
export function categoryCalled(
  all: readonly Category[],
  ledgerId: string,
  called: string,
): string | null {
  const wanted = fold(called.trim());
  const { list, resolveId } = indexCategories(all, ledgerId);
  const liveFirst = [...list, ...all.filter((category) => category.ledgerId === ledgerId)];
  const found =
    liveFirst.find(({ name }) => fold(name) === wanted) ??
    liveFirst.find(({ id }) => id === called || id === categoryIdOf(ledgerId, wanted));
  return found ? resolveId(found.id) : null;
}

/** What stands for a category in a ledger: itself in its own, and its namesake in any other. */
export function counterpartIn(
  all: readonly Category[],
  ledgerId: string,
  categoryId: string,
): string | null {
  const category = currentCategory(all, categoryId);
  if (!category) return null;
  return category.ledgerId === ledgerId
    ? category.id
    : categoryCalled(all, ledgerId, category.name);
}

/** The categories of some ledgers, with namesakes counted once. `kept` stands for its own name. */
export function oneOfEachName(
  all: readonly Category[],
  ledgers: readonly { id: string }[],
  kept?: Category,
): Category[] {
  const byName = new Map<string, Category>();
  for (const category of ledgers.flatMap(({ id }) => indexCategories(all, id).list)) {
    if (!byName.has(fold(category.name))) byName.set(fold(category.name), category);
  }
  if (kept) byName.set(fold(kept.name), kept);
  return [...byName.values()];
}
