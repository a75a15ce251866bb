import type { Category, Hue } from '../ledger/category';
import { sumOf, type Amount } from '../values/money';

export interface CategorySpending {
  category: Category;
  spent: Amount;
}

interface Slice {
  label: string;
  hue: Hue;
  spent: Amount;
  /** Of the whole ring. A category whose refunds outweigh its spending has none. */
  fraction: number;
}

/** The categories with spending, largest first. Past `most`, the last slice takes all the rest. */
export function slicesOf(
  categories: readonly CategorySpending[],
  most: number,
  restLabel: string,
): Slice[] {
  const parts = categories
    .filter(({ spent }) => spent !== 0)
    .map(({ category: { name, hue }, spent }) => ({ label: name, hue, spent }))
    .sort((a, b) => b.spent - a.spent);
  if (parts.length > most) {
    const rest = parts.splice(most - 1);
    parts.push({ label: restLabel, hue: 'slate', spent: sumOf(rest, ({ spent }) => spent) });
  }
  const drawn = sumOf(parts, ({ spent }) => Math.max(0, spent));
  return parts.map((part) => ({ ...part, fraction: part.spent > 0 ? part.spent / drawn : 0 }));
}
