import { themeNameSchema } from '@/domain/plus/themes';
import { NAMED_THEMES } from './theme';

const [TEXT, GRAPHIC] = [4.5, 3];
const SURFACES = ['page', 'card', 'inset', 'raised', 'tint'];
const SIGNALS = ['positive', 'warning', 'danger'];

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function luminance(hex) {
  const [red, green, blue] = channels(hex).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

/** Every ink with every ground that it is drawn on, and the ratio that WCAG AA asks of the pair. */
function* pairsOf({ colors, hues, fills }) {
  for (const surface of SURFACES) {
    for (const ink of ['text', 'quiet', 'accent', ...SIGNALS])
      yield [`${ink} on ${surface}`, colors[ink], colors[surface], TEXT];
    yield [`outline on ${surface}`, colors.outline, colors[surface], GRAPHIC];
    for (const hue in hues)
      yield [`${hue} on ${surface}`, hues[hue].solid, colors[surface], GRAPHIC];
  }
  for (const signal of SIGNALS) {
    for (const ink of [signal, 'text', 'accent'])
      yield [`${ink} on ${signal}Soft`, colors[ink], colors[`${signal}Soft`], TEXT];
  }
  for (const hue in hues) {
    yield [`${hue} ink on soft`, hues[hue].ink, hues[hue].soft, TEXT];
    yield [`${hue} solid on soft`, hues[hue].solid, hues[hue].soft, GRAPHIC];
  }
  for (const fill of ['accent', 'danger'])
    yield [`onAccent on ${fill}`, colors.onAccent, colors[fill], TEXT];
  for (const kind in fills) yield [`onFill on ${kind}`, colors.onFill, fills[kind], TEXT];
}

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#2563EB')).toBeCloseTo(5.17);
});

it('has six paid themes, each with an accent of its own', () => {
  const accents = Object.values(NAMED_THEMES).map(({ light }) => light.colors.accent);
  expect(new Set(accents).size).toBe(1 + 6);
});

describe.each(themeNameSchema.options)('the %s theme', (name) => {
  it.each(['light', 'dark'])('meets WCAG AA in %s', (mode) => {
    const tooFaint = [...pairsOf(NAMED_THEMES[name][mode])]
      .filter(([, ink, ground, needed]) => contrast(ink, ground) < needed)
      .map(([pair, ink, ground]) => `${pair}: ${contrast(ink, ground).toFixed(2)}`);
    expect(tooFaint).toEqual([]);
  });
});
