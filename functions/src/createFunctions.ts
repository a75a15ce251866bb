import { serverTimeCall } from '@/domain/server/call';
import { accountFunctions } from './account';
import { householdFunctions } from './household';
import { inviteFunctions } from './invites';
import { callable } from './platform/callable';
import type { Clock } from './platform/clock';
import { signInFunctions } from './signIn';
import type { SignInServices } from './signIn/codes';

/** Everything that the functions reach outside Firebase. */
export interface ServerServices extends Clock {
  signIn: SignInServices;
}

export const createFunctions = (services: ServerServices) => ({
  serverTime: callable(serverTimeCall, async () => services.now()),
  ...signInFunctions({ ...services.signIn, now: services.now }),
  ...accountFunctions(services),
  ...inviteFunctions(services),
  ...householdFunctions(services),
});
