export interface KeyValueStorage {
  keys(): Promise<readonly string[]>;
  getMany(keys: string[]): Promise<(string | null)[]>;
  setMany(pairs: [key: string, value: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
