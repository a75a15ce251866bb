import { looksLikeNumber, readDecimal } from './numberCell';
import type { Row } from './records';
import { stepsExplained } from './runningBalance';
import { mostly, type ColumnRole } from './sheet';

const SAMPLE_SIZE = 200;

interface Numbers {
  index: number;
  values: number[];
}

const isBalanceOf = (amounts: number[], { values }: Numbers) =>
  stepsExplained(amounts, values) * 2 >= Math.max(1, amounts.length - 1);

/** Nearly every row has an amount in one of the two, and none in both. */
const takeTurns = (left: Numbers, right: Numbers) =>
  right.index === left.index + 1 &&
  left.values.filter((value, row) => !value === !right.values[row]).length * 10 <=
    left.values.length;

/** Finds the money among columns with no known name, passing over references and the balance. */
export function guessUnnamedMoney(
  columns: readonly { index: number; sample: string[] }[],
  rows: readonly Row[],
): { index: number; role: ColumnRole }[] {
  const numeric = columns.filter(({ sample }) => mostly(sample, looksLikeNumber));
  const priced = numeric.filter(({ sample }) =>
    sample.some((cell) => looksLikeNumber(cell) && /[^\d ]/.test(cell)),
  );
  const top = rows.slice(0, SAMPLE_SIZE);
  const candidates = (priced.length > 0 ? priced : numeric)
    .map(({ index }) => ({
      index,
      values: top.map(({ cells }) => Number(readDecimal(cells[index] ?? '', '.'))),
    }))
    .filter(({ values }) => values.some(Boolean));

  for (const [place, left] of candidates.entries()) {
    const right = candidates[place + 1];
    if (!right || !takeTurns(left, right)) continue;
    const ifLeftIsIn = left.values.map((value, row) => value - Math.abs(right.values[row] ?? 0));
    const leftIsIn =
      right.values.every((value) => value <= 0) ||
      candidates.slice(place + 2).some((balance) => isBalanceOf(ifLeftIsIn, balance));
    return [
      { index: left.index, role: leftIsIn ? 'credit' : 'debit' },
      { index: right.index, role: leftIsIn ? 'debit' : 'credit' },
    ];
  }

  const movesABalance = ({ values }: Numbers) =>
    candidates.some((balance) => balance.values !== values && isBalanceOf(values, balance));
  const amount = candidates.find(movesABalance) ?? candidates[0];
  return amount ? [{ index: amount.index, role: 'amount' }] : [];
}
