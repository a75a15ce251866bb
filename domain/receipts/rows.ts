import { sumOf } from '../values/money';

/** A line as text recognition reports it, in any unit, measured from the photo's top left. */
export interface TextLine {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The lines that were printed side by side, from left to right. */
export type Row = TextLine[];

type Pair = readonly [TextLine, TextLine];

const MAX_SLOPE = 0.25;
const SLOPE_STEP = 0.005;
/** Evenly spaced rows also line up one row apart, so the fit nearest the boxes' tilt wins. */
const TILT_COST = 1.5;
/** In line heights: how far apart two lines may be and count as level, or share a row. */
const LEVEL_REACH = 0.5;
const ROW_REACH = 0.7;

const middleX = (line: TextLine) => line.x + line.width / 2;
const levelOf = (line: TextLine, slope: number) => line.y + line.height / 2 - slope * middleX(line);
const rowLevel = (row: Row, slope: number) =>
  sumOf(row, (line) => levelOf(line, slope)) / row.length;

const heightOf = (row: Row): number => sumOf(row, (line) => line.height) / row.length;

/** Two spaces part the lines, so that their digits never run together as one number. */
export const textOf = (row: Row): string => row.map((line) => line.text).join('  ');

function areSideBySide(a: TextLine, b: TextLine): boolean {
  const overlap = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  return overlap < Math.min(a.width, b.width) / 2;
}

const offsetOf = ([a, b]: Pair, slope: number) =>
  Math.abs(levelOf(a, slope) - levelOf(b, slope)) / ((a.height + b.height) / 2);

/** The pairs that some tilt of the photo could put on one row. */
const neighbours = (lines: readonly TextLine[]): Pair[] =>
  lines.flatMap((a, index) =>
    lines
      .slice(index + 1)
      .filter((b) => Math.abs(a.y - b.y) < a.height + MAX_SLOPE * Math.abs(middleX(a) - middleX(b)))
      .filter((b) => areSideBySide(a, b))
      .map((b) => [a, b] as const),
  );

const median = (values: number[]) => values.sort((a, b) => a - b)[values.length >> 1] ?? 0;

/** The box round a tilted line grows taller with its width, which tells the slope but not its sign. */
function tiltOf(lines: readonly TextLine[]): number {
  const slopes = lines.flatMap((a) =>
    lines
      .filter((b) => b.width > 2 * a.width)
      .map((b) => (b.height - a.height) / (b.width - a.width)),
  );
  return Math.min(Math.max(median(slopes), 0), MAX_SLOPE);
}

/** Shrinks a box to the height of its letters. */
function trimmed(line: TextLine, tilt: number): TextLine {
  const height = Math.max(line.height - tilt * line.width, line.height / 4);
  return { ...line, y: line.y + (line.height - height) / 2, height };
}

/** How many lines have a level neighbour at this slope. */
function fitAt(pairs: readonly Pair[], slope: number): number {
  const best = new Map<TextLine, number>();
  for (const pair of pairs) {
    const closeness = 1 - (offsetOf(pair, slope) / LEVEL_REACH) ** 2;
    if (closeness <= 0) continue;
    for (const line of pair) best.set(line, Math.max(closeness, best.get(line) ?? 0));
  }
  return sumOf([...best.values()], Number);
}

function slopeOf(pairs: readonly Pair[], tilt: number): number {
  let best = { slope: 0, fit: 0 };
  for (let slope = -MAX_SLOPE; slope <= MAX_SLOPE; slope += SLOPE_STEP) {
    const fit = fitAt(pairs, slope) * (1 - TILT_COST * Math.abs(Math.abs(slope) - tilt));
    if (fit > best.fit) best = { slope, fit };
  }
  return best.slope;
}

/** Turns a photo that lies on its side, the way that puts the prices on the right. */
function upright(lines: readonly TextLine[]): readonly TextLine[] {
  const long = lines.filter((line) => line.text.length > 3);
  if (long.filter((line) => line.height > line.width).length * 2 <= long.length) return lines;
  const prices = lines.filter((line) => /^\D{0,3}\d+[.,]\d+\D{0,3}$/.test(line.text));
  const turnedLeft = rowLevel(prices, 0) < rowLevel(long, 0);
  return lines.map(({ text, x, y, width, height }) => ({
    text,
    x: turnedLeft ? -y - height : y,
    y: turnedLeft ? x : -x - width,
    width: height,
    height: width,
  }));
}

/** Straightens the photo and gathers its lines into rows, from top to bottom. */
export function toRows(recognised: readonly TextLine[]): Row[] {
  const turned = upright(recognised);
  const tilt = tiltOf(turned);
  const lines = turned.map((line) => trimmed(line, tilt));
  const pairs = neighbours(lines);
  const slope = slopeOf(pairs, tilt);
  const rowOf = new Map(lines.map((line) => [line, [line]]));

  // The surest pairs join first, which leaves a line on curled paper its own partner.
  const close = pairs.filter((pair) => offsetOf(pair, slope) < ROW_REACH);
  for (const pair of close.sort((a, b) => offsetOf(a, slope) - offsetOf(b, slope))) {
    const [left = [], right = []] = pair.map((line) => rowOf.get(line));
    if (left === right) continue;
    const joined = [...left, ...right];
    const gap = Math.abs(rowLevel(left, slope) - rowLevel(right, slope));
    if (gap > ROW_REACH * heightOf(joined)) continue;
    if (!left.every((a) => right.every((b) => areSideBySide(a, b)))) continue;
    for (const line of joined) rowOf.set(line, joined);
  }

  return [...new Set(rowOf.values())]
    .map((row) => row.sort((a, b) => a.x - b.x))
    .sort((a, b) => rowLevel(a, slope) - rowLevel(b, slope));
}
