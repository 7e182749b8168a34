/** Returns the nearest-rank percentile for `percent` from 0 to 100, or null for no values. */
export function computePercentile(values: readonly number[], percent: number): number | null {
  const sortedValues = [...values].sort((first, second) => first - second);
  const rank = Math.max(1, Math.ceil((percent / 100) * sortedValues.length));
  return sortedValues[rank - 1] ?? null;
}
