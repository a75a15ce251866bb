import { setUpAccountCall } from '@/domain/account/calls';
import { NEW_STANDING, newProfile } from '@/domain/account/collections';
import { PERSONAL_LEDGER_ID } from '@/domain/ledger/ledger';
import { ONLY } from '@/domain/records/envelope';
import { userSpace } from '@/domain/records/space';
import { Refusal } from '@/domain/server/refusal';
import { createPrivateLedger } from '../ledgers/newLedger';
import { callable } from '../platform/callable';
import type { Clock } from '../platform/clock';
import { records, transact } from '../platform/records';
import { findUser } from '../signIn/users';

/** Makes the profile and the personal ledger. A second call changes nothing. */
export const setUpAccount = (clock: Clock) =>
  callable(setUpAccountCall, ({ displayName, ...setup }, userId) =>
    transact(async (transaction) => {
      const space = userSpace(userId);
      if (await records(space, 'profile').get(ONLY, transaction)) return null;
      // A sign-in token outlives a deleted account by up to an hour.
      if (!(await findUser({ uid: userId }))) throw new Refusal('signedOut');

      const by = { ownerId: userId, now: clock.now() };
      records(space, 'profile').create(
        transaction,
        ONLY,
        newProfile(displayName, setup.currency),
        by,
      );
      records(space, 'standing').create(transaction, ONLY, NEW_STANDING, by);
      createPrivateLedger(
        transaction,
        { ...setup, id: PERSONAL_LEDGER_ID, kind: 'personal', name: '' },
        by,
      );
      return null;
    }),
  );
