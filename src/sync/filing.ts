import { collectionNamed, type Place } from '@/domain/records/collections';
import { isLive, type Envelope } from '@/domain/records/envelope';
import type { Shard } from '@/src/store/recordStore';

/** Every shard that a record is in or has been in. */
export const shardsOf = ({ space, collection }: Place, { months }: Envelope): Shard[] =>
  collectionNamed(collection).monthly
    ? months.map((month) => ({ space, collection, month }))
    : [{ space, collection }];

export const isHomeOf = (shard: Shard, record: Envelope): boolean =>
  shard.month === undefined || shard.month === record.months.at(-1);

export const isShownIn = (shard: Shard, record: Envelope): boolean =>
  isLive(record) && isHomeOf(shard, record);

/** What a re-dated record leaves in its old month, so that an older copy cannot settle there. */
export function traceOf(record: Envelope): Envelope {
  const { id, ownerId, revision, editIds, createdAt, editedAt, deletedAt, months, syncedAt } =
    record;
  return { id, ownerId, revision, editIds, createdAt, editedAt, deletedAt, months, syncedAt };
}
