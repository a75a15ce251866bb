import type { Clock } from '../platform/clock';
import { changeMembership } from './changeMembership';
import { editHousehold } from './editHousehold';
import { settle, undoSettlement } from './settle';

export const householdFunctions = (clock: Clock) => ({
  editHousehold: editHousehold(clock),
  changeMembership: changeMembership(clock),
  settle: settle(clock),
  undoSettlement: undoSettlement(clock),
});
