import type { Clock } from '../platform/clock';

export const recurringFunctions = (_services: Clock) => ({});
