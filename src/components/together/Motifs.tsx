import { Path } from 'react-native-svg';
import { PAINT } from '@/src/constants/togetherColors';

/** Where a motif's middle goes in its drawing. */
export interface Spot {
  x: number;
  y: number;
  scale?: number;
  turn?: number;
}

export const placed = ({ x, y, scale = 1, turn = 0 }: Spot) =>
  `translate(${x} ${y}) rotate(${turn}) scale(${scale})`;

export const Heart = (spot: Spot) => (
  <Path
    transform={placed(spot)}
    d="M0 9C-13 0-10-9-4.5-9-2-9-.6-7.4 0-6 .6-7.4 2-9 4.5-9 10-9 13 0 0 9Z"
    fill={PAINT.heart}
  />
);

export const Sparkle = (spot: Spot) => (
  <Path transform={placed(spot)} d="M0-8Q1-1 8 0 1 1 0 8-1 1-8 0-1-1 0-8Z" fill={PAINT.white} />
);
