import { randomUUID } from 'node:crypto';
import { collection, deleteDoc, doc, getDoc, getDocs, query, where } from 'firebase/firestore';
import { addPerson } from '@/dev/seed/people';
import { addTrip } from '@/dev/seed/trips';
import { fieldsOf } from '@/domain/records/envelope';
import { ROOT } from '@/domain/records/space';
import { change, stored } from '../functions/tripSupport';
import { addWorld, canWrite, checkAccess, clientOf, isAllowed, SHARED } from './support';

/** Maya and Theo, a guest, and Fay, who has left. */
async function addTripTo({ owner, partner }) {
  const former = await addPerson('Fay');
  const trip = await addTrip(owner, { members: [partner, former], guests: ['Gus'] });
  const [hers] = await trip.spend([{ amount: '5', payer: 'Fay', among: ['Fay'] }], former);
  await change(former, trip, 'leave');

  const fields = {
    tripExpenses: trip.expenseFields({ amount: '30', payer: 'Gus', among: ['Maya', 'Theo'] }),
    poolContributions: trip.contributionFields('Gus', { amount: '30' }),
    repayments: { from: 'p001', to: 'p004', amount: 1500, sequence: 1 },
  };
  const sampleOf = (name, changes = {}) => ({
    space: trip.space,
    collection: name,
    id: randomUUID(),
    fields: { ...fields[name], ...changes },
    callers: { former },
  });
  return { trip, former, hers, sampleOf };
}

const inTrip = (name) => async (world) => (await addTripTo(world)).sampleOf(name);
checkAccess('trips/tripExpenses', inTrip('tripExpenses'), SHARED);
checkAccess('trips/poolContributions', inTrip('poolContributions'), SHARED);
checkAccess('trips/repayments', inTrip('repayments'), SHARED);

let world;
beforeAll(async () => {
  const people = await addWorld();
  world = { ...people, ...(await addTripTo(people)) };
});

it('guards root/trips', async () => {
  const { owner, partner, former, stranger, trip } = world;
  const fields = fieldsOf(await stored(trip));
  for (const caller of [owner, partner, former, stranger, null]) {
    const all = collection(clientOf(caller), 'trips');
    const write = (id, changes) =>
      canWrite(caller, { space: ROOT, collection: 'trips', id, fields: { ...fields, ...changes } });
    expect({
      read: await isAllowed(getDoc(doc(all, trip.id))),
      listOwners: await isAllowed(
        getDocs(query(all, where('memberIds', 'array-contains', owner.id))),
      ),
      others: [
        await isAllowed(getDocs(all)),
        await isAllowed(deleteDoc(doc(all, trip.id))),
        await write(randomUUID(), {}),
        await write(trip.id, { memberIds: [owner.id, former.id, stranger.id] }),
        await write(trip.id, { organiser: 'p002' }),
        await write(trip.id, { status: 'settled' }),
      ].filter(Boolean),
    }).toEqual({
      read: [owner, partner].includes(caller),
      listOwners: caller === owner,
      others: [],
    });
  }
});

it.each([
  ['tripExpenses', { payer: 'p009' }],
  ['tripExpenses', { participants: ['p001', 'p009'] }],
  ['tripExpenses', { participants: ['p001', 'p001'] }],
  ['tripExpenses', { participants: [] }],
  ['tripExpenses', { shares: ['1', '2'] }],
  ['tripExpenses', { shareMode: 'weighted', shares: ['1'] }],
  ['tripExpenses', { shareMode: 'weighted', shares: ['0', '0'] }],
  ['tripExpenses', { shareMode: 'weighted', participants: ['p001'], shares: [''] }],
  ['tripExpenses', { amount: -3000, amountHome: -3000 }],
  ['tripExpenses', { amountHome: 9999 }],
  ['poolContributions', { from: 'p009' }],
  ['poolContributions', { amountHome: 9999 }],
  ['repayments', { to: 'p001' }],
  ['repayments', { to: 'p009' }],
])('refuses %s with %j', async (name, changes) => {
  expect(await canWrite(world.owner, world.sampleOf(name, changes))).toBe(false);
});

it('stops a former member changing even their own expense', async () => {
  const sample = { ...world.sampleOf('tripExpenses'), id: world.hers.id };
  expect([
    await canWrite(world.former, sample),
    await canWrite(world.former, sample, { deleted: true }),
  ]).toEqual([false, false]);
});

it('takes an expense weighted among 50 people, but only while the trip is active', async () => {
  const ana = await addPerson('Ana');
  const trip = await addTrip(ana, {
    guests: Array.from({ length: 49 }, (_, index) => `Guest ${index}`),
  });
  const weights = { shareMode: 'weighted', shares: trip.names.map(() => '2') };
  const fields = { ...trip.expenseFields({ amount: '5000', in: ['JPY', '0.0067'] }), ...weights };
  const allowed = [];
  for (const action of ['settle', 'archive', 'reopen']) {
    await change(ana, trip, action);
    allowed.push(
      await canWrite(ana, { space: trip.space, collection: 'tripExpenses', id: 'big', fields }),
    );
  }
  expect(allowed).toEqual([false, false, true]);
});
