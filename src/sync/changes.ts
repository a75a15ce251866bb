import { v4 as uuid } from 'uuid';
import {
  collectionNamed,
  isLogged,
  writerOf,
  type CollectionName,
  type FieldsOf,
  type Place,
  type RecordOf,
} from '@/domain/records/collections';
import { envelopeAfter, type Edit } from '@/domain/records/edit';
import { fieldsOf, isLive, versionOf, type Envelope } from '@/domain/records/envelope';
import type { Space } from '@/domain/records/space';
import { Refusal } from '@/domain/server/refusal';
import type { Queued } from './outbox';

/** What a hook asks for. `sync.commit` turns it into an edit. */
export interface Change extends Place, Pick<Edit, 'was' | 'previews' | 'ledgerCurrency'> {
  recordId: string;
  /** Null deletes. */
  fields: object | null;
  manner: 'byHand' | 'ifAbsent' | 'ifUnchanged';
}

const changeMaker =
  (manner: Change['manner']) =>
  <Name extends CollectionName>(
    space: Space,
    collection: Name,
    recordId: string,
    fields: FieldsOf<Name>,
  ): Change => ({ space, collection, recordId, fields, manner });

/** Creates, replaces or restores a record. A stored record may be passed as its own fields. */
export const saving = changeMaker('byHand');

/** For recurring and imported records: one that exists, or was deleted, wins. */
export const creating = changeMaker('ifAbsent');

/** For a change that the app makes by itself: it gives way to any edit that it has not seen. */
export const adjusting = changeMaker('ifUnchanged');

/** For a record of separate settings: those not named stay as any other device has left them. */
export const changing = <Name extends 'profile' | 'ledgers'>(
  space: Space,
  collection: Name,
  record: RecordOf<Name>,
  changes: Partial<FieldsOf<Name>>,
): Change => ({
  ...saving(space, collection, record.id, { ...record, ...changes }),
  was: Object.fromEntries(Object.entries(record).filter(([name]) => name in changes)),
});

export const deleting = (space: Space, collection: CollectionName, recordId: string): Change => ({
  space,
  collection,
  recordId,
  fields: null,
  manner: 'byHand',
});

/** The copy is named after the version that leaves, so two devices that both move it make one. */
export const movingEntry = (
  from: Space,
  to: Space,
  entry: Envelope,
  fields: FieldsOf<'entries'>,
): Change[] => [
  saving(to, 'entries', versionOf(entry) ?? entry.id, fields),
  deleting(from, 'entries', entry.id),
];

function checkedFields(change: Change, current: Envelope | undefined): object {
  if ((writerOf(change) ?? 'server') === 'server') throw new Refusal('notAllowed');
  if (!change.fields) return current && isLogged(change) ? fieldsOf(current) : {};
  const checked = collectionNamed(change.collection).schema.safeParse(fieldsOf(change.fields));
  if (!checked.success) throw new Refusal('invalid', {}, checked.error.message);
  return checked.data;
}

function baseFor({ collection, fields }: Change, current: Envelope | undefined) {
  const rebases = fields && collectionNamed(collection).rebase;
  return rebases && current && isLive(current) ? fieldsOf(current) : undefined;
}

/** Returns null for a change with nothing to do. */
export function toQueued(
  change: Change,
  current: Envelope | undefined,
  userId: string,
  now: number,
): Queued | null {
  if (current ? change.manner === 'ifAbsent' : !change.fields) return null;
  if (current && writerOf(change) === 'owner' && current.ownerId !== userId)
    throw new Refusal('notAllowed');

  const edit: Edit = {
    id: uuid(),
    space: change.space,
    collection: change.collection,
    recordId: change.recordId,
    fields: checkedFields(change, current),
    was: change.was,
    deleted: !change.fields,
    baseVersion: versionOf(current),
    editedAt: now,
    yields: change.manner !== 'byHand',
    base: baseFor(change, current),
    previews: change.previews,
    ledgerCurrency: change.ledgerCurrency,
  };
  return { edit, envelope: envelopeAfter(current, edit, userId) };
}
