import { entryFields } from '@/dev/seed/entryFields';
import { addCouple, addPerson } from '@/dev/seed/people';
import { addRules } from '@/dev/seed/planning';
import { addEntries, addRecords, changeRecord } from '@/dev/seed/records';
import { ruleFields } from '@/dev/seed/ruleFields';
import { server, serverAt } from '@/dev/seed/server';
import { addTrip } from '@/dev/seed/trips';
import { manageLedgerCall } from '@/domain/ledger/calls';
import { isLive } from '@/domain/records/envelope';
import { catchUpCall } from '@/domain/recurring/calls';
import { Refusal } from '@/domain/server/refusal';
import { repaymentSchema } from '@/domain/trips/records';
import { markFor } from '@/domain/trips/repayments';
import { dayAt } from '@/domain/values/day';
import { HOUR } from '@/domain/values/duration';
import { converterFor } from '@/functions/src/fx/rates';
import { records, transact } from '@/functions/src/platform/records';
import { postDue } from '@/src/hooks/recurring/postDue';
import { adjusting, movingEntry, saving, toQueued } from '@/src/sync/changes';
import { netsOf } from '../functions/tripSupport';
import { addDevice, allSent, eventually } from './device';

// What a phone does offline, against what others do meanwhile.

async function offlineOnceItHas(person, space, collection, count = 1) {
  const sync = await (await addDevice(person)).open();
  await eventually(async () => expect(await sync.read(space, collection)).toHaveLength(count));
  await sync.setConnected(false);
  return sync;
}

async function reconnect(sync) {
  await sync.setConnected(true);
  await allSent(sync);
  expect(sync.store.getState().refused).toEqual([]);
}

const onServer = async (space, collection): Promise<any[]> =>
  (await records(space, collection).list()).filter(isLive);

describe('shared rent of 1,450, due on 1 February', () => {
  /** One rule for each case, named by its payee. */
  async function withRules(...payees: string[]) {
    const { maya, household } = await addCouple();
    const { space } = household;
    const rules = await addRules(
      maya,
      household,
      payees.map((payee) => ({ payee, cost: '1450', nextDate: '2019-02-01' })),
    );
    const idOf = (payee: string) => rules[payees.indexOf(payee)].id;
    const sync = await offlineOnceItHas(maya, space, 'recurringRules', payees.length);
    const linesOf = (entries) =>
      entries.map(({ payee, date, amount }) => `${payee} ${date} ${-amount / 100}`).sort();

    return {
      sync,
      space,
      idOf,
      elsewhere: (payee, changes) => changeRecord(space, 'recurringRules', idOf(payee), changes),
      onPhone(payee, changes) {
        const rule = sync.find(space, 'recurringRules', idOf(payee));
        return sync.commit(saving(space, 'recurringRules', rule.id, { ...rule, ...changes }));
      },
      async phoneReaches(day: string) {
        const noSignal = () => Promise.reject(new Refusal('offline'));
        for (const { id } of rules) await postDue(sync, noSignal, household as never, id, day);
      },
      serverReaches: (day: string) =>
        serverAt(new Date(`${day}T12:00`).getTime()).call(maya, catchUpCall, {
          householdId: household.id,
          ruleIds: rules.map(({ id }) => id),
        }),
      async expectPosted(lines: string[]) {
        expect(linesOf(await onServer(space, 'entries'))).toEqual(lines);
        await eventually(async () =>
          expect(linesOf(await sync.read(space, 'entries'))).toEqual(lines),
        );
      },
    };
  }

  it('is posted as the rule now stands, not as the phone last saw it', async () => {
    const rent = await withRules('Deleted', 'Moved', 'Paused', 'Raised', 'Same');
    const { sync, space, idOf } = rent;
    const rules = records(space, 'recurringRules');
    await transact(async (all) => rules.remove(all, await rules.get(idOf('Deleted')), Date.now()));
    await rent.elsewhere('Moved', { anchorDay: 20, nextDate: '2019-02-20' });
    await rent.elsewhere('Paused', { active: false });
    await rent.elsewhere('Raised', { amount: -150_000, amountHome: -150_000 });

    await rent.phoneReaches('2019-02-02');
    // As when its rate is filled in.
    const shown = sync.find(space, 'entries', `${idOf('Paused')}_2019-02-01`);
    await sync.commit(adjusting(space, 'entries', shown.id, shown));
    await reconnect(sync);
    await rent.expectPosted(['Raised 2019-02-01 1500', 'Same 2019-02-01 1450']);
  });

  it('is posted once a month when the phone moves its day while the server posts', async () => {
    const rent = await withRules('Later', 'Not yet due', 'Skipped');
    await rent.onPhone('Later', { anchorDay: 5, nextDate: '2019-02-05' });
    await rent.onPhone('Not yet due', { anchorDay: 25, nextDate: '2019-02-25' });
    await rent.onPhone('Skipped', { nextDate: '2019-03-01' });
    await rent.serverReaches('2019-02-01');
    await rent.phoneReaches('2019-02-06');

    await reconnect(rent.sync);
    await rent.serverReaches('2019-03-30');
    await rent.expectPosted([
      'Later 2019-02-01 1450',
      'Later 2019-03-05 1450',
      'Not yet due 2019-02-01 1450',
      'Not yet due 2019-03-25 1450',
      'Skipped 2019-02-01 1450',
      'Skipped 2019-03-01 1450',
    ]);
  });

  it('keeps a pause or a move that the phone’s later change of amount knew nothing of', async () => {
    const rent = await withRules('Moved', 'Paused');
    await rent.elsewhere('Moved', { anchorDay: 20, nextDate: '2019-02-20' });
    await rent.elsewhere('Paused', { active: false });
    await rent.phoneReaches('2019-02-02');
    for (const payee of ['Moved', 'Paused'])
      await rent.onPhone(payee, { amount: -150_000, amountHome: -150_000 });

    await reconnect(rent.sync);
    await rent.serverReaches('2019-03-02');
    await rent.expectPosted(['Moved 2019-02-20 1500']);
  });
});

