import { serverTimeCall } from '@/domain/server/call';
import { accountFunctions } from './account';
import { householdFunctions } from './household';
import { inviteFunctions } from './invites';
import { callable } from './platform/callable';
import type { Clock } from './platform/clock';
import { signInFunctions } from './signIn';
import type { SignInServices } from './signIn/codes';
import { ledgerFunctions } from './ledgers';
import { entryFunctions } from './entries';
import { recurringFunctions } from './recurring';
import { goalFunctions } from './goals';
import { fxFunctions } from './fx';
import { tripFunctions } from './trips';
import { plusFunctions } from './plus';
import type { PushSender } from './notices/push';
import type { Stores } from './plus/stores';
import { importFunctions } from './imports';

/** Everything that the functions reach outside Firebase. */
export interface ServerServices extends Clock {
  signIn: SignInServices;
  push: PushSender;
  stores: Stores;
}

export const createFunctions = (services: ServerServices) => ({
  serverTime: callable(serverTimeCall, async () => services.now()),
  ...signInFunctions({ ...services.signIn, now: services.now }),
  ...accountFunctions({ ...services.signIn, now: services.now }),
  ...inviteFunctions(services),
  ...householdFunctions(services),
  ...importFunctions(services),
  ...plusFunctions(services),
  ...tripFunctions(services),
  ...fxFunctions(services),
  ...goalFunctions(services),
  ...recurringFunctions(services),
  ...entryFunctions(services),
  ...ledgerFunctions(services),
});
