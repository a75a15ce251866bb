import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import type { Budget } from '@/domain/budgets/budget';
import { limitsJoined } from '@/domain/budgets/changes';
import { categoryIdOf, otherCategoryId, type Category } from '@/domain/ledger/category';
import { placeAt } from '@/domain/ledger/categoryOrder';
import type { Ledger } from '@/domain/ledger/ledger';
import { adjusting, saving } from '@/src/sync/changes';
import { booksIn } from '../budgets/booksIn';
import { savingBudgets } from '../budgets/useSetLimits';
import { feedback } from '../common/feedback';
import { useCategories } from '../ledger/useCategories';
import { useSync } from '../session/useSession';

export type CategoryLook = Pick<Category, 'name' | 'icon' | 'hue' | 'forIncome'>;

export function useCategoryActions(ledger: Ledger) {
  const { t } = useTranslation();
  const [sync, { list }] = [useSync(), useCategories(ledger)];
  const save = (category: Category, budgets: Budget[] = []) =>
    sync.commit([
      ...savingBudgets(ledger, budgets),
      saving(ledger.space, 'categories', category.id, category),
    ]);
  // A new position gives way to a renaming or a deletion that this phone has not seen.
  const place = (category: Category, position: number) =>
    sync.commit(
      placeAt(list, category, position).map((each) =>
        adjusting(ledger.space, 'categories', each.id, each),
      ),
    );

  return {
    add(look: CategoryLook) {
      const id = categoryIdOf(ledger.id, uuid());
      const category = { ...look, id, ledgerId: ledger.id, order: 0, mergedInto: null };
      const otherIsLast = list.at(-1)?.id === otherCategoryId(ledger.id);
      return place(category, otherIsLast ? list.length - 1 : list.length);
    },
    change: (category: Category, look: CategoryLook) => save({ ...category, ...look }),
    move: (category: Category, position: number) =>
      void place(category, position).catch(feedback.failed),
    /** Its entries, rules and templates follow `mergedInto`, so none of them is rewritten. */
    async remove(category: Category, heir: Category) {
      const { budgets } = booksIn(sync.store.getState(), ledger);
      const { joined, apart } = limitsJoined(budgets, ledger.id, category.id, heir.id);
      await save({ ...category, mergedInto: heir.id }, joined);
      const message = t('categories.deleted', { name: category.name, heir: heir.name });
      feedback.undoable(message, () => save(category, apart));
    },
  };
}
