import type { Collections } from '../records/collection';

export const noticeCollections = {} satisfies Collections;
