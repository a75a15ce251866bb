import type { Clock } from '../platform/clock';

export const entryFunctions = (_services: Clock) => ({});
