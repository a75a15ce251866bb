import { z } from 'zod';
import { instantSchema, monthSchema } from '../values/day';
import { idSchema } from '../values/text';

export const REMEMBERED_EDITS = 10;
export const REMEMBERED_MONTHS = 120;

/** What every synced document carries beside its own fields. */
export const envelopeSchema = z.strictObject({
  ownerId: idSchema,
  revision: z.int().min(1),
  /** The latest edits, oldest first. The last one names this version. */
  editIds: z.array(idSchema).min(1).max(REMEMBERED_EDITS),
  createdAt: instantSchema,
  /** By the editing device's clock, which may be wrong. */
  editedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
  /** Every month the record was dated in, its current one last: the shards it has to leave. */
  months: z.array(monthSchema).max(REMEMBERED_MONTHS),
});

export type Envelope = z.infer<typeof envelopeSchema> & {
  id: string;
  /** Server time of the last write in milliseconds; 0 until this device has read it back. */
  syncedAt: number;
};

export type Stored<Fields> = Fields & Envelope;

/** The id of the only record in a collection that holds one. */
export const ONLY = 'only';

export const isLive = (record: Envelope): boolean => record.deletedAt === null;

export const versionOf = (record: Envelope | undefined): string | null =>
  record?.editIds.at(-1) ?? null;

const ENVELOPE_KEYS = new Set([...Object.keys(envelopeSchema.shape), 'id', 'syncedAt']);

/** A record's own fields, without its envelope. */
export const fieldsOf = <Record extends object>(record: Record) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => !ENVELOPE_KEYS.has(key))) as Omit<
    Record,
    keyof Envelope
  >;

interface Snapshot {
  id: string;
  data(): object | undefined;
}

/** Reads a snapshot from either Firestore SDK. Rules and functions have checked its fields. */
export function fromSnapshot<Record extends Envelope>(snapshot: Snapshot): Record | undefined {
  const data = snapshot.data() as { syncedAt: { toMillis(): number } } | undefined;
  return data && ({ ...data, id: snapshot.id, syncedAt: data.syncedAt.toMillis() } as Record);
}

export const fromSnapshots = <Record extends Envelope>(snapshots: Snapshot[]): Record[] =>
  snapshots.flatMap((snapshot) => fromSnapshot<Record>(snapshot) ?? []);

/** The document to write, stamped with the SDK's own marker for the server's time. */
export function toDocument<Stamp>({ id: _id, ...document }: Envelope, serverTime: Stamp) {
  return { ...document, syncedAt: serverTime };
}
