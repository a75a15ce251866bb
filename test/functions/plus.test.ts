import { randomUUID } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import { addCouple, addPerson, link } from '@/dev/seed/people';
import { createServer } from '@/dev/seed/server';
import { changeMembershipCall } from '@/domain/household/calls';
import { beginPurchaseCall, claimPurchaseCall, setThemeCall } from '@/domain/plus/calls';
import { hasPlus } from '@/domain/plus/entitlement';
import { Refusal } from '@/domain/server/refusal';
import { DAY } from '@/domain/values/duration';
import { readStanding } from '@/functions/src/account/standing';
import { forgetPurchases } from '@/functions/src/plus/purchases';
import { outcomeOf, outcomesOf, times } from './support';

const START = Date.UTC(2027, 0, 1);

/** A server whose stores know one purchase, which a test changes as the store would. */
function sale(facts = {}) {
  const purchase = {
    id: randomUUID(),
    orderId: 'first',
    paidUntil: START + 30 * DAY,
    buyerToken: null,
    ...facts,
  };
  const clock = { now: START };
  const ask = jest.fn(async (token) => {
    if (token !== purchase.id) throw new Refusal('purchaseInvalid');
    return { ...purchase };
  });
  const store = () => ({ verify: ({ token }) => ask(token), follow: ask });
  const { call, functions } = createServer({
    now: () => clock.now++,
    stores: { apple: store, google: store, secrets: [] },
  });

  return {
    purchase,
    clock,
    ask,
    call,
    async paidBy(person) {
      Object.assign(purchase, await call(person, beginPurchaseCall, { store: 'google' }));
    },
    claim: (person, receipt = {}) =>
      call(person, claimPurchaseCall, {
        store: 'google',
        plan: 'monthly',
        token: purchase.id,
        ...receipt,
      }),
    notify: () => functions.playNotifications.run({ data: { message: { json: purchase.id } } }),
    notifyAsApple: (body) =>
      new Promise((sendStatus) =>
        functions.appStoreNotifications({ body, headers: {} }, { sendStatus }),
      ),
    plusOf: (...people) =>
      Promise.all(people.map(async ({ id }) => hasPlus(await readStanding(id), clock.now))),
  };
}

describe('a purchase', () => {
  it('covers both partners through renewal, expiry and a refund', async () => {
    const { maya, theo } = await addCouple();
    const { purchase, clock, claim, notify, plusOf } = sale();
    expect(await claim(theo)).toEqual({ active: true });
    expect(await readStanding(maya.id)).toMatchObject({
      plusUntil: null,
      partnerPlusUntil: START + 30 * DAY,
    });

    clock.now = START + 30 * DAY;
    expect(await plusOf(maya, theo)).toEqual([false, false]);
    expect(await claim(theo)).toEqual({ active: false });

    purchase.paidUntil = START + 60 * DAY;
    await Promise.all(times(2, notify));
    expect(await plusOf(maya, theo)).toEqual([true, true]);

    purchase.paidUntil = null;
    await notify();
    expect(await claim(theo)).toEqual({ active: false });
    expect(await plusOf(maya, theo)).toEqual([false, false]);
  });

  it('stops covering a partner at unlinking, and a renewal does not reach them', async () => {
    const { maya, theo, household } = await addCouple();
    const { purchase, call, claim, notify, plusOf } = sale();
    await claim(theo);
    await call(maya, changeMembershipCall, { householdId: household.id, action: 'unlink' });
    expect(await plusOf(maya, theo)).toEqual([false, true]);
    purchase.paidUntil += 30 * DAY;
    await notify();
    expect(await plusOf(maya, theo)).toEqual([false, true]);
  });

  it('is what the store says, whatever the phone calls it', async () => {
    const maya = await addPerson('Maya');
    await sale().claim(maya, { plan: 'lifetime' });
    expect(await readStanding(maya.id)).toMatchObject({
      plusLifetime: false,
      plusUntil: START + 30 * DAY,
    });
  });

  it('reaches a later partner, and outlasts the refund of another', async () => {
    const [maya, theo] = [await addPerson('Maya'), await addPerson('Theo')];
    const [lifetime, monthly] = [sale({ paidUntil: 'forever' }), sale()];
    await lifetime.claim(maya, { store: 'apple' });
    await monthly.claim(maya);
    await link(maya, theo);
    expect((await readStanding(theo.id)).partnerPlusLifetime).toBe(true);

    lifetime.purchase.paidUntil = null;
    expect(await lifetime.notifyAsApple(lifetime.purchase.id)).toBe(200);
    expect(await readStanding(theo.id)).toMatchObject({
      partnerPlusLifetime: false,
      partnerPlusUntil: START + 30 * DAY,
    });
  });

  it('goes to the account that paid, even if another presents it first', async () => {
    const [maya, sam] = [await addPerson('Maya'), await addPerson('Sam')];
    const { paidBy, claim, plusOf } = sale();
    await paidBy(maya);
    expect(await outcomeOf(claim(sam))).toBe('purchaseTaken');
    expect(await plusOf(maya, sam)).toEqual([true, false]);
  });

  it('with no buyer goes to one of two accounts that claim it at once', async () => {
    const people = [await addPerson('Maya'), await addPerson('Sam')];
    const { claim, plusOf } = sale();
    expect(await outcomesOf(people.map((person) => claim(person)))).toEqual({
      ok: 1,
      purchaseTaken: 1,
    });
    expect((await plusOf(...people)).sort()).toEqual([false, true]);
  });

  it('moves when another account pays for the same subscription, with no app open', async () => {
    const [{ maya, theo }, sam] = [await addCouple(), await addPerson('Sam')];
    const { paidBy, notify, plusOf } = sale();
    for (const [buyer, plus] of [
      [maya, [true, true, false]],
      [theo, [true, true, false]],
      [sam, [false, false, true]],
    ]) {
      await paidBy(buyer);
      await notify();
      expect(await plusOf(maya, theo, sam)).toEqual(plus);
      expect(await readStanding(buyer.id)).toMatchObject({
        plusUntil: START + 30 * DAY,
        partnerPlusUntil: null,
      });
    }
  });

  it('ends for good once a new subscription takes over its time', async () => {
    const [maya, sam] = [await addPerson('Maya'), await addPerson('Sam')];
    const first = sale();
    await first.paidBy(maya);
    await first.notify();
    const second = sale({ replacedId: first.purchase.id });
    await second.paidBy(sam);
    await second.claim(sam);
    expect(await first.claim(maya)).toEqual({ active: false });
    expect(await first.plusOf(maya, sam)).toEqual([false, true]);

    await sale({ replacedId: second.purchase.id, paidUntil: START + DAY }).notify();
    expect((await readStanding(sam.id)).plusUntil).toBe(START + DAY);
  });

  it('is acknowledged with no app open, once it is paid and has an account', async () => {
    const maya = await addPerson('Maya');
    const acknowledge = jest.fn().mockRejectedValueOnce(new Refusal('storeUnreachable'));
    await sale({ acknowledge }).notify();
    const { purchase, paidBy, notify, plusOf } = sale({ acknowledge, paidUntil: null });
    await paidBy(maya);
    await notify();
    expect(acknowledge).not.toHaveBeenCalled();

    purchase.paidUntil = 'forever';
    await expect(notify()).rejects.toThrow('storeUnreachable');
    expect(await plusOf(maya)).toEqual([true]);
    await notify();
    expect(acknowledge).toHaveBeenCalledTimes(2);
  });

  it('leaves no trace of a deleted account, and can be restored to a new one', async () => {
    const [maya, again] = [await addPerson('Maya'), await addPerson('Maya')];
    const { paidBy, claim, notify } = sale({ paidUntil: 'forever' });
    await paidBy(maya);
    await claim(maya);
    await forgetPurchases(maya.id);
    await forgetPurchases(maya.id);
    await notify();
    for (const name of ['purchases', 'buyers']) {
      const { docs } = await getFirestore().collection(name).get();
      expect(JSON.stringify(docs.map((each) => [each.id, each.data()]))).not.toContain(maya.id);
    }
    expect(await claim(again)).toEqual({ active: true });
  });
});

