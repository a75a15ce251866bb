import type { Clock } from '../platform/clock';

export const importFunctions = (_services: Clock) => ({});
