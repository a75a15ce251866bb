import { entryFields } from '@/dev/seed/entryFields';
import { addCouple, addPerson } from '@/dev/seed/people';
import { grantPlus } from '@/dev/seed/plus';
import { addEntries, changeRecord } from '@/dev/seed/records';
import { addTrip } from '@/dev/seed/trips';
import { ONLY } from '@/domain/records/envelope';
import { ROOT } from '@/domain/records/space';
import { MINUTE } from '@/domain/values/duration';
import { records } from '@/functions/src/platform/records';
import type { Remote } from '@/src/api/remote';
import { placeKey } from '@/src/store/recordStore';
import { adjusting, changing, creating, deleting, saving } from '@/src/sync/changes';
import { times } from '../functions/support';
import { addDevice, allSent, eventually } from './device';

const OLD = '2020-03-10';
const holds = (sync, space, count: number) =>
  eventually(async () => expect(await sync.read(space, 'entries')).toHaveLength(count));

/** Notes what is listened to and what arrives, with the server's clock past the overlap. */
function watched(remote: Remote) {
  const log = { listeningTo: [] as string[], unanswered: new Set(), arrived: [] };
  const watching: Remote = {
    ...remote,
    serverTime: async () => Date.now() + 2 * MINUTE,
    async fetchDatedFrom(place, first) {
      const fetched = await remote.fetchDatedFrom(place, first);
      log.arrived.push(...fetched);
      return fetched;
    },
    listen(place, from, listener) {
      log.listeningTo.push(place.space);
      log.unanswered.add(placeKey(place));
      return remote.listen(place, from, {
        ...listener,
        onChanges(changes) {
          if (changes.current) log.unanswered.delete(placeKey(place));
          log.arrived.push(...changes.records);
          listener.onChanges(changes);
        },
      });
    },
  };
  return { log, remote: watching };
}

/** Opens a device until every cursor has passed all that is stored, and closes it. */
async function catchUp(device, space, ...morePlaces: string[]) {
  const startedAt = Date.now();
  const { log, remote } = watched(device.remote);
  const sync = await device.open({ remote });
  await eventually(() => {
    const cursors = JSON.parse(device.storage.values.get(device.storage.keysWith('|cursors|')[0]));
    for (const place of [`${space}:entries`, ...morePlaces])
      expect(cursors).toHaveProperty([place]);
    expect(Object.values<any>(cursors).filter(({ since }) => since < startedAt)).toEqual([]);
  });
  await sync.close();
  return log;
}

it('pages a long history to a new phone with this month first, then rereads none of it', async () => {
  const { maya, household } = await addCouple();
  // Rows of an import set off no trigger's work, and share a server time by the batch.
  await addEntries(
    maya,
    household,
    times(620, () => ({ cost: '1', date: OLD, importId: 'old' })),
  );
  await addEntries(maya, household, [{ cost: '2', payee: 'Today' }]);
  const device = await addDevice(maya);
  const { arrived } = await catchUp(device, household.space);
  expect(arrived.find((record) => 'payee' in record).payee).toBe('Today');

  const { log, remote } = watched(device.remote);
  const sync = await device.open({ remote });
  await eventually(() => expect([...log.unanswered]).toEqual([]));
  expect(log.arrived.filter((record) => 'payee' in record)).toEqual([]);
  expect(log.listeningTo.length + log.arrived.length).toBeLessThanOrEqual(60);

  const { shards, summaries } = sync.store.getState();
  expect(shards).not.toHaveProperty([`${household.space}:entries:2020-03`]);
  expect(summaries[household.space]['2020-03'].shared.paid.a).toBe(62_000);
  await holds(sync, household.space, 621);
});

it('takes a re-dated entry out of a month that is not loaded', async () => {
  const maya = await addPerson('Maya');
  const [{ id }] = await addEntries(maya, maya.personal, [{ cost: '5', date: OLD }]);
  const device = await addDevice(maya);
  await catchUp(device, maya.space);
  await changeRecord(maya.space, 'entries', id, { date: '2021-07-01' });

  const sync = await device.open({
    remote: {
      ...device.remote,
      listen: (place, _, listener) => device.remote.listen(place, { time: 0 }, listener),
    },
  });
  await eventually(() =>
    expect(sync.store.getState().summaries[maya.space]['2020-03'].ledgers).toEqual({}),
  );
  expect(await sync.read(maya.space, 'entries')).toMatchObject([{ id, date: '2021-07-01' }]);
});

