import { z } from 'zod';
import { ledgerSetupSchema } from '../ledger/ledger';
import { defineCall } from '../server/call';
import { placeIdSchema } from '../trips/trip';
import { codeSchema } from '../values/code';
import { instantSchema } from '../values/day';
import { idSchema } from '../values/text';

export type InviteRefusal =
  'codeNotFound' | 'alreadyInHousehold' | 'ownCode' | 'codeEntryBlocked' | 'tooManyInvites';

const tripTargetSchema = z.object({
  kind: z.literal('trip'),
  tripId: idSchema,
  /** The guest whose place the code hands over, or null for a new place. */
  placeId: placeIdSchema.nullable(),
});
export type TripTarget = z.infer<typeof tripTargetSchema>;

/** What a code admits to. */
const inviteTargetSchema = z.discriminatedUnion('kind', [
  ledgerSetupSchema.extend({ kind: z.literal('household') }),
  tripTargetSchema,
]);
export type InviteTarget = z.infer<typeof inviteTargetSchema>;

const issuedInviteSchema = z.object({ code: codeSchema, expiresAt: instantSchema });
export type IssuedInvite = z.infer<typeof issuedInviteSchema>;

export const createInviteCall = defineCall('createInvite', inviteTargetSchema, issuedInviteSchema);

export const redeemInviteCall = defineCall(
  'redeemInvite',
  z.object({ code: codeSchema }),
  z.object({ kind: z.enum(['household', 'trip']), targetId: idSchema }),
);
