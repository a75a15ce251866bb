import type { Clock } from '../platform/clock';

export const plusFunctions = (_services: Clock) => ({});
