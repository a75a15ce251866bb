import type { Collections } from '../records/collection';
import { accountSchema, snapshotSchema } from './account';

export const netWorthCollections = {
  accounts: { schema: accountSchema, writers: { users: 'owner' } },
  snapshots: { schema: snapshotSchema, writers: { users: 'owner' } },
} satisfies Collections;
