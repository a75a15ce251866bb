import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PERSONAL_LEDGER_ID } from '@/domain/ledger/ledger';
import { monthOf } from '@/domain/values/day';
import { useGoBack } from '../common/useGoBack';
import { useQuickEntry, type QuickEntry } from '../entry/useQuickEntry';
import { ledgerName } from '../ledger/useLedgers';
import { useServices } from '../session/runtime';
import { useProfile } from '../session/useProfile';
import { useEntryLink } from './useEntryLink';
import { useLinkedEntries } from './useLinkedEntries';
import { useLinkReady, useOnceWhen } from './useLinkReady';

/** Follows an `add` link, once: logs its entry, or opens the form where it cannot. */
export function useAddLink() {
  const { t } = useTranslation();
  const [router, goBack, { notifications }] = [useRouter(), useGoBack(), useServices()];
  const [quick, linked, { maskWidget }] = [useQuickEntry(), useLinkedEntries(), useProfile()];
  const { link, ledger, prefill, problem } = useEntryLink(PERSONAL_LEDGER_ID);
  const awaitsRate =
    quick.loadingRates && (prefill.currency ?? ledger.currency) !== ledger.currency;

  async function confirm({ id, fields, summary }: QuickEntry) {
    linked.remember({ id, ledgerId: ledger.id, month: monthOf(fields.date) });
    await notifications.requestPermission();
    await notifications.show({
      id,
      topic: 'entries',
      title: t('shortcuts.added', { ledger: ledgerName(ledger) }),
      body: maskWidget ? t('shortcuts.masked') : summary,
      action: { label: t('common.undo'), route: `/undo?entry=${id}` },
    });
  }

  useOnceWhen(useLinkReady() && !awaitsRate, async () => {
    // The form holds an entry that could not be stored, and says why when it is saved.
    const logged = problem ? null : await quick.log(ledger, prefill).catch(() => null);
    if (!logged) return router.replace({ pathname: '/entry', params: link });
    goBack();
    // The entry is saved and its toast shown, whatever becomes of the notification.
    await Promise.allSettled([confirm(logged)]);
  });
}
