import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Entry } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import { monthOf } from '@/domain/values/day';
import { deleting, saving } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { useSync } from '../session/useSession';

/** What the person may do to an entry: nothing, unless it is theirs and its ledger is open. */
export function useEntryActions({ id: ledgerId, space, archived }: Ledger, entry: Entry) {
  const { t } = useTranslation();
  const [sync, router] = [useSync(), useRouter()];
  if (archived || entry.ownerId !== sync.userId) return null;

  const restore = () => sync.commit(saving(space, 'entries', entry.id, entry));
  return {
    edit: () =>
      router.push({
        pathname: '/entry',
        params: { ledger: ledgerId, id: entry.id, month: monthOf(entry.date) },
      }),
    remove: () =>
      void sync
        .commit(deleting(space, 'entries', entry.id))
        .then(() => feedback.undoable(t('ledger.deleted'), restore), feedback.failed),
  };
}
