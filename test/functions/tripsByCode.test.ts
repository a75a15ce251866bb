import { addPerson } from '@/dev/seed/people';
import { addTrip } from '@/dev/seed/trips';
import { outcomeOf, times } from './support';
import { change, codeFor, join, netsOf, stored, tripIdsOf } from './tripSupport';

const addPeople = () => Promise.all(['Ana', 'Ben', 'Cleo'].map((name) => addPerson(name)));

it('has several codes live, each used once, and leaves a late joiner out of earlier expenses', async () => {
  const [ana, ben, cleo] = await addPeople();
  const trip = await addTrip(ana, { guests: ['Dee'] });
  await trip.spend([{ amount: '19', payer: 'Ana' }]);
  const [first, second] = [await codeFor(ana, trip), await codeFor(ana, trip)];

  expect([await join(ben, first), await join(cleo, first)]).toEqual(['ok', 'codeNotFound']);
  expect([await join(ben, second), await join(cleo, second)]).toEqual(['alreadyOnTrip', 'ok']);
  expect(await netsOf(trip)).toEqual([950, -950, 0, 0]);
  expect([(await stored(trip)).memberIds, await tripIdsOf(cleo)]).toEqual([
    [ana.id, ben.id, cleo.id],
    [trip.id],
  ]);
});

it('hands a guest’s place, with its balance, to the first person who claims it', async () => {
  const [ana, ben, cleo] = await addPeople();
  const trip = await addTrip(ana, { guests: ['Benny'] });
  await trip.spend([{ amount: '19', payer: 'Benny' }]);
  const place = trip.placeOf('Benny');
  const [first, second] = [await codeFor(ana, trip, place), await codeFor(ana, trip, place)];

  expect([await join(ben, first), await join(cleo, second)]).toEqual(['ok', 'codeNotFound']);
  expect((await stored(trip)).places[1]).toMatchObject({ id: place, userId: ben.id, name: 'Ben' });
  expect(await netsOf(trip)).toEqual([-950, 950]);
});

it('ends the codes of someone who is removed, and gives them their old place when invited back', async () => {
  const [ana, ben, cleo] = await addPeople();
  const trip = await addTrip(ana, { members: [ben] });
  const kept = await codeFor(ben, trip);
  await change(ana, trip, 'remove', { placeId: trip.placeOf('Ben') });

  expect(await join(ben, kept)).toBe('codeNotFound');
  expect([await outcomeOf(codeFor(ben, trip)), await outcomeOf(codeFor(cleo, trip))]).toEqual([
    'notAllowed',
    'notAllowed',
  ]);
  expect(await join(ben, await codeFor(ana, trip))).toBe('ok');
  expect((await stored(trip)).places.map(({ kind }) => kind)).toEqual(['member', 'member']);
});

it('blocks a good trip code after five wrong ones, and refuses one for an archived trip', async () => {
  const [ana, ben, cleo] = await addPeople();
  const trip = await addTrip(ana);
  const [used, good] = [await codeFor(ana, trip), await codeFor(ana, trip)];
  await join(cleo, used);
  for (let tries = 0; tries < 5; tries++) await join(ben, used);
  expect(await join(ben, good)).toBe('codeEntryBlocked');

  await change(ana, trip, 'archive');
  expect(await join(await addPerson('Dee'), good)).toBe('tripClosed');
});

it('refuses a 51st person by every way in, and still lets a guest claim their place', async () => {
  const [ana, ben, cleo] = await addPeople();
  const guests = times(50, (index) => `Guest ${index}`);
  expect(await outcomeOf(addTrip(ana, { guests }))).toBe('tripFull');

  const trip = await addTrip(ana, { guests: guests.slice(0, 48) });
  const codes = [await codeFor(ana, trip), await codeFor(ana, trip)];
  const outcomes = await Promise.all([join(ben, codes[0]), join(cleo, codes[1])]);
  expect([...outcomes].sort()).toEqual(['ok', 'tripFull']);
  expect(await change(ana, trip, 'addGuest', { name: 'One more' })).toBe('tripFull');
  await expect(codeFor(ana, trip)).rejects.toMatchObject({
    details: { reason: 'tripFull', values: { most: 50 } },
  });

  const refused = outcomes[0] === 'ok' ? cleo : ben;
  expect(await join(refused, await codeFor(ana, trip, trip.placeOf('Guest 7')))).toBe('ok');
  expect((await stored(trip)).places).toHaveLength(50);
});
