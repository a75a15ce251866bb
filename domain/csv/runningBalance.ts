const TOLERANCE = 0.0001;

/**
 * How many rows move the balance by their own amount, whether the file runs oldest or newest
 * first. It only tells columns apart, so floating point is exact enough. NaN is an empty cell.
 */
export function stepsExplained(amounts: readonly number[], balances: readonly number[]): number {
  const counts = [-1, 1].map(
    (before) =>
      amounts.filter((amount, index) => {
        const step = (balances[index] ?? NaN) - (balances[index + before] ?? NaN);
        return amount !== 0 && Math.abs(step - amount) < TOLERANCE;
      }).length,
  );
  return Math.max(...counts);
}
