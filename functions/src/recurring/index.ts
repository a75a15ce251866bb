import { onSchedule } from 'firebase-functions/scheduler';
import { householdSpace, userSpace } from '@/domain/records/space';
import { catchUpCall } from '@/domain/recurring/calls';
import { readActiveHousehold } from '../household/membership';
import { callable } from '../platform/callable';
import type { Clock } from '../platform/clock';
import { records } from '../platform/records';
import { catchUpRule } from './catchUpRule';
import { postDueRules } from './dailyJob';

const DAILY = { schedule: '5 0 * * *', timeZone: 'UTC', timeoutSeconds: 1800, retryCount: 3 };

export const recurringFunctions = (clock: Clock) => ({
  postRecurring: onSchedule(DAILY, () => postDueRules(clock.now())),

  catchUpRules: callable(catchUpCall, async ({ householdId, ruleIds, through }, userId) => {
    if (householdId) await readActiveHousehold(householdId, userId);
    const space = householdId ? householdSpace(householdId) : userSpace(userId);
    const stored = await Promise.all(
      [...new Set(ruleIds)].map((id) => records(space, 'recurringRules').get(id)),
    );
    const rules = await Promise.all(
      stored
        .filter((rule) => !!rule)
        .map((rule) =>
          catchUpRule(space, rule, clock.now(), rule.ownerId === userId ? through : undefined),
        ),
    );
    return rules.map(({ id, revision }) => ({ id, revision }));
  }),
});
