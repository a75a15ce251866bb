import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import type { Entry } from '@/domain/ledger/entry';
import type { RecordOf } from '@/domain/records/collections';
import { fromSnapshot } from '@/domain/records/envelope';
import type { Clock } from '../platform/clock';
import { logEntryWrite, logSupersededEdit } from './logEntry';

/** Both may be delivered twice or out of order, so neither depends on an earlier delivery. */
export const entryFunctions = (_services: Clock) => ({
  onEntryWritten: onDocumentWritten(
    { document: '{spaceKind}/{spaceId}/entries/{entryId}', retry: true },
    async ({ data, params: { spaceKind, spaceId } }) => {
      const before = data && fromSnapshot<Entry>(data.before);
      const after = data && fromSnapshot<Entry>(data.after);
      if (!after || (!before && after.importId)) return;
      if (spaceKind === 'households') await logEntryWrite(spaceId, before, after);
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
