import { randomUUID } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import { addPerson } from '@/dev/seed/people';
import { grantPlus } from '@/dev/seed/plus';
import { server } from '@/dev/seed/server';
import { addTrip } from '@/dev/seed/trips';
import { deleteAccountCall } from '@/domain/account/calls';
import { mirroredIn } from '@/domain/records/collections';
import { records } from '@/functions/src/platform/records';
import { eraseFromTrip, renameOnTrips, tripIdsNaming } from '@/functions/src/trips/accountChanges';
import { finishDeletions } from './support';
import { change, netsOf, stored, tripIdsOf } from './tripSupport';

const create = (person, id = randomUUID(), guests = []) =>
  change(person, { id }, 'create', { name: 'Lisbon', currency: 'EUR', guests });

async function addFriends() {
  const [ana, ben] = await Promise.all([addPerson('Ana'), addPerson('Ben')]);
  return { ana, ben, trip: await addTrip(ana, { members: [ben], guests: ['Cleo'] }) };
}

const contentsOf = async ({ space }) =>
  (
    await Promise.all(mirroredIn(space).map(({ collection }) => records(space, collection).list()))
  ).flat();

describe('the free limit', () => {
  it('allows one active trip of your own, and joining is free', async () => {
    const { ana, ben, trip } = await addFriends();
    expect([await create(ana), await create(ben)]).toEqual(['needsPlus', 'ok']);
    expect([await change(ana, trip, 'archive'), await create(ana)]).toEqual(['ok', 'ok']);
    expect(await change(ana, trip, 'reopen')).toBe('needsPlus');
    await grantPlus(ana);
    expect([await change(ana, trip, 'reopen'), await create(ana)]).toEqual(['ok', 'ok']);
  });

  it('is not freed by handing over the organiser’s role', async () => {
    const { ana, trip } = await addFriends();
    await change(ana, trip, 'makeOrganiser', { placeId: trip.placeOf('Ben') });
    expect([await create(ana), await change(ana, trip, 'archive')]).toEqual([
      'needsPlus',
      'organiserOnly',
    ]);
  });

  it('admits one of two trips made at once, and makes a repeated one once', async () => {
    const ana = await addPerson('Ana');
    expect((await Promise.all([create(ana), create(ana)])).sort()).toEqual(['needsPlus', 'ok']);
    const [id] = await tripIdsOf(ana);
    expect([await create(ana, id), await tripIdsOf(ana)]).toEqual(['ok', [id]]);
  });
});

it('keeps roles and status to the organiser, and everything from a stranger', async () => {
  const { ben, trip } = await addFriends();
  const sam = await addPerson('Sam');
  const details = { name: 'Mine', placeId: trip.placeOf('Ben') };
  for (const action of [
    'rename',
    'remove',
    'makeOrganiser',
    'handPool',
    'settle',
    'archive',
    'reopen',
  ]) {
    expect([action, await change(ben, trip, action, details)]).toEqual([action, 'organiserOnly']);
  }
  for (const action of ['addGuest', 'leave', 'archive', 'delete']) {
    expect([action, await change(sam, trip, action, details)]).toEqual([action, 'notAllowed']);
  }
  expect(await create(sam, trip.id)).toBe('notAllowed');
  expect(await change(ben, trip, 'renameGuest', { ...details, placeId: trip.placeOf('Ana') })).toBe(
    'notAllowed',
  );
  expect(await change(ben, trip, 'addGuest', { name: 'cléo' })).toBe('tripNameTaken');
});

it('lets a member leave only at net 0, keeps them in the history and passes on their role', async () => {
  const { ana, ben, trip } = await addFriends();
  await trip.spend([{ amount: '10', payer: 'Ana' }]);
  expect([await change(ana, trip, 'leave'), await change(ana, trip, 'settle')]).toEqual([
    'tripBalanceOpen',
    'tripUnsettled',
  ]);

  await trip.repay('Ben', 'Ana', '3.33');
  await trip.repay('Cleo', 'Ana', '3.33');
  expect(await change(ana, trip, 'leave')).toBe('ok');
  expect(await stored(trip)).toMatchObject({
    memberIds: [ben.id],
    organiser: trip.placeOf('Ben'),
    poolHolder: trip.placeOf('Ben'),
    places: [{ name: 'Ana', kind: 'former' }, {}, {}],
  });
  expect([await tripIdsOf(ana), await netsOf(trip)]).toEqual([[], [0, 0, 0]]);
  expect([
    await change(ben, trip, 'settle'),
    await change(ben, trip, 'addGuest', { name: 'Dee' }),
  ]).toEqual(['ok', 'tripClosed']);
});

