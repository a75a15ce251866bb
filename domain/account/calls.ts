import { z } from 'zod';
import { ledgerSetupSchema } from '../ledger/ledger';
import { defineCall, nothing } from '../server/call';
import { idSchema, nameSchema } from '../values/text';
import { serverHoldingsSchema } from './ownData';

export const setUpAccountCall = defineCall(
  'setUpAccount',
  ledgerSetupSchema.extend({ displayName: nameSchema }),
  nothing,
);

export const serverHoldingsCall = defineCall('serverHoldings', nothing, serverHoldingsSchema);

/** Any answer means that the account is closed. Calling again removes more of its records. */
export const deleteAccountCall = defineCall(
  'deleteAccount',
  nothing,
  z.object({ finished: z.boolean() }),
);

/** For a phone whose sign-in has run out, to learn whether its records still have an owner. */
export const accountExistsCall = defineCall(
  'accountExists',
  z.strictObject({ userId: idSchema.max(128) }),
  z.boolean(),
);

export type AccountRefusal = 'noPasscode';
