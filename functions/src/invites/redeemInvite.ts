import { redeemInviteCall } from '@/domain/invites/calls';
import { Refusal } from '@/domain/server/refusal';
import { MINUTE } from '@/domain/values/duration';
import { readStanding } from '../account/standing';
import { linkPartners } from '../household/link';
import { callable } from '../platform/callable';
import type { Clock } from '../platform/clock';
import { readTally } from '../platform/tally';
import { transactThenRefuse } from '../platform/verdict';
import { joinTrip } from '../trips/join';
import { codeNotFound, invites, readUnexpiredInvite } from './invite';

const FAILURES = 5;
const WINDOW = 10 * MINUTE;
const BLOCK = 10 * MINUTE;

/** The block runs from the fifth failure. Tries made during it are not counted. */
function blockedUntil(failures: number[]): number {
  const [first, last] = [failures.at(-FAILURES), failures.at(-1)];
  return first !== undefined && last !== undefined && last - first < WINDOW ? last + BLOCK : 0;
}

export const redeemInvite = (clock: Clock) =>
  callable(redeemInviteCall, ({ code }, userId) =>
    transactThenRefuse(async (transaction) => {
      const now = clock.now();
      // Refuses a deleted account before anything is counted under its id.
      await readStanding(userId, transaction);
      const failures = await readTally(transaction, `users/${userId}/tallies/wrongInvites`, now);
      const wait = blockedUntil(failures.times) - now;
      if (wait > 0) throw new Refusal('codeEntryBlocked', { minutes: Math.ceil(wait / MINUTE) });

      const invite = await readUnexpiredInvite(transaction, code, now);
      if (!invite || invite.usedAt !== null) {
        failures.add();
        return codeNotFound();
      }
      const { target } = invite;
      if (target.kind === 'household' && invite.createdBy === userId) throw new Refusal('ownCode');

      const targetId =
        target.kind === 'trip'
          ? await joinTrip(transaction, { ...invite, target }, userId, now)
          : await linkPartners(transaction, { ...invite, target }, userId, now);
      transaction.update(invites().doc(code), { usedAt: now });
      return { kind: target.kind, targetId };
    }),
  );
