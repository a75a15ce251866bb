import type { Clock } from '../platform/clock';

export const ledgerFunctions = (_services: Clock) => ({});
