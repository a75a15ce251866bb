import type { z } from 'zod';
import type { SpaceKind } from './space';

/**
 * - `owner`: the person who made the record writes it straight to Firestore.
 * - `members`: held jointly, so either partner's edit goes through the `editHousehold` function.
 * - `server`: read-only to every client.
 */
export type Writer = 'owner' | 'members' | 'server';

export interface Collection {
  schema: z.ZodObject;
  /** The spaces that hold this collection, and who writes it in each. */
  writers: Partial<Record<SpaceKind, Writer>>;
  /** Grows for ever and has a `date`: a device stores it by month and loads months on demand. */
  monthly?: true;
  /** Written for the server to read, and never copied to a device. */
  unmirrored?: true;
  /** The fields that an edit made on `base` has to write instead, given what is stored by now. */
  rebase?(stored: object, base: object, edited: object): object;
}

export type Collections = Record<string, Collection>;