it('keeps a past household without listening to it', async () => {
  const { maya, household } = await addCouple();
  await addEntries(maya, household, [{ cost: '5' }]);
  await changeRecord(ROOT, 'households', household.id, { status: 'ended' });
  const device = await addDevice(maya);
  await catchUp(device, household.space);

  const { log, remote } = watched(device.remote);
  await holds(await device.open({ remote }), household.space, 1);
  expect(new Set(log.listeningTo)).toEqual(new Set([maya.space, ROOT]));
});

it('reopens for 54 reads however many trips there are, and freshens the one that is shown', async () => {
  const { maya, household } = await addCouple();
  await grantPlus(maya);
  const [busy, quiet, settled] = [await addTrip(maya), await addTrip(maya), await addTrip(maya)];
  const spend = (trip) => trip.spend([{ amount: '5', payer: 'Maya' }]);
  for (const trip of [settled, quiet, busy]) await spend(trip);
  await changeRecord(ROOT, 'trips', settled.id, { status: 'settled' });
  const device = await addDevice(maya);
  await catchUp(device, household.space, `${settled.space}:repayments`);

  const { log, remote } = watched(device.remote);
  const sync = await device.open({ remote });
  const shows = ({ space }, count: number) =>
    eventually(async () => expect(await sync.read(space, 'tripExpenses')).toHaveLength(count));
  for (const trip of [settled, quiet, busy]) await shows(trip, 1);
  await eventually(() => expect([...log.unanswered]).toEqual([]));
  const lookUps = log.listeningTo.filter((space) => /^(households|trips)/.test(space));
  expect(new Set(lookUps)).toEqual(new Set([household.space, busy.space]));
  expect(log.listeningTo.length + lookUps.length + log.arrived.length).toBe(54);

  await spend(quiet);
  // The watched server's clock has put every cursor a minute ahead.
  remote.listen = (place, _, listener) => device.remote.listen(place, { time: 0 }, listener);
  sync.keepFresh(quiet.space);
  await shows(quiet, 2);
});

it('drops what was removed for good once the epoch rises', async () => {
  const { maya, theo, household } = await addCouple();
  const [gone] = await addEntries(theo, household, [{ cost: '5', payee: 'Erased' }, { cost: '6' }]);
  const device = await addDevice(maya);
  const sync = await device.open();
  await holds(sync, household.space, 2);

  await records(household.space, 'entries').ref.doc(gone.id).delete();
  await changeRecord(ROOT, 'households', household.id, { epoch: 1 });
  await holds(sync, household.space, 1);
  await sync.close();
  expect(
    device.storage
      .keysWith(':entries:')
      .map((key) => device.storage.values.get(key))
      .join(),
  ).not.toContain('Erased');
});

it('steps over one refused edit in a batch, which then counts in no sum', async () => {
  const maya = await addPerson('Maya');
  const sync = await (await addDevice(maya)).open();
  const ledgerOf = (index: number) =>
    index === 3 ? { ...maya.personal, id: 'gone' } : maya.personal;
  await sync.commit(
    times(9, (index) =>
      creating(
        maya.space,
        'entries',
        `row${index}`,
        entryFields(maya, ledgerOf(index), { cost: '1' }),
      ),
    ),
  );
  await allSent(sync);

  expect(sync.store.getState().refused).toMatchObject([
    { edit: { recordId: 'row3' }, reason: 'notAllowed' },
  ]);
  expect(await records(maya.space, 'entries').list()).toHaveLength(8);
  await holds(sync, maya.space, 8);
});

