import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import {
  inOrder,
  movingRule,
  ruleWithText,
  savingRule,
  type MerchantRule,
} from '@/domain/capture/merchantRules';
import type { Category } from '@/domain/ledger/category';
import { adjusting, deleting, saving } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { useCurrentCouple } from '../household/useCouple';
import { useCoverage, useRecords } from '../records/useRecords';
import { useOwnSpace, useSync } from '../session/useSession';

/** The categories of the person's own ledgers and of their household. */
export function useAllCategories(): Category[] {
  const own = useRecords(useOwnSpace(), 'categories');
  const shared = useRecords(useCurrentCouple()?.ledger.space, 'categories');
  return useMemo(() => [...own, ...shared], [own, shared]);
}

export function useMerchantRules() {
  const { t } = useTranslation();
  const [sync, space] = [useSync(), useOwnSpace()];
  const stored = useRecords(space, 'merchantRules');
  const rules = useMemo(() => inOrder(stored), [stored]);
  // A rule that only changes place gives way to an edit that this device has not seen.
  const write = (changed: MerchantRule[], editedId?: string) =>
    sync.commit(
      changed.map((rule) =>
        (rule.id === editedId ? saving : adjusting)(space, 'merchantRules', rule.id, rule),
      ),
    );

  return {
    rules,
    arrived: useCoverage(space, 'merchantRules') === 'all',
    save: (match: string, category: Category, id = ruleWithText(rules, match)?.id ?? uuid()) =>
      write(
        savingRule(rules, { id, match, categoryId: category.id, categoryName: category.name }),
        id,
      ),
    move: (rule: MerchantRule, place: number) =>
      void write(movingRule(rules, rule, place)).catch(feedback.failed),
    remove: (rule: MerchantRule) =>
      void sync
        .commit(deleting(space, 'merchantRules', rule.id))
        .then(
          () => feedback.undoable(t('merchantRules.deleted'), () => write([rule], rule.id)),
          feedback.failed,
        ),
  };
}
