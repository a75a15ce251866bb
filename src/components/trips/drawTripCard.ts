import type { Hue } from '@/domain/ledger/category';
import { LIGHT } from '@/src/constants/colors';
import { SCENE_CLEAR, SCENE_SIZE, TRIP_SCENE, type TripPalette } from '@/src/constants/tripArt';
import type { CardText, Pen } from '@/src/hooks/share/pen';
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

interface CardTransfer {
  from: { name: string; hue: Hue };
  to: { name: string; hue: Hue };
  amount: string;
  /** The word "Paid", or nothing. */
  paid: string;
}

/** All that a card can show. It is given no invite code, so it can never show one. */
export interface TripCardContent {
  palette: TripPalette;
  name: string;
  about: string;
  total: string;
  perPerson: string;
  headline: string;
  transfers: CardTransfer[];
  /** Names the people who are in no transfer. */
  others: string;
  footnotes: string[];
  signature: string;
}

const PADDING = 20;
const INNER_WIDTH = PANEL_WIDTH - 2 * PADDING;
const AVATAR = 28;
const NAME_INDENT = AVATAR + 7;
const ARROW_WIDTH = 30;
const SLACK = 6;
const ARROW = 'h9.3l-3.6-3.6l1-1l5.3 5.3l-5.3 5.3l-1-1l3.6-3.6h-9.3Z';

const NAME = { size: 14, weight: 'medium', color: LIGHT.text } as const;
const AMOUNT = { size: 16, weight: 'semibold', color: LIGHT.text } as const;
const NOTE = { size: 12, color: LIGHT.quiet, width: INNER_WIDTH };

function banner(pen: Pen, { palette, name, about, total, perPerson }: TripCardContent): Band {
  const white = { color: LIGHT.onFill, width: PANEL_WIDTH * SCENE_CLEAR - PADDING };
  const words = stack(pen, [
    gap(18),
    textBand(pen.text(name, { ...white, size: 22, weight: 'bold' }), PADDING),
    gap(2),
    textBand(pen.text(about, { ...white, size: 12, weight: 'medium' }), PADDING),
    gap(10),
    textBand(pen.text(total, { ...white, size: 32, weight: 'bold', shrinks: true }), PADDING),
    textBand(pen.text(perPerson, { ...white, size: 12, weight: 'medium' }), PADDING),
    gap(22),
  ]);
  const height = Math.max(SCENE_SIZE.height, words.height);
  return {
    height,
    draw() {
      pen.box({ x: 0, y: 0, width: PANEL_WIDTH, height }, palette.sky);
      pen.within({ x: 0, y: height - SCENE_SIZE.height, ...SCENE_SIZE }, () => {
        for (const [path, color, opacity] of TRIP_SCENE) pen.path(path, palette[color], opacity);
      });
      words.draw();
    },
  };
}

function personCell(pen: Pen, person: CardTransfer['from'], x: number, width: number): Cell {
  const name = pen.text(person.name, { ...NAME, width: width - NAME_INDENT });
  return {
    height: Math.max(AVATAR, name.height),
    drawAround(middle) {
      drawAvatar(pen, person, { x, y: middle - AVATAR / 2, width: AVATAR, height: AVATAR });
      name.draw(x + NAME_INDENT, middle - name.height / 2);
    },
  };
}

/** The arrow, the payee and the amount, from `x` to the right edge. */
function payeeCells(
  pen: Pen,
  { to, amount, paid }: CardTransfer,
  x: number,
  amountWidth: number,
): Cell[] {
  const amountX = PADDING + INNER_WIDTH - amountWidth;
  const style = { ...AMOUNT, width: amountWidth, align: 'right', shrinks: true } as const;
  const figure = pen.text(amount, paid ? { ...style, color: LIGHT.quiet } : style);
  const mark = paid ? pen.text(paid, { ...style, size: 11, color: LIGHT.positive }) : null;
  const height = figure.height + (mark?.height ?? 0);
  return [
    {
      height: 0,
      drawAround: (middle) => pen.path(`M${x + 7} ${middle - 0.7}${ARROW}`, LIGHT.quiet),
    },
    personCell(pen, to, x + ARROW_WIDTH, amountX - x - ARROW_WIDTH),
    {
      height,
      drawAround(middle) {
        figure.draw(amountX, middle - height / 2);
        mark?.draw(amountX, middle - height / 2 + figure.height);
      },
    },
  ];
}

/** One line a transfer if the longest names and amount fit on one, and otherwise two. */
function transferRows(pen: Pen, transfers: CardTransfer[]): Band[] {
  const widest = (style: typeof NAME | typeof AMOUNT, textOf: (transfer: CardTransfer) => string) =>
    Math.max(
      ...transfers.map((each) => pen.text(textOf(each), { ...style, width: INNER_WIDTH }).width),
    ) + SLACK;
  const amountWidth = Math.min(
    INNER_WIDTH * 0.4,
    widest(AMOUNT, ({ amount }) => amount),
  );
  const payerWidth = NAME_INDENT + widest(NAME, ({ from }) => from.name);
  const payeeWidth = NAME_INDENT + widest(NAME, ({ to }) => to.name);

  if (payerWidth + ARROW_WIDTH + payeeWidth + amountWidth <= INNER_WIDTH) {
    return transfers.map((transfer) => {
      const payer = personCell(pen, transfer.from, PADDING, payerWidth);
      return row([payer, ...payeeCells(pen, transfer, PADDING + payerWidth, amountWidth)], 7);
    });
  }
  return transfers.flatMap((transfer) => [
    {
      height: 7,
      draw: () => pen.box({ x: PADDING, y: 0, width: INNER_WIDTH, height: 1 }, LIGHT.inset),
    },
    row([personCell(pen, transfer.from, PADDING, INNER_WIDTH)], 2),
    row(payeeCells(pen, transfer, PADDING, amountWidth), 2),
    gap(6),
  ]);
}

/** Side by side where they fit. */
function footnoteRows(notes: CardText[]): Band[] {
  const [first, second] = notes;
  if (!first || !second || first.width + second.width + 2 * SLACK > INNER_WIDTH) {
    return notes.map((note) => textBand(note, PADDING));
  }
  const draw = () => {
    first.draw(PADDING, 0);
    second.draw(PADDING + INNER_WIDTH - second.width, 0);
  };
  return [{ height: Math.max(first.height, second.height), draw }];
}

export function drawTripCard(pen: Pen, content: TripCardContent): number {
  const { headline, transfers, others, footnotes, signature } = content;
  const notes = footnoteRows(footnotes.map((note) => pen.text(note, NOTE)));
  const bands = [
    banner(pen, content),
    gap(14),
    textBand(pen.text(headline, { ...NOTE, weight: 'semibold' }), PADDING),
    gap(6),
    ...transferRows(pen, transfers),
    ...(others ? [gap(4), textBand(pen.text(others, NOTE), PADDING), gap(4)] : []),
    gap(10),
    ...(notes.length > 0 ? [dashedLine(pen), gap(13), ...notes, gap(15)] : []),
  ];
  return drawPanel(pen, bands, signature);
}
