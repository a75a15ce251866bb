import type { Standing } from '../account/collections';
import type { Envelope, Stored } from './envelope';

/** A household or a trip: the top-level document of a shared space. */
export type Group = Envelope & { status: string; epoch: number };

/** Nothing in it changes any more, so no device needs to listen. */
export const isClosed = ({ status }: Group): boolean => status !== 'active';

/**
 * A former member is never sent the change that removed them, so their standing has to say it.
 * Joining writes both documents at once, but they can arrive in either order.
 */
export const hasLeftTrip = (trip: Envelope, standing: Stored<Standing> | undefined): boolean =>
  !!standing && !standing.tripIds.includes(trip.id) && standing.syncedAt >= trip.syncedAt;
