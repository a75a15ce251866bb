import { addBudgets, addSubLedger } from '@/dev/seed/budgets';
import { entryFields } from '@/dev/seed/entryFields';
import { openImport } from '@/dev/seed/imports';
import { addCouple, addPerson } from '@/dev/seed/people';
import { grantPlus } from '@/dev/seed/plus';
import { addEntries, addRecords, changeRecord } from '@/dev/seed/records';
import { server, serverAt } from '@/dev/seed/server';
import { settleCall, undoSettlementCall } from '@/domain/household/calls';
import { manageImportCall } from '@/domain/imports/calls';
import { rowIdOf } from '@/domain/imports/record';
import { isLive } from '@/domain/records/envelope';
import { ROOT } from '@/domain/records/space';
import { DAY } from '@/domain/values/duration';
import { records } from '@/functions/src/platform/records';
import { finishDeletions, hurriedServer, outcomeOf, times } from './support';

const payment = { month: '2025-03', from: 'b', amount: 1000 } as const;

const ask = async (action, person, importId, on = server) =>
  (await on.call(person, manageImportCall, { action, importId })).done;
const addRows = (person, ledger, importId, count = 2, more: object = { date: '2025-03-02' }) =>
  addRecords(
    person,
    ledger.space,
    'entries',
    times(count, (index) => ({
      ...entryFields(person, ledger, { cost: '50', importId, ...more }),
      id: rowIdOf(importId, index),
    })),
  );
const liveIds = async ({ space }, collection) =>
  (await records(space, collection).list()).filter(isLive).map(({ id }) => id);
const statusOf = async ({ space }, id) => (await records(space, 'imports').get(id)).status;
const eventsIn = async ({ space }) =>
  (await records(space, 'activity').list())
    .flatMap(({ what }) => (what.type === 'import' ? `${what.action} ${what.count}` : []))
    .sort();

async function addPlusCouple() {
  const couple = await addCouple();
  await Promise.all([grantPlus(couple.maya), grantPlus(couple.theo)]);
  return couple;
}

describe('opening', () => {
  it('needs Plus, a ledger that takes entries, and a file within the limits', async () => {
    const [{ maya, household }, sam] = await Promise.all([addPlusCouple(), addPerson('Sam')]);
    const studio = await addSubLedger(maya, 'Studio');
    await changeRecord(maya.space, 'ledgers', studio.id, { archived: true });
    const tried = (...args: Parameters<typeof openImport>) => outcomeOf(openImport(...args));

    expect(await tried(sam, sam.personal)).toBe('needsPlus');
    await grantPlus(sam);
    expect(await tried(sam, household)).toBe('notAllowed');
    expect(await tried(sam, studio)).toBe('notFound');
    expect(await tried(maya, studio)).toBe('notAllowed');
    for (const details of [{ count: 50_001 }, { count: 0 }, { payments: [payment] }])
      expect(await tried(maya, maya.personal, details)).toBe('invalid');
  });

  it('logs one event however often it is asked, and none for a private ledger', async () => {
    const { maya, household } = await addPlusCouple();
    await openImport(maya, household, { importId: await openImport(maya, household) });
    await openImport(maya, maya.personal);
    expect(await eventsIn(household)).toEqual(['imported 2']);
  });
});

