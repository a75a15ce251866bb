import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { devServices } from '@/dev/functions/services';
import { ledgerSetup } from '@/dev/seed/people';
import { createServer, server } from '@/dev/seed/server';
import { setUpAccountCall } from '@/domain/account/calls';
import { userSpace } from '@/domain/records/space';
import { requestCodeCall, verifyCodeCall } from '@/domain/signIn/calls';
import { HOUR, MINUTE, SECOND } from '@/domain/values/duration';
import { records } from '@/functions/src/platform/records';
import { outcomeOf, outcomesOf, times } from './support';

function setUp(overrides = {}) {
  const state = { now: Date.now(), sent: [] };
  const [email, key] = [`${randomUUID()}@example.com`, randomUUID()];
  const { call } = createServer({
    now: () => state.now,
    signIn: {
      ...devServices.signIn,
      codeKey: () => key,
      sendMail: async (mail) => void state.sent.push(mail),
      ...overrides,
    },
  });
  const code = () => state.sent.at(-1).subject.slice(0, 6);
  return {
    state,
    email,
    code,
    wrongCode: () => (code() === '000000' ? '000001' : '000000'),
    request: (address = email) => call(null, requestCodeCall, { email: address }),
    verify: (typed = code()) => call(null, verifyCodeCall, { email, code: typed }),
  };
}

const userIdIn = ({ token }) =>
  JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;

it('signs one address into one account, however it is typed, and each code works once', async () => {
  const { state, email, request, verify } = setUp();
  await request(`  ${email.toUpperCase()} `);
  const userId = userIdIn(await verify());
  expect(await outcomeOf(verify())).toBe('codeExpired');

  state.now += MINUTE;
  await request();
  expect(userIdIn(await verify())).toBe(userId);
  expect(await getAuth().getUser(userId)).toMatchObject({ email, emailVerified: true });
});

it('never signs an address into an account that claimed it without proof', async () => {
  const { email, request, verify } = setUp();
  const squatter = await getAuth().createUser({ email, emailVerified: false });
  await request();
  const userId = userIdIn(await verify());
  expect(userId).not.toBe(squatter.uid);
  expect((await getAuth().getUserByEmail(email)).uid).toBe(userId);
});

it('stores neither the code nor the address', async () => {
  const { email, code, request } = setUp();
  await request();
  const { docs } = await getFirestore().collection('signInCodes').get();
  const stored = JSON.stringify(docs.map((each) => [each.id, each.data()]));
  expect(stored).toContain('hash');
  expect(stored).not.toMatch(new RegExp(`\\b${code()}\\b|${email}`));
});

it('lets a code expire after ten minutes', async () => {
  const { state, request, verify } = setUp();
  await request();
  state.now += 10 * MINUTE;
  expect(await outcomeOf(verify())).toBe('codeExpired');
});

it('checks 5 of 20 simultaneous wrong codes, and then not even the right one', async () => {
  const { request, verify, wrongCode } = setUp();
  await request();
  expect(await outcomesOf(times(20, () => verify(wrongCode())))).toEqual({
    codeWrong: 4,
    codeTriesUsed: 16,
  });
  expect(await outcomeOf(verify())).toBe('codeTriesUsed');
});

it('makes an address wait between codes, and stops at five an hour', async () => {
  const { state, request } = setUp();
  await request();
  expect(await outcomeOf(request())).toBe('resendTooSoon');
  for (let sent = 1; sent <= 5; sent++) {
    state.now += 30 * SECOND;
    expect(await outcomeOf(request())).toBe(sent < 5 ? 'ok' : 'tooManyCodes');
  }
  state.now += HOUR;
  expect(await outcomeOf(request())).toBe('ok');
});

it('limits one network across addresses', async () => {
  const { request } = setUp({ codesPerNetworkAnHour: 2 });
  await request('a@example.com');
  await request('b@example.com');
  expect(await outcomeOf(request('c@example.com'))).toBe('tooManyCodes');
});

it('refuses an address that would add a mail header, and reports a failed send', async () => {
  expect(await outcomeOf(setUp().request('a@example.com\r\nBcc: b@example.com'))).toBe('invalid');
  expect(
    await outcomeOf(setUp({ sendMail: () => Promise.reject(new Error('down')) }).request()),
  ).toBe('mailFailed');
});

it('sets an account up once, and only for someone signed in', async () => {
  const person = { id: (await getAuth().createUser({})).uid };
  const answers = { displayName: 'Maya', ...ledgerSetup('EUR') };
  expect(await outcomeOf(server.call(null, setUpAccountCall, answers))).toBe('signedOut');
  await Promise.all(times(3, () => server.call(person, setUpAccountCall, answers)));
  await server.call(person, setUpAccountCall, { ...answers, currency: 'JPY' });

  expect(await records(userSpace(person.id), 'ledgers').list()).toMatchObject([
    { kind: 'personal', currency: 'EUR' },
  ]);
  expect(await records(userSpace(person.id), 'categories').list()).toHaveLength(9);
});
