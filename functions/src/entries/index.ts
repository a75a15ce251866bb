import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { isSpending, type Entry } from '@/domain/ledger/entry';
import type { RecordOf } from '@/domain/records/collections';
import { fromSnapshot, isLive } from '@/domain/records/envelope';
import type { Space } from '@/domain/records/space';
import { groupBy } from '@/domain/values/lists';
import { checkBudgets, type BudgetServices } from '../budgets/checkBudgets';
import { logEntryWrite, logSupersededEdit } from './logEntry';

/** The earlier version counts too: taking a refund away raises spending. */
function checkBudgetsOf(services: BudgetServices, space: Space, versions: (Entry | undefined)[]) {
  const spending = versions.flatMap((entry) =>
    entry && isLive(entry) && isSpending(entry.kind) ? entry : [],
  );
  return Promise.all(
    [...groupBy(spending, ({ ledgerId }) => ledgerId)].map(([ledgerId, touched]) =>
      checkBudgets(services, space, ledgerId, touched),
    ),
  );
}

/** Both may be delivered twice or out of order, so neither depends on an earlier delivery. */
export const entryFunctions = (services: BudgetServices) => ({
  onEntryWritten: onDocumentWritten(
    { document: '{spaceKind}/{spaceId}/entries/{entryId}', retry: true },
    async ({ data, params: { spaceKind, spaceId } }) => {
      const before = data && fromSnapshot<Entry>(data.before);
      const after = data && fromSnapshot<Entry>(data.after);
      if (!after || (!before && after.importId)) return;
      // A household owns only the anonymous lines that a deleted account leaves.
      if (spaceKind === 'households' && after.ownerId === spaceId) return;
      const mayRaiseSpending = isLive(after) || before?.kind === 'refund';
      await Promise.all([
        spaceKind === 'households' && logEntryWrite(spaceId, before, after),
        mayRaiseSpending &&
          checkBudgetsOf(services, `${spaceKind}/${spaceId}` as Space, [before, after]),
      ]);
    },
  ),

  onEditSuperseded: onDocumentCreated(
    { document: 'households/{householdId}/supersededEdits/{editId}', retry: true },
    async ({ data, params }) => {
      const lost = data && fromSnapshot<RecordOf<'supersededEdits'>>(data);
      if (lost) await logSupersededEdit(params.householdId, lost);
    },
  ),
});
