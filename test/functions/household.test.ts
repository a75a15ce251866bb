import { randomUUID } from 'node:crypto';
import { addCouple, addPerson } from '@/dev/seed/people';
import { addEntries, changeRecord } from '@/dev/seed/records';
import { server } from '@/dev/seed/server';
import { editHouseholdCall, settleCall, undoSettlementCall } from '@/domain/household/calls';
import { isLive, ONLY } from '@/domain/records/envelope';
import { records } from '@/functions/src/platform/records';
import { outcomeOf, outcomesOf } from './support';

const JANUARY = { month: '2027-01', owedToA: 4000 };

async function owing40() {
  const couple = await addCouple();
  const { id: householdId, space } = couple.household;
  const [entry] = await addEntries(couple.maya, couple.household, [
    { cost: '100', date: '2027-01-31', split: { mode: 'percent', shareA: 6000 } },
  ]);
  return {
    ...couple,
    entry,
    settle: (person, ...balances) => server.call(person, settleCall, { householdId, balances }),
    settlements: async () => (await records(space, 'settlements').list()).filter(isLive),
  };
}

describe('settling', () => {
  it('makes one record of two taps at once', async () => {
    const { maya, theo, settle, settlements } = await owing40();
    expect(await outcomesOf([settle(maya, JANUARY), settle(theo, JANUARY)])).toEqual({
      ok: 1,
      alreadySettled: 1,
    });
    expect(await settlements()).toMatchObject([{ month: '2027-01', from: 'b', amount: 4000 }]);
  });

  it('refuses a balance that is not the one on the server, and a stranger', async () => {
    const { maya, settle, settlements } = await owing40();
    expect(await outcomeOf(settle(maya, { ...JANUARY, owedToA: 3999 }))).toBe('balanceChanged');
    expect(await outcomeOf(settle(maya, JANUARY, JANUARY))).toBe('invalid');
    expect(await outcomeOf(settle(await addPerson('Sam'), JANUARY))).toBe('notAllowed');
    expect(await settlements()).toEqual([]);
  });

  it('settles a reopened month and a later one together', async () => {
    const { maya, theo, household, entry, settle, settlements } = await owing40();
    await settle(theo, JANUARY);
    await changeRecord(household.space, 'entries', entry.id, {
      amount: -15_000,
      amountHome: -15_000,
    });
    await addEntries(theo, household, [{ cost: '30', date: '2027-02-01' }]);
    await settle(maya, { month: '2027-01', owedToA: 2000 }, { month: '2027-02', owedToA: -1500 });
    expect(await settlements()).toMatchObject([
      { from: 'b', amount: 4000 },
      { from: 'b', amount: 2000 },
      { from: 'a', amount: 1500 },
    ]);
  });

  it('can be undone and done again', async () => {
    const { maya, theo, household, settle, settlements } = await owing40();
    const undo = { householdId: household.id, ...(await settle(theo, JANUARY)) };
    await server.call(maya, undoSettlementCall, undo);
    expect(await settlements()).toEqual([]);
    await settle(theo, JANUARY);
    await server.call(maya, undoSettlementCall, undo);
    expect(await settlements()).toMatchObject([{ id: '2027-01_2', amount: 4000 }]);
  });
});

describe('editing what is held jointly', () => {
  const edit = (household, changes) => ({
    householdId: household.id,
    id: randomUUID(),
    collection: 'splitSetting',
    recordId: ONLY,
    fields: { mode: 'percent', percentA: 60 },
    baseVersion: null,
    editedAt: Date.now(),
    yields: false,
    ...changes,
  });

  it('applies an edit once, and lets the later of two win', async () => {
    const { maya, theo, household } = await addCouple();
    const later = edit(household, {});
    await server.call(maya, editHouseholdCall, later);
    await server.call(maya, editHouseholdCall, later);
    const earlier = edit(household, {
      editedAt: later.editedAt - 5000,
      fields: { mode: 'equal', percentA: 50 },
    });
    expect(await server.call(theo, editHouseholdCall, earlier)).toMatchObject({
      percentA: 60,
      revision: 1,
    });
  });

  it('refuses strangers, bad fields and another ledger’s ids', async () => {
    const { maya, household } = await addCouple();
    const category = {
      ledgerId: household.id,
      name: 'Other',
      icon: 'paw',
      hue: 'teal',
      order: 1,
      forIncome: false,
      mergedInto: null,
    };
    expect(
      await outcomeOf(server.call(await addPerson('Sam'), editHouseholdCall, edit(household, {}))),
    ).toBe('notAllowed');
    for (const changes of [
      { fields: { mode: 'percent', percentA: 101 } },
      { fields: { mode: 'equal', percentA: 50, extra: 1 } },
      { collection: 'settlements' },
      { collection: 'categories', recordId: 'personal_pets', fields: category },
      {
        collection: 'categories',
        recordId: `${household.id}_other`,
        fields: { ...category, mergedInto: `${household.id}_rent` },
      },
    ]) {
      expect(await outcomeOf(server.call(maya, editHouseholdCall, edit(household, changes)))).toBe(
        'invalid',
      );
    }
  });
});
