import type { Clock } from '../platform/clock';
import { createInvite } from './createInvite';
import { redeemInvite } from './redeemInvite';

export const inviteFunctions = (clock: Clock) => ({
  createInvite: createInvite(clock),
  redeemInvite: redeemInvite(clock),
});
