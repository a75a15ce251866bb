import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { orRefusal } from './errors';
import type { Firebase } from './firebase';

export interface Account {
  userId: string;
  email: string | null;
}

export const createAuthApi = ({ auth }: Firebase) => ({
  watch: (onChange: (account: Account | null) => void) =>
    onAuthStateChanged(auth, (user) => onChange(user && { userId: user.uid, email: user.email })),

  async signInWithToken(token: string) {
    await orRefusal(signInWithCustomToken(auth, token));
  },

  signOut: () => signOut(auth),
});
