/** Binary search for the last item whose key is at most `key`. Returns -1 when there is none. */
export function findLastIndexAtMost<Item, Key extends number | string>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
  key: Key,
): number {
  let lowIndex = -1;
  let highIndex = items.length;
  while (highIndex - lowIndex > 1) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (getKey(items[middleIndex]!) <= key) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/**
 * Returns the piecewise linear function through `samples`, constant beyond both ends. `samples` must be non-empty and
 * ordered by `getInput`. Where several samples have the requested input, the last one supplies the output.
 */
export function createInterpolator<Sample>(
  samples: readonly Sample[],
  getInput: (sample: Sample) => number,
  getOutput: (sample: Sample) => number,
): (input: number) => number {
  return (input) => {
    const index = Math.max(0, findLastIndexAtMost(samples, getInput, input));
    const before = samples[index]!;
    const after = samples[index + 1];
    if (after === undefined || input <= getInput(before)) return getOutput(before);
    const fraction = (input - getInput(before)) / (getInput(after) - getInput(before));
    return getOutput(before) + (getOutput(after) - getOutput(before)) * fraction;
  };
}
