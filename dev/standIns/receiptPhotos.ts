import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import type { ReceiptPhotos } from '@/src/services/receiptPhotos';

const store = createStore('twopurse-receipts', 'photos');

export const receiptPhotos: ReceiptPhotos = {
  keep: async (name, temporaryUri) => set(name, await (await fetch(temporaryUri)).blob(), store),
  async uriOf(name) {
    const photo = await get<Blob>(name, store);
    return photo ? URL.createObjectURL(photo) : null;
  },
  names: () => keys<string>(store),
  remove: (name) => del(name, store),
  clear: () => clear(store),
};
