import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type CollectionReference } from 'firebase-admin/firestore';
import { ONLY } from '@/domain/records/envelope';
import { ROOT, userSpace } from '@/domain/records/space';
import { endHousehold } from '../household/endHousehold';
import { records, transact } from '../platform/records';
import { forgetAddress, type SignInContext } from '../signIn/codes';
import { findUser } from '../signIn/users';
import { tripIdsNaming } from '../trips/accountChanges';

/** Stands, under the user's id, for as long as any of the account is left to remove. */
interface Deletion {
  startedAt: number;
  /** A trip stops naming them before the last of their records in it is dealt with. */
  tripIds: string[];
}

export const deletions = () =>
  getFirestore().collection('deletions') as CollectionReference<Deletion>;

/** With no standing and no active household, the account can start or join nothing more. */
const beginDeletion = (userId: string, now: number) =>
  transact(async (transaction): Promise<Deletion> => {
    const begun = (await transaction.get(deletions().doc(userId))).data();
    if (begun) return begun;

    const standings = records(userSpace(userId), 'standing');
    const householdId = (await standings.get(ONLY, transaction))?.householdId;
    const household =
      householdId && (await records(ROOT, 'households').get(householdId, transaction));
    const deletion = { startedAt: now, tripIds: await tripIdsNaming(userId) };

    if (household) await endHousehold(transaction, household, { userId, now });
    transaction.delete(standings.ref.doc(ONLY));
    transaction.create(deletions().doc(userId), deletion);
    return deletion;
  });

/** The quick part of deleting an account, after which nobody can sign in to it. Safe to repeat. */
export async function closeAccount(context: SignInContext, userId: string): Promise<Deletion> {
  const deletion = await beginDeletion(userId, context.now());
  const user = await findUser({ uid: userId });
  if (user?.email) await forgetAddress(context, user.email);
  await getAuth()
    .deleteUser(userId)
    .catch((error: { code?: string }) => {
      if (error.code !== 'auth/user-not-found') throw error;
    });
  return deletion;
}
