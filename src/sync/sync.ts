import { ledgerValuing } from '@/domain/ledger/revalue';
import { collectionNamed, type CollectionName, type RecordOf } from '@/domain/records/collections';
import type { Edit } from '@/domain/records/edit';
import type { Envelope } from '@/domain/records/envelope';
import type { Space } from '@/domain/records/space';
import { Refusal } from '@/domain/server/refusal';
import { addMonths, dayAt, monthOf, type Month } from '@/domain/values/day';
import type { Remote } from '@/src/api/remote';
import type { KeyValueStorage } from '@/src/services/storage';
import {
  createRecordStore,
  placeKey,
  shardFromKey,
  shardKey,
  type RecordState,
} from '@/src/store/recordStore';
import { toQueued, type Change } from './changes';
import { Cursors } from './cursors';
import { shardsOf } from './filing';
import { Followers } from './followers';
import { LocalValues } from './localValues';
import { Mirror } from './mirror';
import { Outbox, type Queued } from './outbox';
import { Sender } from './sender';
import { createServerClock } from './serverClock';
import { hasSummary, ShardFiles } from './shardFiles';
import { Shelf } from './shelf';
import { View, type Finder } from './view';

interface SyncOptions {
  userId: string;
  storage: KeyValueStorage;
  remote: Remote;
  now(): number;
}

/** One account's records on one device: the mirror, the outbox and the store they publish to. */
export class Sync {
  readonly store = createRecordStore();
  readonly userId: string;
  readonly local: LocalValues;
  private readonly files: ShardFiles;
  private readonly mirror: Mirror;
  private readonly outbox: Outbox;
  private readonly view: View;
  private readonly sender: Sender;
  private readonly followers: Followers;
  private readonly firstRecentMonth: Month;
  private connected = true;
  private closed = false;
  private storageFull = false;

  private constructor(private readonly options: SyncOptions) {
    const { userId, storage, remote, now } = options;
    this.userId = userId;
    this.local = new LocalValues(new Shelf(storage, userId, 'local'), this.store);
    // A budget month that starts on payday reaches into the calendar month before.
    this.firstRecentMonth = addMonths(monthOf(dayAt(now())), -1);
    this.files = new ShardFiles(
      new Shelf(storage, userId, 'records'),
      new Shelf(storage, userId, 'summaries'),
    );
    this.mirror = new Mirror(this.files, new Cursors(new Shelf(storage, userId, 'cursors')), {
      onShardsChanged: (keys) => {
        this.view.publishShards(keys);
        this.followers.update();
      },
      onCursorsChanged: () => {
        this.view.publishCoverage();
        this.followers.update();
      },
      onSaved: (succeeded) => {
        this.storageFull = !succeeded;
        this.publishHealth();
      },
    });
    this.outbox = new Outbox(new Shelf(storage, userId, 'outbox'), (keys) => {
      if (keys.length > 0) this.view.publishShards(keys);
      this.view.publishQueue();
      this.publishHealth();
    });
    this.view = new View(this.store, this.mirror, this.outbox);
    this.sender = new Sender(remote, this.outbox, this.mirror);
    this.followers = new Followers(
      {
        remote,
        mirror: this.mirror,
        markMoment: createServerClock(remote),
        firstRecentDay: `${this.firstRecentMonth}-01`,
        onHealthChanged: () => this.publishHealth(),
      },
      userId,
    );
  }

  /** Reads the device only. Nothing touches the network until `setConnected`. */
  static async open(options: SyncOptions): Promise<Sync> {
    const sync = new Sync(options);
    await sync.readDevice();
    return sync;
  }

  async setConnected(connected: boolean) {
    this.connected = connected;
    const { remote } = this.options;
    const switching = Promise.all([
      this.followers.dropped && remote.setNetwork(false),
      remote.setNetwork(connected),
    ]);
    if (connected) {
      this.followers.start();
      this.sender.wake();
    } else {
      this.followers.stop();
    }
    this.publishHealth();
    await switching;
  }

  /** Work that outlasts this stores nothing, or it would outlast a sign-out too. */
  async close() {
    this.closed = true;
    this.local.close();
    this.followers.stop();
    this.sender.stop();
    await Promise.all([this.mirror.close(), this.outbox.idle()]);
  }

  /**
   * Shows changes at once and resolves when they are safe on the device. They are all kept, or it
   * rejects with a Refusal and none is. To change a monthly record, its month must be loaded.
   */
  async commit(changes: Change | readonly Change[]) {
    const now = this.options.now();
    const places = new Map<string, { find: Finder; made: Map<string, Envelope> }>();
    const items = [changes].flat().flatMap((change) => {
      const [key, id] = [placeKey(change), change.recordId];
      const place = places.get(key) ?? {
        find: this.view.finderIn(change),
        made: new Map<string, Envelope>(),
      };
      places.set(key, place);
      const current = place.made.get(id) ?? place.find(id);
      const item = toQueued(this.withLedgerCurrency(change), current, this.userId, now);
      if (item) place.made.set(id, { ...item.edit.fields, ...item.envelope });
      return item ?? [];
    });
    if (items.length > 0) await this.enqueue(items);
  }

