import type { Collections } from '../records/collection';

export const activityCollections = {} satisfies Collections;
