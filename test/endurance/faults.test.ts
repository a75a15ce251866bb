import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { signOut } from 'firebase/auth';
import { signInAs } from '@/dev/emulated';
import { HOST } from '@/dev/ports';
import { entryFields } from '@/dev/seed/entryFields';
import { addPerson } from '@/dev/seed/people';
import { addEntries } from '@/dev/seed/records';
import { ports } from '@/dev/stack/settings';
import { records } from '@/functions/src/platform/records';
import { createBackend } from '@/src/api/backend';
import { saving } from '@/src/sync/changes';
import { startSession } from '@/src/sync/session';
import { fakeServices } from '../fakes/services';
import { MemoryStorage } from '../fakes/storage';
import { addDevice, afterTest, allSent, connectPhone, eventually } from './device';

const log = (sync, person, payee: string) =>
  sync.commit(
    saving(
      person.space,
      'entries',
      randomUUID(),
      entryFields(person, person.personal, { cost: '5', payee }),
    ),
  );
const payeesOf = (entries) => entries.map(({ payee }) => payee).sort();
const shows = (sync, person, payees: string[]) =>
  eventually(async () =>
    expect(payeesOf(await sync.read(person.space, 'entries'))).toEqual(payees),
  );
const serverHolds = (person, payees: string[]) =>
  eventually(async () =>
    expect(payeesOf(await records(person.space, 'entries').list())).toEqual(payees),
  );
const reports = (sync, state) =>
  eventually(() => expect(sync.store.getState()).toMatchObject(state));

describe('storage', () => {
  it('refuses an edit that it has no room for, says that it is full, and recovers', async () => {
    const maya = await addPerson('Maya');
    const device = await addDevice(maya);
    const sync = await device.open({ connected: false });
    await log(sync, maya, 'Accepted');

    device.storage.full = true;
    await expect(log(sync, maya, 'No room')).rejects.toMatchObject({ reason: 'storageFull' });
    await addEntries(maya, maya.personal, [{ cost: '1', payee: 'Elsewhere' }]);
    await sync.setConnected(true);
    await shows(sync, maya, ['Accepted', 'Elsewhere']);
    await reports(sync, { storageFault: 'full', unsent: 0 });
    await sync.close();

    device.storage.full = false;
    await shows(await device.open(), maya, ['Accepted', 'Elsewhere']);
  });

  it.each(['|records|', '|summaries|', '|cursors|'])(
    'mends itself when %s is corrupt',
    async (section) => {
      const maya = await addPerson('Maya');
      await addEntries(maya, maya.personal, [{ cost: '1', payee: 'Old', date: '2020-03-10' }]);
      const device = await addDevice(maya);
      const first = await device.open();
      await shows(first, maya, ['Old']);
      await first.setConnected(false);
      await log(first, maya, 'Queued');
      await first.close();

      for (const key of device.storage.keysWith(section)) device.storage.values.set(key, '[{"id":');
      const sync = await device.open();
      await reports(sync, {
        summaries: { [maya.space]: { '2020-03': { ledgers: { personal: { count: 1 } } } } },
      });
      await shows(sync, maya, ['Old', 'Queued']);
      await serverHolds(maya, ['Old', 'Queued']);
    },
  );

  it('says so when a queued edit is corrupt, and sends the others', async () => {
    const maya = await addPerson('Maya');
    const device = await addDevice(maya);
    const first = await device.open({ connected: false });
    for (const payee of ['Damaged', 'Whole']) await log(first, maya, payee);
    await first.close();

    device.storage.values.set(device.storage.keysWith('|outbox|')[0], '\0\0\0');
    await reports(await device.open(), { storageFault: 'damaged', unsent: 0 });
    await serverHolds(maya, ['Whole']);
  });
});

it('goes offline while the server is down, and catches up by itself when it returns', async () => {
  const sockets = new Set<Socket>();
  const gateway = createServer((client) => {
    const firestore = connect(ports.firestore, HOST);
    for (const socket of [client, firestore]) sockets.add(socket.on('error', () => undefined));
    client.pipe(firestore).pipe(client);
  });
  const stopServer = () => {
    gateway.close();
    sockets.forEach((socket) => socket.destroy());
  };
  afterTest(stopServer);
  await once(gateway.listen(0, HOST), 'listening');
  const { port } = gateway.address() as AddressInfo;

  const maya = await addPerson('Maya');
  const sync = await (await addDevice(maya, { ...ports, firestore: port })).open();
  await log(sync, maya, 'Before');
  await allSent(sync);

  stopServer();
  await log(sync, maya, 'During');
  await addEntries(maya, maya.personal, [{ cost: '1', payee: 'Elsewhere' }]);
  await reports(sync, { offline: true, unsent: 1 });

  gateway.listen(port, HOST);
  await reports(sync, { offline: false, unsent: 0 });
  await shows(sync, maya, ['Before', 'During', 'Elsewhere']);
});

describe('accounts', () => {
  async function withQueuedEdit() {
    const [maya, firebase, storage] = [
      await addPerson('Maya'),
      connectPhone(),
      new MemoryStorage(),
    ];
    await addEntries(maya, maya.personal, [{ cost: '1', payee: 'Mirrored' }]);
    const session = startSession(createBackend(firebase), fakeServices({ storage }));
    afterTest(session.signOut);

    async function become(person) {
      await signInAs(firebase, person.id);
      await eventually(() =>
        expect(session.store.getState().signedIn.account.userId).toBe(person.id),
      );
      const { sync } = session.store.getState().signedIn;
      await sync.setConnected(true);
      return sync;
    }
    const sync = await become(maya);
    await shows(sync, maya, ['Mirrored']);
    await sync.setConnected(false);
    await log(sync, maya, 'Queued');
    return { maya, firebase, storage, session, become };
  }

  it('keeps queued edits through a sign-in that runs out', async () => {
    const { maya, firebase, session, become } = await withQueuedEdit();
    // What Firebase does by itself when its refresh token is refused.
    await signOut(firebase.auth);
    await reports(session, { signedIn: null, lapsed: { email: maya.email } });
    await become(maya);
    await serverHolds(maya, ['Mirrored', 'Queued']);
  });

  it('shows the next account nothing of the last, whose edits wait for its return', async () => {
    const { maya, storage, become } = await withQueuedEdit();
    const sam = await addPerson('Sam');
    const sync = await become(sam);
    await log(sync, sam, 'Sam’s');
    await serverHolds(sam, ['Sam’s']);
    expect(JSON.stringify(sync.store.getState())).not.toMatch(/Mirrored|Queued/);
    expect([...storage.values.values()].join()).not.toContain('Mirrored');

    await become(maya);
    await serverHolds(maya, ['Mirrored', 'Queued']);
  });

  it('leaves nothing on the device after signing out, though work was under way', async () => {
    const { maya, storage, session } = await withQueuedEdit();
    const { sync } = session.store.getState().signedIn;
    await session.signOut();
    await Promise.allSettled([log(sync, maya, 'Rent'), sync.local.set('rates', [])]);
    expect([...storage.values]).toEqual([]);
  });
});
