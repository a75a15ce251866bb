import type { KeyValueStorage } from '@/src/services/storage';

export class MemoryStorage implements KeyValueStorage {
  full = false;

  constructor(readonly values = new Map<string, string>()) {}

  keys = async () => [...this.values.keys()];
  getMany = async (keys: string[]) => keys.map((key) => this.values.get(key) ?? null);

  setMany = async (pairs: [string, string][]) => {
    if (this.full) throw new Error('database or disk is full');
    for (const [key, value] of pairs) this.values.set(key, value);
  };

  removeMany = async (keys: string[]) => keys.forEach((key) => this.values.delete(key));

  keysWith = (text: string) => [...this.values.keys()].filter((key) => key.includes(text));
}
