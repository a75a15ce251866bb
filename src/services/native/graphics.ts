import type { Graphics } from '../graphics';

/** Skia is linked into the app. */
export const graphics: Graphics = { load: () => Promise.resolve() };
