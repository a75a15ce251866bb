import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { entryFields } from '@/dev/seed/entryFields';
import { addCouple } from '@/dev/seed/people';
import { addEntries } from '@/dev/seed/records';
import { server } from '@/dev/seed/server';
import { budgetIdOf } from '@/domain/budgets/budget';
import { editHouseholdCall, settleCall, undoSettlementCall } from '@/domain/household/calls';
import { ONLY } from '@/domain/records/envelope';
import { records } from '@/functions/src/platform/records';
import { times } from './support';

const START = Date.parse('2027-01-15T12:00Z');

/** A couple, and the means to hand their triggers any version of one entry. */
async function setUp() {
  const couple = await addCouple();
  const { theo, household } = couple;
  const version = (revision: number, sketch: object | null, envelope = {}) => ({
    id: 'shop',
    data: () => ({
      ...(sketch && entryFields(theo, household, { cost: '45', ...sketch })),
      ownerId: theo.id,
      revision,
      editIds: [`edit${revision}`],
      deletedAt: null,
      syncedAt: Timestamp.fromMillis(START + revision),
      ...envelope,
    }),
  });
  const absent = { data: () => undefined };
  return {
    ...couple,
    version,
    deliver: (before, after) =>
      server.functions.onEntryWritten.run({
        data: { before: before ?? absent, after: after ?? absent },
        params: { spaceKind: 'households', spaceId: household.id },
      } as any),
    log: async (): Promise<any[]> =>
      (await records(household.space, 'activity').list((all) => all.orderBy('createdAt')))
        .filter(({ what }) => what.type !== 'membership')
        .map(({ actor, what }) => ({ actor, ...what })),
  };
}

describe('the entry trigger', () => {
  it('logs each edit once and in order, though delivered backwards, thrice and at once', async () => {
    const { version, deliver, log, theo, household } = await setUp();
    const dearer = { cost: '54' };
    const versions = [
      null,
      version(1, {}),
      version(2, dearer),
      version(3, dearer, { deletedAt: 1 }),
      version(4, dearer),
    ];
    for (const last of [4, 3, 2, 1]) {
      await Promise.all(times(3, () => deliver(versions[last - 1], versions[last])));
    }
    expect(await log()).toMatchObject([
      { actor: 'b', action: 'create', entryId: 'shop', entry: { amount: -4500 } },
      { action: 'edit', before: { amount: -4500 }, entry: { amount: -5400 } },
      { action: 'delete' },
      { action: 'restore' },
    ]);
    const text = JSON.stringify(await records(household.space, 'activity').list());
    expect(text).not.toMatch(new RegExp(`Theo|${theo.id}`));
  });

  it('cannot be silenced by a reused edit id, or by an import’s id on an edit', async () => {
    const { version, deliver, log } = await setUp();
    const [first, second, third] = ['1', '2', '3'].map((cost, index) =>
      version(index + 1, { cost, importId: 'file' }, { editIds: ['same'] }),
    );
    await Promise.all([deliver(null, first), deliver(first, second), deliver(second, third)]);
    expect(await log()).toMatchObject([{ action: 'edit' }, { action: 'edit' }]);
  });

  it('cannot be silenced by what the rules admit and no form would', async () => {
    const { version, deliver, log } = await setUp();
    const odd = { currency: 'ZZZ', payee: 'x'.repeat(200) };
    await deliver(null, version(1, odd));
    await deliver(version(1, odd), version(2, { cost: '900' }));
    expect(await log()).toMatchObject([{ entry: odd }, { action: 'edit', before: odd }]);
  });

  it('logs nothing for what only the server does, or for a change that nobody can see', async () => {
    const { version, deliver, log } = await setUp();
    const stored = version(1, {});
    await deliver(stored, null);
    await deliver(stored, version(2, null, { deletedAt: 1 }));
    await deliver(stored, version(2, { cost: '1' }, { ownerId: 'gone' }));
    await deliver(stored, version(2, { receiptPath: 'photo.jpg' }));
    expect(await log()).toEqual([]);
  });

  it('logs an edit that lost beside the one that was kept, once', async () => {
    const { version, log, theo, household } = await setUp();
    const [kept] = await addEntries(theo, household, [{ cost: '30' }]);
    const event: any = {
      data: version(1, { cost: '20', entryId: kept.id }),
      params: { householdId: household.id },
    };
    await Promise.all(times(2, () => server.functions.onEditSuperseded.run(event)));
    expect((await log()).filter(({ action }) => action !== 'create')).toMatchObject([
      { action: 'lostEdit', before: { amount: -2000 }, entry: { amount: -3000 } },
    ]);
  });
});

it('logs settlements, and real changes to the split and the budget', async () => {
  const { maya, theo, household, log } = await setUp();
  const householdId = household.id;
  const edit = (collection, recordId, fields) =>
    server.call(maya, editHouseholdCall, {
      householdId,
      collection,
      recordId,
      fields,
      id: randomUUID(),
      baseVersion: null,
      editedAt: Date.now() + 1000,
      yields: false,
    });
  for (const [from, limit] of [
    ['2027-02', 50_000],
    ['2027-03', 70_000],
    ['2027-04', 70_000],
  ] as const) {
    const budget = { ledgerId: householdId, categoryId: null, from, limit, rollover: false };
    await edit('splitSetting', ONLY, { mode: 'percent', percentA: 60 });
    await edit('budgets', budgetIdOf(budget), budget);
  }
  await addEntries(maya, household, [{ cost: '80', date: '2027-01-31' }]);
  const balances = [{ month: '2027-01', owedToA: 4000 }];
  const settled = await server.call(theo, settleCall, { householdId, balances });
  for (const person of [maya, theo])
    await server.call(person, undoSettlementCall, { householdId, ...settled });

  expect((await log()).filter(({ type }) => type !== 'entry')).toMatchObject([
    { actor: 'a', type: 'split', before: { shareA: 5000 }, after: { shareA: 6000 } },
    { type: 'budget', before: { limit: null }, after: { limit: 50_000 } },
    { type: 'budget', before: { limit: 50_000 }, after: { limit: 70_000 } },
    { actor: 'b', action: 'settled', from: 'b', amount: 4000 },
    { actor: 'a', action: 'undone', from: 'b', amount: 4000 },
  ]);
});
