import { onSchedule } from 'firebase-functions/scheduler';
import { removals } from '../platform/removals';
import { takeSteps, type Steps } from '../platform/steps';
import type { SignInContext } from '../signIn/codes';
import { deletions } from './closeAccount';
import { eraseAccount } from './deleteAccount';
import { finishRemoval } from './finishRemoval';

/** Finishes the deletions whose phones stopped asking. One that fails holds up no other. */
export const finishDeletions = (context: SignInContext) =>
  onSchedule(
    { schedule: '20 * * * *', timeoutSeconds: 1800, secrets: context.secrets },
    async () => {
      const failures: unknown[] = [];
      const finish = (steps: Steps) =>
        takeSteps(steps, context, Infinity).catch((error: unknown) => failures.push(error));

      for (const { id } of (await deletions().get()).docs) await finish(eraseAccount(context, id));
      for (const removal of (await removals().get()).docs) {
        await finish(finishRemoval(removal.data(), context.now()));
      }
      if (failures.length > 0) throw new AggregateError(failures, 'Some deletions are unfinished');
    },
  );
