import { shallow } from 'zustand/vanilla/shallow';
import type { Entry } from '@/domain/ledger/entry';
import { summarize, type MonthSummary } from '@/domain/ledger/summary';
import type { Place } from '@/domain/records/collections';
import type { Envelope } from '@/domain/records/envelope';
import { groupBy } from '@/domain/values/lists';
import {
  placeKey,
  shardFromKey,
  shardKey,
  type RecordState,
  type RecordStore,
} from '@/src/store/recordStore';
import { isHomeOf, isShownIn } from './filing';
import type { Mirror } from './mirror';
import type { Outbox } from './outbox';
import { hasSummary } from './shardFiles';

/** Keeps the earlier value when nothing in it differs, so that no screen draws again. */
const unlessSame = <Value>(earlier: Value | undefined, later: Value): Value =>
  earlier !== undefined && shallow(earlier, later) ? earlier : later;

export type Finder = (id: string) => Envelope | undefined;

/** Lays the outbox over the mirror and publishes the result to the store. */
export class View {
  /** Shards that are keeping a record back for a draft in another, and must be told when it goes. */
  private readonly deferring = new Set<string>();

  constructor(
    private readonly store: RecordStore,
    private readonly mirror: Mirror,
    private readonly outbox: Outbox,
  ) {}

  /** Looks records up by id among a place's loaded shards. It finds tombstones and traces too. */
  finderIn(place: Place): Finder {
    const shards = [...new Set([...this.mirror.keys(), ...this.outbox.draftKeys()])]
      .filter((key) => key.startsWith(`${placeKey(place)}:`))
      .map((key) => ({ key, shard: shardFromKey(key), table: this.mirror.table(key) }));
    return (id) => {
      let trace: Envelope | undefined;
      let stored: Envelope | undefined;
      for (const { key, shard, table } of shards) {
        const draft = this.outbox.draftOf(key, id);
        if (draft) return draft;
        const record = table?.get(id);
        if (record && isHomeOf(shard, record)) stored = record;
        else trace ??= record;
      }
      return stored ?? trace;
    };
  }

  /** `storedSummaries` stand for the months that are not loaded. */
  publishShards(keys: string[], storedSummaries = new Map<string, MonthSummary>()) {
    const state = this.store.getState();
    const shards = { ...state.shards };
    const summaries = new Map<string, MonthSummary | undefined>(storedSummaries);

    for (const key of new Set([...keys, ...this.deferring])) {
      this.deferring.delete(key);
      const shown = this.mirror.table(key) && this.shownIn(key, state.shards[key]);
      if (shown && shown === state.shards[key]) continue;
      if (shown) shards[key] = shown;
      else delete shards[key];
      if (hasSummary(key)) summaries.set(key, shown && summarize(shown as Entry[]));
    }

    this.store.setState({
      shards: unlessSame(state.shards, shards),
      months: this.months(state.months),
      summaries: withSummaries(state.summaries, summaries),
    });
  }

  publishQueue() {
    const refused = this.outbox
      .refused()
      .flatMap(({ edit, refusal }) => (refusal ? [{ edit, reason: refusal }] : []));
    this.store.setState((state) => ({
      unsent: this.outbox.waiting().length,
      refused: unlessSame(state.refused, refused),
    }));
  }

  publishCoverage() {
    const { coverage } = this.store.getState();
    const latest = this.mirror.cursors.coverage();
    if (!shallow(coverage, latest)) this.store.setState({ coverage: latest });
  }

  /** A record keeps its identity from draft to confirmed, since its content is the same. */
  private shownIn(key: string, earlier: readonly Envelope[] | undefined) {
    const shard = shardFromKey(key);
    const known = new Map(earlier?.map((record) => [record.id, record]));
    const records = [...(this.mirror.table(key)?.all() ?? []), ...this.outbox.draftsIn(key)];
    const shown = [...new Map(records.map((record) => [record.id, record])).values()]
      .filter((record) => isShownIn(shard, record) && !this.defersToDraft(key, record))
      .map((record) => {
        const same = known.get(record.id);
        return same?.revision === record.revision && shallow(same.editIds, record.editIds)
          ? same
          : record;
      });
    return unlessSame(earlier, shown);
  }

  /** Re-dated by another device while an edit of it waits here, it would count in two months. */
  private defersToDraft(key: string, { id, months }: Envelope): boolean {
    if (months.length < 2 || this.outbox.draftOf(key, id)) return false;
    const shard = shardFromKey(key);
    const defers = months.some((month) => this.outbox.draftOf(shardKey({ ...shard, month }), id));
    if (defers) this.deferring.add(key);
    return defers;
  }

  private months(earlier: RecordState['months']): RecordState['months'] {
    const monthly = this.mirror
      .keys()
      .map(shardFromKey)
      .filter(({ month }) => month);
    const pairs = [...groupBy(monthly, placeKey)].map(([key, shards]) => {
      const months = shards
        .flatMap(({ month }) => month ?? [])
        .sort()
        .reverse();
      return [key, unlessSame(earlier[key], months)] as const;
    });
    return unlessSame(earlier, Object.fromEntries(pairs));
  }
}

function withSummaries(
  bySpace: RecordState['summaries'],
  changes: Map<string, MonthSummary | undefined>,
) {
  const changed: Record<string, Record<string, MonthSummary>> = {};
  for (const [key, summary] of changes) {
    const { space, month = '' } = shardFromKey(key);
    // Loading a month gives the summary that was already there.
    const earlier = bySpace[space]?.[month];
    if (earlier && JSON.stringify(earlier) === JSON.stringify(summary)) continue;
    const months = (changed[space] ??= { ...bySpace[space] });
    if (summary) months[month] = summary;
    else delete months[month];
  }
  return unlessSame(bySpace, { ...bySpace, ...changed });
}