describe('a refund', () => {
  it('is not undone by an older answer that arrives after it', async () => {
    const maya = await addPerson('Maya');
    const { purchase, ask, claim, notify, plusOf } = sale();
    await claim(maya);
    ask.mockImplementationOnce(async () => {
      const beforeRefund = { ...purchase };
      purchase.paidUntil = null;
      await notify();
      return beforeRefund;
    });
    await notify();
    expect(await plusOf(maya)).toEqual([false]);
  });

  it('that the store mentions only once holds until the next payment', async () => {
    const maya = await addPerson('Maya');
    const { purchase, ask, claim, notify } = sale();
    ask.mockResolvedValueOnce({ ...purchase, refundedOrderId: 'first' });
    await notify();
    expect(await claim(maya)).toEqual({ active: false });
    purchase.orderId = 'second';
    expect(await claim(maya)).toEqual({ active: true });
  });
});

describe('nothing is granted', () => {
  it('for a forged receipt or notification, or while the store is away', async () => {
    const maya = await addPerson('Maya');
    const { purchase, ask, paidBy, claim, notify, notifyAsApple, plusOf } = sale();
    await paidBy(maya);
    expect(await outcomeOf(claim(maya, { token: 'forged' }))).toBe('purchaseInvalid');
    expect(await outcomeOf(claim(maya, { token: '../other' }))).toBe('invalid');
    expect(await outcomeOf(claim(maya, { plusLifetime: true }))).toBe('invalid');
    expect(await outcomeOf(claim(null))).toBe('signedOut');
    expect(await notifyAsApple('forged')).toBe(400);

    ask.mockRejectedValue(new Refusal('storeUnreachable'));
    expect(await outcomeOf(claim(maya))).toBe('storeUnreachable');
    expect(await notifyAsApple(purchase.id)).toBe(503);
    await expect(notify()).rejects.toThrow('storeUnreachable');
    expect(await plusOf(maya)).toEqual([false]);
  });

  it('or sold by a store that is not configured', async () => {
    const maya = await addPerson('Maya');
    const { call } = createServer({
      stores: { apple: () => null, google: () => null, secrets: [] },
    });
    expect(
      await outcomesOf([
        call(maya, beginPurchaseCall, { store: 'apple' }),
        call(maya, claimPurchaseCall, { store: 'google', plan: 'lifetime', token: 'any' }),
      ]),
    ).toEqual({ storeNotConfigured: 2 });
    expect(hasPlus(await readStanding(maya.id), 0)).toBe(false);
  });
});

it('sets a paid theme only while Plus lasts, and the default always', async () => {
  const { maya, theo } = await addCouple();
  const { clock, call, claim } = sale();
  const choose = (theme) => outcomeOf(call(maya, setThemeCall, { theme }));
  expect(await choose('forest')).toBe('needsPlus');
  await claim(theo);
  expect([await choose('forest'), await choose('neon')]).toEqual(['ok', 'invalid']);
  expect((await readStanding(maya.id)).theme).toBe('forest');
  clock.now += 30 * DAY;
  expect([await choose('iris'), await choose('default')]).toEqual(['needsPlus', 'ok']);
});
