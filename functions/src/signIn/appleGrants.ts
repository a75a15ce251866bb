import type { UserRecord } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { Refusal } from '@/domain/server/refusal';
import type { AppleId } from './appleId';
import { appleUserIdOf } from './users';

const grantRef = (userId: string) => getFirestore().doc(`appleGrants/${userId}`);

function appleFailed(error: unknown): never {
  logger.error('A call to Apple failed', { cause: String(error) });
  throw new Refusal('appleFailed');
}

/** Keeps the token without which Apple cannot be told that an account has gone. */
export async function keepAppleGrant(apple: AppleId, user: UserRecord, code: string) {
  const { appleUserId, refreshToken } = await apple.redeem(code).catch(appleFailed);
  if (appleUserId !== appleUserIdOf(user)) throw new Refusal('notAllowed');
  await grantRef(user.uid).set({ refreshToken });
}

/** Safe to repeat. The grant stays until Apple has answered. */
export async function revokeAppleGrant(apple: AppleId, userId: string) {
  const grant = await grantRef(userId).get();
  if (!grant.exists) return;
  await apple.revoke(grant.get('refreshToken') as string).catch(appleFailed);
  await forgetAppleGrant(userId);
}

export const forgetAppleGrant = (userId: string) => grantRef(userId).delete();
