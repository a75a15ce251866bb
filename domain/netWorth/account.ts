import { z } from 'zod';
import type { Stored } from '../records/envelope';
import { rateSchema } from '../values/conversion';
import { currencySchema } from '../values/currency';
import { amountSchema } from '../values/money';
import { nameSchema } from '../values/text';

export const ACCOUNT_TYPES = ['investment', 'bank', 'cash', 'creditCard', 'loan'] as const;
export const accountTypeSchema = z.enum(ACCOUNT_TYPES);
export type AccountType = z.infer<typeof accountTypeSchema>;

export const isLiability = (type: AccountType): boolean => type === 'creditCard' || type === 'loan';

export const accountSchema = z.strictObject({
  type: accountTypeSchema,
  name: nameSchema,
  /** What is held or, for a liability, owed. Negative when overdrawn or in credit. */
  balance: amountSchema,
  currency: currencySchema,
  /** Stands in while the rate table has nothing for this currency. */
  typedRate: z.strictObject({ to: currencySchema, rate: rateSchema }).nullable(),
});
export type AccountFields = z.infer<typeof accountSchema>;
export type Account = Stored<AccountFields>;

/** Its id is its month. It holds converted totals, so later rates leave it alone. */
export const snapshotSchema = z.strictObject({
  currency: currencySchema,
  assets: z.int(),
  liabilities: z.int(),
});
export type SnapshotFields = z.infer<typeof snapshotSchema>;
export type Snapshot = SnapshotFields & { id: string };
