import { z } from 'zod';
import type { Household } from '../household/household';
import type { Stored } from '../records/envelope';
import { householdSpace, userSpace, type Space } from '../records/space';
import { currencySchema } from '../values/currency';
import { timeZoneSchema } from '../values/day';
import { MAX_NAME_LENGTH, optionalText } from '../values/text';
import { starterNamesSchema } from './starterCategories';

export const PERSONAL_LEDGER_ID = 'personal';

export const privateLedgerSchema = z.strictObject({
  kind: z.enum(['personal', 'sub']),
  /** Empty for the personal ledger, which the catalogue names. */
  name: optionalText(MAX_NAME_LENGTH),
  currency: currencySchema,
  // The server looked it up when it made the ledger. Hermes takes some real zones for unknown.
  timeZone: z.string().min(1).max(64),
  monthStartDay: z.int().min(1).max(31),
  archived: z.boolean(),
});
type PrivateLedgerFields = z.infer<typeof privateLedgerSchema>;

/** What the server needs from a phone to make a ledger. */
export const ledgerSetupSchema = z.object({
  currency: currencySchema,
  timeZone: timeZoneSchema,
  categoryNames: starterNamesSchema,
});
export type LedgerSetup = z.infer<typeof ledgerSetupSchema>;

/** A private ledger or a household's, in the one shape that screens and sums use. */
export interface Ledger extends Omit<PrivateLedgerFields, 'kind'> {
  id: string;
  space: Space;
  kind: 'personal' | 'sub' | 'household';
}

export const privateLedger = (record: Stored<PrivateLedgerFields>): Ledger => ({
  id: record.id,
  space: userSpace(record.ownerId),
  kind: record.kind,
  name: record.name,
  currency: record.currency,
  timeZone: record.timeZone,
  monthStartDay: record.monthStartDay,
  archived: record.archived,
});

export const householdLedger = (household: Household): Ledger => ({
  id: household.id,
  space: householdSpace(household.id),
  kind: 'household',
  name: '',
  currency: household.currency,
  timeZone: household.timeZone,
  monthStartDay: 1,
  archived: household.status !== 'active',
});
