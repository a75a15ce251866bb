import { t } from 'i18next';
import { useMemo } from 'react';
import { seatRecordId } from '@/domain/household/household';
import type { EntryFields } from '@/domain/ledger/entry';
import { fixFrom, type Fix } from '@/domain/reactions/fix';
import { deleting, saving } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { useAction } from '../common/useAction';
import type { Couple } from '../household/useCouple';
import { useRecords } from '../records/useRecords';
import { useSync } from '../session/useSession';
import { byEntry, useSaidAbout } from './useSaidAbout';

export const useFix = ({ ledger }: Couple, entryId: string): Fix | null =>
  fixFrom(useSaidAbout(ledger.space, 'fixes', entryId));

export const fixHeadline = ({ partner: { seat, name } }: Couple, fix: Fix): string =>
  t(fix.seat === seat ? 'reactions.fix.theirs' : 'reactions.fix.waiting', { name });

/** The partner's suggestions that wait for an answer. */
export function useFixesToAnswer({ ledger, partner }: Couple): Fix[] {
  const sides = useRecords(ledger.space, 'fixes');
  return useMemo(
    () =>
      [...byEntry(sides).values()]
        .flatMap((ofEntry) => fixFrom(ofEntry) ?? [])
        .filter(({ status, seat }) => status === 'open' && seat === partner.seat),
    [sides, partner.seat],
  );
}

export function useFixActions({ ledger: { space }, me: { seat } }: Couple, fix: Fix) {
  const sync = useSync();
  const { entryId, version } = fix;
  const ownSideId = seatRecordId(entryId, seat);
  return {
    /** Takes the fixed entry to accept, or null to decline. */
    answer: useAction(async (fixed: EntryFields | null) => {
      const answer = { to: version, accepted: !!fixed };
      await sync.commit([
        ...(fixed ? [saving(space, 'entries', entryId, fixed)] : []),
        saving(space, 'fixes', ownSideId, { entryId, seat, suggestion: null, answer }),
      ]);
      feedback.done(t(fixed ? 'reactions.fix.accepted' : 'reactions.fix.declined'));
    }),
    withdraw: useAction(() => sync.commit(deleting(space, 'fixes', ownSideId))),
  };
}
