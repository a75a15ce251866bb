import type { Hue } from '@/domain/ledger/category';
import { LIGHT, LIGHT_HUES } from '@/src/constants/colors';
import { CARD_WIDTH, type Box, type CardText, type Pen } from '@/src/hooks/share/pen';

const MARGIN = 15;
const RADIUS = 24;
const SIGNATURE_HEIGHT = 40;

export const PANEL_WIDTH = CARD_WIDTH - 2 * MARGIN;

/** A band of a card. It is measured first, then drawn from its own top left corner. */
export interface Band {
  height: number;
  draw(): void;
}

export const gap = (height: number): Band => ({ height, draw: () => undefined });

export const textBand = (text: CardText, x: number): Band => ({
  height: text.height,
  draw: () => text.draw(x, 0),
});

/** Bands one under another. */
export const stack = (pen: Pen, bands: Band[]): Band => ({
  height: bands.reduce((total, { height }) => total + height, 0),
  draw() {
    let y = 0;
    for (const { height, draw } of bands) {
      pen.within({ x: 0, y, width: PANEL_WIDTH, height }, draw);
      y += height;
    }
  },
});

/** Something in a row, which is drawn around the row's middle line. */
export interface Cell {
  height: number;
  drawAround(middle: number): void;
}

export function row(cells: Cell[], padding: number): Band {
  const height = Math.max(...cells.map((cell) => cell.height)) + 2 * padding;
  return { height, draw: () => cells.forEach((cell) => cell.drawAround(height / 2)) };
}

export const dashedLine = (pen: Pen): Band => ({
  height: 1,
  draw() {
    for (let x = 2; x < PANEL_WIDTH; x += 8)
      pen.box({ x, y: 0, width: 4, height: 1 }, LIGHT.border);
  },
});

export function drawAvatar(pen: Pen, { name, hue }: { name: string; hue: Hue }, box: Box) {
  const { soft, ink } = LIGHT_HUES[hue];
  const [initial = ''] = name;
  const style = { size: box.width * 0.42, color: ink, width: box.width };
  const letter = pen.text(initial.toUpperCase(), { ...style, weight: 'bold', align: 'center' });
  pen.box({ ...box, radius: box.width / 2 }, soft);
  letter.draw(box.x, box.y + (box.height - letter.height) / 2);
}

/** Draws bands on a white panel with the app's name beneath, and returns the card's height. */
export function drawPanel(pen: Pen, bands: Band[], signature: string): number {
  const { height, draw } = stack(pen, bands);
  const panel = { x: MARGIN, y: MARGIN, width: PANEL_WIDTH, height, radius: RADIUS };
  pen.box(panel, LIGHT.card);
  pen.within(panel, draw);

  const style = { size: 12, color: LIGHT.quiet, width: CARD_WIDTH };
  const name = pen.text(signature, { ...style, weight: 'semibold', align: 'center' });
  name.draw(0, MARGIN + height + (SIGNATURE_HEIGHT - name.height) / 2);
  return MARGIN + height + SIGNATURE_HEIGHT;
}
