import type { Collections } from '../records/collection';
import { ruleSchema } from './rule';

export const recurringCollections = {
  recurringRules: { schema: ruleSchema, writers: { users: 'owner', households: 'owner' } },
} satisfies Collections;
