import fc from 'fast-check';
import { push, pushesTo } from '@/dev/functions/push';
import { addBudgets } from '@/dev/seed/budgets';
import { addPerson, ledgerSetup, link } from '@/dev/seed/people';
import { addEntries, addRecords, changeRecord } from '@/dev/seed/records';
import { serverAt } from '@/dev/seed/server';
import { allowanceIn } from '@/domain/budgets/allowance';
import { budgetIdOf } from '@/domain/budgets/budget';
import { monthStanding } from '@/domain/budgets/standing';
import { thresholdReached } from '@/domain/budgets/thresholds';
import { budgetMonthOf } from '@/domain/ledger/budgetMonth';
import { checkBudgets } from '@/functions/src/budgets/checkBudgets';
import { readLimitStanding } from '@/functions/src/budgets/spending';
import { records, transact } from '@/functions/src/platform/records';
import { anyHistory, booksOf, limit } from '../budgets/books';
import { plainSum } from '../budgets/plainSum';
import '../seedProperties';
import { times } from './support';

const TODAY = '2027-03-24';
const NOW = Date.parse(`${TODAY}T12:00Z`);
const services = { push, now: () => NOW };

const addMaya = (timeZone = 'UTC') => addPerson('Maya', { timeZone });
const told = (person) => pushesTo(person).map(({ threshold, spent }) => [threshold, spent / 100]);

/** Writes an entry, and gives back the delivery of its trigger event. */
async function write(author, ledger, sketch, now = NOW) {
  const entries = records(ledger.space, 'entries').ref;
  const [{ id }] = await addEntries(author, ledger, [{ date: TODAY, ...sketch }]);
  const [spaceKind, spaceId] = ledger.space.split('/');
  const data = { before: await entries.doc('none').get(), after: await entries.doc(id).get() };
  return () =>
    serverAt(now).functions.onEntryWritten.run({ data, params: { spaceKind, spaceId } } as any);
}
const spend = async (...entry: Parameters<typeof write>) => (await write(...entry))();

async function withBudgets(...budgets) {
  const maya = await addMaya();
  await addBudgets(maya, maya.personal, budgets);
  return { maya, log: (cost: string, more = {}) => spend(maya, maya.personal, { cost, ...more }) };
}

it('acceptance 8: pushes once at 80% and once at 100%, and a refund re-arms neither', async () => {
  const { maya, log } = await withBudgets({ limit: '500' });
  await log('390');
  await log('3000', { kind: 'income' });
  await log('200', { kind: 'transfer' });
  expect(told(maya)).toEqual([]);
  await log('10');
  await log('99.99');
  expect(told(maya)).toEqual([[80, 400]]);
  await log('0.01');
  await log('300', { kind: 'refund' });
  await log('250');
  await log('250');
  expect(told(maya)).toEqual([
    [80, 400],
    [100, 500],
  ]);
});

it('sends one alert for a jump from 70% to 110%, and none on the way back down', async () => {
  const { maya, log } = await withBudgets({ limit: '500' });
  await log('350');
  await log('200');
  await log('100', { kind: 'refund' });
  expect(told(maya)).toEqual([[100, 550]]);
});

it('sends one alert for an event delivered 40 times at once, and again', async () => {
  const { maya } = await withBudgets({ limit: '500' });
  const deliver = await write(maya, maya.personal, { cost: '400' });
  await Promise.all(times(40, deliver));
  await deliver();
  expect(told(maya)).toEqual([[80, 400]]);
  expect(await records(maya.space, 'notices').list()).toHaveLength(1);
});

it('tells both partners of a household limit, leaves out deleted entries, and keeps private alerts private', async () => {
  const [{ maya, log }, theo] = await Promise.all([
    withBudgets({ limit: '10' }),
    addPerson('Theo'),
  ]);
  const household = await link(maya, theo, ledgerSetup('USD', 'UTC'));
  const [deleted] = await addEntries(maya, household, [
    { cost: '900', category: 'dining', date: TODAY },
  ]);
  await transact(async (writes) =>
    records(household.space, 'entries').put(writes, { ...deleted, deletedAt: NOW }),
  );
  await addBudgets(household, household, [{ limit: '100', category: 'dining' }]);
  await spend(theo, household, { cost: '85', category: 'dining' });
  await log('10');
  expect(told(theo)).toEqual([[80, 85]]);
  expect(told(maya)).toEqual([
    [80, 85],
    [100, 10],
  ]);
});

