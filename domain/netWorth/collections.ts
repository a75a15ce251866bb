import type { Collections } from '../records/collection';

export const netWorthCollections = {} satisfies Collections;
