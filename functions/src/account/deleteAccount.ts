import { getFirestore } from 'firebase-admin/firestore';
import { deleteAccountCall } from '@/domain/account/calls';
import { ONLY } from '@/domain/records/envelope';
import { userSpace } from '@/domain/records/space';
import { DAY } from '@/domain/values/duration';
import { invites } from '../invites/invite';
import { callable } from '../platform/callable';
import { records } from '../platform/records';
import { removals } from '../platform/removals';
import { takeSteps, type Steps } from '../platform/steps';
import { deleteAll, deleteBelow } from '../platform/sweep';
import { forgetPurchases } from '../plus/purchases';
import { forgetAppleGrant, revokeAppleGrant } from '../signIn/appleGrants';
import type { SignInContext } from '../signIn/codes';
import { eraseFromTrip } from '../trips/accountChanges';
import { closeAccount, deletions } from './closeAccount';
import { eraseFromHousehold, householdsSeating } from './eraseFromHousehold';
import { finishRemoval } from './finishRemoval';

const PATIENCE_WITH_APPLE = DAY;

export async function* eraseAccount(context: SignInContext, userId: string): Steps {
  const { startedAt, tripIds } = await closeAccount(context, userId);
  const [space, now] = [userSpace(userId), context.now()];

  // Rules take no entry for a ledger that is gone, and no recurring rule posts to one.
  yield* deleteAll(records(space, 'ledgers').ref);
  yield* deleteAll(invites().where('createdBy', '==', userId));
  for (const removal of (await removals().where('userId', '==', userId).get()).docs) {
    yield* finishRemoval(removal.data(), now);
  }
  for (const household of await householdsSeating(userId)) {
    yield* eraseFromHousehold(household, { userId, now });
  }
  yield* deleteBelow(getFirestore().doc(space));
  for (const tripId of tripIds) await eraseFromTrip(tripId, userId, now);
  await forgetPurchases(userId);

  try {
    await revokeAppleGrant(context.apple, userId);
  } catch {
    if (now - startedAt < PATIENCE_WITH_APPLE) return;
    await forgetAppleGrant(userId);
  }
  await deletions().doc(userId).delete();
}

/** Deletes a sign-in that was never set up as an account, and says whether it was one. */
export const deleteUnusedAccount = async (context: SignInContext, userId: string) =>
  !(await records(userSpace(userId), 'profile').get(ONLY)) &&
  takeSteps(eraseAccount(context, userId), context, Infinity);

export const deleteAccount = (context: SignInContext) =>
  callable(
    deleteAccountCall,
    async (_, userId) => ({ finished: await takeSteps(eraseAccount(context, userId), context) }),
    { secrets: context.secrets },
  );
