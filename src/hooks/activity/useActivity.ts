import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { readMarkIdOf, type ActivityEvent } from '@/domain/activity/event';
import { compareText } from '@/domain/values/text';
import { saving } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import type { Couple } from '../household/useCouple';
import { useCoverage, useMonthlyRecords, useRecord, useStoredMonths } from '../records/useRecords';
import { useOwnSpace, useSync } from '../session/useSession';

const isEntry = ({ what }: ActivityEvent, actions: string[]) =>
  what.type === 'entry' && actions.includes(what.action);

const FILTERS = {
  all: () => true,
  partner: ({ actor }, { partner }) => actor === partner.seat,
  edits: (event) => isEntry(event, ['edit', 'lostEdit']),
  deleted: (event) => isEntry(event, ['delete', 'lostDelete', 'restore']),
  settlements: ({ what }) => what.type === 'settlement',
  settings: ({ what }) => ['split', 'budget', 'membership'].includes(what.type),
} satisfies Record<string, (event: ActivityEvent, couple: Couple) => boolean>;
export type ActivityFilter = keyof typeof FILTERS;
export const ACTIVITY_FILTERS = Object.keys(FILTERS) as ActivityFilter[];

/** The newest events that pass a filter. It reads only as many months as it takes. */
export function useActivity(couple: Couple, count: number, filter: ActivityFilter = 'all') {
  const { space } = couple.ledger;
  const stored = useStoredMonths(space, 'activity');
  const coverage = useCoverage(space, 'activity');
  const [depth, setDepth] = useState(1);
  const { records, loading } = useMonthlyRecords(space, 'activity', stored.slice(0, depth));

  const events = useMemo(
    () =>
      records
        .filter((event) => FILTERS[filter](event, couple))
        .sort((a, b) => b.createdAt - a.createdAt || compareText(b.what.type, a.what.type))
        .slice(0, count),
    [records, filter, couple, count],
  );
  if (!loading && events.length < count && depth < stored.length) setDepth(depth + 1);

  return { events, loading, complete: coverage === 'all' };
}

const useReadUpTo = (couple: Couple): number =>
  useRecord(useOwnSpace(), 'readMarks', readMarkIdOf(couple.household.id))?.readUpTo ?? 0;

/** It goes by when an event was logged, so that one which arrives late is still new. */
export const isUnread = (event: ActivityEvent, { partner }: Couple, readUpTo: number): boolean =>
  event.actor === partner.seat && event.syncedAt > readUpTo;

const NEWS_COUNTED = 50;

/** The latest events, and those among them that the reader has not seen. */
export function useNews(couple: Couple) {
  const [{ events, complete }, readUpTo] = [useActivity(couple, NEWS_COUNTED), useReadUpTo(couple)];
  return {
    events,
    complete,
    unread: events.filter((event) => isUnread(event, couple, readUpTo)),
    mayBeMore: (events[NEWS_COUNTED - 1]?.syncedAt ?? 0) > readUpTo,
  };
}

/** Marks events as read while their screen is in front. Gives the mark as it was on opening. */
export function useMarkAsRead(couple: Couple, events: readonly ActivityEvent[]): number {
  const [sync, ownSpace, focused] = [useSync(), useOwnSpace(), useIsFocused()];
  const [markId, mark] = [readMarkIdOf(couple.household.id), useReadUpTo(couple)];
  const [markOnOpening] = useState(mark);
  const readUpTo = events
    .filter((event) => isUnread(event, couple, mark))
    .reduce((latest, { syncedAt }) => Math.max(latest, Math.ceil(syncedAt)), 0);

  useEffect(() => {
    if (!focused || readUpTo === 0) return;
    sync.commit(saving(ownSpace, 'readMarks', markId, { readUpTo })).catch(feedback.failed);
  }, [sync, ownSpace, markId, focused, readUpTo]);

  return markOnOpening;
}