it('values what was queued anew when the empty ledger has changed its currency', async () => {
  const maya = await addPerson('Maya');
  const { space, personal } = maya;
  const sync = await offlineOnceItHas(maya, space, 'ledgers');
  const today = dayAt(Date.now());
  const euros = {
    ...{ cost: '100', date: today, currency: 'EUR' },
    ...{ amountHome: -11_000, fxRate: '1.1', rateSource: 'typed' as const },
  };
  const budget = { ledgerId: personal.id, categoryId: null, limit: 50_000, rollover: false };
  for (const change of [
    saving(space, 'entries', 'dollars', entryFields(maya, personal, { cost: '100', date: today })),
    saving(space, 'budgets', 'personal_2027-01', { ...budget, from: '2027-01' }),
    saving(space, 'entries', 'euros', entryFields(maya, personal, euros)),
    saving(
      space,
      'recurringRules',
      'rule',
      ruleFields(maya, personal, { ...euros, nextDate: '2199-01-01' }),
    ),
  ])
    await sync.commit(change);
  await server.call(maya, manageLedgerCall, {
    action: 'changeCurrency',
    ledgerId: personal.id,
    currency: 'JPY',
  });

  await reconnect(sync);
  const convert = await converterFor([today]);
  const [fromDollars, fromEuros] = ['USD', 'EUR'].map((from) =>
    convert(-10_000, from, 'JPY', today),
  );
  expect(await onServer(space, 'entries')).toMatchObject([fromDollars, fromEuros]);
  expect(await sync.read(space, 'entries')).toMatchObject([fromDollars, fromEuros]);
  expect(await onServer(space, 'recurringRules')).toMatchObject([fromEuros]);
  expect(await onServer(space, 'budgets')).toEqual([]);
});

