import { Timestamp } from 'firebase-admin/firestore';
import { createInviteCall } from '@/domain/invites/calls';
import { Refusal } from '@/domain/server/refusal';
import { DAY } from '@/domain/values/duration';
import { readUnlinkedStanding } from '../household/link';
import { callable } from '../platform/callable';
import type { Clock } from '../platform/clock';
import { randomCode } from '../platform/randomCode';
import { transact } from '../platform/records';
import { readTally } from '../platform/tally';
import { checkTripInvite } from '../trips/join';
import { invites, readUnexpiredInvite, type Invite } from './invite';

// Enough for the largest trip, and too few to crowd a million codes.
const ALLOWANCE = { times: 60, within: DAY };

export const createInvite = (clock: Clock) =>
  callable(createInviteCall, (target, userId) =>
    transact(async (transaction) => {
      const now = clock.now();
      const made = await readTally(transaction, `users/${userId}/tallies/invitesMade`, now);
      if (made.waitFor(ALLOWANCE) > 0) throw new Refusal('tooManyInvites');
      if (target.kind === 'trip') await checkTripInvite(transaction, target, userId);
      else await readUnlinkedStanding(transaction, userId);

      let code = randomCode();
      while (await readUnexpiredInvite(transaction, code, now)) code = randomCode();

      const expiresAt = now + DAY;
      made.add();
      transaction.set(invites().doc(code), {
        target,
        createdBy: userId,
        expiresAt,
        usedAt: null,
        deleteAt: Timestamp.fromMillis(expiresAt),
      } satisfies Invite);
      return { code, expiresAt };
    }),
  );
