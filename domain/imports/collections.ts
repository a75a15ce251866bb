import type { Collections } from '../records/collection';

export const importCollections = {} satisfies Collections;
