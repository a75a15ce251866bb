import type { Collections } from '../records/collection';

export const vaultCollections = {} satisfies Collections;
