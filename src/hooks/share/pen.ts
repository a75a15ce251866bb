import type { Weight } from '@/src/constants/theme';

/** Cards are laid out in points at this width, and saved at three pixels a point. */
export const CARD_WIDTH = 390;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
  radius?: number;
}

export interface CardTextStyle {
  size: number;
  color: string;
  /** Text wraps at this width. */
  width: number;
  weight?: Weight;
  align?: 'center' | 'right';
  /** Keeps it to one line by making it smaller, for amounts. */
  shrinks?: boolean;
}

export interface CardText {
  width: number;
  height: number;
  /** Takes the top left corner of the space that it wraps in. */
  draw(x: number, y: number): void;
}

/** What a share card draws with. It hides Skia, which is loaded only when a card is made. */
export interface Pen {
  /** Lays text out, so that it can be measured before it is drawn. */
  text(text: string, style: CardTextStyle): CardText;
  box(box: Box, color: string): void;
  /** Fills an SVG path. */
  path(path: string, color: string, opacity?: number): void;
  /** Draws from the box's corner, cut to its outline. */
  within(box: Box, draw: () => void): void;
}

export interface CardDesign<Content> {
  /** Plain data that holds every word on the card. It is drawn again when this changes. */
  content: Content;
  background: string;
  /** Returns the card's height. */
  draw(pen: Pen, content: Content): number;
}
