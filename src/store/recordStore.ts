import { createStore } from 'zustand/vanilla';
import type { Summaries } from '@/domain/ledger/summary';
import type { Place } from '@/domain/records/collections';
import type { Edit } from '@/domain/records/edit';
import type { Envelope } from '@/domain/records/envelope';
import type { RefusalReason } from '@/domain/server/refusal';
import type { Month } from '@/domain/values/day';

/** A place, or for a monthly collection, one month of it. */
export interface Shard extends Place {
  month?: Month;
}

export const placeKey = ({ space, collection }: Place): string => `${space}:${collection}`;
export const shardKey = (shard: Shard): string => `${placeKey(shard)}:${shard.month ?? ''}`;

export function shardFromKey(key: string): Shard {
  const [space, collection, month] = key.split(':');
  return { space, collection, month: month || undefined } as Shard;
}

export interface RefusedEdit {
  edit: Edit;
  reason: RefusalReason;
}

/** How much of a place has ever reached this device. */
export type Coverage = 'none' | 'recent' | 'all';

/** What screens read: the server's records with this device's unsent edits laid over them. */
export interface RecordState {
  /** Live records, by shard key. A month is absent until it is asked for. */
  shards: Readonly<Record<string, readonly Envelope[]>>;
  /** The months that hold anything, newest first, by place key. */
  months: Readonly<Record<string, readonly Month[]>>;
  /** By space. */
  summaries: Readonly<Record<string, Summaries>>;
  /** By place key. */
  coverage: Readonly<Record<string, Coverage>>;
  local: Readonly<Record<string, unknown>>;
  offline: boolean;
  unsent: number;
  refused: readonly RefusedEdit[];
  storageFault: 'full' | 'damaged' | null;
}

export const createRecordStore = () =>
  createStore<RecordState>(() => ({
    shards: {},
    months: {},
    summaries: {},
    coverage: {},
    local: {},
    offline: false,
    unsent: 0,
    refused: [],
    storageFault: null,
  }));

export type RecordStore = ReturnType<typeof createRecordStore>;
