import { getAuth, type UserIdentifier, type UserRecord } from 'firebase-admin/auth';
import { APPLE_PROVIDER } from '@/domain/signIn/apple';

export const findUser = async (identifier: UserIdentifier): Promise<UserRecord | undefined> =>
  (await getAuth().getUsers([identifier])).users[0];

/**
 * The account of an address whose owner has just proved it. Firebase lets anyone put an address on
 * their account without proof, so an account that did loses it here and is not signed in to.
 */
export async function findOwnerOf(email: string): Promise<UserRecord | undefined> {
  const holder = await findUser({ email });
  if (!holder || holder.emailVerified) return holder;
  await getAuth().updateUser(holder.uid, { email: `${holder.uid}@unproved.invalid` });
  return undefined;
}

export const appleUserIdOf = (user: UserRecord): string | undefined =>
  user.providerData.find(({ providerId }) => providerId === APPLE_PROVIDER)?.uid;
