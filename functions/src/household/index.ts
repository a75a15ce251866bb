import type { Clock } from '../platform/clock';
import { changeMembership } from './changeMembership';
import { editHousehold } from './editHousehold';
import { onProfileUpdated } from './onProfileUpdated';
import { settle, undoSettlement } from './settle';

export const householdFunctions = (clock: Clock) => ({
  editHousehold: editHousehold(clock),
  changeMembership: changeMembership(clock),
  onProfileUpdated: onProfileUpdated(clock),
  settle: settle(clock),
  undoSettlement: undoSettlement(clock),
});
