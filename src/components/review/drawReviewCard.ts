import { LIGHT, LIGHT_HUES } from '@/src/constants/colors';
import { HOME_SCENE, HOME_SIZE } from '@/src/constants/reviewArt';
import type { CardFigure, CardPart, ReviewCardContent } from '@/src/hooks/review/useReviewCard';
import type { Pen } from '@/src/hooks/share/pen';
import {
  dashedLine,
  drawAvatar,
  drawPanel,
  gap,
  PANEL_WIDTH,
  row,
  stack,
  textBand,
  type Band,
  type Cell,
} from '../share/cardParts';

const LEFT = 20;
const RIGHT = PANEL_WIDTH - LEFT;
const WIDTH = RIGHT - LEFT;
const AVATAR = 30;
const RING = { radius: 62, hole: 46, gap: 0.03 };
const LEGEND_LEFT = LEFT + 2 * RING.radius + 20;
const TILE_GAP = 8;

const centred = (pen: Pen, { height, draw }: Band): Cell => ({
  height,
  drawAround: (middle) =>
    pen.within({ x: 0, y: middle - height / 2, width: PANEL_WIDTH, height }, draw),
});

function banner(pen: Pen, { palette, people, names, title, headline }: ReviewCardContent): Band {
  const ink = { color: LIGHT.onFill, width: 204, weight: 'medium' } as const;
  const faces = () =>
    people.forEach((person, place) => {
      const x = LEFT + place * (AVATAR - 4);
      const rim = { x: x - 2, y: 0, width: AVATAR + 4, height: AVATAR + 4, radius: AVATAR };
      pen.box(rim, palette.sky);
      drawAvatar(pen, person, { x, y: 2, width: AVATAR, height: AVATAR });
    });
  const words = stack(pen, [
    gap(20),
    { height: AVATAR + 4, draw: faces },
    gap(24),
    textBand(pen.text(names, { ...ink, size: 14, color: palette.glow, weight: 'semibold' }), LEFT),
    textBand(pen.text(title, { ...ink, size: 27, weight: 'bold' }), LEFT),
    gap(4),
    ...(headline ? [textBand(pen.text(headline, { ...ink, size: 13 }), LEFT)] : []),
    gap(24),
  ]);
  const height = Math.max(HOME_SIZE.height, words.height);
  const corner = { x: PANEL_WIDTH - HOME_SIZE.width, y: height - HOME_SIZE.height };
  const scene = () =>
    HOME_SCENE.forEach(([path, color, opacity]) => pen.path(path, palette[color], opacity));
  return {
    height,
    draw() {
      pen.box({ x: 0, y: 0, width: PANEL_WIDTH, height }, palette.sky);
      pen.within({ ...corner, ...HOME_SIZE }, scene);
      words.draw();
    },
  };
}

/** A figure over its label, centred in a column. */
function figure(pen: Pen, { value, label }: CardFigure, x: number, width: number, color: string) {
  const column = { width, align: 'center' } as const;
  const band = stack(pen, [
    textBand(pen.text(value, { ...column, color, size: 22, weight: 'bold', shrinks: true }), x),
    textBand(pen.text(label, { ...column, color: LIGHT.quiet, size: 11, weight: 'medium' }), x),
  ]);
  return centred(pen, band);
}

/** The part of the ring between two fractions of a turn, clockwise from the top. */
function arc(x: number, y: number, from: number, to: number): string {
  const inset = Math.min(RING.gap, (to - from) * Math.PI) / 2;
  const [start, end] = [from * 2 * Math.PI + inset, to * 2 * Math.PI - inset];
  const at = (r: number, angle: number) => `${x + r * Math.sin(angle)} ${y - r * Math.cos(angle)}`;
  const along = (r: number, angle: number, clockwise: 0 | 1) =>
    `A${r} ${r} 0 ${end - start > Math.PI ? 1 : 0} ${clockwise} ${at(r, angle)}`;
  const { radius, hole } = RING;
  return `M${at(radius, start)}${along(radius, end, 1)}L${at(hole, end)}${along(hole, start, 0)}Z`;
}

/** A name from `x`, and its value at the right edge. */
function namedValue(pen: Pen, { label, value }: CardFigure, x: number): Cell[] {
  const ink = { size: 13, color: LIGHT.text };
  const room = RIGHT - x;
  const number = pen.text(value, { ...ink, width: room * 0.55, weight: 'semibold', shrinks: true });
  const name = pen.text(label, { ...ink, width: room - number.width - 6, weight: 'medium' });
  return [centred(pen, textBand(name, x)), centred(pen, textBand(number, RIGHT - number.width))];
}

function donut(pen: Pen, { slices, total }: ReviewCardContent): Band {
  const x = LEFT + RING.radius;
  const ring: Cell = {
    height: 2 * RING.radius,
    drawAround(y) {
      let from = 0;
      for (const { hue, fraction } of slices.filter((slice) => slice.fraction > 0)) {
        pen.path(arc(x, y, from, from + fraction), LIGHT_HUES[hue].solid);
        from += fraction;
      }
    },
  };
  const legend = slices.map((slice) => {
    const dot = { x: LEGEND_LEFT, width: 8, height: 8, radius: 4 };
    const drawAround = (y: number) => pen.box({ ...dot, y: y - 4 }, LIGHT_HUES[slice.hue].solid);
    return row([{ height: 0, drawAround }, ...namedValue(pen, slice, LEGEND_LEFT + 15)], 4);
  });
  const middle = figure(pen, total, x - 38, 76, LIGHT.text);
  return row([ring, middle, centred(pen, stack(pen, legend))], 20);
}

function tiles(pen: Pen, { highlights, palette }: ReviewCardContent): Band[] {
  if (highlights.length === 0) return [];
  const step = (WIDTH + TILE_GAP) / highlights.length;
  const width = step - TILE_GAP;
  const figures = highlights.map((each, place) =>
    figure(pen, each, LEFT + place * step + 6, width - 12, palette.sky),
  );
  const { height, draw } = row(figures, 11);
  function drawOnTiles() {
    highlights.forEach((_, place) =>
      pen.box({ x: LEFT + place * step, y: 0, width, height, radius: 14 }, palette.paper),
    );
    draw();
  }
  return [{ height, draw: drawOnTiles }, gap(18)];
}

function goalBar(pen: Pen, goal: CardPart): Band[] {
  const { soft, solid } = LIGHT_HUES[goal.hue];
  const track = { x: LEFT, y: 0, width: WIDTH, height: 8, radius: 4 };
  function draw() {
    pen.box(track, soft);
    pen.box({ ...track, width: WIDTH * goal.fraction }, solid);
  }
  return [row(namedValue(pen, goal, LEFT), 0), gap(6), { height: track.height, draw }, gap(16)];
}

export function drawReviewCard(pen: Pen, content: ReviewCardContent): number {
  const { balance, goals, signature } = content;
  const closing = pen.text(balance, {
    size: 13,
    color: content.palette.sky,
    width: WIDTH,
    weight: 'semibold',
    align: 'center',
  });
  const bands = [
    banner(pen, content),
    donut(pen, content),
    ...tiles(pen, content),
    ...goals.flatMap((goal) => goalBar(pen, goal)),
    gap(2),
    ...(balance ? [dashedLine(pen), gap(13), textBand(closing, LEFT), gap(15)] : []),
  ];
  return drawPanel(pen, bands, signature);
}