it('offers a refused entry back once, as its author last left it', async () => {
  const { maya, household } = await addCouple();
  const sync = await (await addDevice(maya)).open({ connected: false });
  const costing = (cost: string) => entryFields(maya, household, { cost });
  await sync.commit(saving(household.space, 'entries', 'shop', costing('10')));
  await sync.commit(saving(household.space, 'entries', 'shop', costing('12')));
  await sync.commit(adjusting(household.space, 'entries', 'shop', costing('13')));
  await sync.commit(saving(household.space, 'entries', 'mistake', costing('5')));
  await sync.commit(deleting(household.space, 'entries', 'mistake'));
  await changeRecord(ROOT, 'households', household.id, { status: 'ended' });
  await sync.setConnected(true);
  await allSent(sync);

  expect(sync.store.getState().refused).toMatchObject([
    { edit: { recordId: 'shop', fields: { amount: -1200 } } },
    { edit: { recordId: 'mistake', deleted: true } },
  ]);
});

it('keeps each setting as it was last changed, on whichever device', async () => {
  const maya = await addPerson('Maya');
  const phone = await (await addDevice(maya)).open();
  const tablet = await (await addDevice(maya)).open({ now: () => Date.now() - MINUTE });
  const shows = (sync, settings) =>
    eventually(async () =>
      expect(await sync.read(maya.space, 'profile')).toMatchObject([settings]),
    );
  const set = (sync, changes) =>
    sync.commit(changing(maya.space, 'profile', sync.find(maya.space, 'profile', ONLY), changes));
  for (const sync of [phone, tablet]) await shows(sync, { displayName: 'Maya' });

  await tablet.setConnected(false);
  await set(tablet, { displayName: 'Earlier' });
  await set(tablet, { maskWidget: true });
  await set(phone, { displayName: 'Later', biometric: true });
  await allSent(phone);
  await tablet.setConnected(true);

  for (const sync of [phone, tablet])
    await shows(sync, { displayName: 'Later', biometric: true, maskWidget: true });
});

it('gives up on a refused import without trying every row', async () => {
  const maya = await addPerson('Maya');
  const device = await addDevice(maya);
  const send = jest.fn(device.remote.send);
  const sync = await device.open({ remote: { ...device.remote, send } });
  const fields = entryFields(maya, maya.personal, { cost: '1', importId: 'expired' });
  await sync.commit(times(300, (index) => creating(maya.space, 'entries', `row${index}`, fields)));
  await allSent(sync);

  expect(sync.store.getState().refused).toHaveLength(300);
  expect(send.mock.calls.length).toBeLessThan(20);
});

it('sends a typed entry ahead of rows that are being imported', async () => {
  const maya = await addPerson('Maya');
  const sync = await (await addDevice(maya)).open({ connected: false });
  const fields = entryFields(maya, maya.personal, { cost: '1' });
  await sync.commit(times(3, (index) => creating(maya.space, 'entries', `row${index}`, fields)));
  await sync.commit(saving(maya.space, 'entries', 'typed', fields));
  await sync.setConnected(true);
  await allSent(sync);

  const arrived = await records(maya.space, 'entries').list((all) => all.orderBy('syncedAt'));
  expect(arrived.map(({ id }) => id)).toEqual(['typed', 'row0', 'row1', 'row2']);
});

it('refuses nothing when two devices write one entry at the same moment', async () => {
  const maya = await addPerson('Maya');
  const [entry] = await addEntries(maya, maya.personal, [{ cost: '5' }]);
  const syncs = [await (await addDevice(maya)).open(), await (await addDevice(maya)).open()];
  for (const sync of syncs) await holds(sync, maya.space, 1);

  for (let round = 0; round < 5; round++) {
    await Promise.all(
      syncs.map((sync, index) =>
        sync.commit(
          saving(maya.space, 'entries', entry.id, { ...entry, note: `${round}.${index}` }),
        ),
      ),
    );
  }
  await Promise.all(syncs.map(allSent));
  const { note } = await records(maya.space, 'entries').get(entry.id);
  expect(note).toMatch(/^4/);
  for (const sync of syncs) {
    expect(sync.store.getState().refused).toEqual([]);
    await eventually(() => expect(sync.find(maya.space, 'entries', entry.id).note).toBe(note));
  }
});
