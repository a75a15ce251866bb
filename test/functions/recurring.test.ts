import { getFirestore } from 'firebase-admin/firestore';
import { addCouple, addPerson } from '@/dev/seed/people';
import { addRules } from '@/dev/seed/planning';
import { changeRecord } from '@/dev/seed/records';
import { serverAt } from '@/dev/seed/server';
import { judgeEdit } from '@/domain/records/edit';
import { isLive, versionOf } from '@/domain/records/envelope';
import { ROOT } from '@/domain/records/space';
import { catchUpCall } from '@/domain/recurring/calls';
import { converterFor } from '@/functions/src/fx/rates';
import { records, transact } from '@/functions/src/platform/records';
import { RULES_A_PAGE } from '@/functions/src/recurring/dailyJob';
import { outcomeOf, times } from './support';

// The job reaches every rule in the database. In 2019, none that another test has made is due.
const at = (day: string, time = '12:00') => serverAt(new Date(`${day}T${time}`).getTime());
const runJob = (day: string, time?: string) =>
  at(day, time).functions.postRecurring.run({ scheduleTime: day });
const entriesIn = async ({ space }) =>
  (await records(space, 'entries').list((all) => all.orderBy('date'))).filter(isLive);
const datesIn = async (ledger) => (await entriesIn(ledger)).map(({ date }) => date);
const stored = ({ space }, { id }) => records(space, 'recurringRules').get(id);

async function withRent(fields = {}, timeZone?: string) {
  const maya = await addPerson('Maya', { timeZone });
  const [rule] = await addRules(maya, maya.personal, [
    { cost: '1450', nextDate: '2019-01-31', ...fields },
  ]);
  const change = (changes) => changeRecord(maya.space, 'recurringRules', rule.id, changes);
  return { maya, rule, change };
}

describe('the daily job', () => {
  it('catches up on the anchor day, and an edit changes only later entries', async () => {
    const { maya, rule, change } = await withRent();
    await runJob('2019-03-01');
    await change({ amount: -150_000, amountHome: -150_000 });
    await runJob('2019-04-30');
    expect((await entriesIn(maya)).map(({ date, amount }) => [date, amount])).toEqual([
      ['2019-01-31', -145_000],
      ['2019-02-28', -145_000],
      ['2019-03-31', -150_000],
      ['2019-04-30', -150_000],
    ]);
    expect(await stored(maya, rule)).toMatchObject({ nextDate: '2019-05-31', active: true });
  });

  it('goes by the day in each ledger’s time zone', async () => {
    const tokyo = await withRent({}, 'Asia/Tokyo');
    const losAngeles = await withRent({}, 'America/Los_Angeles');
    await runJob('2019-01-31', '00:05Z');
    expect([await datesIn(tokyo.maya), await datesIn(losAngeles.maya)]).toEqual([
      ['2019-01-31'],
      [],
    ]);
  });

  it('brings back no occurrence that was deleted or re-dated', async () => {
    const { maya, change } = await withRent();
    await runJob('2019-03-01');
    const [january, february] = await entriesIn(maya);
    await transact(async (writes) => records(maya.space, 'entries').remove(writes, january, 1));
    await changeRecord(maya.space, 'entries', february.id, { date: '2019-03-02' });
    await change({ nextDate: '2019-01-31' });
    await runJob('2019-03-05');
    expect(await datesIn(maya)).toEqual(['2019-03-02']);
  });

  it('does not beat a pause or a delete that is waiting on an offline phone', async () => {
    const { maya, rule } = await withRent();
    const editedAt = Date.parse('2019-01-20');
    await records(maya.space, 'recurringRules')
      .ref.doc(rule.id)
      .update({ editedAt: editedAt - 1 });
    await runJob('2019-02-01');
    const pause: any = { id: 'pause', baseVersion: versionOf(rule), editedAt, yields: false };
    const [entry] = await entriesIn(maya);
    expect(judgeEdit(entry, { ...pause, id: 'delete' })).toBe('apply');
    expect(judgeEdit(await stored(maya, rule), pause)).toBe('apply');
  });

  it('converts at the published rate, not the one saved with the rule', async () => {
    const { maya } = await withRent({ currency: 'GBP', fxRate: '9', rateSource: 'table' });
    await runJob('2019-02-01');
    const published = (await converterFor(['2019-01-31']))(-145_000, 'GBP', 'USD', '2019-01-31');
    expect(await entriesIn(maya)).toMatchObject([{ ...published, rateSource: 'table' }]);
  });

  it('posts nothing to a closed ledger, and leaves none of its rules due', async () => {
    const { maya, household } = await addCouple();
    const rent = { cost: '1450', nextDate: '2019-01-31' };
    const [archived, orphan] = await addRules(maya, maya.personal, [
      rent,
      { ...rent, ledgerId: 'gone' },
    ]);
    const [shared] = await addRules(maya, household, [rent]);
    await changeRecord(maya.space, 'ledgers', 'personal', { archived: true });
    await changeRecord(ROOT, 'households', household.id, { status: 'ended' });
    await runJob('2019-03-01');

    expect([await datesIn(maya), await datesIn(household)]).toEqual([[], []]);
    expect(await stored(maya, archived)).toMatchObject({ active: true, nextDate: '2019-03-31' });
    expect([await stored(maya, orphan), await stored(household, shared)]).toMatchObject([
      { active: false },
      { active: false },
    ]);
  });

  it('pages through more rules than it holds, past bad ones and a long backlog', async () => {
    const { maya: sam, rule: impossible, change } = await withRent();
    await change({ nextDate: '2018-02-30' });
    const unreadable = getFirestore().doc(`${sam.space}/recurringRules/unreadable`);
    await unreadable.set({ active: true, nextDate: '2010-01-01' });
    const { maya: theo } = await withRent({ interval: 'weekly', nextDate: '2017-01-01' });
    const maya = await addPerson('Maya');
    await addRules(
      maya,
      maya.personal,
      times(RULES_A_PAGE + 5, () => ({ cost: '1', nextDate: '2019-01-01', endDate: '2019-01-01' })),
    );

    await expect(runJob('2019-01-02')).rejects.toThrow('could not be caught up: 1');
    await unreadable.delete();
    expect(await entriesIn(maya)).toHaveLength(RULES_A_PAGE + 5);
    expect(await entriesIn(theo)).toHaveLength(105);
    expect(await stored(sam, impossible)).toMatchObject({ active: false });
  });
});

describe('a phone’s request to catch up', () => {
  it('posts shared rent once for two phones and the job, as the rule’s author', async () => {
    const { maya, theo, household } = await addCouple();
    const split = { mode: 'percent', shareA: 6000 } as const;
    const [{ id }] = await addRules(maya, household, [
      { cost: '1450', nextDate: '2018-12-01', split },
    ]);
    const ask = (person) =>
      at('2018-12-01').call(person, catchUpCall, {
        householdId: household.id,
        ruleIds: [id, 'unsent'],
      });

    const [answer] = await Promise.all([ask(theo), ask(maya), runJob('2018-12-01')]);
    expect(answer).toEqual([{ id, revision: 2 }]);
    expect(await entriesIn(household)).toMatchObject([
      { ownerId: maya.id, recurringId: id, paidBy: 'a', split },
    ]);
    expect(await outcomeOf(ask(await addPerson('Sam')))).toBe('notAllowed');
  });
});
