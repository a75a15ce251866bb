import type { Collections } from '../records/collection';

export const coupleCollections = {} satisfies Collections;
