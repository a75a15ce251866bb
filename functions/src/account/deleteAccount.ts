import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { deleteAccountCall } from '@/domain/account/calls';
import { ONLY } from '@/domain/records/envelope';
import { userSpace } from '@/domain/records/space';
import { DAY, SECOND } from '@/domain/values/duration';
import { invites } from '../invites/invite';
import { callable } from '../platform/callable';
import { records } from '../platform/records';
import { forgetPurchases } from '../plus/purchases';
import { forgetAppleGrant, revokeAppleGrant } from '../signIn/appleGrants';
import type { SignInContext } from '../signIn/codes';
import { eraseFromTrip } from '../trips/accountChanges';
import { closeAccount, deletions } from './closeAccount';
import { eraseFromHousehold, householdsSeating } from './eraseFromHousehold';
import { deleteAll, deleteBelow, type Steps } from './sweep';

/** Well inside the minute that a callable is given. */
const WORK_A_CALL = 20 * SECOND;
const PATIENCE_WITH_APPLE = DAY;

async function* erase(context: SignInContext, userId: string): Steps {
  const { startedAt, tripIds } = await closeAccount(context, userId);
  const [space, now] = [userSpace(userId), context.now()];

  // Rules take no entry for a ledger that is gone, and no recurring rule posts to one.
  yield* deleteAll(records(space, 'ledgers').ref);
  yield* deleteAll(invites().where('createdBy', '==', userId));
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

/** Resolves to false if the time ran out first. */
async function eraseFor(duration: number, context: SignInContext, userId: string) {
  const [steps, deadline] = [erase(context, userId), context.now() + duration];
  while (!(await steps.next()).done) if (context.now() > deadline) return false;
  return true;
}

/** Deletes a sign-in that was never set up as an account, and says whether it was one. */
export const deleteUnusedAccount = async (context: SignInContext, userId: string) =>
  !(await records(userSpace(userId), 'profile').get(ONLY)) && eraseFor(Infinity, context, userId);

export const deleteAccount = (context: SignInContext) =>
  callable(
    deleteAccountCall,
    async (_, userId) => ({ finished: await eraseFor(WORK_A_CALL, context, userId) }),
    { secrets: context.secrets },
  );

/** Finishes the deletions whose phones stopped asking. One that fails holds up no other. */
export const finishDeletions = (context: SignInContext) =>
  onSchedule(
    { schedule: '20 * * * *', timeoutSeconds: 1800, secrets: context.secrets },
    async () => {
      const failures: unknown[] = [];
      for (const { id } of (await deletions().get()).docs) {
        await eraseFor(Infinity, context, id).catch((error: unknown) => failures.push(error));
      }
      if (failures.length > 0) throw new AggregateError(failures, 'Some deletions are unfinished');
    },
  );
