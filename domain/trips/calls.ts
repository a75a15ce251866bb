export type TripRefusal = never;
