import type { Clock } from '../platform/clock';
import { editHousehold } from './editHousehold';
import { settle, undoSettlement } from './settle';

export const householdFunctions = (clock: Clock) => ({
  editHousehold: editHousehold(),
  settle: settle(clock),
  undoSettlement: undoSettlement(clock),
});
