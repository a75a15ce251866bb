import type { Clock } from '../platform/clock';
import { manageGoal } from './manageGoal';

export const goalFunctions = (clock: Clock) => ({ manageGoal: manageGoal(clock) });
