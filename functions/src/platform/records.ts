import { randomUUID } from 'node:crypto';
import {
  FieldValue,
  getFirestore,
  type DocumentData,
  type DocumentReference,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import type { CollectionName, FieldsOf, Place, RecordOf } from '@/domain/records/collections';
import { applyEdit } from '@/domain/records/edit';
import {
  fieldsOf,
  fromSnapshot,
  fromSnapshots,
  toDocument,
  type Envelope,
} from '@/domain/records/envelope';
import { collectionPath, type Space } from '@/domain/records/space';

/** A transaction, a batch or a bulk writer. */
export interface Writes {
  set(reference: DocumentReference, data: DocumentData): unknown;
  create(reference: DocumentReference, data: DocumentData): unknown;
}

export interface Authorship {
  ownerId: string;
  now: number;
  /** Nobody asked for this write, so it never outranks an edit waiting on an offline phone. */
  yields?: boolean;
}

export const transact = <Result>(work: (transaction: Transaction) => Promise<Result>) =>
  getFirestore().runTransaction(work);

const stamped = (record: Envelope) => toDocument(record, FieldValue.serverTimestamp());

/** One collection of one space. Every write through it carries the envelope that mirrors need. */
class Records<Name extends CollectionName> {
  readonly ref;

  constructor(private readonly place: Place<Name>) {
    this.ref = getFirestore().collection(collectionPath(place.space, place.collection));
  }

  /** A deleted record comes back too, as a tombstone. */
  async get(id: string, transaction?: Transaction) {
    const reference = this.ref.doc(id);
    return fromSnapshot<RecordOf<Name>>(await (transaction?.get(reference) ?? reference.get()));
  }

  async list(narrow: (all: Query) => Query = (all) => all, transaction?: Transaction) {
    const query = narrow(this.ref);
    return fromSnapshots<RecordOf<Name>>((await (transaction?.get(query) ?? query.get())).docs);
  }

  /** Fails if the id is taken, which makes a repeat with a derived id harmless. */
  create(writes: Writes, id: string, fields: FieldsOf<Name>, by: Authorship) {
    const record = this.next(undefined, id, fields, by);
    writes.create(this.ref.doc(id), stamped(record));
    return record;
  }

  update(writes: Writes, stored: RecordOf<Name>, changes: Partial<FieldsOf<Name>>, now: number) {
    const fields = { ...fieldsOf(stored), ...changes };
    const record = this.next(stored, stored.id, fields, { ownerId: stored.ownerId, now });
    return this.put(writes, { ...record, deletedAt: stored.deletedAt });
  }

  /** Leaves a tombstone that holds only the `kept` fields. */
  remove(writes: Writes, stored: Envelope, now: number, kept: Partial<FieldsOf<Name>> = {}) {
    const record = this.next(stored, stored.id, kept, { ownerId: stored.ownerId, now });
    this.put(writes, { ...record, deletedAt: now });
  }

  put<Record extends Envelope>(writes: Writes, record: Record) {
    writes.set(this.ref.doc(record.id), stamped(record));
    return record;
  }

  private next(stored: Envelope | undefined, recordId: string, fields: object, by: Authorship) {
    const edit = { ...this.place, id: randomUUID(), recordId, fields, editedAt: by.now };
    const certain = { deleted: false, baseVersion: null, yields: by.yields ?? false };
    return applyEdit(stored, { ...edit, ...certain }, by.ownerId) as RecordOf<Name>;
  }
}

export const records = <Name extends CollectionName>(space: Space, collection: Name) =>
  new Records({ space, collection });
