import { serverTimeCall } from '@/domain/server/call';
import { accountFunctions } from './account';
import { entryFunctions } from './entries';
import { fxFunctions } from './fx';
import { goalFunctions } from './goals';
import { householdFunctions } from './household';
import { importFunctions } from './imports';
import { inviteFunctions } from './invites';
import { ledgerFunctions } from './ledgers';
import type { PushSender } from './notices/push';
import { callable } from './platform/callable';
import type { Clock } from './platform/clock';
import { plusFunctions } from './plus';
import type { Stores } from './plus/stores';
import { recurringFunctions } from './recurring';
import { signInFunctions } from './signIn';
import type { SignInServices } from './signIn/codes';
import { tripFunctions } from './trips';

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
