import type { Collections } from '../records/collection';
import { poolContributionSchema, repaymentSchema, tripExpenseSchema } from './records';
import { tripSchema } from './trip';

export const tripCollections = {
  trips: { schema: tripSchema, writers: { root: 'server' } },
  tripExpenses: { schema: tripExpenseSchema, writers: { trips: 'owner' } },
  poolContributions: { schema: poolContributionSchema, writers: { trips: 'owner' } },
  repayments: { schema: repaymentSchema, writers: { trips: 'owner' } },
} satisfies Collections;
