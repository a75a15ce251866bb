import type { Clock } from '../platform/clock';

export const fxFunctions = (_services: Clock) => ({});
