import { t } from 'i18next';
import { wholePercentUsed } from '@/domain/budgets/thresholds';
import type { CategoryIndex } from '@/domain/ledger/category';
import type { NoticeFields } from '@/domain/notices/notice';
import type { Format } from '@/src/utils/format';

type Alert = Omit<NoticeFields, 'ledgerId' | 'range'>;

/** How a limit that reached a threshold is put, in a warning, a notification and the list alike. */
export function alertWords(
  { categoryId, threshold, spent, limit, currency }: Alert,
  categories: CategoryIndex,
  format: Format,
) {
  const state = spent > limit ? 'over' : threshold === 100 ? 'reached' : 'near';
  const figures = {
    spent: format.money(spent, currency),
    limit: format.money(limit, currency, { trim: true }),
    gap: format.money(Math.abs(limit - spent), currency),
  };
  return {
    title: t(`notices.${categoryId ? 'category' : 'total'}.${state}`, {
      name: (categoryId && categories.find(categoryId)?.name) ?? t('notices.someCategory'),
      percent: format.percent(wholePercentUsed({ spent, limit }) / 100),
    }),
    detail: t(`notices.detail.${state}`, figures),
  };
}
