import { addCouple, addPerson, link } from '@/dev/seed/people';
import { publishRates } from '@/dev/seed/rates';
import { addRecords, changeRecord } from '@/dev/seed/records';
import { ruleFields } from '@/dev/seed/ruleFields';
import { server, serverAt } from '@/dev/seed/server';
import { changeMembershipCall, settleCall } from '@/domain/household/calls';
import { ONLY } from '@/domain/records/envelope';
import { ROOT } from '@/domain/records/space';
import { renameInHouseholds } from '@/functions/src/household/membership';
import { records, transact } from '@/functions/src/platform/records';
import { outcomeOf } from './support';

const RATE_DAY = '2026-03-10';
const then = serverAt(Date.parse(`${RATE_DAY}T12:00Z`));

const act = (person, { id }, action) =>
  then.call(person, changeMembershipCall, { householdId: id, action });
const stored = ({ id }) => records(ROOT, 'households').get(id);
const shareIn = async (household) => (await stored(household)).incomeShareA;

/** Changes an income, and gives a way to deliver the trigger for it. */
async function setIncome({ id: userId, space }, amount: number | null, currency = 'USD') {
  const profile = records(space, 'profile').ref.doc(ONLY);
  const before = await profile.get();
  await changeRecord(space, 'profile', ONLY, {
    monthlyIncome: amount === null ? null : { amount, currency },
  });
  const event: any = { data: { before, after: await profile.get() }, params: { userId } };
  return () => then.functions.onProfileUpdated.run(event);
}

describe('the split by income', () => {
  it('gives 59.88% for USD 4,000 and JPY 400,000, once both agree', async () => {
    const { maya, theo, household } = await addCouple();
    await publishRates(RATE_DAY, { JPY: '0.0067' });
    await setIncome(maya, 400_000);
    await setIncome(theo, 400_000, 'JPY');
    await act(maya, household, 'consent');
    expect(await shareIn(household)).toBeNull();
    await act(theo, household, 'consent');
    expect(await shareIn(household)).toBe(5988);

    const shared = [await stored(household), await records(household.space, 'activity').list()];
    expect(JSON.stringify(shared)).not.toMatch(/JPY|:(400000|268000)\b/);
    await act(theo, household, 'withdraw');
    expect(await shareIn(household)).toBeNull();
  });

  it('follows later changes, in whatever order they are delivered', async () => {
    const { maya, theo, household } = await addCouple();
    for (const person of [maya, theo]) await act(person, household, 'consent');
    await (
      await setIncome(maya, 0)
    )();
    expect(await shareIn(household)).toBeNull();
    await (
      await setIncome(theo, 0)
    )();
    expect(await shareIn(household)).toBe(5000);

    const deliveries = [
      await setIncome(theo, 100),
      await setIncome(maya, 900),
      await setIncome(maya, 300),
    ];
    for (const deliver of deliveries.reverse()) await deliver();
    expect(await shareIn(household)).toBe(7500);
    await (
      await setIncome(maya, null)
    )();
    expect(await shareIn(household)).toBeNull();
  });

  it('asks anew in each household', async () => {
    const [{ maya, theo, household }, noor] = [await addCouple(), await addPerson('Noor')];
    for (const person of [maya, noor]) await setIncome(person, 100);
    await act(maya, household, 'consent');
    await act(theo, household, 'unlink');
    const next = await link(maya, noor);
    await act(noor, next, 'consent');
    expect(await stored(next)).toMatchObject({
      incomeConsent: { a: false, b: true },
      incomeShareA: null,
    });
  });
});

describe('unlinking', () => {
  it('frees both people, ends inherited Plus and stops shared rules', async () => {
    const [maya, theo] = [await addPerson('Maya'), await addPerson('Theo')];
    await changeRecord(maya.space, 'standing', ONLY, { plusLifetime: true });
    const household = await link(maya, theo);
    await addRecords(maya, household.space, 'recurringRules', [
      ruleFields(maya, household, { cost: '900', nextDate: '2099-01-01' }),
    ]);

    await act(theo, household, 'unlink');
    const standings = [maya, theo].map(({ space }) => records(space, 'standing').get(ONLY));
    expect(await Promise.all(standings)).toMatchObject([
      { householdId: null, plusLifetime: true },
      { householdId: null, plusLifetime: false, partnerPlusLifetime: false },
    ]);
    expect(await stored(household)).toMatchObject({
      status: 'ended',
      memberIds: [maya.id, theo.id],
    });
    expect(await records(household.space, 'recurringRules').list()).toMatchObject([
      { active: false },
    ]);
  });

  it('refuses a stranger, and an ex-partner in the old household or the new', async () => {
    const [{ maya, theo, household }, noor] = [await addCouple(), await addPerson('Noor')];
    expect(await outcomeOf(act(noor, household, 'unlink'))).toBe('notAllowed');
    await act(maya, household, 'unlink');
    const next = await link(maya, noor);

    const balances = [{ month: '2027-01', owedToA: 1 }];
    for (const [target, reason] of [
      [household, 'householdEnded'],
      [next, 'notAllowed'],
    ] as const) {
      expect(await outcomeOf(act(theo, target, 'unlink'))).toBe(reason);
      expect(await outcomeOf(act(theo, target, 'consent'))).toBe(reason);
      expect(
        await outcomeOf(server.call(theo, settleCall, { householdId: target.id, balances })),
      ).toBe(reason);
    }
    expect(await records(maya.space, 'standing').get(ONLY)).toMatchObject({ householdId: next.id });
  });
});

it('keeps a new name from a former partner', async () => {
  const { theo, household } = await addCouple();
  await act(theo, household, 'unlink');
  const ended = await stored(household);
  await transact((transaction) =>
    renameInHouseholds(transaction, { userId: theo.id, now: 1 }, 'Teo'),
  );
  expect(await stored(household)).toEqual(ended);
});

it('renames a person on their own seat only', async () => {
  const { theo, household } = await addCouple();
  await transact((transaction) =>
    renameInHouseholds(transaction, { userId: theo.id, now: 1 }, 'Teo'),
  );
  expect((await stored(household)).seats).toMatchObject({
    a: { name: 'Maya' },
    b: { userId: theo.id, name: 'Teo' },
  });
});
