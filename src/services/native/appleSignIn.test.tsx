import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { redirectSystemPath } from '@/app/+native-intent';
import { createAppleSignIn } from './appleSignIn';

// Only the browser and the phone's crypto are replaced: expo-auth-session itself runs.
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    randomUUID: () => crypto.randomUUID(),
    digestStringAsync: async (name, text) => crypto.createHash(name).update(text).digest('hex'),
  };
});

const browser = openAuthSessionAsync as jest.Mock;
const apple = createAppleSignIn('app.twopurse.signin', 'https://example.com/appleRedirect');
const asked = () => Object.fromEntries(new URL(browser.mock.lastCall[0]).searchParams);

function authorizeWith(answer: Record<string, string>) {
  browser.mockImplementation(async (_, returnLink) => ({
    type: 'success',
    url: `${returnLink}?${new URLSearchParams({ state: asked().state, ...answer })}`,
  }));
  return apple.authorize();
}
const agreed = { code: 'c1', id_token: 'a.b.c', firstName: 'Zoë Ann' };

it('gives Apple the hash of a nonce, and hands back the nonce itself', async () => {
  const proof = await authorizeWith(agreed);
  expect(proof).toMatchObject({ idToken: 'a.b.c', code: 'c1', firstName: 'Zoë Ann' });
  expect(browser).toHaveBeenLastCalledWith(
    expect.stringMatching(/^https:\/\/appleid\.apple\.com\/auth\/authorize\?.*scope=name%20email/),
    'twopurse://apple-sign-in',
  );
  const first = asked();
  expect(first).toEqual({
    client_id: 'app.twopurse.signin',
    redirect_uri: 'https://example.com/appleRedirect',
    response_type: 'code id_token',
    response_mode: 'form_post',
    scope: 'name email',
    state: expect.stringMatching(/.{32}/),
    nonce: createHash('sha256').update(proof.rawNonce).digest('hex'),
  });

  await authorizeWith(agreed);
  expect(asked().state).not.toBe(first.state);
  expect(asked().nonce).not.toBe(first.nonce);
});

it.each([
  ['the state of another request', { ...agreed, state: 'other' }],
  ['no token', { code: 'c1' }],
  ['an error', { error: 'invalid_request' }],
])('refuses an answer with %s', async (_, answer) => {
  await expect(authorizeWith(answer)).rejects.toMatchObject({ reason: 'appleFailed' });
});

it('takes backing out, on Apple’s page or by closing it, as no failure', async () => {
  expect(await authorizeWith({ error: 'user_cancelled_authorize' })).toBeNull();
  browser.mockResolvedValue({ type: 'dismiss' });
  expect(await apple.authorize()).toBeNull();
});

it('is not offered without its settings', () => {
  expect([apple.available, createAppleSignIn().available]).toEqual([true, false]);
});

it('keeps the router from following the return link, which Android gives it too', () => {
  expect(redirectSystemPath({ path: 'twopurse://apple-sign-in?code=c1' })).toBeNull();
});
