import { AggregateField, getFirestore, type Query } from 'firebase-admin/firestore';
import type { Allowance } from '@/domain/budgets/allowance';
import { limitStanding, type LimitStanding } from '@/domain/budgets/standing';
import { indexCategories, otherCategoryId, type Category } from '@/domain/ledger/category';
import { SPENDING_KINDS } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import type { DayRange } from '@/domain/values/day';
import { chunk } from '@/domain/values/lists';
import { negate, sumOf } from '@/domain/values/money';
import { records } from '../platform/records';

// Firestore allows a query 100 filters, sort orders and parents, counted over its alternatives.
// Each category is an alternative in every kind, and each alternative has up to ten of those.
const CATEGORIES_A_QUERY = Math.floor(100 / 10 / SPENDING_KINDS.length);

/** Has Firestore sum the spending against a limit. The sums all see one moment, and lock nothing. */
export function readLimitStanding(
  ledger: Pick<Ledger, 'id' | 'space'>,
  categories: readonly Category[],
  allowance: Allowance,
): Promise<LimitStanding> {
  const { categoryId, earlier } = allowance;
  const { resolveId } = indexCategories(categories, ledger.id);
  const storedIds = categories.map(({ id }) => id);
  const inside = storedIds.filter((id) => resolveId(id) === categoryId);
  const outside = storedIds.filter((id) => resolveId(id) !== categoryId);

  return getFirestore().runTransaction(
    async (snapshot) => {
      async function sum(query: Query) {
        const sums = await snapshot.get(query.aggregate({ net: AggregateField.sum('amountHome') }));
        return negate(sums.data().net);
      }
      async function sumAmong(query: Query, ids: string[]) {
        const parts = chunk(ids, CATEGORIES_A_QUERY).map((some) =>
          sum(query.where('categoryId', 'in', some)),
        );
        return sumOf(await Promise.all(parts), (part) => part);
      }
      async function spentOver({ first, last }: DayRange) {
        const spending = records(ledger.space, 'entries')
          .ref.where('ledgerId', '==', ledger.id)
          .where('deletedAt', '==', null)
          .where('kind', 'in', SPENDING_KINDS)
          .where('date', '>=', first)
          .where('date', '<=', last);
        if (!categoryId) return sum(spending);
        if (categoryId !== otherCategoryId(ledger.id)) return sumAmong(spending, inside);
        // "Other" also takes the entries whose category is unknown, which no query can name.
        return (await sum(spending)) - (await sumAmong(spending, outside));
      }

      const spent = await spentOver(allowance.range);
      return limitStanding(allowance, spent, earlier ? await spentOver(earlier.range) : 0);
    },
    { readOnly: true },
  );
}
