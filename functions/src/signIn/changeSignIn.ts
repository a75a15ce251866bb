import { getAuth, type UserRecord } from 'firebase-admin/auth';
import { Refusal } from '@/domain/server/refusal';
import { APPLE_PROVIDER, isRelayAddress } from '@/domain/signIn/apple';
import { changeSignInCall } from '@/domain/signIn/calls';
import { deleteUnusedAccount } from '../account/deleteAccount';
import { callable } from '../platform/callable';
import { keepAppleGrant, revokeAppleGrant } from './appleGrants';
import { forgetAddress, type SignInContext } from './codes';
import { findOwnerOf, findUser } from './users';
import { spendCode } from './verifyCode';

async function setEmail(context: SignInContext, user: UserRecord, email: string, code: string) {
  // The code comes first, so only an address's owner learns whether it has an account.
  await spendCode(context, email, code);
  const holder = await findOwnerOf(email);
  if (holder && holder.uid !== user.uid && !(await deleteUnusedAccount(context, holder.uid))) {
    throw new Refusal('emailTaken');
  }
  await getAuth().updateUser(user.uid, { email, emailVerified: true });
  if (user.email && user.email !== email) await forgetAddress(context, user.email);
}

async function removeApple({ apple }: SignInContext, { uid, email }: UserRecord) {
  if (!email || isRelayAddress(email)) throw new Refusal('lastSignInMethod');
  await revokeAppleGrant(apple, uid);
  await getAuth().updateUser(uid, { providersToUnlink: [APPLE_PROVIDER] });
}

/** A new address ends a phone's session, and a phone forgets a provider only by signing in again. */
const freshSession = async (uid: string) => ({ token: await getAuth().createCustomToken(uid) });

export const changeSignIn = (context: SignInContext) =>
  callable(
    changeSignInCall,
    async (change, uid) => {
      const user = await findUser({ uid });
      if (!user) throw new Refusal('signedOut');
      switch (change.action) {
        case 'setEmail':
          await setEmail(context, user, change.email, change.code);
          return freshSession(uid);
        case 'removeApple':
          await removeApple(context, user);
          return freshSession(uid);
        case 'keepApple':
          await keepAppleGrant(context.apple, user, change.code);
          return null;
        case 'abandon':
          await deleteUnusedAccount(context, uid);
          return null;
      }
    },
    { secrets: context.secrets },
  );
