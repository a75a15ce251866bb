import { getFirestore } from 'firebase-admin/firestore';
import { addHistory } from '@/dev/demo';
import { devServices } from '@/dev/functions/services';
import { addItems } from '@/dev/seed/lists';
import { addPerson, ledgerSetup, link } from '@/dev/seed/people';
import { addEntries, addRecords } from '@/dev/seed/records';
import { createServer, server } from '@/dev/seed/server';
import { addTrip } from '@/dev/seed/trips';
import { accountExistsCall, deleteAccountCall, setUpAccountCall } from '@/domain/account/calls';
import { linesOf } from '@/domain/couple/lists';
import { monthBalance, sharedTotalsOf } from '@/domain/household/balance';
import { redeemInviteCall } from '@/domain/invites/calls';
import { COLLECTION_NAMES, collectionNamed } from '@/domain/records/collections';
import { isLive, versionOf } from '@/domain/records/envelope';
import { ROOT } from '@/domain/records/space';
import { monthOf } from '@/domain/values/day';
import { DAY } from '@/domain/values/duration';
import { groupBy } from '@/domain/values/lists';
import { sumOf } from '@/domain/values/money';
import { followName } from '@/functions/src/account/followName';
import { logEntryWrite } from '@/functions/src/entries/logEntry';
import { noticePush } from '@/functions/src/notices/push';
import { records, transact } from '@/functions/src/platform/records';
import { keyedHash } from '@/functions/src/signIn/codes';
import { readSums } from '@/functions/src/trips/tripRecords';
import {
  addTraceableCouple,
  linkApple,
  nameCategory,
  tryEveryFeature,
} from '../account/everyFeature';
import { allDocuments, placesOf, wholeServer } from '../account/scan';
import { finishDeletions, hurriedServer, outcomeOf, times } from './support';

async function deleteAccount(person, on = server) {
  let calls = 1;
  while (!(await on.call(person, deleteAccountCall, null)).finished) calls++;
  return calls;
}

async function balancesOf({ theo, household: { space } }) {
  const live = async (name) => ((await records(space, name).list()) as any[]).filter(isLive);
  const settlements = await live('settlements');
  const trips = await records(ROOT, 'trips').list((all) =>
    all.where('memberIds', 'array-contains', theo.id),
  );
  return {
    months: [...groupBy(await live('entries'), ({ date }) => monthOf(date))].map(
      ([month, entries]) =>
        monthBalance(
          month,
          sharedTotalsOf(entries),
          settlements.filter((each) => each.month === month),
        ),
    ),
    saved: sumOf(await live('contributions'), ({ amount }) => amount),
    trips: await Promise.all(
      trips.map(async (trip) => (await transact((all) => readSums(all, trip))).balances),
    ),
  };
}

const kindOf = (path: string) =>
  path.replace(/^(\w+)\/[^/]+$/, 'root/-/$1/-').replace(/\/[^/]+(\/\w+)\/[^/]+$/, '$1');
