import { monthOf, type Day } from '../values/day';
import { collectionNamed, type Place } from './collections';
import { isLive, REMEMBERED_EDITS, REMEMBERED_MONTHS, versionOf, type Envelope } from './envelope';

/** One change to one record: its whole new content, or its deletion. */
export interface Edit extends Place {
  id: string;
  recordId: string;
  /** Empty for a deletion that keeps no content. */
  fields: object;
  /** Set when only some fields change: what each of them held before. */
  was?: object;
  deleted: boolean;
  /** The version on screen when the edit was made; null for a new record. */
  baseVersion: string | null;
  editedAt: number;
  /** Made by the app and not by a person, so it gives way to any version it has not seen. */
  yields: boolean;
  /** The fields of the base version, in a collection that rebases its edits. */
  base?: object;
  /** Set when it only shows what a recurring rule owes. Sending it has the server post that. */
  previews?: { ruleId: string; through: Day };
  /** The currency of its private ledger at the time, which can change while that is empty. */
  ledgerCurrency?: string;
}

/** The app's own change to a record, which holds nothing that a person could want back. */
export const isAdjustment = ({ yields, baseVersion }: Edit): boolean =>
  yields && baseVersion !== null;

type Verdict = 'apply' | 'duplicate' | 'superseded' | 'yielded';

/** Whether a value is the expected one or, for an object, has each of the expected fields. */
const holds = (value: unknown, expected: unknown): boolean =>
  value && expected && typeof value === 'object' && typeof expected === 'object'
    ? Object.entries(expected).every(([name, each]) => holds(Reflect.get(value, name), each))
    : value === expected;

/** Last write wins. Capping the stored time at the server's stops a fast clock winning for ever. */
export function judgeEdit(stored: Envelope | undefined, edit: Edit): Verdict {
  if (!stored) return isAdjustment(edit) ? 'yielded' : 'apply';
  if (stored.editIds.includes(edit.id)) return 'duplicate';
  if (versionOf(stored) === edit.baseVersion) return 'apply';
  if (edit.was && holds(stored, edit.was)) return 'apply';
  if (edit.yields) return 'yielded';
  return edit.editedAt > Math.min(stored.editedAt, stored.syncedAt) ? 'apply' : 'superseded';
}

function monthsAfter(stored: Envelope | undefined, { collection, fields }: Edit) {
  const months = stored?.months ?? [];
  if (!collectionNamed(collection).monthly || !('date' in fields)) return months;
  const current = monthOf(String(fields.date));
  return [...months.filter((month) => month !== current), current].slice(-REMEMBERED_MONTHS);
}

export const envelopeAfter = (
  stored: Envelope | undefined,
  edit: Edit,
  ownerId: string,
): Envelope => ({
  id: edit.recordId,
  ownerId: stored?.ownerId ?? ownerId,
  revision: (stored?.revision ?? 0) + 1,
  editIds: [...(stored?.editIds ?? []), edit.id].slice(-REMEMBERED_EDITS),
  createdAt: stored?.createdAt ?? edit.editedAt,
  // What the app does by itself must not outrank an earlier edit that a person made offline.
  editedAt: edit.yields ? (stored?.editedAt ?? 0) : edit.editedAt,
  deletedAt: edit.deleted ? edit.editedAt : null,
  months: monthsAfter(stored, edit),
  syncedAt: 0,
});

function fieldsAfter(stored: Envelope | undefined, edit: Edit): object {
  const { fields, was, base } = edit;
  if (stored && base && isLive(stored))
    return { ...fields, ...collectionNamed(edit.collection).rebase?.(stored, base, fields) };
  if (!stored || !was) return fields;
  const changed = Object.entries(fields).filter(([name]) => name in was);
  return { ...stored, ...Object.fromEntries(changed) };
}

export const applyEdit = (stored: Envelope | undefined, edit: Edit, ownerId: string): Envelope => ({
  ...fieldsAfter(stored, edit),
  ...envelopeAfter(stored, edit, ownerId),
});

/** The edit that files a losing edit beside the shared entry it lost to. */
export const asSuperseded = (edit: Edit): Edit => ({
  ...edit,
  collection: 'supersededEdits',
  recordId: edit.id,
  fields: { ...edit.fields, entryId: edit.recordId },
  baseVersion: null,
  yields: true,
});