it('counts a transfer marked paid offline once, whatever another member did with it', async () => {
  const [ana, ben] = await Promise.all([addPerson('Ana'), addPerson('Ben')]);
  const trip = await addTrip(ana, { members: [ben], guests: ['Cleo', 'Dev'] });
  const { space } = trip;
  await trip.spend([{ amount: '40', payer: 'Ana' }]);
  const [undone, kept, earlier] = ['Ben', 'Cleo', 'Dev'].map((name) => ({
    from: trip.placeOf(name),
    to: trip.placeOf('Ana'),
    amount: 1000,
  }));
  const sequence = repaymentSchema.shape.sequence.maxValue;
  const seen = await addRecords(ana, space, 'repayments', [{ ...earlier, sequence }]);
  const sync = await offlineOnceItHas(ben, space, 'repayments');
  const marksBy = (who: string) =>
    [undone, kept].map((each) => markFor(each, seen, who + each.from));

  await sync.commit(marksBy('ben').map((mark) => saving(space, 'repayments', mark.id, mark)));
  const [hers] = await addRecords(ana, space, 'repayments', marksBy('ana'));
  await transact(async (all) => records(space, 'repayments').remove(all, hers, Date.now()));
  await reconnect(sync);
  expect(await netsOf(trip)).toEqual([0, 0, 0, 0]);
});

it('counts an entry once while its edit waits and another device has moved it to another month', async () => {
  const maya = await addPerson('Maya');
  const { space } = maya;
  const [entry] = await addEntries(maya, maya.personal, [{ cost: '5', date: '2020-03-10' }]);
  const device = await addDevice(maya);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const send = (place, edits) => released.then(() => device.remote.send(place, edits));
  const sync = await device.open({
    remote: { ...device.remote, send },
    now: () => Date.now() - 1000,
  });
  await eventually(async () => expect(await sync.read(space, 'entries')).toHaveLength(1));

  await sync.commit(saving(space, 'entries', entry.id, { ...entry, note: 'Earlier' }));
  await changeRecord(space, 'entries', entry.id, { date: '2020-04-10' });
  await eventually(() => expect(sync.store.getState().months[`${space}:entries`]).toHaveLength(2));
  expect(await sync.read(space, 'entries')).toMatchObject([{ note: 'Earlier' }]);
  release();
  await reconnect(sync);
  expect(await sync.read(space, 'entries')).toMatchObject([{ date: '2020-04-10' }]);
});

it('shares an entry once when two offline devices both move it to the household', async () => {
  const { maya, household } = await addCouple();
  const [entry] = await addEntries(maya, maya.personal, [{ cost: '5' }]);
  const devices = await Promise.all(
    [1, 2].map(() => offlineOnceItHas(maya, maya.space, 'entries')),
  );
  const shared = entryFields(maya, household, { cost: '5' });
  for (const sync of devices) {
    await sync.commit(movingEntry(maya.space, household.space, entry, shared));
    await reconnect(sync);
  }
  expect(await onServer(maya.space, 'entries')).toEqual([]);
  expect(await onServer(household.space, 'entries')).toHaveLength(1);
});

describe.each(['personal', 'household'])(
  'a %s entry that one device moves and another edits',
  (origin) => {
    it.each([
      ['edit', 'move'],
      ['edit', 'edit'],
      ['move', 'move'],
      ['move', 'edit'],
    ])('counts once, as the later %s left it, when the %s arrives first', async (later, first) => {
      const { maya, household } = await addCouple();
      const [from, to] =
        origin === 'personal' ? [maya.personal, household] : [household, maya.personal];
      const [entry] = await addEntries(maya, from, [{ cost: '5', date: '2020-03-10' }]);
      const changes = {
        move: movingEntry(from.space, to.space, entry, entryFields(maya, to, { cost: '5' })),
        edit: [saving(from.space, 'entries', entry.id, entryFields(maya, from, { cost: '7' }))],
      };
      const { remote } = await addDevice(maya);
      for (const name of first === 'move' ? ['move', 'edit'] : ['edit', 'move']) {
        const madeAt = Date.now() - (name === later ? HOUR : 2 * HOUR);
        for (const change of changes[name]) {
          const { edit } = toQueued(
            change,
            change.recordId === entry.id ? entry : undefined,
            maya.id,
            madeAt,
          );
          await remote.send(edit, [edit]);
        }
      }

      const amountsIn = async ({ space }) =>
        (await onServer(space, 'entries')).map(({ amount }) => amount);
      expect([await amountsIn(from), await amountsIn(to)]).toEqual(
        later === 'edit' ? [[-700], []] : [[], [-500]],
      );
    });
  },
);
