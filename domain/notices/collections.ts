import type { Collections } from '../records/collection';
import { noticeSchema } from './notice';

export const noticeCollections = {
  notices: { schema: noticeSchema, writers: { users: 'server' } },
} satisfies Collections;
