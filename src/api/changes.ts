import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  startAt,
  Timestamp,
  where,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { Place } from '@/domain/records/collections';
import { fromSnapshots, type Envelope } from '@/domain/records/envelope';
import { collectionPath, ROOT } from '@/domain/records/space';
import type { Refusal } from '@/domain/server/refusal';
import type { Day } from '@/domain/values/day';
import { orRefusal, refusalFrom } from './errors';

const PAGE_SIZE = 500;

/** A server time, and within a batch that shares it, the last document already read. */
export interface Position {
  time: number;
  after?: QueryDocumentSnapshot;
}

export interface Changes {
  records: Envelope[];
  /** False while the listener has no connection. */
  current: boolean;
  /** Set once the page is full, after which this listener reports nothing further on. */
  nextPage: Position | null;
}

export interface ChangeListener {
  onChanges(changes: Changes): void;
  onError(refusal: Refusal): void;
}

const collectionAt = (firestore: Firestore, place: Place) =>
  collection(firestore, collectionPath(place.space, place.collection));

export function listenForChanges(
  firestore: Firestore,
  userId: string,
  place: Place,
  from: Position,
  listener: ChangeListener,
) {
  const changed = query(
    collectionAt(firestore, place),
    ...(place.space === ROOT ? [where('memberIds', 'array-contains', userId)] : []),
    orderBy('syncedAt'),
    orderBy(documentId()),
    from.after ? startAfter(from.after) : startAt(Timestamp.fromMillis(from.time)),
    limit(PAGE_SIZE),
  );
  return onSnapshot(
    changed,
    { includeMetadataChanges: true },
    (snapshot) => {
      const arrived = snapshot.docChanges().filter(({ type }) => type !== 'removed');
      const last = snapshot.size === PAGE_SIZE ? snapshot.docs.at(-1) : undefined;
      listener.onChanges({
        records: fromSnapshots(arrived.map(({ doc }) => doc)),
        current: !snapshot.metadata.fromCache,
        nextPage: last
          ? { time: (last.get('syncedAt') as Timestamp).toMillis(), after: last }
          : null,
      });
    },
    (error) => listener.onError(refusalFrom(error)),
  );
}

export async function fetchDatedFrom(firestore: Firestore, place: Place, first: Day) {
  const dated = query(collectionAt(firestore, place), where('date', '>=', first));
  return fromSnapshots((await orRefusal(getDocsFromServer(dated))).docs);
}
