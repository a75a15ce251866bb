import { ClipOp, ImageFormat, Skia, TextAlign, type SkCanvas } from '@shopify/react-native-skia';
import { loadCardFonts, type CardFonts } from './cardFonts';
import { CARD_WIDTH, type Box, type CardDesign, type CardTextStyle, type Pen } from './pen';

const PIXELS_A_POINT = 3;
const UNBOUNDED = 100_000;
const ALIGNMENTS = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right };

const outlineOf = ({ x, y, width, height, radius = 0 }: Box) =>
  Skia.RRectXY(Skia.XYWHRect(x, y, width, height), radius, radius);

function fill(color: string, opacity?: number) {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  if (opacity !== undefined) paint.setAlphaf(opacity);
  return paint;
}

function layOut(text: string, style: CardTextStyle, { provider, fallbacks }: CardFonts) {
  const paragraph = Skia.ParagraphBuilder.Make(
    { textAlign: ALIGNMENTS[style.align ?? 'left'] },
    provider,
  )
    .pushStyle({
      color: Skia.Color(style.color),
      fontSize: style.size,
      fontFamilies: [style.weight ?? 'regular', ...fallbacks],
    })
    .addText(text)
    .build();
  paragraph.layout(style.width);
  return paragraph;
}

function sizeThatFits(text: string, style: CardTextStyle, fonts: CardFonts) {
  const natural = layOut(text, { ...style, width: UNBOUNDED }, fonts).getLongestLine();
  // A point to spare, since glyph widths do not scale exactly.
  return style.size * Math.min(1, (style.width - 1) / natural);
}

const penFor = (canvas: SkCanvas, fonts: CardFonts): Pen => ({
  text(text, style) {
    const size = style.shrinks ? sizeThatFits(text, style, fonts) : style.size;
    const paragraph = layOut(text, { ...style, size }, fonts);
    return {
      width: paragraph.getLongestLine(),
      height: paragraph.getHeight(),
      draw: (x, y) => paragraph.paint(canvas, x, y),
    };
  },
  box: (box, color) => canvas.drawRRect(outlineOf(box), fill(color)),
  path(path, color, opacity) {
    const shape = Skia.Path.MakeFromSVGString(path);
    if (!shape) throw new Error(`${path} is not an SVG path`);
    canvas.drawPath(shape, fill(color, opacity));
  },
  within(box, draw) {
    canvas.save();
    canvas.clipRRect(outlineOf(box), ClipOp.Intersect, true);
    canvas.translate(box.x, box.y);
    draw();
    canvas.restore();
  },
});

/** Records the drawing first, since only then is its height known. Import it after Skia loads. */
export async function renderCard<Content>(design: CardDesign<Content>, fallbackFonts: string[]) {
  const fonts = await loadCardFonts(fallbackFonts);
  const recorder = Skia.PictureRecorder();
  const page = recorder.beginRecording(Skia.XYWHRect(0, 0, CARD_WIDTH, UNBOUNDED));
  const height = Math.ceil(design.draw(penFor(page, fonts), design.content));
  const picture = recorder.finishRecordingAsPicture();

  // In memory and not on the GPU, whose textures are too short for a long card.
  const surface = Skia.Surface.Make(CARD_WIDTH * PIXELS_A_POINT, height * PIXELS_A_POINT);
  if (!surface) throw new Error('There is no memory for the card');
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(design.background));
  canvas.scale(PIXELS_A_POINT, PIXELS_A_POINT);
  canvas.drawPicture(picture);

  const image = surface.makeImageSnapshot();
  const png = image.encodeToBytes(ImageFormat.PNG);
  for (const resource of [image, surface, picture]) resource.dispose();
  return { png, aspectRatio: CARD_WIDTH / height };
}
