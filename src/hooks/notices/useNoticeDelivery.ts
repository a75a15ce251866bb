import { router } from 'expo-router';
import { t } from 'i18next';
import { useEffect, useReducer, useRef } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';
import type { Ledger } from '@/domain/ledger/ledger';
import { subjectOf } from '@/domain/notices/notice';
import type { NoticeFeed, PushPayload } from '@/domain/notices/pushGateway';
import type { RecordOf } from '@/domain/records/collections';
import { userSpace } from '@/domain/records/space';
import { dayAt } from '@/domain/values/day';
import { placeKey, shardKey } from '@/src/store/recordStore';
import type { Sync } from '@/src/sync/sync';
import { createQueue } from '@/src/sync/timing';
import { booksIn } from '../budgets/booksIn';
import { feedback } from '../common/feedback';
import { useFormat } from '../common/useFormat';
import { useOnForeground } from '../common/useOnForeground';
import { ledgerName, useOpenLedgers } from '../ledger/useLedgers';
import { useCoverage, useRecordState } from '../records/useRecords';
import { useServices } from '../session/runtime';
import { useProfile } from '../session/useProfile';
import { useOwnSpace, useSync } from '../session/useSession';
import { alertWords } from './alertWords';
import { NOTICES_FEED, routeOfNotice } from './useNotices';

const DELIVERED = 'deliveredNotices';
/** The last day of each delivered notice's month, by its id. */
const deliveredSchema = z.record(z.string(), z.string()).catch({});

const inTurn = createQueue();

const feedOf =
  ({ store, userId }: Sync): NoticeFeed =>
  (onChange) => {
    const key = shardKey({ space: userSpace(userId), collection: 'notices' });
    const report = () => onChange((store.getState().shards[key] ?? []) as RecordOf<'notices'>[]);
    report();
    return store.subscribe((now, before) => now.shards[key] !== before.shards[key] && report());
  };

/** Shows each alert once on this phone, and follows taps on notifications of every topic. */
export function useNoticeDelivery() {
  const { push, notifications } = useServices();
  const [sync, space, format, { maskWidget }] = [
    useSync(),
    useOwnSpace(),
    useFormat(),
    useProfile(),
  ];
  const ledgers = useOpenLedgers();

  // An alert waits until the phone knows whether it was read, and the names to word it with.
  const knowsWhatWasRead = useCoverage(space, 'readMarks') === 'all';
  const readyIds = useRecordState(({ coverage }) =>
    ledgers
      .filter((each) => coverage[placeKey({ ...each, collection: 'categories' })] === 'all')
      .map(({ id }) => id)
      .join(),
  );
  const [opens, countOpen] = useReducer((count: number) => count + 1, 0);
  useOnForeground(countOpen);

  /** Resolves to whether the person could have seen it. */
  async function present(notice: PushPayload, ledger: Ledger) {
    const words = alertWords(notice, booksIn(sync.store.getState(), ledger).categories, format);
    const inLedger = (text: string) => t('notices.inLedger', { ledger: ledgerName(ledger), text });
    const route = routeOfNotice(notice);
    const body = inLedger(maskWidget ? t('notices.masked') : words.detail);
    const shown = await notifications
      .show({ id: subjectOf(notice), topic: 'budgets', title: words.title, body, route })
      .catch(() => false);
    if (shown || AppState.currentState !== 'active') return shown;

    const view = { label: t('notices.view'), onPress: () => router.navigate(route) };
    feedback.warn(inLedger(t('notices.inOneLine', words)), view);
    return true;
  }

  async function deliver(notice: PushPayload) {
    const today = dayAt(Date.now());
    const delivered = deliveredSchema.parse(sync.store.getState().local[DELIVERED]);
    const readUpTo = sync.find(space, 'readMarks', NOTICES_FEED)?.readUpTo ?? 0;
    if (delivered[notice.id] || notice.createdAt <= readUpTo || notice.range.last < today) return;

    const ledger = ledgers.find(({ id }) => id === notice.ledgerId && readyIds.includes(id));
    if (!ledger || !(await present(notice, ledger))) return;
    const current = Object.entries(delivered).filter(([, last]) => last >= today);
    await sync.local.set(
      DELIVERED,
      Object.fromEntries([...current, [notice.id, notice.range.last]]),
    );
  }

  const latestDeliver = useRef(deliver);
  useEffect(() => {
    latestDeliver.current = deliver;
  });

  useEffect(() => {
    if (!knowsWhatWasRead) return;
    const stops = [
      push.onReceive((notice) => void inTurn(() => latestDeliver.current(notice))),
      push.register(feedOf(sync)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [push, sync, knowsWhatWasRead, readyIds, opens]);

  useEffect(() => notifications.onOpen((route) => router.navigate(route)), [notifications]);
}