const wordsIn = (content = '') => content.match(/(?<="stringValue":")[^"]*[A-Z][a-z][^"]*/g) ?? [];

/** The first goes through a server with its own mailer, and the rest store nothing of a person. */
const NOT_CALLED_HERE = ['requestCode', 'accountExists', 'fxRates', 'serverHoldings', 'serverTime'];

it('leaves no trace of an account that used every feature, and every balance as it was', async () => {
  const calls = jest.spyOn(server, 'call');
  const couple = await addTraceableCouple({ formerPartner: await addPerson('Sam') });
  const { maya, theo, household } = couple;
  await addHistory(couple);
  const { traces, trip, alone } = await tryEveryFeature(couple);
  traces.push(keyedHash(devServices.signIn, maya.email), alone.id);
  const called = [
    ...calls.mock.calls.map(([, { name }]) => name),
    ...NOT_CALLED_HERE,
    deleteAccountCall.name,
  ];
  const uncalled = Object.entries<any>(server.functions)
    .filter(([name, { __endpoint }]) => __endpoint.callableTrigger && !called.includes(name))
    .map(([name]) => name);

  const before = await wholeServer();
  const reached = before.filter(([path]) =>
    [maya, household, trip].some(({ space }) => path.startsWith(space)),
  );
  const used = new Set(reached.map(([path]) => kindOf(path)));
  const written = new Set(placesOf([maya.id], reached).map(kindOf));
  const unused = COLLECTION_NAMES.flatMap((name) =>
    Object.entries(collectionNamed(name).writers)
      .filter(([kind, writer]) => !(writer === 'owner' ? written : used).has(`${kind}/${name}`))
      .map(([kind]) => `${kind}/${name}`),
  );
  expect({ addToEveryFeature: [...unused, ...uncalled] }).toEqual({ addToEveryFeature: [] });
  expect(traces.filter((trace) => placesOf([trace], before).length === 0)).toEqual([]);
  const balances = await balancesOf(couple);

  expect(await deleteAccount(maya, hurriedServer())).toBeGreaterThan(25);

  const after = await wholeServer();
  expect(placesOf(traces, after)).toEqual([]);
  expect(await balancesOf(couple)).toEqual(balances);

  const remaining = new Map(after);
  const ownedBy = ({ id }) =>
    before.filter(([, content]) => content.includes(`"ownerId":{"stringValue":"${id}"}`));
  const survivingWords = ownedBy(maya).flatMap(([path, content]) =>
    wordsIn(content).filter((word) => wordsIn(remaining.get(path)).includes(word)),
  );
  expect(survivingWords).toEqual([]);
  expect(ownedBy(theo).filter(([path]) => !remaining.has(path))).toEqual([]);
  expect(await records(ROOT, 'households').get(household.id)).toMatchObject({
    status: 'ended',
    epoch: 1,
    memberIds: [theo.id],
  });
  expect(await records(ROOT, 'trips').get(trip.id)).toMatchObject({
    epoch: 1,
    organiser: trip.placeOf('Theo'),
  });
  expect(await records(theo.space, 'standing').list()).toMatchObject([
    { householdId: null, partnerPlusUntil: null },
  ]);

  await deleteAccount(theo);
  expect(placesOf([theo.id, household.id, trip.id], await wholeServer())).toEqual([]);
}, 240_000);

it('finishes by itself when the phone stops asking, and lets nothing write the account back', async () => {
  const { word, maya, household } = await addTraceableCouple();
  const [entry] = await addEntries(
    maya,
    household,
    times(501, () => ({ cost: '1', payee: word, importId: 'file' })),
  );
  expect(await server.call(null, accountExistsCall, { userId: maya.id })).toBe(true);

  expect(await hurriedServer().call(maya, deleteAccountCall, null)).toEqual({ finished: false });
  expect(await server.call(null, accountExistsCall, { userId: maya.id })).toBe(false);
  await finishDeletions();

  await logEntryWrite(household.id, undefined, entry);
  await followName({ userId: maya.id, now: Date.now() });
  expect(await noticePush.send(maya.id, { id: 'late', createdAt: 1 } as any)).toBe(false);
  expect(
    await outcomeOf(server.call(maya, setUpAccountCall, { displayName: word, ...ledgerSetup() })),
  ).toBe('signedOut');
  expect(await outcomeOf(server.call(maya, redeemInviteCall, { code: '000000' }))).toBe(
    'notAllowed',
  );
  expect(placesOf([word, maya.id], await wholeServer())).toEqual([]);
  expect(await records(household.space, 'entries').list()).toHaveLength(501);
  expect(await deleteAccount(maya)).toBe(1);
});

it('takes all that two people shared when both go at once', async () => {
  const { maya, theo, household } = await addTraceableCouple();
  const trip = await addTrip(maya, { members: [theo] });
  for (const person of [maya, theo]) {
    await addEntries(person, household, [{ cost: '5' }]);
    await trip.spend([{ amount: '5', payer: person.name }], person);
  }
  await Promise.all([maya, theo].map((person) => deleteAccount(person)));
  expect(placesOf([maya.id, theo.id, household.id, trip.id], await allDocuments())).toEqual([]);
});

it('keeps the partner’s own words, lists and later household', async () => {
  const couple = await addTraceableCouple();
  const { word, maya, theo, household } = couple;
  const { space } = household;
  await nameCategory(theo, household, 'rent', 'Flat');
  await nameCategory(maya, household, 'rent', word);
  await nameCategory(maya, household, 'rent', `${word} again`);
  await nameCategory(maya, household, 'dining', word);
  await nameCategory(theo, household, 'dining', 'Eating out');
  await nameCategory(maya, household, 'pets', word);
  await nameCategory(theo, household, 'pets', word);
  const [{ id: itemId, date }] = await addItems(couple, [
    { text: 'Milk', seat: 'b' },
    { text: 'Eggs', seat: 'b' },
  ]);
  await addRecords(maya, space, 'ticks', [
    { itemId, seat: 'a', state: 'cleared', after: null, date },
  ]);

  await hurriedServer().call(maya, deleteAccountCall, null);
  const next = await link(theo, await addPerson('Sam'));
  await deleteAccount(maya);

  const names = (await records(space, 'categories').list()).map(({ name }) => name);
  expect(names.sort()).toEqual([
    'Category 8',
    'Eating out',
    'Flat',
    'Groceries',
    'Other',
    'Utilities',
  ]);
  const lines = linesOf(
    await records(space, 'listItems').list(),
    await records(space, 'ticks').list(),
  );
  expect(lines.map(({ item }) => item.text)).toEqual(['Eggs']);
  expect(await records(theo.space, 'standing').list()).toMatchObject([{ householdId: next.id }]);
  expect(placesOf([word], await allDocuments())).toEqual([]);
});

it('leaves cleared an item that the partner cleared after the account had ticked it', async () => {
  const couple = await addTraceableCouple();
  const { maya, theo, household } = couple;
  const items = await addItems(couple, [{ text: 'Milk', seat: 'b' }]);
  const tick = (person, fields) =>
    addRecords(person, household.space, 'ticks', [
      { itemId: items[0].id, date: items[0].date, ...fields },
    ]);
  const [done] = await tick(maya, { seat: 'a', state: 'done', after: null });
  await tick(theo, { seat: 'b', state: 'cleared', after: versionOf(done) });

  await deleteAccount(maya);
  expect(linesOf(items, await records(household.space, 'ticks').list())).toEqual([]);
});

describe('Apple’s grant', () => {
  const withApple = (revoke, now = Date.now) =>
    createServer({
      now,
      signIn: { ...devServices.signIn, apple: { ...devServices.signIn.apple, revoke } },
    });
  const isHeld = async ({ id }) =>
    (
      await getFirestore().getAll(
        ...['appleGrants', 'deletions'].map((name) => getFirestore().doc(`${name}/${id}`)),
      )
    ).map(({ exists }) => exists);

  it('is revoked, later if Apple is down, which holds up nothing else', async () => {
    const maya = await addPerson('Maya');
    const appleUserId = await linkApple(maya);
    const revoke = jest.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue(undefined);
    await deleteAccount(maya, withApple(revoke));
    expect(await getFirestore().doc(maya.space).listCollections()).toEqual([]);
    expect(await isHeld(maya)).toEqual([true, true]);

    await finishDeletions(withApple(revoke));
    expect(revoke.mock.calls).toEqual(times(2, () => [`grant.${appleUserId}`]));
    expect(await isHeld(maya)).toEqual([false, false]);
  });

  it('is dropped after a day of trying', async () => {
    const maya = await addPerson('Maya');
    await linkApple(maya);
    const revoke = jest.fn().mockRejectedValue(new Error('down'));
    await deleteAccount(maya, withApple(revoke));
    await finishDeletions(withApple(revoke, () => Date.now() + DAY));
    expect(await isHeld(maya)).toEqual([false, false]);
  });
});

it('deletes nothing for someone who is signed out', async () => {
  expect(await outcomeOf(server.call(null, deleteAccountCall, null))).toBe('signedOut');
});
