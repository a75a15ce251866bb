import type { Collections } from '../records/collection';
import { activitySchema } from './event';

export const activityCollections = {
  activity: { schema: activitySchema, writers: { households: 'server' }, monthly: true },
} satisfies Collections;
