import { v4 as uuid } from 'uuid';
import { isLogged, type RecordOf } from '@/domain/records/collections';
import { applyEdit, judgeEdit, type Edit } from '@/domain/records/edit';
import { fieldsOf, isLive, ONLY, versionOf, type Envelope } from '@/domain/records/envelope';
import { householdSpace, userSpace, type Space } from '@/domain/records/space';
import type { Reader } from './revalueEdits';

/** Where an entry can be moved to: the household from a private ledger, or the other way. */
async function spaceAcrossFrom(space: Space, userId: string, read: Reader) {
  const own = userSpace(userId);
  if (space !== own) return own;
  const standing = await read({ space, collection: 'standing', recordId: ONLY });
  const householdId = (standing as RecordOf<'standing'> | undefined)?.householdId;
  return householdId ? householdSpace(householdId) : null;
}

/**
 * A move is a copy and a deletion. When another device's later edit overrules the deletion, these
 * writes take the copy away too, or the entry would count in both ledgers.
 */
export async function undoOverruledMove(
  edit: Edit,
  stored: Envelope,
  outcome: Envelope,
  read: Reader,
) {
  const isContested = edit.collection === 'entries' && versionOf(stored) !== edit.baseVersion;
  const outlivesDeletion = isLive(outcome) && (edit.deleted || !isLive(stored));
  const space =
    isContested && outlivesDeletion && (await spaceAcrossFrom(edit.space, stored.ownerId, read));
  if (!space) return [];

  const place = { space, collection: edit.collection };
  const copies = await Promise.all(stored.editIds.map((recordId) => read({ ...place, recordId })));
  return copies.flatMap((copy) => {
    if (!copy || !isLive(copy) || copy.ownerId !== stored.ownerId) return [];
    const removal: Edit = {
      ...place,
      id: uuid(),
      recordId: copy.id,
      fields: isLogged(place) ? fieldsOf(copy) : {},
      deleted: true,
      baseVersion: copy.editIds[0] ?? null,
      editedAt: outcome.editedAt,
      yields: false,
    };
    // A copy that was edited later still is somebody's newest work, and stays.
    if (judgeEdit(copy, removal) !== 'apply') return [];
    return { edit: removal, record: applyEdit(copy, removal, copy.ownerId) };
  });
}
