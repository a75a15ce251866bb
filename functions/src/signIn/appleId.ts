import { decode, sign } from 'jsonwebtoken';
import { z } from 'zod';
import { APPLE_ORIGIN } from '@/domain/signIn/apple';
import { SECOND } from '@/domain/values/duration';

/** Apple's side of signing in. Both calls reject when Apple refuses or cannot be reached. */
export interface AppleId {
  redeem(code: string): Promise<{ appleUserId: string; refreshToken: string }>;
  revoke(refreshToken: string): Promise<void>;
}

interface AppleSettings {
  servicesId: string;
  redirectUrl: string;
  teamId: string;
  keyId: string;
  privateKey: string;
}

const TIMEOUT = 10 * SECOND;
const tokensSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const claimsSchema = z.object({ sub: z.string() });

/** Settings are read at each call, because secrets exist only while a function runs. */
export function appleId(settings: () => AppleSettings, send: typeof fetch): AppleId {
  async function post(endpoint: string, form: Record<string, string>) {
    const { servicesId, teamId, keyId, privateKey } = settings();
    const secret = sign({}, privateKey, {
      algorithm: 'ES256',
      keyid: keyId,
      issuer: teamId,
      subject: servicesId,
      audience: APPLE_ORIGIN,
      expiresIn: '5m',
    });
    const response = await send(`${APPLE_ORIGIN}/auth/${endpoint}`, {
      method: 'POST',
      body: new URLSearchParams({ ...form, client_id: servicesId, client_secret: secret }),
      signal: AbortSignal.timeout(TIMEOUT),
    });
    if (!response.ok) throw new Error(`Apple answered ${response.status} ${await response.text()}`);
    return response;
  }

  return {
    async redeem(code) {
      const response = await post('token', {
        grant_type: 'authorization_code',
        redirect_uri: settings().redirectUrl,
        code,
      });
      const tokens = tokensSchema.parse(await response.json());
      // It came straight from Apple over TLS, so its signature has nothing more to prove.
      const { sub } = claimsSchema.parse(decode(tokens.id_token));
      return { appleUserId: sub, refreshToken: tokens.refresh_token };
    },

    async revoke(token) {
      await post('revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
