import type { Collections } from '../records/collection';
import { fixSchema } from './fix';
import { reactionSchema } from './reaction';

export const reactionCollections = {
  reactions: { schema: reactionSchema, writers: { households: 'owner' } },
  fixes: { schema: fixSchema, writers: { households: 'owner' } },
} satisfies Collections;
