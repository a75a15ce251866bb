import type { Month } from '@/domain/values/day';
import { disc } from './shapes';

const PLUM = {
  sky: '#5B1A4E',
  glow: '#F9B4D0',
  far: '#7C2767',
  near: '#3D0F35',
  wall: '#FFF7ED',
  wallShade: '#F3DFCB',
  roof: '#F87163',
  lamp: '#F5B942',
  blue: '#6C9CF8',
  pink: '#F08DBB',
  /** What a share card stands on. */
  paper: '#FCE7F3',
};
export type ReviewPalette = typeof PLUM;

/** White text keeps a contrast above 7 on every sky. */
const PALETTES: ReviewPalette[] = [
  PLUM,
  { ...PLUM, sky: '#1E2F7A', glow: '#BFD4FF', far: '#2C45A5', near: '#141F54', paper: '#E3ECFD' },
  { ...PLUM, sky: '#3F2287', glow: '#E3C8FF', far: '#5733B0', near: '#29145E', paper: '#EEE9FB' },
  { ...PLUM, sky: '#0E4A4F', glow: '#CDF5DF', far: '#14696A', near: '#093236', paper: '#DFF2EF' },
];

/** No two months in a row look alike. */
export const paletteOfMonth = (month: Month): ReviewPalette =>
  PALETTES[Number(month.slice(5)) % PALETTES.length] ?? PLUM;

/** The picture stands in the bottom right corner of a banner, beside the words. */
export const HOME_SIZE = { width: 170, height: 170 };

function heart(x: number, y: number, size: number) {
  const lobe = `a${size / 2} ${size / 2} 0 0 1`;
  const side = size / Math.SQRT2;
  return `M${x} ${y}l${-side} ${-side}${lobe} ${side} ${-side}${lobe} ${side} ${side}Z`;
}
const star = (x: number, y: number, r: number) =>
  `M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}Z`;

/** A lit house between two trees, one in each partner's colour. */
export const HOME_SCENE: [path: string, color: keyof ReviewPalette, opacity?: number][] = [
  [disc(106, 112, 78), 'glow', 0.07],
  [disc(106, 112, 58), 'glow', 0.1],
  [star(146, 34, 6) + star(52, 62, 4) + disc(124, 16, 1.1) + disc(160, 62, 1), 'wall', 0.9],
  ['M0 170Q56 118 170 122V170Z', 'far'],
  ['M84 70h10v22h-10Z', 'wallShade'],
  [heart(89, 64, 9), 'pink'],
  [heart(100, 45, 6.5), 'pink', 0.8],
  [heart(91, 30, 4.5), 'pink', 0.6],
  ['M77 156V101L106 75L135 101V156Z', 'wall'],
  ['M77 108V101L106 75L135 101V108L106 82Z', 'wallShade'],
  [
    'M70 101L103 71Q106 68.5 109 71L142 101A3.8 3.8 0 0 1 137 106.5L106 78.5L75 106.5A3.8 3.8 0 0 1 70 101Z',
    'roof',
  ],
  [disc(106, 100, 5.5), 'lamp'],
  ['M85 119h7v7h-7ZM93.5 119h7v7h-7ZM85 127.5h7v7h-7ZM93.5 127.5h7v7h-7Z', 'lamp'],
  ['M110 156V127a8.5 8.5 0 0 1 17 0V156Z', 'roof'],
  [disc(123, 136, 1.2), 'wall'],
  [disc(59, 127, 12), 'blue'],
  [disc(152, 119, 13), 'pink'],
  ['M58 128h2v34h-2ZM151 120h2v34h-2Z', 'near'],
  ['M14 170Q80 144 170 147V170Z', 'near'],
];
