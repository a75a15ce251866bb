import { z } from 'zod';
import type { Receipt } from '@/domain/plus/calls';
import { PLANS, type Plan } from '@/domain/plus/plans';

const partsSchema = z.tuple([z.literal('canned'), z.enum(PLANS), z.coerce.number(), z.string()]);

/** The pretend store keeps no list of sales: a receipt's token says what was bought. */
export const cannedReceipt = (plan: Plan, buyerToken: string): Receipt => ({
  store: 'apple',
  plan,
  token: ['canned', plan, Date.now(), buyerToken].join('.'),
});

export function readCannedToken(token: string) {
  const parts = partsSchema.safeParse(token.split('.')).data;
  return parts && { plan: parts[1], boughtAt: parts[2], buyerToken: parts[3] };
}
