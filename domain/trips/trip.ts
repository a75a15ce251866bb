import { z } from 'zod';
import type { Stored } from '../records/envelope';
import { currencySchema } from '../values/currency';
import { amountSchema } from '../values/money';
import { idSchema, MAX_NAME_LENGTH, optionalText } from '../values/text';

/** Members and guests together. */
export const MAX_TRIP_PEOPLE = 50;

/** Short, since every expense lists the places that share it. */
export const placeIdSchema = z.string().regex(/^p[0-9]{3}$/);
export const MAX_PLACES = 999;
export const placeIdAt = (index: number): string => `p${String(index + 1).padStart(3, '0')}`;

/** Empty once the account of the person who typed it has been deleted. */
const erasableNameSchema = optionalText(MAX_NAME_LENGTH);

/** One person's place on a trip. Records name the place, so it outlasts whoever is in it. */
const tripPlaceSchema = z.strictObject({
  id: placeIdSchema,
  kind: z.enum(['member', 'guest', 'former']),
  userId: idSchema.nullable(),
  name: erasableNameSchema,
  namedBy: placeIdSchema,
  /** The rounding remainder that a former member's balance included when they left. */
  keptRemainder: amountSchema,
});
export type TripPlace = z.infer<typeof tripPlaceSchema>;

export const tripSchema = z.strictObject({
  name: erasableNameSchema,
  namedBy: placeIdSchema,
  currency: currencySchema,
  status: z.enum(['active', 'settled', 'archived']),
  places: z.array(tripPlaceSchema),
  organiser: placeIdSchema,
  poolHolder: placeIdSchema,
  /** Who made or last reopened it, and so whose free limit it counts against. */
  openedBy: placeIdSchema,
  /** These three follow from `places`, and are stored for queries and rules. */
  memberIds: z.array(idSchema),
  userIds: z.array(idSchema),
  placeIds: z.array(placeIdSchema),
  epoch: z.int().min(0),
});
export type TripFields = z.infer<typeof tripSchema>;
export type Trip = Stored<TripFields>;

type Roster = Pick<TripFields, 'places'>;

export const isPresent = ({ kind }: Pick<TripPlace, 'kind'>): boolean => kind !== 'former';

export const placeOfUser = ({ places }: Roster, userId: string): TripPlace | undefined =>
  places.find((place) => place.kind === 'member' && place.userId === userId);

export const rosterFields = (places: TripPlace[]) => ({
  places,
  placeIds: places.map(({ id }) => id),
  userIds: places.flatMap(({ userId }) => userId ?? []),
  memberIds: places.flatMap(({ kind, userId }) => (kind === 'member' && userId ? userId : [])),
});
