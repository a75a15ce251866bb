import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Refusal } from '@/domain/server/refusal';
import { APPLE_ORIGIN, APPLE_RETURN_LINK } from '@/domain/signIn/apple';
import type { AppleSignIn } from '../appleSignIn';

export const createAppleSignIn = (servicesId = '', redirectUrl = ''): AppleSignIn => ({
  available: !!servicesId && !!redirectUrl,

  async authorize() {
    const rawNonce = randomUUID();
    const request = new AuthRequest({
      clientId: servicesId,
      redirectUri: redirectUrl,
      responseType: 'code id_token',
      scopes: ['name', 'email'],
      state: randomUUID(),
      usePKCE: false,
      extraParams: {
        response_mode: 'form_post',
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
      },
    });
    const page = await request.makeAuthUrlAsync({
      authorizationEndpoint: `${APPLE_ORIGIN}/auth/authorize`,
    });
    // `promptAsync` would wait for the HTTPS address. Apple asks for spaces to be written %20.
    const visit = await openAuthSessionAsync(page.replace(/\+/g, '%20'), APPLE_RETURN_LINK);
    if (visit.type !== 'success') return null;

    const answer = request.parseReturnUrl(visit.url);
    if (answer.type === 'error' && answer.error?.code === 'user_cancelled_authorize') return null;
    if (answer.type !== 'success') throw new Refusal('appleFailed');
    const { id_token: idToken, code, firstName = '' } = answer.params;
    if (!idToken || !code) throw new Refusal('appleFailed');
    return { idToken, rawNonce, code, firstName };
  },
});
