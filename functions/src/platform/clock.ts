/** Handed to every function, so that a test can move time. */
export interface Clock {
  now(): number;
}