describe('closing', () => {
  it('waits for every row, then settles each payment once, numbered like any other', async () => {
    const { maya, household } = await addPlusCouple();
    const householdId = household.id;
    const payments = [payment, payment];
    const importId = await openImport(maya, household, { payments });
    expect(await ask('close', maya, importId)).toBe(false);

    await addRows(maya, household, importId);
    const settle = (owedToA: number) =>
      server.call(maya, settleCall, { householdId, balances: [{ month: '2025-03', owedToA }] });
    await server.call(maya, undoSettlementCall, { householdId, ...(await settle(5000)) });
    expect(await Promise.all(times(2, () => ask('close', maya, importId)))).toEqual([true, true]);
    await ask('close', maya, await openImport(maya, household, { count: 0, payments }));

    expect(await liveIds(household, 'settlements')).toEqual(['2025-03_2', '2025-03_3']);
    expect(await settle(3000)).toEqual({ settlementIds: ['2025-03_4'] });
  });

  it('stops an import whose rows never came, and settles nothing', async () => {
    const { maya, household } = await addPlusCouple();
    const importId = await openImport(maya, household, { payments: [payment] });
    expect(await ask('close', maya, importId, serverAt(Date.now() + 8 * DAY))).toBe(true);
    expect(await statusOf(maya, importId)).toBe('stopped');
    expect(await liveIds(household, 'settlements')).toEqual([]);
  });

  it('alerts for this month, and not for past ones', async () => {
    const { maya } = await addPlusCouple();
    await addBudgets(maya, maya.personal, [{ limit: '60' }]);
    const alerts = [];
    for (const dated of [{ date: '2025-03-02' }, {}]) {
      const importId = await openImport(maya, maya.personal);
      await addRows(maya, maya.personal, importId, 2, dated);
      await ask('close', maya, importId);
      alerts.push((await liveIds(maya, 'notices')).length);
    }
    expect(alerts).toEqual([0, 1]);
  });
});

describe('undoing', () => {
  it('takes back only the importer’s rows and payments, with one event', async () => {
    const { maya, theo, household } = await addPlusCouple();
    const [typed] = await addEntries(maya, household, [{ cost: '4' }]);
    const importId = await openImport(maya, household, { payments: [payment] });
    await addRows(maya, household, importId);
    await ask('close', maya, importId);

    expect(await outcomeOf(ask('undo', theo, importId))).toBe('notFound');
    await ask('undo', theo, await openImport(theo, household, { importId, count: 9 }));
    expect(await liveIds(household, 'entries')).toHaveLength(3);

    expect([await ask('undo', maya, importId), await ask('undo', maya, importId)]).toEqual([
      true,
      true,
    ]);
    await ask('close', maya, importId);
    expect(await statusOf(maya, importId)).toBe('undone');
    expect(await liveIds(household, 'entries')).toEqual([typed.id]);
    expect(await liveIds(household, 'settlements')).toEqual([]);
    expect(await eventsIn(household)).toEqual(['imported 2', 'imported 9', 'undone 2', 'undone 9']);
  });

  it('goes on from where a call ran out of time', async () => {
    const { maya } = await addPlusCouple();
    const importId = await openImport(maya, maya.personal, { count: 501 });
    await addRows(maya, maya.personal, importId, 501);

    expect(await ask('undo', maya, importId, hurriedServer())).toBe(false);
    expect(await statusOf(maya, importId)).toBe('undoing');
    expect(await ask('undo', maya, importId)).toBe(true);
    expect(await liveIds(maya, 'entries')).toEqual([]);
  });

  it('finishes by itself once begun, though the two unlink, and has their phones look again', async () => {
    const { maya, household } = await addPlusCouple();
    const importId = await openImport(maya, household, { count: 501 });
    await addRows(maya, household, importId, 501);
    await ask('undo', maya, importId, hurriedServer());
    const ended = await changeRecord(ROOT, 'households', household.id, { status: 'ended' });

    await finishDeletions();
    expect(await statusOf(maya, importId)).toBe('undone');
    expect(await liveIds(household, 'entries')).toEqual([]);
    expect((await records(ROOT, 'households').get(household.id)).revision).toBe(ended.revision + 1);
  });

  it('changes nothing in a household that has ended', async () => {
    const { maya, household } = await addPlusCouple();
    const importId = await openImport(maya, household, { payments: [payment] });
    await addRows(maya, household, importId);
    await changeRecord(ROOT, 'households', household.id, { status: 'ended' });

    await ask('close', maya, importId);
    expect(await liveIds(household, 'settlements')).toEqual([]);
    expect(await outcomeOf(ask('undo', maya, importId))).toBe('householdEnded');
  });
});