it('keeps the pool’s cash, and its holder’s advance, with the right person', async () => {
  const { ana, ben, trip } = await addFriends();
  await trip.putIn(['Ana'], { amount: '30' });
  expect(await change(ana, trip, 'leave')).toBe('poolNotEmpty');
  expect(await change(ana, trip, 'handPool', { placeId: trip.placeOf('Ben') })).toBe('ok');
  expect(await netsOf(trip)).toEqual([3000, -3000, 0]);

  await trip.spend([{ amount: '45' }]);
  expect(await change(ben, trip, 'handPool', { placeId: trip.placeOf('Ana') })).toBe(
    'poolOverspent',
  );
  expect(await netsOf(trip)).toEqual([1500, 0, -1500]);
});

it('deletes a trip only for its last member', async () => {
  const { ana, ben, trip } = await addFriends();
  await trip.spend([{ amount: '10', payer: 'Ana', among: ['Cleo'] }]);
  expect(await change(ana, trip, 'delete')).toBe('tripHasMembers');
  await change(ben, trip, 'leave');
  expect([await change(ana, trip, 'leave'), await change(ana, trip, 'delete')]).toEqual([
    'lastTripMember',
    'ok',
  ]);
  expect([await stored(trip), await contentsOf(trip), await tripIdsOf(ana)]).toEqual([
    undefined,
    [],
    [],
  ]);
});

it.each([
  ['the hourly job', () => finishDeletions()],
  ['deleting the account', (ana) => server.call(ana, deleteAccountCall, null)],
])('has %s finish a deletion that was cut off, whose id nobody can take', async (_, finish) => {
  const { ana, ben, trip } = await addFriends();
  await change(ben, trip, 'leave');
  await trip.spend([{ amount: '10', payer: 'Ana', among: ['Cleo'] }]);
  jest.spyOn(getFirestore(), 'recursiveDelete').mockRejectedValueOnce(new Error('cut off'));
  await expect(change(ana, trip, 'delete')).rejects.toThrow('cut off');

  const takenOver = await create(ben, trip.id);
  await finish(ana);
  expect([takenOver, await contentsOf(trip)]).toEqual(['notAllowed', []]);
});

describe('a change of account', () => {
  it('renames a member', async () => {
    const { ben, trip } = await addFriends();
    await renameOnTrips(ben.id, 'Benji', Date.now());
    expect((await stored(trip)).places.map(({ name }) => name)).toEqual(['Ana', 'Benji', 'Cleo']);
  });

  it('erases a person without moving a balance, and the trip with its last member', async () => {
    const { ana, ben, trip } = await addFriends();
    await trip.putIn(trip.names, { amount: '20' });
    await trip.spend([{ title: 'Sushi', amount: '100', payer: 'Ana' }]);
    await trip.repay('Ben', 'Ana', '5');
    const nets = await netsOf(trip);

    await eraseFromTrip(trip.id, ana.id, Date.now());
    await eraseFromTrip(trip.id, ana.id, Date.now());
    expect(await stored(trip)).toMatchObject({ organiser: trip.placeOf('Ben'), epoch: 1 });
    expect(await netsOf(trip)).toEqual(nets);
    expect(JSON.stringify([await stored(trip), await contentsOf(trip)])).not.toMatch(
      new RegExp(`${ana.id}|Ana|Sushi|Tokyo|Cleo`),
    );

    await eraseFromTrip(trip.id, ben.id, Date.now());
    expect([await stored(trip), await contentsOf(trip)]).toEqual([undefined, []]);
  });

  it('finds and erases someone who had already left', async () => {
    const { ben, trip } = await addFriends();
    await change(ben, trip, 'leave');
    expect(await tripIdsNaming(ben.id)).toEqual([trip.id]);
    await eraseFromTrip(trip.id, ben.id, Date.now());
    expect(JSON.stringify(await stored(trip))).not.toMatch(new RegExp(`${ben.id}|Ben`));
  });
});
