import type { Collections } from '../records/collection';

export const reactionCollections = {} satisfies Collections;
