import { z } from 'zod';
import { defineCall } from '../server/call';
import { daySchema } from '../values/day';
import { rateTableSchema } from './rates';

export const DAYS_A_CALL = 100;

/** Gives the tables that apply on the given days, each once. */
export const fxRatesCall = defineCall(
  'fxRates',
  z.object({ days: z.array(daySchema).min(1).max(DAYS_A_CALL) }),
  z.array(rateTableSchema),
);
