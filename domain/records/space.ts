/** A document whose subcollections one group of people reads, or the top level that lists them. */
export type Space = `${'users' | 'households' | 'trips'}/${string}` | typeof ROOT;
export type SpaceKind = 'users' | 'households' | 'trips' | typeof ROOT;

export const ROOT = 'root';

export const userSpace = (userId: string): Space => `users/${userId}`;
export const householdSpace = (householdId: string): Space => `households/${householdId}`;
export const tripSpace = (tripId: string): Space => `trips/${tripId}`;

export const kindOfSpace = (space: Space) => space.split('/')[0] as SpaceKind;

export const householdIdOf = (space: Space): string | null =>
  (kindOfSpace(space) === 'households' && space.split('/')[1]) || null;

export const collectionPath = (space: Space, collection: string): string =>
  space === ROOT ? collection : `${space}/${collection}`;
