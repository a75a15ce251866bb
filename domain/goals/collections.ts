import type { Collections } from '../records/collection';
import { contributionSchema, goalSchema } from './goal';

export const goalCollections = {
  goals: { schema: goalSchema, writers: { users: 'owner', households: 'owner' } },
  contributions: { schema: contributionSchema, writers: { users: 'owner', households: 'owner' } },
} satisfies Collections;
