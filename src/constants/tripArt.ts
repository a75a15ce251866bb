import { disc } from './shapes';

const DUSK = {
  sky: '#1E3A8A',
  sun: '#F1A791',
  far: '#2B4FB8',
  lit: '#3B82F6',
  shade: '#2563EB',
  sea: '#172554',
  light: '#F8FAFF',
  bright: '#F87163',
  /** What a share card stands on. */
  paper: '#E3ECFD',
};
export type TripPalette = typeof DUSK;

/** White text keeps a contrast above 7 on every sky. */
const PALETTES: TripPalette[] = [
  DUSK,
  {
    ...DUSK,
    sky: '#0F4F52',
    sun: '#F5D690',
    far: '#14696A',
    lit: '#1FA595',
    shade: '#12857C',
    sea: '#0A3538',
    bright: '#FB8A5C',
    paper: '#DFF2EF',
  },
  {
    ...DUSK,
    sky: '#43248A',
    sun: '#F9B4D0',
    far: '#5934B0',
    lit: '#8B6FE0',
    shade: '#6F4FD0',
    sea: '#2A1560',
    bright: '#FBBF24',
    paper: '#EEE9FB',
  },
  {
    ...DUSK,
    sky: '#7A2142',
    sun: '#FCD38A',
    far: '#9A2F52',
    lit: '#E8695A',
    shade: '#C74A52',
    sea: '#4E1430',
    bright: '#5EC9D3',
    paper: '#FCE9E6',
  },
];

/** A trip keeps one palette, the same on every phone. */
export function paletteOfTrip(tripId: string): TripPalette {
  const sum = [...tripId].reduce((total, character) => total + character.charCodeAt(0), 0);
  return PALETTES[sum % PALETTES.length] ?? DUSK;
}

export const SCENE_SIZE = { width: 360, height: 150 };
/** The part of the scene's width, from the left, that is open sky for words. */
export const SCENE_CLEAR = 0.6;

const pill = (x: number, y: number, length: number, r: number) =>
  `M${x} ${y}h${length}a${r} ${r} 0 0 1 0 ${2 * r}h${-length}a${r} ${r} 0 0 1 0 ${-2 * r}Z`;

type Shape = [path: string, color: keyof TripPalette, opacity?: number];

const SKY: Shape[] = [
  [disc(312, 56, 50), 'sun', 0.13],
  [disc(312, 56, 30), 'sun'],
  [disc(262, 14, 1.1) + disc(219, 72, 1) + disc(257, 60, 0.9) + disc(349, 13, 1), 'light', 0.8],
  [pill(322, 63, 30, 2.5) + pill(334, 72, 30, 2.5), 'light', 0.85],
];

const MOUNTAINS: Shape[] = [
  ['M268 142L331 86Q335 83 339 86L400 142Z', 'far'],
  ['M178 142L233 100Q237 97 241 100L290 142Z', 'far'],
  ['M200 142Q246 112 277 67Q281 62 285 67Q312 110 352 142Z', 'lit'],
  ['M281 64.5Q283 64.5 285 67Q312 110 352 142H298L286 112L291 96Z', 'shade'],
  [
    'M261.5 87.5Q270 77 277 67Q281 62 285 67Q291.5 77.5 299 87.5L290 83L284 92L277 82L270 89L268 84Z',
    'light',
  ],
];

const BALLOON: Shape[] = [
  [
    'M238 17c8 0 13 5.5 13 12.5c0 7-6.5 11.5-9.5 16.5h-7c-3-5-9.5-9.5-9.5-16.5c0-7 5-12.5 13-12.5Z',
    'bright',
  ],
  [
    'M238 17c3.5 0 5.5 5.5 5.5 12.5c0 7-3 11.5-4 16.5h-3c-1-5-4-9.5-4-16.5c0-7 2-12.5 5.5-12.5Z',
    'light',
  ],
  ['M234.8 46h.7l.8 4h-.7ZM240.5 46h.7l-.8 4h-.7Z', 'light', 0.8],
  ['M235 50h6l-.7 4.5h-4.6Z', 'sun'],
];

// The water runs far to the left, to fill a card that is wider than the scene.
const SEA: Shape[] = [
  ['M-320 139Q-240 133-160 139T0 139Q45 134 95 138T190 138T280 136T362 135V152H-320Z', 'sea'],
  [pill(246, 143, 18, 0.8) + pill(276, 145.5, 9, 0.8) + pill(342, 144, 8, 0.8), 'light', 0.3],
  ['M320 106V133H303Q314 122 320 106Z', 'light'],
  ['M322.5 112Q331 121 334 133H322.5Z', 'sun'],
  ['M302 135.5H337Q334 142 328 142H311Q305 142 302 135.5Z', 'bright'],
];

/** Mountains, sea and a balloon: somewhere away, and nowhere in particular. Back to front. */
export const TRIP_SCENE: readonly Shape[] = [...SKY, ...MOUNTAINS, ...BALLOON, ...SEA];
