import { readFileSync } from 'node:fs';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import '@/dev/seed/server';
import { withoutTriggers } from '@/dev/stack/emulators';
import { monthBalance } from '@/domain/household/balance';
import { collectionNamed } from '@/domain/records/collections';
import { fieldsOf } from '@/domain/records/envelope';
import { householdSpace, userSpace } from '@/domain/records/space';
import { shardFromKey } from '@/src/store/recordStore';
import type { Sync } from '@/src/sync/sync';
import { addDevice, allSent, eventually } from '../endurance/device';

// The samples are what a release wrote. Never edit them: a later release has to open them as they are.
const sample = (name: string): [string, any][] =>
  readFileSync(`${__dirname}/${name}-1.jsonl`, 'utf8')
    .trim()
    .split('\n')
    .map((line) =>
      JSON.parse(line, (_, value) =>
        value?._seconds ? new Timestamp(value._seconds, value._nanoseconds) : value,
      ),
    );

const [onDevice, onServer] = [sample('device'), sample('firestore')];
const [ledgerKey, householdId] = onDevice.find(([key]) => key.endsWith('|local|ledger'));
const maya = { id: ledgerKey.split('|')[1] };
const [own, household] = [userSpace(maya.id), householdSpace(householdId)];

const mirrored = onDevice
  .filter(([key]) => key.includes('|records|'))
  .flatMap(([key, part]) =>
    part.map((record) => ({ place: shardFromKey(key.split(/[|#]/)[3]), record })),
  );

async function openSample(connected: boolean) {
  const device = await addDevice(maya as never);
  for (const [key, value] of onDevice) device.storage.values.set(key, JSON.stringify(value));
  return device.open({ connected });
}

/** The queued edits raise a shop from 100 to 150, delete one entry, add one and change the split. */
async function expectWhole(sync: Sync) {
  const { summaries, refused, storageFault } = sync.store.getState();
  expect({ refused, storageFault }).toEqual({ refused: [], storageFault: null });
  expect(monthBalance('2025-03', summaries[household]['2025-03'].shared, []).owedToA).toBe(4500);
  expect(await sync.read(own, 'entries', ['2025-03'])).toMatchObject([
    { payee: '寿司 🍣', amount: -1250 },
  ]);
  expect(await sync.read(household, 'splitSetting')).toMatchObject([{ percentA: 55 }]);

  for (const { place, record } of mirrored) {
    if (
      record.deletedAt !== null ||
      record.date?.startsWith('2025-03') ||
      place.collection === 'splitSetting'
    )
      continue;
    const shown = (await sync.read(place.space, place.collection)).find(
      ({ id }) => id === record.id,
    );
    expect(collectionNamed(place.collection).schema.parse(fieldsOf(shown))).toMatchObject(
      fieldsOf(record),
    );
  }
}

it('opens a device of format 1 whole, with no network', async () => {
  const sync = await openSample(false);
  expect(sync.store.getState()).toMatchObject({ unsent: 4, local: { ledger: householdId } });
  await expectWhole(sync);
});

it('sends its outbox to a database of format 1, which a new phone then opens whole', async () => {
  await withoutTriggers(() =>
    Promise.all(onServer.map(([path, data]) => getFirestore().doc(path).set(data))),
  );
  const sync = await openSample(true);
  await allSent(sync);
  await expectWhole(sync);

  const fresh = await (await addDevice(maya as never)).open();
  await eventually(() => expectWhole(fresh));
});
