import { v4 as uuid } from 'uuid';
import { streakAfterLogging } from '@/domain/account/streak';
import type { EntryFields } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import { ONLY } from '@/domain/records/envelope';
import { dayAt } from '@/domain/values/day';
import { adjusting, movingEntry, saving } from '@/src/sync/changes';
import { OWN_STREAK } from '../ledger/useStreak';
import { useOwnSpace, useSync } from '../session/useSession';

export function useSaveEntry() {
  const [sync, ownSpace] = [useSync(), useOwnSpace()];
  return {
    /** Logs a new entry, which counts towards the streak, and returns its id. */
    async log({ space }: Ledger, fields: EntryFields, id: string = uuid()) {
      const streak = streakAfterLogging(sync.find(ownSpace, 'streak', ONLY), dayAt(Date.now()));
      await sync.commit([
        saving(space, 'entries', id, fields),
        ...(streak ? [adjusting(ownSpace, 'streak', ONLY, streak)] : []),
      ]);
      if (streak) void sync.local.set(OWN_STREAK, streak);
      return id;
    },

    update(id: string, from: Ledger, to: Ledger, fields: EntryFields) {
      const leaving = from.space !== to.space && sync.find(from.space, 'entries', id);
      return sync.commit(
        leaving
          ? movingEntry(from.space, to.space, leaving, fields)
          : saving(to.space, 'entries', id, fields),
      );
    },
  };
}
