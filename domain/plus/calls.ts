import { z } from 'zod';
import { defineCall, nothing } from '../server/call';
import { PLANS } from './plans';
import { themeNameSchema } from './themes';

const storeNameSchema = z.enum(['apple', 'google']);
export type StoreName = z.infer<typeof storeNameSchema>;

const receiptSchema = z.strictObject({
  store: storeNameSchema,
  /** Only says where to look: the store's answer decides what was bought. */
  plan: z.enum(PLANS),
  /** Apple's signed transaction, or Google's purchase token. */
  token: z.string().regex(/^\w[\w.-]{0,20000}$/),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** Comes before paying, so that nobody is charged for what the server cannot verify. */
export const beginPurchaseCall = defineCall(
  'beginPurchase',
  z.strictObject({ store: storeNameSchema }),
  z.object({ buyerToken: z.string() }),
);

export const claimPurchaseCall = defineCall(
  'claimPurchase',
  receiptSchema,
  z.object({ active: z.boolean() }),
);

export const setThemeCall = defineCall(
  'setTheme',
  z.strictObject({ theme: themeNameSchema }),
  nothing,
);
