import { t } from 'i18next';
import { exportCsv } from '@/domain/csv/export';
import { newestFirst } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import { Refusal } from '@/domain/server/refusal';
import { useAction } from '../common/useAction';
import { useToday } from '../common/useToday';
import { useCouple } from '../household/useCouple';
import { useCategories } from '../ledger/useCategories';
import { ledgerName } from '../ledger/useLedgers';
import { useServices } from '../session/runtime';
import { useSync } from '../session/useSession';
import { afterPaint } from './afterPaint';
import { hasHistory } from './useHasHistory';
import { namesOf } from './useImportSettings';

/** Hands a whole ledger to the share sheet as CSV. */
export function useExport(ledger: Ledger) {
  const [sync, { sharing }, day] = [useSync(), useServices(), useToday()];
  const [couple, categories] = [useCouple(ledger.id), useCategories(ledger)];

  return useAction(async () => {
    await afterPaint();
    if (!hasHistory(sync.store.getState(), ledger)) throw new Refusal('historyArriving');
    const [entries, settlements] = await Promise.all([
      sync.read(ledger.space, 'entries'),
      couple ? sync.read(ledger.space, 'settlements') : [],
    ]);
    await sharing.share({
      name: t('imports.export.fileName', { ledger: ledgerName(ledger), day }),
      type: 'text/csv',
      content: exportCsv({
        currency: ledger.currency,
        entries: entries
          .filter(({ ledgerId }) => ledgerId === ledger.id)
          .sort((a, b) => newestFirst(b, a)),
        categoryName: (id) => categories.find(id)?.name ?? '',
        household: couple ? { names: namesOf(couple), settlements } : undefined,
      }),
    });
  });
}
