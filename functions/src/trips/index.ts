import type { Clock } from '../platform/clock';

export const tripFunctions = (_services: Clock) => ({});
