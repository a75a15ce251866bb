import { generateKeyPairSync } from 'node:crypto';
import { sign, verify } from 'jsonwebtoken';
import { appleId } from './appleId';
import { appleRedirect } from './appleRedirect';

describe('calls to Apple', () => {
  const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const send = jest.fn();
  const apple = appleId(
    () => ({
      servicesId: 'app.twopurse.signin',
      redirectUrl: 'https://example.com/appleRedirect',
      teamId: 'TEAM123456',
      keyId: 'KEY1234567',
      privateKey: keys.privateKey.export({ type: 'pkcs8', format: 'pem' }) as string,
    }),
    send,
  );
  function lastRequest() {
    const [url, { method, body }] = send.mock.lastCall;
    const { client_secret: secret, ...form } = Object.fromEntries(body);
    return {
      to: `${method} ${url}`,
      form,
      secret: verify(secret, keys.publicKey, { complete: true }),
    };
  }

  it('redeem a code, with a secret signed by our key', async () => {
    send.mockResolvedValue(
      Response.json({ refresh_token: 'r1', id_token: sign({ sub: '001.abc' }, 'any') }),
    );
    expect(await apple.redeem('c1')).toEqual({ appleUserId: '001.abc', refreshToken: 'r1' });
    expect(lastRequest()).toMatchObject({
      to: 'POST https://appleid.apple.com/auth/token',
      form: {
        client_id: 'app.twopurse.signin',
        code: 'c1',
        grant_type: 'authorization_code',
        redirect_uri: 'https://example.com/appleRedirect',
      },
      secret: {
        header: { alg: 'ES256', kid: 'KEY1234567' },
        payload: {
          iss: 'TEAM123456',
          sub: 'app.twopurse.signin',
          aud: 'https://appleid.apple.com',
          exp: expect.any(Number),
        },
      },
    });
  });

  it('revoke a grant, and fail when Apple refuses', async () => {
    send.mockResolvedValue(new Response());
    await apple.revoke('r1');
    expect(lastRequest()).toMatchObject({
      to: 'POST https://appleid.apple.com/auth/revoke',
      form: { client_id: 'app.twopurse.signin', token: 'r1', token_type_hint: 'refresh_token' },
    });

    send.mockResolvedValue(Response.json({ error: 'invalid_client' }, { status: 400 }));
    await expect(apple.revoke('r1')).rejects.toThrow('invalid_client');
  });
});

describe('the redirect', () => {
  async function answerTo(body: object, method = 'POST') {
    const sent = jest.fn();
    const response = { sendStatus: sent, redirect: sent, set: () => response };
    await appleRedirect({ method, body, headers: {} } as any, response as any);
    return sent.mock.lastCall;
  }
  const agreed = { state: 's&1', code: 'c', id_token: 'a.b.c' };

  it('sends on only the answer and the first name, and only to the app', async () => {
    const user = JSON.stringify({
      name: { firstName: 'Zoë', lastName: 'Ng' },
      email: 'z@example.com',
    });
    expect(await answerTo({ ...agreed, user, redirect_uri: 'https://example.com' })).toEqual([
      303,
      'twopurse://apple-sign-in?code=c&id_token=a.b.c&state=s%261&firstName=Zo%C3%AB',
    ]);
    expect(await answerTo({ state: 's', error: 'user_cancelled_authorize', user: '{' })).toEqual([
      303,
      'twopurse://apple-sign-in?error=user_cancelled_authorize&state=s&firstName=',
    ]);
  });

  it('refuses anything else', async () => {
    expect(await answerTo(agreed, 'GET')).toEqual([400]);
    expect(await answerTo({ ...agreed, state: undefined })).toEqual([400]);
    expect(await answerTo({ ...agreed, id_token: 'x'.repeat(5000) })).toEqual([400]);
  });
});
