import type { Collections } from '../records/collection';

export const goalCollections = {} satisfies Collections;
