import { useTranslation } from 'react-i18next';
import type { Entry } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import { saving } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { useAction } from '../common/useAction';
import { useSync } from '../session/useSession';

export function useRestoreEntry({ space }: Ledger) {
  const { t } = useTranslation();
  const sync = useSync();
  return useAction(
    async (entry: Entry) => {
      await sync.commit(saving(space, 'entries', entry.id, entry));
      feedback.done(t('activity.restored'));
    },
    { onRefused: feedback.failed },
  );
}
