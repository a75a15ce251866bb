import { addCouple, addPerson, ledgerSetup } from '@/dev/seed/people';
import { server, serverAt } from '@/dev/seed/server';
import { createInviteCall, redeemInviteCall } from '@/domain/invites/calls';
import { householdSpace, ROOT } from '@/domain/records/space';
import { DAY, MINUTE } from '@/domain/values/duration';
import { readStanding } from '@/functions/src/account/standing';
import { records } from '@/functions/src/platform/records';
import { outcomeOf, outcomesOf, times } from './support';

const addPeople = (count: number) =>
  Promise.all(times(count, (index) => addPerson(`Person ${index}`)));
const invite = async (person, at = server) =>
  (await at.call(person, createInviteCall, { kind: 'household', ...ledgerSetup('EUR') })).code;
const redeem = (person, code: string, at = server) => at.call(person, redeemInviteCall, { code });
const expiredCode = async () => invite(await addPerson('Old'), serverAt(Date.now() - DAY));

it('links two people in a household with the chosen currency and five categories', async () => {
  const [a, b] = await addPeople(2);
  const { targetId } = await redeem(b, await invite(a));

  expect(await records(ROOT, 'households').get(targetId)).toMatchObject({
    memberIds: [a.id, b.id],
    currency: 'EUR',
    status: 'active',
  });
  expect([await readStanding(a.id), await readStanding(b.id)]).toMatchObject(
    times(2, () => ({ householdId: targetId })),
  );
  const categories = await records(householdSpace(targetId), 'categories').list((all) =>
    all.orderBy('order'),
  );
  expect(categories.map(({ name }) => name)).toEqual([
    'Groceries',
    'Dining',
    'Rent',
    'Utilities',
    'Other',
  ]);
});

it('takes a code for 24 hours, once, and not from its maker', async () => {
  const [a, b, c] = await addPeople(3);
  const now = Date.now();
  const code = await invite(a, serverAt(now));
  expect(await outcomeOf(redeem(a, code))).toBe('ownCode');
  await expect(redeem(b, code, serverAt(now + DAY))).rejects.toThrow('Code not found or expired');
  expect(await outcomeOf(redeem(b, code, serverAt(now + DAY - 1)))).toBe('ok');
  expect(await outcomeOf(redeem(c, code))).toBe('codeNotFound');
});

it('tells someone in a household to leave it first', async () => {
  const [{ maya }, [single]] = await Promise.all([addCouple(), addPeople(1)]);
  await expect(redeem(maya, await invite(single))).rejects.toThrow(
    'Leave your current household first',
  );
  await expect(invite(maya)).rejects.toThrow('Leave your current household first');
});

it('cancels both people’s other codes on linking', async () => {
  const [a, b, c] = await addPeople(3);
  const spare = [await invite(a), await invite(b)];
  await redeem(b, await invite(a));
  for (const code of spare) expect(await outcomeOf(redeem(c, code))).toBe('codeNotFound');
});

it('admits one of 20 people who enter a code at once', async () => {
  const [a, ...others] = await addPeople(21);
  const code = await invite(a);
  expect(await outcomesOf(others.map((person) => redeem(person, code)))).toEqual({
    ok: 1,
    codeNotFound: 19,
  });
});

it('puts an inviter with two codes into one household', async () => {
  const [a, b, c] = await addPeople(3);
  const codes = [await invite(a), await invite(a)];
  expect(await outcomesOf([redeem(b, codes[0]), redeem(c, codes[1])])).toEqual({
    ok: 1,
    codeNotFound: 1,
  });
});

it('checks 5 of 20 simultaneous wrong codes', async () => {
  const [[guesser], wrong] = await Promise.all([addPeople(1), expiredCode()]);
  expect(await outcomesOf(times(20, () => redeem(guesser, wrong)))).toEqual({
    codeNotFound: 5,
    codeEntryBlocked: 15,
  });
});

it('blocks for ten minutes from the fifth failure in ten minutes', async () => {
  const [[a, b], wrong] = await Promise.all([addPeople(2), expiredCode()]);
  const [code, start] = [await invite(a), Date.now()];
  const attempt = (typed: string, minute: number) =>
    outcomeOf(redeem(b, typed, serverAt(start + minute * MINUTE)));

  for (const minute of [0, 3, 6, 9, 11, 12])
    expect(await attempt(wrong, minute)).toBe('codeNotFound');
  expect(await attempt(code, 21.9)).toBe('codeEntryBlocked');
  expect(await attempt(code, 22)).toBe('ok');
});
