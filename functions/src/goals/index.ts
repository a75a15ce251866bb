import type { Clock } from '../platform/clock';

export const goalFunctions = (_services: Clock) => ({});
