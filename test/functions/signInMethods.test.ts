import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { devServices } from '@/dev/functions/services';
import { addPerson } from '@/dev/seed/people';
import { createServer } from '@/dev/seed/server';
import { changeSignInCall, requestCodeCall } from '@/domain/signIn/calls';
import { appleUserIdOf, findUser } from '@/functions/src/signIn/users';
import { linkApple } from '../account/everyFeature';
import { outcomeOf } from './support';

const [sendMail, revoke] = [jest.fn(), jest.fn(async () => undefined)];
const { call } = createServer({
  signIn: { ...devServices.signIn, sendMail, apple: { ...devServices.signIn.apple, revoke } },
});
const change = (person, input) => outcomeOf(call(person, changeSignInCall, input));
const newAddress = (domain = 'example.com') => `${randomUUID()}@${domain}`;

async function proofOf(email: string) {
  await call(null, requestCodeCall, { email });
  return { action: 'setEmail', email, code: sendMail.mock.lastCall[0].subject.slice(0, 6) };
}

it('moves an account to an address only with the code that was sent there', async () => {
  const maya = await addPerson('Maya');
  const proof = await proofOf(newAddress());
  expect(await change(null, proof)).toBe('signedOut');
  expect(await change(maya, { ...proof, email: newAddress() })).toBe('codeExpired');
  expect(
    await change(maya, { ...proof, code: proof.code === '000000' ? '000001' : '000000' }),
  ).toBe('codeWrong');
  expect(await change(maya, proof)).toBe('ok');
  expect(await findUser({ email: proof.email })).toMatchObject({
    uid: maya.id,
    emailVerified: true,
  });
  expect(await findUser({ email: maya.email })).toBeUndefined();
});

it('takes an address from a sign-in that was never set up, but not from an account', async () => {
  const [maya, theo] = [await addPerson('Maya'), await addPerson('Theo')];
  expect(await change(maya, await proofOf(theo.email))).toBe('emailTaken');
  expect(await findUser({ email: theo.email })).toMatchObject({ uid: theo.id });

  const { email } = await getAuth().createUser({ email: newAddress() });
  expect(await change(maya, await proofOf(email))).toBe('ok');
  expect(await findUser({ email })).toMatchObject({ uid: maya.id });
});

it('abandons only a sign-in that was never set up', async () => {
  const [maya, { uid }] = [await addPerson('Maya'), await getAuth().createUser({})];
  for (const id of [maya.id, uid]) expect(await change({ id }, { action: 'abandon' })).toBe('ok');
  expect(await findUser({ uid: maya.id })).toBeDefined();
  expect(await findUser({ uid })).toBeUndefined();
});

it('keeps no grant of an Apple Account other than the caller’s', async () => {
  const [maya, theo] = [await addPerson('Maya'), await addPerson('Theo')];
  expect(await change(theo, { action: 'keepApple', code: await linkApple(maya) })).toBe(
    'notAllowed',
  );
});

it('disconnects Apple and revokes its grant, once there is another way in', async () => {
  const maya = await addPerson('Maya');
  const appleUserId = await linkApple(maya);
  await getAuth().updateUser(maya.id, { email: newAddress('privaterelay.appleid.com') });
  expect(await change(maya, { action: 'removeApple' })).toBe('lastSignInMethod');

  await change(maya, await proofOf(newAddress()));
  expect(await change(maya, { action: 'removeApple' })).toBe('ok');
  expect(revoke.mock.calls).toEqual([[`grant.${appleUserId}`]]);
  expect(appleUserIdOf(await getAuth().getUser(maya.id))).toBeUndefined();
});
