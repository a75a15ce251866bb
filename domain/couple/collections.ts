import type { Collections } from '../records/collection';
import { countdownSchema } from './countdown';
import { listItemSchema, tickSchema } from './lists';

export const coupleCollections = {
  listItems: { schema: listItemSchema, writers: { households: 'owner' }, monthly: true },
  ticks: { schema: tickSchema, writers: { households: 'owner' }, monthly: true },
  countdowns: { schema: countdownSchema, writers: { households: 'owner' } },
} satisfies Collections;
