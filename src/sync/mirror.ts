import type { Place } from '@/domain/records/collections';
import type { Envelope } from '@/domain/records/envelope';
import { placeKey, shardFromKey, shardKey } from '@/src/store/recordStore';
import type { Cursor, Cursors } from './cursors';
import { isHomeOf, shardsOf, traceOf } from './filing';
import type { ShardFiles } from './shardFiles';
import type { Table } from './table';
import { createQueue } from './timing';

// Lets the frame that shows a change be drawn before the change is written.
const SAVE_DELAY = 50;

interface MirrorEvents {
  onShardsChanged(keys: string[]): void;
  onCursorsChanged(): void;
  onSaved(succeeded: boolean): void;
}

/** This device's copy of what the server holds. Changes to it and saves take turns. */
export class Mirror {
  private readonly tables = new Map<string, Table>();
  private readonly inTurn = createQueue();
  private saveTimer: ReturnType<typeof setTimeout> | undefined;
  private closed = false;

  constructor(
    private readonly files: ShardFiles,
    readonly cursors: Cursors,
    private readonly events: MirrorEvents,
  ) {}

  /** Every shard, loaded or not. */
  keys(): string[] {
    return [...new Set([...this.files.keys(), ...this.tables.keys()])];
  }

  table(key: string): Table | undefined {
    return this.tables.get(key);
  }

  async load(keys: string[]) {
    if (keys.every((key) => this.tables.has(key))) return;
    await this.inTurn(async () => this.events.onShardsChanged(await this.read(keys)));
  }

  /** Files records under their current month, and takes them out of any earlier one. */
  put(place: Place, records: Envelope[]) {
    return this.change(async () => {
      const filings = records.flatMap((record) =>
        shardsOf(place, record).map((shard) => ({
          key: shardKey(shard),
          record: isHomeOf(shard, record) ? record : traceOf(record),
        })),
      );
      const changed = new Set(await this.read(filings.map(({ key }) => key)));
      for (const { key, record } of filings) {
        if (this.tables.get(key)?.put(record)) changed.add(key);
      }
      if (changed.size > 0) this.events.onShardsChanged([...changed]);
    });
  }

  /** Waits its turn, so that a cursor never runs ahead of the records it vouches for. */
  moveCursor(place: Place, move: (cursor: Cursor) => Cursor) {
    return this.change(async () => {
      const cursor = this.cursors.get(place);
      if (cursor) this.setCursor(place, move(cursor));
    });
  }

  /** Empties a place, to load it afresh at the given epoch or, with none, to forget it. */
  reset(place: Place, epoch?: number) {
    return this.change(async () => {
      const keys = this.keys().filter((key) => placeKey(shardFromKey(key)) === placeKey(place));
      const stored = this.files.keys().filter((key) => keys.includes(key));
      if (stored.length > 0) {
        this.cursors.set(place, undefined);
        await this.cursors.save();
        await this.files.remove(stored);
      }
      const wereLoaded = keys.filter((key) => this.tables.delete(key));
      if (epoch !== undefined) await this.read(wereLoaded);
      this.setCursor(
        place,
        epoch === undefined ? undefined : { since: 0, coverage: 'none', epoch },
      );
      if (keys.length > 0) this.events.onShardsChanged(keys);
    });
  }

  /** Records go first: if they cannot be written, the stored cursor stays behind them. */
  save(): Promise<void> {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    return this.inTurn(async () => {
      const unsaved = [...this.tables].filter(([, table]) => table.unsavedParts.size > 0);
      for (const [key, table] of unsaved) await this.files.write(key, table);
      await this.cursors.save();
    }).then(
      () => this.events.onSaved(true),
      () => this.events.onSaved(false),
    );
  }

  async close() {
    this.closed = true;
    await this.save();
  }

  private change(job: () => Promise<void>) {
    return this.inTurn(async () => {
      if (this.closed) return;
      await job();
      if (!this.closed) this.saveTimer ??= setTimeout(() => void this.save(), SAVE_DELAY);
    });
  }

  private setCursor(place: Place, cursor: Cursor | undefined) {
    this.cursors.set(place, cursor);
    this.events.onCursorsChanged();
  }

  /** Returns the keys that were not loaded yet. A damaged shard costs its place the cursor. */
  private async read(keys: string[]): Promise<string[]> {
    const missing = [...new Set(keys)].filter((key) => !this.tables.has(key));
    await Promise.all(
      missing.map(async (key) => {
        const { table, damaged } = await this.files.readTable(key);
        this.tables.set(key, table);
        if (damaged) this.setCursor(shardFromKey(key), undefined);
      }),
    );
    return missing;
  }
}
