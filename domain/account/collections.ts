import { z } from 'zod';
import type { Collections } from '../records/collection';
import { currencySchema } from '../values/currency';
import { instantSchema } from '../values/day';
import { unsignedAmountSchema } from '../values/money';
import { idSchema, nameSchema } from '../values/text';
import { streakSchema } from './streak';

export const profileSchema = z.strictObject({
  displayName: nameSchema,
  homeCurrency: currencySchema,
  monthlyIncome: z
    .strictObject({ amount: unsignedAmountSchema, currency: currencySchema })
    .nullable(),
  biometric: z.boolean(),
  maskWidget: z.boolean(),
  billReminders: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

/** What the server has granted an account: memberships and paid features. */
const standingSchema = z.strictObject({
  householdId: idSchema.nullable(),
  tripIds: z.array(idSchema),
  plusUntil: instantSchema.nullable(),
  plusLifetime: z.boolean(),
  partnerPlusUntil: instantSchema.nullable(),
  partnerPlusLifetime: z.boolean(),
  theme: z.string(),
});
export type Standing = z.infer<typeof standingSchema>;

export const NEW_STANDING: Standing = {
  householdId: null,
  tripIds: [],
  plusUntil: null,
  plusLifetime: false,
  partnerPlusUntil: null,
  partnerPlusLifetime: false,
  theme: 'default',
};

export const newProfile = (displayName: string, homeCurrency: string): Profile => ({
  displayName,
  homeCurrency,
  monthlyIncome: null,
  biometric: false,
  maskWidget: false,
  billReminders: false,
});

/** How far a person has read a feed, which the record's id names. */
const readMarkSchema = z.strictObject({ readUpTo: instantSchema });

export const accountCollections = {
  profile: { schema: profileSchema, writers: { users: 'owner' } },
  standing: { schema: standingSchema, writers: { users: 'server' } },
  streak: { schema: streakSchema, writers: { users: 'owner' } },
  readMarks: { schema: readMarkSchema, writers: { users: 'owner' } },
} satisfies Collections;
