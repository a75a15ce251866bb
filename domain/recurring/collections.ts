import type { Collections } from '../records/collection';

export const recurringCollections = {} satisfies Collections;
