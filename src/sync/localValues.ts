import type { RecordStore } from '@/src/store/recordStore';
import type { Shelf } from './shelf';

/** Small things that an account keeps on this device only. They go at sign-out with the rest. */
export class LocalValues {
  private closed = false;

  constructor(
    private readonly shelf: Shelf,
    private readonly store: RecordStore,
  ) {}

  async open(allKeys: readonly string[]) {
    const keys = this.shelf.keysAmong(allKeys);
    const values = await this.shelf.read(keys);
    this.store.setState({
      local: Object.fromEntries(keys.map((key, index) => [key, values[index]])),
    });
  }

  /** On a full device the value still holds until the app closes. */
  async set(key: string, value: unknown) {
    this.store.setState(({ local }) => ({ local: { ...local, [key]: value } }));
    if (!this.closed) await Promise.allSettled([this.shelf.write([[key, value]])]);
  }

  close() {
    this.closed = true;
  }
}
