import { getAuth, type UserIdentifier, type UserRecord } from 'firebase-admin/auth';
import { APPLE_PROVIDER } from '@/domain/signIn/apple';

export const findUser = async (identifier: UserIdentifier): Promise<UserRecord | undefined> =>
  (await getAuth().getUsers([identifier])).users[0];

export const appleUserIdOf = (user: UserRecord): string | undefined =>
  user.providerData.find(({ providerId }) => providerId === APPLE_PROVIDER)?.uid;
