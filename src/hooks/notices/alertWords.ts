import { t } from 'i18next';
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
      // Rounded down, so that 99.6% does not read as all of it.
      percent: format.percent(Math.floor((spent * 100) / limit) / 100),
    }),
    detail: t(`notices.detail.${state}`, figures),
  };
}
