import { Refusal } from '@/domain/server/refusal';
import type { KeyValueStorage } from '@/src/services/storage';

/** Part of every key. Raising it needs a migration of the outbox: see docs/data.md. */
const FORMAT_VERSION = 1;

type Section = 'outbox' | 'records' | 'summaries' | 'cursors' | 'local';

const accountPrefix = (userId: string) => `v${FORMAT_VERSION}|${userId}|`;

function parse(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** One section of one account's storage, holding JSON. */
export class Shelf {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    section: Section,
  ) {
    this.prefix = `${accountPrefix(userId)}${section}|`;
  }

  /** Picks this shelf's keys out of all the storage's, which are listed once at start. */
  keysAmong(allKeys: readonly string[]): string[] {
    return allKeys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /** A value that is missing or damaged reads as undefined. */
  async read(keys: string[]): Promise<unknown[]> {
    if (keys.length === 0) return [];
    return (await this.storage.getMany(keys.map((key) => this.prefix + key))).map(parse);
  }

  async write(pairs: [key: string, value: unknown][]) {
    if (pairs.length === 0) return;
    await this.storage
      .setMany(pairs.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]))
      .catch(() => Promise.reject(new Refusal('storageFull')));
  }

  async remove(keys: string[]) {
    if (keys.length > 0) await this.storage.removeMany(keys.map((key) => this.prefix + key));
  }
}

/** Removes an account from the device, or all of it but the edits that it has yet to send. */
export async function forgetAccount(
  storage: KeyValueStorage,
  userId: string,
  { keepOutbox = false } = {},
) {
  const prefix = accountPrefix(userId);
  const isDoomed = (key: string) =>
    key.startsWith(prefix) && !(keepOutbox && key.startsWith(`${prefix}outbox|`));
  const keys = (await storage.keys()).filter(isDoomed);
  if (keys.length > 0) await storage.removeMany(keys);
}
