import type { Collections } from '../records/collection';
import { giftNoteSchema } from './giftNote';

export const vaultCollections = {
  giftNotes: { schema: giftNoteSchema, writers: { users: 'owner' } },
} satisfies Collections;
