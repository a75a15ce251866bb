import type { Entry } from '@/domain/ledger/entry';
import { summarize, type MonthSummary } from '@/domain/ledger/summary';
import type { Envelope } from '@/domain/records/envelope';
import { shardFromKey } from '@/src/store/recordStore';
import { isShownIn } from './filing';
import type { Shelf } from './shelf';
import { Table } from './table';

const isObjectWith = (value: unknown, ...keys: string[]) =>
  typeof value === 'object' && value !== null && keys.every((key) => key in value);

const isPart = (value: unknown): value is Envelope[] =>
  Array.isArray(value) && value.every((record) => isObjectWith(record, 'id', 'months'));

export const hasSummary = (key: string) => shardFromKey(key).collection === 'entries';

/** Shards as they lie in storage: numbered parts, and a summary beside each month of entries. */
export class ShardFiles {
  private readonly partCounts = new Map<string, number>();

  constructor(
    private readonly records: Shelf,
    private readonly summaries: Shelf,
  ) {}

  open(allKeys: readonly string[]) {
    for (const partKey of this.records.keysAmong(allKeys)) {
      const [key = '', index] = partKey.split('#');
      this.notePart(key, Number(index));
    }
  }

  keys(): string[] {
    return [...this.partCounts.keys()];
  }

  async readTable(key: string) {
    const parts = await this.records.read(this.partKeys(key)).catch(() => [undefined]);
    return {
      table: new Table(parts.map((part) => (isPart(part) ? part : []))),
      damaged: !parts.every(isPart),
    };
  }

  /** Leaves out any that is missing or damaged. */
  async readSummaries(): Promise<Map<string, MonthSummary>> {
    const keys = this.keys().filter(hasSummary);
    const stored = await this.summaries.read(keys);
    const pairs = keys.map((key, index) => [key, stored[index] as MonthSummary] as const);
    return new Map(pairs.filter(([, summary]) => isObjectWith(summary, 'ledgers', 'shared')));
  }

  async write(key: string, table: Table) {
    const indexes = [...table.unsavedParts];
    // No summary is safer than a stale one, should the app stop between the writes.
    if (hasSummary(key)) await this.summaries.remove([key]);
    await this.records.write(indexes.map((index) => [`${key}#${index}`, table.part(index)]));
    for (const index of indexes) this.notePart(key, index);
    table.unsavedParts.clear();

    if (!hasSummary(key)) return;
    const shard = shardFromKey(key);
    const entries = table.all().filter((record) => isShownIn(shard, record)) as Entry[];
    await this.summaries.write([[key, summarize(entries)]]);
  }

  async remove(keys: string[]) {
    await this.summaries.remove(keys.filter(hasSummary));
    await this.records.remove(keys.flatMap((key) => this.partKeys(key)));
    for (const key of keys) this.partCounts.delete(key);
  }

  private partKeys(key: string): string[] {
    return Array.from({ length: this.partCounts.get(key) ?? 0 }, (_, index) => `${key}#${index}`);
  }

  private notePart(key: string, index: number) {
    this.partCounts.set(key, Math.max(this.partCounts.get(key) ?? 0, index + 1));
  }
}
