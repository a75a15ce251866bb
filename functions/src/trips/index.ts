import type { Clock } from '../platform/clock';
import { changeTrip } from './changeTrip';

export const tripFunctions = (clock: Clock) => ({ changeTrip: changeTrip(clock) });
