import { z } from 'zod';
import type { Place } from '@/domain/records/collections';
import { placeKey, shardFromKey, type Coverage } from '@/src/store/recordStore';
import type { Shelf } from './shelf';

const KEY = 'all';

const cursorSchema = z.object({
  /** Every change stamped before this server time is in the mirror. */
  since: z.number(),
  coverage: z.enum(['none', 'recent', 'all']),
  epoch: z.number(),
});
export type Cursor = z.infer<typeof cursorSchema>;
const cursorsSchema = z.record(z.string(), cursorSchema).catch({});

/** How far the mirror has read each place. */
export class Cursors {
  private byPlace: Readonly<Record<string, Cursor>> = {};
  private saved = this.byPlace;

  constructor(private readonly shelf: Shelf) {}

  async open() {
    const [stored] = await this.shelf.read([KEY]);
    this.byPlace = this.saved = cursorsSchema.parse(stored);
  }

  get(place: Place): Cursor | undefined {
    return this.byPlace[placeKey(place)];
  }

  set(place: Place, cursor: Cursor | undefined) {
    const next = { ...this.byPlace };
    if (cursor) next[placeKey(place)] = cursor;
    else delete next[placeKey(place)];
    this.byPlace = next;
  }

  places(): Place[] {
    return Object.keys(this.byPlace).map(shardFromKey);
  }

  coverage(): Record<string, Coverage> {
    return Object.fromEntries(
      Object.entries(this.byPlace).map(([key, { coverage }]) => [key, coverage]),
    );
  }

  async save() {
    const cursors = this.byPlace;
    if (cursors !== this.saved) await this.shelf.write([[KEY, cursors]]);
    this.saved = cursors;
  }
}
