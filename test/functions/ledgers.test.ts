import { randomUUID } from 'node:crypto';
import { devServices } from '@/dev/functions/services';
import { addBudgets, addSubLedger } from '@/dev/seed/budgets';
import { addPerson, ledgerSetup } from '@/dev/seed/people';
import { addEntries, addRecords, changeRecord } from '@/dev/seed/records';
import { server } from '@/dev/seed/server';
import { manageLedgerCall } from '@/domain/ledger/calls';
import { fieldsOf, isLive, ONLY } from '@/domain/records/envelope';
import { checkBudgets } from '@/functions/src/budgets/checkBudgets';
import { records } from '@/functions/src/platform/records';
import { finishDeletions, hurriedServer, outcomeOf, outcomesOf, times } from './support';

const CONTENTS = ['entries', 'budgets', 'recurringRules', 'templates', 'notices', 'categories'];

const manage = (person, action, { id: ledgerId }, more = {}) =>
  outcomeOf(server.call(person, manageLedgerCall, { action, ledgerId, ...more }));
const live = async ({ space }, collection): Promise<any[]> =>
  (await records(space, collection).list()).filter(isLive);
const setPlus = ({ space }, partnerPlusLifetime: boolean) =>
  changeRecord(space, 'standing', ONLY, { partnerPlusLifetime });

async function fill(owner, ledger, entryCount = 1) {
  await addEntries(
    owner,
    ledger,
    times(entryCount, () => ({ cost: '9', payee: 'Kiln', importId: 'file' })),
  );
  await addBudgets(owner, ledger, [{ limit: '5' }]);
  await checkBudgets(devServices, ledger.space, ledger.id);
  for (const collection of ['recurringRules', 'templates'] as any[]) {
    await addRecords(owner, ledger.space, collection, [{ ledgerId: ledger.id }]);
  }
}

const countsIn = (ledger) =>
  Promise.all(
    CONTENTS.map(
      async (name) =>
        (await live(ledger, name)).filter(({ ledgerId }) => ledgerId === ledger.id).length,
    ),
  );

describe('the free limit', () => {
  it('admits 2 of 10 sub-ledgers made at once', async () => {
    const maya = await addPerson('Maya');
    expect(await outcomesOf(times(10, (n) => addSubLedger(maya, `Project ${n}`)))).toEqual({
      ok: 2,
      needsPlus: 8,
    });
    expect(await live(maya, 'ledgers')).toHaveLength(3);
  });

  it('frees a place on archiving, and counts it again on restoring', async () => {
    const maya = await addPerson('Maya');
    const [first, second] = [await addSubLedger(maya, 'One'), await addSubLedger(maya, 'Two')];
    await manage(maya, 'archive', first);
    await addSubLedger(maya, 'Three');
    expect(await manage(maya, 'restore', first)).toBe('needsPlus');
    await manage(maya, 'delete', second);
    expect(await manage(maya, 'restore', first)).toBe('ok');
  });

  it('keeps five open after Plus lapses, and refuses a sixth', async () => {
    const maya = await addPerson('Maya');
    await setPlus(maya, true);
    for (const name of 'ABCDE') await addSubLedger(maya, name);
    await setPlus(maya, false);
    expect(await outcomeOf(addSubLedger(maya, 'F'))).toBe('needsPlus');
    expect(
      (await live(maya, 'ledgers')).filter(({ kind, archived }) => kind === 'sub' && !archived),
    ).toHaveLength(5);
  });
});

it('makes one ledger of a repeated request, and refuses what it should', async () => {
  const [maya, sam] = await Promise.all([addPerson('Maya'), addPerson('Sam')]);
  const [studio, setup] = [{ id: randomUUID() }, { ...ledgerSetup('JPY'), name: 'Studio' }];
  expect([
    await manage(maya, 'create', studio, setup),
    await manage(maya, 'create', studio, setup),
  ]).toEqual(['ok', 'ok']);
  expect(await manage(maya, 'create', { id: randomUUID() }, { ...setup, name: ' ' })).toBe(
    'invalid',
  );
  expect(await manage(maya, 'archive', maya.personal)).toBe('notAllowed');
  expect(await manage(sam, 'delete', studio)).toBe('notFound');
  expect((await live(maya, 'ledgers')).map(({ currency }) => currency).sort()).toEqual([
    'JPY',
    'USD',
  ]);
});

