import { v5 as uuidFrom } from 'uuid';
import type { AppleSignIn } from '@/src/services/appleSignIn';
import { systemPrompt } from './systemPrompt';

export const appleSignIn: AppleSignIn = {
  available: true,

  async authorize() {
    const account = Object.assign(document.createElement('input'), {
      ariaLabel: 'Apple Account',
      value: 'sam@example.com',
    });
    const choice = await systemPrompt(
      'Sign in with Apple',
      'Any address will do. Nothing reaches Apple.',
      { share: 'Share My Email', hide: 'Hide My Email' },
      account,
    );
    if (!choice) return null;

    const sub = uuidFrom(account.value, uuidFrom.URL);
    const email = choice === 'share' ? account.value : `${sub}@privaterelay.appleid.com`;
    // Only the Auth emulator takes plain JSON for a token.
    const idToken = JSON.stringify({ sub, email, email_verified: true });
    return { idToken, rawNonce: 'local', code: sub, firstName: 'Sam' };
  },
};
