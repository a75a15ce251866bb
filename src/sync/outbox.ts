import { isAdjustment, type Edit } from '@/domain/records/edit';
import type { Envelope } from '@/domain/records/envelope';
import type { RefusalReason } from '@/domain/server/refusal';
import { chunk } from '@/domain/values/lists';
import { shardKey } from '@/src/store/recordStore';
import { shardsOf } from './filing';
import type { Shelf } from './shelf';
import { createQueue } from './timing';

const PAGE_SIZE = 200;
const KEY_DIGITS = 12;

export interface Queued {
  edit: Edit;
  /** With the edit's fields, the record that screens show until the server answers. */
  envelope: Envelope;
  refusal?: RefusalReason;
}

/** A record's unsent edits, oldest first, each with what screens show for it. */
type Drafts = { item: Queued; record: Envelope }[];

const isPage = (value: unknown): value is Queued[] =>
  Array.isArray(value) &&
  value.every((item: Partial<Queued> | null) => item?.edit && item.envelope);

const shardKeysOf = ({ edit, envelope }: Queued) => shardsOf(edit, envelope).map(shardKey);

/** The edits that the server has not accepted yet, in order, kept across restarts. */
export class Outbox {
  /** Only what has reached storage, and so may be sent. */
  private readonly pages = new Map<string, Queued[]>();
  /** By shard key, then by record id. */
  private readonly drafts = new Map<string, Map<string, Drafts>>();
  private readonly inTurn = createQueue();
  private lastPage = 0;
  private damagedPages: string[] = [];

  constructor(
    private readonly shelf: Shelf,
    private readonly onChanged: (shardKeys: string[]) => void,
  ) {}

  async open(allKeys: readonly string[]) {
    const keys = this.shelf.keysAmong(allKeys).sort();
    const stored = await this.shelf.read(keys);
    this.lastPage = Number(keys.at(-1) ?? 0);
    keys.forEach((key, index) => {
      const page = stored[index];
      if (isPage(page)) this.pages.set(key, page);
      else this.damagedPages.push(key);
    });
    this.show(this.waiting());
  }

  get damaged(): boolean {
    return this.damagedPages.length > 0;
  }

  all(): Queued[] {
    return [...this.pages.values()].flat();
  }

  waiting(): Queued[] {
    return this.all().filter(({ refusal }) => !refusal);
  }

  refused(): Queued[] {
    return this.all().filter(({ refusal }) => refusal);
  }

  draftKeys(): string[] {
    return [...this.drafts.keys()];
  }

  /** The latest of each record. A refused edit has no draft, so it never counts in a sum. */
  draftsIn(key: string): Envelope[] {
    return [...(this.drafts.get(key)?.values() ?? [])].flatMap((each) => each.at(-1)?.record ?? []);
  }

  draftOf(key: string, id: string): Envelope | undefined {
    return this.drafts.get(key)?.get(id)?.at(-1)?.record;
  }

  /** Shows the edits at once, and takes them all back if they cannot be stored. */
  async add(items: Queued[]) {
    const pages = chunk(items, PAGE_SIZE).map((page): [string, Queued[]] => [
      String(++this.lastPage).padStart(KEY_DIGITS, '0'),
      page,
    ]);
    const storing = this.inTurn(async () => {
      try {
        await this.shelf.write(pages);
      } catch (error) {
        this.onChanged(this.hide(items));
        await this.shelf.remove(pages.map(([key]) => key));
        throw error;
      }
      for (const [key, page] of pages) this.pages.set(key, page);
      this.onChanged([]);
    });
    this.onChanged(this.show(items));
    await storing;
  }

  remove(items: Queued[]) {
    return this.replace(items, () => []);
  }

  /** Each takes the place of the refused edits it was made on, so that a record is offered once. */
  refuse(items: Queued[], refusal: RefusalReason) {
    const kept = items.filter(({ edit }) => !isAdjustment(edit) && !edit.previews);
    const history = new Set(
      kept.flatMap(({ edit, envelope }) => (edit.was ? [] : envelope.editIds)),
    );
    const outdated = this.refused().filter(({ edit }) => history.has(edit.id));
    return this.replace([...outdated, ...items], (item) =>
      kept.includes(item) ? [{ ...item, refusal }] : [],
    );
  }

  async forgetDamaged() {
    await this.shelf.remove(this.damagedPages.splice(0));
    this.onChanged([]);
  }

  /** Resolves once every write that was started has finished. */
  idle(): Promise<void> {
    return this.inTurn(async () => undefined);
  }

  private replace(items: Queued[], replacement: (item: Queued) => Queued[]) {
    const targets = new Set(items);
    return this.inTurn(async () => {
      const changed = [...this.pages]
        .filter(([, page]) => page.some((item) => targets.has(item)))
        .map(([key, page]): [string, Queued[]] => [
          key,
          page.flatMap((item) => (targets.has(item) ? replacement(item) : [item])),
        ]);
      const emptied = changed.filter(([, page]) => page.length === 0).map(([key]) => key);
      const kept = changed.filter(([, page]) => page.length > 0);
      // If this fails the edits are sent again after a restart, which changes nothing.
      await Promise.allSettled([this.shelf.remove(emptied), this.shelf.write(kept)]);
      for (const key of emptied) this.pages.delete(key);
      for (const [key, page] of kept) this.pages.set(key, page);
      this.onChanged(this.hide(items));
    });
  }

  private show(items: Queued[]): string[] {
    return this.changeDrafts(items, (drafts, item) => [
      ...drafts,
      { item, record: { ...item.edit.fields, ...item.envelope } },
    ]);
  }

  private hide(items: Queued[]): string[] {
    return this.changeDrafts(items, (drafts, gone) => drafts.filter(({ item }) => item !== gone));
  }

  /** Returns the keys of the shards that the items are in. */
  private changeDrafts(items: Queued[], change: (drafts: Drafts, item: Queued) => Drafts) {
    const keys = new Set<string>();
    for (const item of items) {
      const { recordId } = item.edit;
      for (const key of shardKeysOf(item)) {
        const inShard = this.drafts.get(key) ?? new Map<string, Drafts>();
        const drafts = change(inShard.get(recordId) ?? [], item);
        if (drafts.length > 0) inShard.set(recordId, drafts);
        else inShard.delete(recordId);
        if (inShard.size > 0) this.drafts.set(key, inShard);
        else this.drafts.delete(key);
        keys.add(key);
      }
    }
    return [...keys];
  }
}
