import type { Collections } from '../records/collection';

export const tripCollections = {} satisfies Collections;
