import { changeMembershipCall } from '@/domain/household/calls';
import { callable } from '../platform/callable';
import type { Clock } from '../platform/clock';
import { transact } from '../platform/records';
import { endHousehold } from './endHousehold';
import { readActiveHousehold } from './membership';

export const changeMembership = (clock: Clock) =>
  callable(changeMembershipCall, ({ householdId, action }, userId) =>
    transact(async (transaction) => {
      const household = await readActiveHousehold(householdId, userId, transaction);
      const deed = { userId, now: clock.now() };
      if (action === 'unlink') await endHousehold(transaction, household, deed);
      return null;
    }),
  );
