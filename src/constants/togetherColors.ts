import type { Picture } from '@/domain/couple/countdown';

/** The paints of the Together tab's drawings, the same in light and dark. */
export const PAINT = {
  blue: '#3B76F0',
  blueLight: '#8DB4FA',
  pink: '#DB5797',
  pinkLight: '#F3A5C9',
  heart: '#E11D62',
  gold: '#F5B942',
  goldDark: '#D9952B',
  white: '#FFFFFF',
  face: '#1E1B4B',
};

/** The ground that a drawing stands on, and the colour of words on it. */
export type Scenery = Record<'ground' | 'halo' | 'ink', string>;

export const SCENERY: Record<Picture, Record<'light' | 'dark', Scenery>> = {
  rings: {
    light: { ground: '#FCE7F3', halo: '#FAD2E8', ink: '#831843' },
    dark: { ground: '#43203A', halo: '#572849', ink: '#FCE7F3' },
  },
  balloons: {
    light: { ground: '#FEF3D7', halo: '#FCE4AE', ink: '#78350F' },
    dark: { ground: '#3D2E17', halo: '#523D1B', ink: '#FEF3C7' },
  },
  plane: {
    light: { ground: '#E0F2FE', halo: '#BFE3FB', ink: '#0C4A6E' },
    dark: { ground: '#14304A', halo: '#1A4062', ink: '#E0F2FE' },
  },
};
