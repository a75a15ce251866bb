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

const isPage = (value: unknown): value is Queued[] =>
  Array.isArray(value) &&
  value.every((item: Partial<Queued> | null) => item?.edit && item.envelope);

const shardKeysOf = ({ edit, envelope }: Queued) => shardsOf(edit, envelope).map(shardKey);

/** The edits that the server has not accepted yet, in order, kept across restarts. */
export class Outbox {
  /** Only what has reached storage, and so may be sent. */
  private readonly pages = new Map<string, Queued[]>();
  private readonly drafts = new Map<string, Map<Queued, Envelope>>();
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

  /** Oldest first. A refused edit has no draft, so it never counts in a sum. */
  draftsIn(key: string): Envelope[] {
    return [...(this.drafts.get(key)?.values() ?? [])];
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
    return this.eachShardOf(items, (drafts, item) =>
      drafts.set(item, { ...item.edit.fields, ...item.envelope }),
    );
  }

  private hide(items: Queued[]): string[] {
    return this.eachShardOf(items, (drafts, item) => drafts.delete(item));
  }

  private eachShardOf(
    items: Queued[],
    visit: (drafts: Map<Queued, Envelope>, item: Queued) => void,
  ) {
    const keys = new Set<string>();
    for (const item of items) {
      for (const key of shardKeysOf(item)) {
        const drafts = this.drafts.get(key) ?? new Map<Queued, Envelope>();
        visit(drafts, item);
        if (drafts.size > 0) this.drafts.set(key, drafts);
        else this.drafts.delete(key);
        keys.add(key);
      }
    }
    return [...keys];
  }
}
