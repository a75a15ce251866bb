import type { Envelope } from '@/domain/records/envelope';

// Keeps a stored value under 1 MB even if every record is as large as the rules allow.
const PART_SIZE = 250;

/** A record that this device wrote has no server time yet, so only its revision can be compared. */
const isOlder = (record: Envelope, held: Envelope) =>
  record.syncedAt && held.syncedAt
    ? record.syncedAt <= held.syncedAt
    : record.revision < held.revision || (record.revision === held.revision && !record.syncedAt);

/** The records of one shard. Each stays in its part, so a change rewrites one small value. */
export class Table {
  private readonly parts: Map<string, Envelope>[];
  readonly unsavedParts = new Set<number>();

  constructor(parts: Envelope[][]) {
    this.parts = parts.map((part) => new Map(part.map((record) => [record.id, record])));
  }

  get(id: string): Envelope | undefined {
    return this.parts.find((part) => part.has(id))?.get(id);
  }

  all(): Envelope[] {
    return this.parts.flatMap((part) => [...part.values()]);
  }

  part(index: number): Envelope[] {
    return [...(this.parts[index]?.values() ?? [])];
  }

  /** Returns whether it was news. */
  put(record: Envelope): boolean {
    const held = this.get(record.id);
    if (held && isOlder(record, held)) return false;

    let index = this.parts.findIndex((part) =>
      held ? part.has(record.id) : part.size < PART_SIZE,
    );
    if (index < 0) index = this.parts.push(new Map()) - 1;
    this.parts[index]?.set(record.id, record);
    this.unsavedParts.add(index);
    return true;
  }
}
