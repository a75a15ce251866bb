import type { Graphics } from '../graphics';

/** Skia is linked into the app, and its paragraphs fall back on the system's fonts. */
export const graphics: Graphics = {
  load: () => Promise.resolve(),
  fallbackFonts: () => Promise.resolve([]),
};
