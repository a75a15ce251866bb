import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '@/src/services/storage';

// AsyncStorage uses localStorage in a browser, which stops at 5 MB.
const store = createStore('twopurse', 'values');

export const storage: KeyValueStorage = {
  keys: () => keys<string>(store),
  getMany: async (wanted) =>
    (await getMany<string | undefined>(wanted, store)).map((value) => value ?? null),
  setMany: (pairs) => setMany(pairs, store),
  removeMany: (doomed) => delMany(doomed, store),
};
