import { z } from 'zod';
import { defineCall } from '../server/call';
import { currencySchema } from '../values/currency';
import { idSchema, nameSchema } from '../values/text';
import { ledgerSetupSchema } from './ledger';

export type LedgerRefusal = 'ledgerInUse';

const onLedger = z.object({ ledgerId: idSchema });

/** Every action is safe to repeat. A large deletion is repeated until it says `done`. */
export const manageLedgerCall = defineCall(
  'manageLedger',
  z.discriminatedUnion('action', [
    // The phone picks the id, so that a retry after a lost answer makes no second ledger.
    ledgerSetupSchema.extend({ action: z.literal('create'), ledgerId: z.uuid(), name: nameSchema }),
    onLedger.extend({ action: z.enum(['archive', 'restore', 'delete']) }),
    onLedger.extend({ action: z.literal('changeCurrency'), currency: currencySchema }),
  ]),
  z.object({ done: z.boolean() }),
);
