import type { Collections } from '../records/collection';
import { importSchema } from './record';

export const importCollections = {
  imports: { schema: importSchema, writers: { users: 'server' } },
} satisfies Collections;