  /** The live records of a collection, loading the months asked for, or else all of them. */
  async read<Name extends CollectionName>(
    space: Space,
    collection: Name,
    months?: readonly Month[],
  ) {
    const place = { space, collection };
    const wanted = collectionNamed(collection).monthly
      ? (months ?? this.store.getState().months[placeKey(place)] ?? [])
      : [undefined];
    const keys = wanted.map((month) => shardKey({ ...place, month }));
    await this.mirror.load(keys);
    const { shards } = this.store.getState();
    return keys.flatMap((key) => shards[key] ?? []) as RecordOf<Name>[];
  }

  /** One record among those loaded, deleted or not. Only a shared entry's tombstone has fields. */
  find<Name extends CollectionName>(space: Space, collection: Name, id: string) {
    return this.view.finderIn({ space, collection })(id) as RecordOf<Name> | undefined;
  }

  /** For a screen that shows a trip. Call the result when it goes. */
  keepFresh(space: Space) {
    return this.followers.keepFresh(space);
  }

  /** Resolves when the store passes a test, and rejects if the connection goes first. */
  until(isDone: (state: RecordState) => boolean): Promise<void> {
    return new Promise((resolve, reject) => {
      const check = (state: RecordState) => {
        if (isDone(state)) resolve();
        else if (state.offline) reject(new Refusal('offline'));
        else return;
        unsubscribe();
      };
      const unsubscribe = this.store.subscribe(check);
      check(this.store.getState());
    });
  }

  /** For a server action that must see every edit made before it. */
  allSent(): Promise<void> {
    return this.until(({ unsent }) => unsent === 0);
  }

  async retry(editIds: readonly string[]) {
    const refused = this.refusedAmong(editIds);
    await this.enqueue(refused.map(({ edit, envelope }) => ({ edit, envelope })));
    await this.outbox.remove(refused);
  }

  discard(editIds: readonly string[]) {
    return this.outbox.remove(this.refusedAmong(editIds));
  }

  /** Takes edits back, waiting or refused. One that is already on its way may still arrive. */
  async withdraw(isUnwanted: (edit: Edit) => boolean) {
    const unwanted = this.outbox.all().filter(({ edit }) => isUnwanted(edit));
    if (unwanted.length > 0) await this.outbox.remove(unwanted);
  }

  discardDamaged() {
    return this.outbox.forgetDamaged();
  }

  private refusedAmong(editIds: readonly string[]) {
    const wanted = new Set(editIds);
    return this.outbox.refused().filter(({ edit }) => wanted.has(edit.id));
  }

  private async enqueue(items: Queued[]) {
    if (this.closed) throw new Refusal('signedOut');
    const keys = items.flatMap(({ edit, envelope }) => shardsOf(edit, envelope).map(shardKey));
    await Promise.all([this.outbox.add(items), this.mirror.load(keys)]);
    if (this.connected) this.sender.wake();
  }

  private withLedgerCurrency(change: Change): Change {
    const ledgerId = ledgerValuing(change);
    const ledgers = this.mirror.table(shardKey({ space: change.space, collection: 'ledgers' }));
    const ledger = ledgerId && (ledgers?.get(ledgerId) as RecordOf<'ledgers'> | undefined);
    return ledger ? { ...change, ledgerCurrency: ledger.currency } : change;
  }

  private async readDevice() {
    const allKeys = await this.options.storage.keys();
    this.files.open(allKeys);
    await Promise.all([
      this.mirror.cursors.open(),
      this.outbox.open(allKeys),
      this.local.open(allKeys),
    ]);
    // Without its cursor, nothing says whether a shard is whole or still ours to hold.
    await this.files.remove(
      this.files.keys().filter((key) => !this.mirror.cursors.get(shardFromKey(key))),
    );

    const summaries = await this.files.readSummaries();
    const isNeededNow = (key: string) => {
      const { month } = shardFromKey(key);
      return !month || (hasSummary(key) && (month >= this.firstRecentMonth || !summaries.has(key)));
    };
    this.view.publishShards([], summaries);
    await this.mirror.load([...this.files.keys().filter(isNeededNow), ...this.outbox.draftKeys()]);
    this.view.publishCoverage();
    this.view.publishQueue();
    this.publishHealth();
  }

  private publishHealth() {
    const before = this.store.getState();
    const offline = !this.connected || this.followers.dropped;
    const storageFault = this.storageFull ? 'full' : this.outbox.damaged ? 'damaged' : null;
    if (offline === before.offline && storageFault === before.storageFault) return;
    this.store.setState({ offline, storageFault });
    if (before.offline && !offline) this.sender.wake();
  }
}
