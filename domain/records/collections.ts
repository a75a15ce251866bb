import type { z } from 'zod';
import { accountCollections } from '../account/collections';
import { activityCollections } from '../activity/collections';
import { budgetCollections } from '../budgets/collections';
import { captureCollections } from '../capture/collections';
import { coupleCollections } from '../couple/collections';
import { goalCollections } from '../goals/collections';
import { householdCollections } from '../household/collections';
import { importCollections } from '../imports/collections';
import { ledgerCollections } from '../ledger/collections';
import { netWorthCollections } from '../netWorth/collections';
import { noticeCollections } from '../notices/collections';
import { reactionCollections } from '../reactions/collections';
import { recurringCollections } from '../recurring/collections';
import { tripCollections } from '../trips/collections';
import { vaultCollections } from '../vault/collections';
import type { Collection, Writer } from './collection';
import type { Stored } from './envelope';
import { kindOfSpace, type Space } from './space';

/** Listing a collection here is all it takes to have it mirrored, queued and typed. */
const COLLECTIONS = {
  ...accountCollections,
  ...activityCollections,
  ...budgetCollections,
  ...captureCollections,
  ...coupleCollections,
  ...goalCollections,
  ...householdCollections,
  ...importCollections,
  ...ledgerCollections,
  ...netWorthCollections,
  ...noticeCollections,
  ...reactionCollections,
  ...recurringCollections,
  ...tripCollections,
  ...vaultCollections,
};

export type CollectionName = keyof typeof COLLECTIONS;
export type FieldsOf<Name extends CollectionName> = z.infer<(typeof COLLECTIONS)[Name]['schema']>;
export type RecordOf<Name extends CollectionName> = Stored<FieldsOf<Name>>;

/** One collection of one space. */
export interface Place<Name extends CollectionName = CollectionName> {
  space: Space;
  collection: Name;
}

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export const collectionNamed = (name: CollectionName): Collection => COLLECTIONS[name];

export const writerOf = ({ space, collection }: Place): Writer | undefined =>
  collectionNamed(collection).writers[kindOfSpace(space)];

export const placesIn = (space: Space): Place[] =>
  COLLECTION_NAMES.map((collection) => ({ space, collection })).filter(writerOf);

export const mirroredIn = (space: Space): Place[] =>
  placesIn(space).filter(({ collection }) => !collectionNamed(collection).unmirrored);

/** Shared entries keep their content when deleted, and their losing edits, for the activity log. */
export const isLogged = ({ space, collection }: Place): boolean =>
  collection === 'entries' && kindOfSpace(space) === 'households';