describe('deleting', () => {
  it('resumes where it ran out of time, leaves empty tombstones, and spares other ledgers', async () => {
    const maya = await addPerson('Maya');
    const studio = await addSubLedger(maya, 'Studio');
    await Promise.all([fill(maya, studio, 520), fill(maya, maya.personal)]);

    const step = (on) => on.call(maya, manageLedgerCall, { action: 'delete', ledgerId: studio.id });
    expect(await step(hurriedServer())).toEqual({ done: false });
    expect(await records(maya.space, 'ledgers').get(studio.id)).toMatchObject({ archived: true });
    expect([await step(server), await step(server)]).toEqual([{ done: true }, { done: true }]);

    expect(await countsIn(studio)).toEqual([0, 0, 0, 0, 0, 0]);
    expect(await countsIn(maya.personal)).toEqual([1, 1, 1, 1, 1, 9]);
    const all = await Promise.all(
      [...CONTENTS, 'ledgers'].map((name: any) => records(maya.space, name).list()),
    );
    const tombstones = all.flat().filter((record) => !isLive(record));
    expect(tombstones.map(fieldsOf)).toEqual(times(520 + 4 + 5 + 1, () => ({})));
  });

  it('finishes by itself when the phone stops asking, and restores no half of a ledger', async () => {
    const maya = await addPerson('Maya');
    const studio = await addSubLedger(maya, 'Studio');
    await fill(maya, studio, 501);
    await hurriedServer().call(maya, manageLedgerCall, { action: 'delete', ledgerId: studio.id });

    const restored = await manage(maya, 'restore', studio);
    await finishDeletions();
    expect([restored, await countsIn(studio)]).toEqual(['notFound', [0, 0, 0, 0, 0, 0]]);
    expect(await live(maya, 'ledgers')).toMatchObject([{ id: 'personal' }]);
  });

  it('empties the personal ledger, and keeps it and its categories', async () => {
    const maya = await addPerson('Maya');
    await fill(maya, maya.personal);
    await manage(maya, 'delete', maya.personal);
    expect(await countsIn(maya.personal)).toEqual([0, 0, 0, 0, 0, 9]);
    expect(await live(maya, 'ledgers')).toMatchObject([{ id: 'personal', archived: false }]);
  });
});

describe('changing currency', () => {
  it('lifts the budgets, and moves the home currency only with the personal ledger', async () => {
    const maya = await addPerson('Maya');
    await addBudgets(maya, maya.personal, [{ limit: '500' }]);
    await manage(maya, 'changeCurrency', maya.personal, { currency: 'JPY' });
    await manage(maya, 'changeCurrency', await addSubLedger(maya, 'Studio'), { currency: 'EUR' });
    expect((await live(maya, 'ledgers')).map(({ currency }) => currency).sort()).toEqual([
      'EUR',
      'JPY',
    ]);
    expect(await live(maya, 'profile')).toMatchObject([{ homeCurrency: 'JPY' }]);
    expect(await live(maya, 'budgets')).toEqual([]);
  });

  it.each(['entries', 'recurringRules', 'templates'])(
    'is refused while the ledger has %s',
    async (collection: any) => {
      const maya = await addPerson('Maya');
      await addRecords(maya, maya.space, collection, [{ ledgerId: 'personal' }]);
      expect(await manage(maya, 'changeCurrency', maya.personal, { currency: 'JPY' })).toBe(
        'ledgerInUse',
      );
      await manage(maya, 'delete', maya.personal);
      expect(await manage(maya, 'changeCurrency', maya.personal, { currency: 'JPY' })).toBe('ok');
    },
  );
});
