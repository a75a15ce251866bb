import type { Clock } from '../platform/clock';
import { setUpAccount } from './setUpAccount';

export const accountFunctions = (clock: Clock) => ({ setUpAccount: setUpAccount(clock) });
