import { useTranslation } from 'react-i18next';
import type { EntryFields } from '@/domain/ledger/entry';
import { entryFormSchema, type Prefill } from '@/domain/ledger/entryDraft';
import type { Ledger } from '@/domain/ledger/ledger';
import { deleting } from '@/src/sync/changes';
import { useBudgetWarning } from '../budgets/useBudgetWarning';
import { feedback } from '../common/feedback';
import { useFormat } from '../common/useFormat';
import { useToday } from '../common/useToday';
import { useRates } from '../fx/useRates';
import { useServices } from '../session/runtime';
import { useSync } from '../session/useSession';
import { useDrafting } from './useDrafting';
import { useSaveEntry } from './useSaveEntry';

export interface QuickEntry {
  id: string;
  fields: EntryFields;
  /** Its amount and payee, in words. */
  summary: string;
}

/** Logs a template's or a link's entry with no form, and offers Undo. */
export function useQuickEntry() {
  const { t } = useTranslation();
  const [sync, format, { notifications }] = [useSync(), useFormat(), useServices()];
  const [drafting, entries, warningFor] = [useDrafting(), useSaveEntry(), useBudgetWarning()];
  const rates = useRates([useToday()]);

  function complete(ledger: Ledger, prefill: Prefill): EntryFields | null {
    const currency = prefill.currency ?? ledger.currency;
    const { data } = entryFormSchema(currency, '.').safeParse(drafting.newDraft(ledger, prefill));
    const money = data && rates.convert(data.amount, currency, ledger.currency, data.date);
    return money ? { ...data, ...money } : null;
  }

  return {
    loadingRates: rates.loading,
    /** Resolves to null, having logged nothing, when an amount or a rate is missing. */
    async log(ledger: Ledger, prefill: Prefill): Promise<QuickEntry | null> {
      const fields = complete(ledger, prefill);
      if (!fields) return null;
      const warning = warningFor(ledger, fields);
      const id = await entries.log(ledger, fields);

      const amount = format.money(Math.abs(fields.amount), fields.currency);
      const summary = fields.payee ? `${amount} · ${fields.payee}` : amount;
      const logged = t('entry.logged', { summary });
      const undo = () =>
        Promise.all([
          sync.commit(deleting(ledger.space, 'entries', id)),
          notifications.cancel([id]),
        ]);
      feedback[warning ? 'warn' : 'done'](warning ? `${logged}\n${warning}` : logged, {
        label: t('common.undo'),
        onPress: () => void undo().catch(feedback.failed),
      });
      return { id, fields, summary };
    },
  };
}
