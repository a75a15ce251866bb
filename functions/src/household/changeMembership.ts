import { changeMembershipCall } from '@/domain/household/calls';
import type { Deed } from '../activity/logEvent';
import { callable } from '../platform/callable';
import type { Clock } from '../platform/clock';
import { transact } from '../platform/records';
import { endHousehold } from './endHousehold';
import { setIncomeConsent } from './incomeShare';
import { readActiveHousehold } from './membership';

const unlink = (householdId: string, deed: Deed) =>
  transact(async (transaction) => {
    const household = await readActiveHousehold(householdId, deed.userId, transaction);
    await endHousehold(transaction, household, deed);
  });

export const changeMembership = (clock: Clock) =>
  callable(changeMembershipCall, async ({ householdId, action }, userId) => {
    const deed = { userId, now: clock.now() };
    if (action === 'unlink') await unlink(householdId, deed);
    else await setIncomeConsent(householdId, action === 'consent', deed);
    return null;
  });