it('never alerts for a past month, but sees what that month rolls into this one', async () => {
  const { maya, log } = await withBudgets(
    { limit: '200' },
    { limit: '200', category: 'dining', from: '2027-02', rollover: true },
  );
  await log('140', { category: 'dining' });
  await log('230', { category: 'dining', date: '2027-02-28' });
  expect(pushesTo(maya)).toMatchObject([
    { categoryId: 'personal_dining', threshold: 80, spent: 14_000, limit: 17_000 },
  ]);
});

it('follows a month that starts on payday', async () => {
  const { maya, log } = await withBudgets({ limit: '500' });
  await changeRecord(maya.space, 'ledgers', 'personal', { monthStartDay: 25 });
  await log('900', { date: '2027-02-24' });
  await log('390', { date: '2027-02-25' });
  await log('10');
  expect(pushesTo(maya)).toMatchObject([
    { spent: 40_000, range: { first: '2027-02-25', last: TODAY } },
  ]);
});

it('ends the month by the ledger’s time zone, and allows for a phone that is a day ahead', async () => {
  const maya = await addMaya('America/Los_Angeles');
  await addBudgets(maya, maya.personal, [{ limit: '500' }]);
  for (const date of ['2027-03-31', '2027-04-01', '2027-05-01']) {
    await spend(maya, maya.personal, { cost: '400', date }, Date.parse('2027-04-01T02:00Z'));
  }
  expect(pushesTo(maya).map(({ range }) => range.first)).toEqual(['2027-03-01', '2027-04-01']);
});

it('counts an alert as sent only when sending succeeded', async () => {
  const { maya } = await withBudgets({ limit: '500' });
  await write(maya, maya.personal, { cost: '400' });
  const down = { send: () => Promise.reject(new Error('down')) };
  await expect(checkBudgets({ ...services, push: down }, maya.space, 'personal')).rejects.toThrow(
    'down',
  );
  await checkBudgets(services, maya.space, 'personal');
  expect(told(maya)).toEqual([[80, 400]]);
});

it('sums a category into which 20 others were merged', async () => {
  const { maya, log } = await withBudgets({ limit: '25', category: 'dining' });
  const dining = await records(maya.space, 'categories').get('personal_dining');
  await addRecords(
    maya,
    maya.space,
    'categories',
    times(20, (n) => ({ ...dining, id: `personal_old${n}`, mergedInto: dining.id })),
  );
  await addEntries(
    maya,
    maya.personal,
    times(19, (n) => ({ cost: '1', category: `old${n}`, date: TODAY })),
  );
  await log('1', { category: 'old19' });
  expect(told(maya)).toEqual([[80, 20]]);
});

it('agrees with the phone on the month’s spending and every limit, for any history', () =>
  fc.assert(
    fc.asyncProperty(anyHistory, async (history) => {
      const maya = await addMaya();
      const { space, personal } = maya;
      await addEntries(maya, personal, history.entries as any);
      await addRecords(
        maya,
        space,
        'budgets',
        history.budgets.map((budget) => ({ ...budget, id: budgetIdOf(budget) })),
      );
      await changeRecord(space, 'ledgers', 'personal', { monthStartDay: history.monthStartDay });
      for (const [id, mergedInto] of Object.entries<string>(history.merges))
        await changeRecord(space, 'categories', id, { mergedInto });

      const month = budgetMonthOf(TODAY, history);
      const { total, categories } = monthStanding(booksOf(history), month);
      const onPhone = [total, ...categories.map(({ standing }) => standing)].filter(Boolean);
      const stored = await records(space, 'categories').list();
      expect(
        await Promise.all(onPhone.map((each) => readLimitStanding(personal, stored, each))),
      ).toEqual(onPhone);

      const wholeMonth = allowanceIn(
        [limit(null, '2000-01', 1)],
        { ...history, ...personal },
        null,
        month,
      );
      const { spent } = await readLimitStanding(personal, stored, wholeMonth);
      expect(spent).toBe(plainSum(history, TODAY));

      await checkBudgets(services, space, 'personal');
      const figures = (list) =>
        list.map(({ categoryId, spent, limit }) => [categoryId, spent, limit]).sort();
      expect(figures(pushesTo(maya))).toEqual(figures(onPhone.filter(thresholdReached)));
    }),
    { numRuns: 12, endOnFailure: true },
  ));
