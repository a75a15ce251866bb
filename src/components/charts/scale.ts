/** One value for each slot along the chart. Null leaves a gap. */
export type Values = readonly (number | null)[];

type Domain = [low: number, high: number];

const STEPS = [1, 2, 3, 4, 5, 6, 8, 10, 15, 20];

export function extentOf(series: readonly { values: Values }[], ...also: number[]): Domain {
  const all = [...series.flatMap(({ values }) => values).filter((v) => v !== null), ...also];
  return all.length > 0 ? [Math.min(...all), Math.max(...all)] : [0, 0];
}

/** Three round, evenly spaced values that span a domain, and differ in their first three digits. */
export function ticksFor([low, high]: Domain, smallestStep: number): [number, number, number] {
  const wanted = Math.max((high - low) / 2, Math.max(high, -low) / 100, smallestStep);
  const magnitude = 10 ** Math.floor(Math.log10(wanted));
  const startFor = (step: number) => Math.floor(low / step) * step;
  const step =
    STEPS.map((each) => each * magnitude).find(
      (each) => each >= wanted && startFor(each) + 2 * each >= high,
    ) ?? wanted;
  const start = startFor(step);
  return [start, start + step, start + 2 * step];
}

export interface Scale {
  height: number;
  /** A value's distance from the top. */
  levelOf(value: number): number;
}

export const scaleOf = (
  [low, high]: Domain,
  height: number,
  above: number,
  below = above,
): Scale => ({
  height,
  levelOf: (value) => above + ((high - value) / (high - low)) * (height - above - below),
});
