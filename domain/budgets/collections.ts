import type { Collections } from '../records/collection';
import { budgetSchema } from './budget';

export const budgetCollections = {
  budgets: { schema: budgetSchema, writers: { users: 'owner', households: 'members' } },
} satisfies Collections;
