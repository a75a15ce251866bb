import { z } from 'zod';
import { defineCall, nothing } from '../server/call';
import { currencySchema } from '../values/currency';
import { idSchema, nameSchema } from '../values/text';
import { MAX_PLACES, placeIdSchema } from './trip';

export type TripRefusal =
  | 'alreadyOnTrip'
  | 'lastTripMember'
  | 'organiserOnly'
  | 'poolNotEmpty'
  | 'poolOverspent'
  | 'tripBalanceOpen'
  | 'tripClosed'
  | 'tripFull'
  | 'tripHasMembers'
  | 'tripNameTaken'
  | 'tripUnsettled';

/** The app chooses the id, so that a repeated call makes one trip. */
const newTripSchema = z.object({
  action: z.literal('create'),
  name: nameSchema,
  currency: currencySchema,
  guests: z.array(nameSchema).max(MAX_PLACES),
});
export type NewTrip = z.infer<typeof newTripSchema>;

const tripChangeSchema = z.discriminatedUnion('action', [
  newTripSchema,
  z.object({ action: z.enum(['rename', 'addGuest']), name: nameSchema }),
  z.object({ action: z.literal('renameGuest'), placeId: placeIdSchema, name: nameSchema }),
  z.object({ action: z.enum(['remove', 'makeOrganiser', 'handPool']), placeId: placeIdSchema }),
  z.object({ action: z.enum(['leave', 'settle', 'archive', 'reopen']) }),
  z.object({ action: z.literal('delete') }),
]);
export type TripChange = z.infer<typeof tripChangeSchema>;

export const changeTripCall = defineCall(
  'changeTrip',
  z.object({ tripId: idSchema, change: tripChangeSchema }),
  nothing,
);
