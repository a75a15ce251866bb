import type { CategoryIndex } from '../ledger/category';
import { spendingOf, type EntryFields } from '../ledger/entry';
import { isWithin, type DayRange } from '../values/day';
import { limitStanding, type LimitStanding, type MonthStanding } from './standing';
import { thresholdReached, type Threshold } from './thresholds';

/** As much of an entry as a budget sees. */
export type Spending = Pick<
  EntryFields,
  'ledgerId' | 'kind' | 'amountHome' | 'date' | 'categoryId'
>;

interface Effect {
  before: LimitStanding;
  after: LimitStanding;
}

/**
 * What saving an entry would do to its category's limit and then to the total, where they exist.
 * `replaced` is the stored version of an entry being edited, which the month already counts.
 */
export function effectsOf(
  month: MonthStanding,
  { resolveId }: CategoryIndex,
  entry: Spending,
  replaced?: Spending,
): Effect[] {
  const own = month.categories.find(({ category }) => category.id === resolveId(entry.categoryId));
  return [own?.standing, month.total]
    .filter((standing) => !!standing)
    .map((before) => {
      const share = (each: Spending | undefined, range: DayRange) =>
        each?.ledgerId === entry.ledgerId &&
        isWithin(each.date, range) &&
        (!before.categoryId || before.categoryId === resolveId(each.categoryId))
          ? spendingOf(each)
          : 0;
      const change = (range: DayRange) => share(entry, range) - share(replaced, range);
      const { earlier, carried, spent, range } = before;
      const spentEarlier = earlier ? earlier.granted - carried + change(earlier.range) : 0;
      return { before, after: limitStanding(before, spent + change(range), spentEarlier) };
    });
}

/** The limit to mention while typing: one that the entry leaves overspent, or else the nearest. */
export const mostTelling = (effects: readonly Effect[]): LimitStanding | undefined =>
  (effects.find(({ after }) => after.left < 0) ?? effects[0])?.after;

/** Going over a limit that was exactly used up is worse again than reaching it. */
const severityOf = (standing: LimitStanding) =>
  (thresholdReached(standing) ?? 0) + (standing.left < 0 ? 1 : 0);

/** The worst line that the save crosses. */
export function crossingAmong(
  effects: readonly Effect[],
): (LimitStanding & { threshold: Threshold }) | null {
  const [worst] = effects
    .filter(({ before, after }) => severityOf(after) > severityOf(before))
    .sort((a, b) => severityOf(b.after) - severityOf(a.after));
  const threshold = worst && thresholdReached(worst.after);
  return threshold ? { ...worst.after, threshold } : null;
}
