import { useMemo } from 'react';
import type { Ledger } from '@/domain/ledger/ledger';
import type { NoticeFields } from '@/domain/notices/notice';
import type { RecordOf } from '@/domain/records/collections';
import { monthOf } from '@/domain/values/day';
import { saving } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { useAllLedgers } from '../ledger/useLedgers';
import { useRecord, useRecords } from '../records/useRecords';
import { useOwnSpace, useSync } from '../session/useSession';

export const NOTICES_FEED = 'notices';

export interface LedgerNotice {
  notice: RecordOf<'notices'>;
  ledger: Ledger;
}

/** The budgets of the ledger and month that a notice is about. */
export const routeOfNotice = ({ ledgerId, range }: NoticeFields): string =>
  `/plan?section=budgets&ledger=${ledgerId}&month=${monthOf(range.first)}`;

/** The account's alerts, newest first. */
export function useNotices() {
  const [sync, space, ledgers] = [useSync(), useOwnSpace(), useAllLedgers()];
  const stored = useRecords(space, 'notices');
  const readUpTo = useRecord(space, 'readMarks', NOTICES_FEED)?.readUpTo ?? 0;

  return useMemo(() => {
    const notices = stored
      .flatMap((notice): LedgerNotice[] => {
        const ledger = ledgers.find(({ id }) => id === notice.ledgerId);
        return ledger ? [{ notice, ledger }] : [];
      })
      .sort((a, b) => b.notice.createdAt - a.notice.createdAt);
    const unread = notices.filter(({ notice }) => notice.createdAt > readUpTo);
    return {
      notices,
      readUpTo,
      unreadCount: unread.length,
      markRead() {
        if (!unread[0]) return;
        const mark = { readUpTo: unread[0].notice.createdAt };
        sync.commit(saving(space, 'readMarks', NOTICES_FEED, mark)).catch(feedback.failed);
      },
    };
  }, [stored, ledgers, readUpTo, sync, space]);
}
