import { FirebaseError } from 'firebase/app';
import {
  linkWithCredential,
  OAuthProvider,
  onAuthStateChanged,
  onIdTokenChanged,
  reload,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { Refusal, type RefusalReason } from '@/domain/server/refusal';
import { APPLE_PROVIDER, type AppleProof } from '@/domain/signIn/apple';
import { orRefusal, refusalFrom } from './errors';
import type { Firebase } from './firebase';

export interface Account {
  userId: string;
  email: string | null;
}

export interface SignInMethods {
  email: string | null;
  apple: boolean;
}

const credentialOf = ({ idToken, rawNonce }: AppleProof) =>
  new OAuthProvider(APPLE_PROVIDER).credential({ idToken, rawNonce });

const APPLE_REFUSALS: Record<string, RefusalReason> = {
  'auth/credential-already-in-use': 'appleTaken',
  'auth/email-already-in-use': 'appleTaken',
  'auth/network-request-failed': 'offline',
  'auth/user-token-expired': 'signedOut',
};

function refuseApple(error: unknown): never {
  if (!(error instanceof FirebaseError)) throw refusalFrom(error);
  throw new Refusal(APPLE_REFUSALS[error.code] ?? 'appleFailed');
}

export const createAuthApi = ({ auth }: Firebase) => ({
  watch: (onChange: (account: Account | null) => void) =>
    onAuthStateChanged(auth, (user) => onChange(user && { userId: user.uid, email: user.email })),

  watchMethods: (onChange: (methods: SignInMethods) => void) =>
    onIdTokenChanged(auth, (user) => {
      const apple = !!user?.providerData.some(({ providerId }) => providerId === APPLE_PROVIDER);
      if (user) onChange({ email: user.email, apple });
    }),

  async signInWithToken(token: string) {
    await orRefusal(signInWithCustomToken(auth, token));
  },

  async signInWithApple(proof: AppleProof) {
    await signInWithCredential(auth, credentialOf(proof)).catch(refuseApple);
  },

  async linkApple(proof: AppleProof) {
    if (!auth.currentUser) throw new Refusal('signedOut');
    const { user } = await linkWithCredential(auth.currentUser, credentialOf(proof)).catch(
      refuseApple,
    );
    await orRefusal(reload(user));
  },

  signOut: () => signOut(auth),
});
