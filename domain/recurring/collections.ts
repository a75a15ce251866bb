import type { Collections } from '../records/collection';
import { rebaseSchedule } from './rebase';
import { ruleSchema } from './rule';

export const recurringCollections = {
  recurringRules: {
    schema: ruleSchema,
    writers: { users: 'owner', households: 'owner' },
    rebase: rebaseSchedule,
  },
} satisfies Collections;
