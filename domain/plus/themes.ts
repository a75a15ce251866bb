import { z } from 'zod';

/** Every theme but the default needs Plus. */
export const themeNameSchema = z.enum([
  'default',
  'forest',
  'lagoon',
  'ember',
  'blossom',
  'iris',
  'graphite',
]);
export type ThemeName = z.infer<typeof themeNameSchema>;

/** The choice outlasts a lapse, so it returns with Plus. */
export const themeInUse = (chosen: string, plus: boolean): ThemeName =>
  (plus && themeNameSchema.safeParse(chosen).data) || 'default';
