import type { Collections } from '../records/collection';

export const captureCollections = {} satisfies Collections;
