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
    let lowIndex = 0;
    let highIndex = samples.length;
    while (highIndex - lowIndex > 1) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      if (getInput(samples[middleIndex]!) <= input) lowIndex = middleIndex;
      else highIndex = middleIndex;
    }
    const before = samples[lowIndex]!;
    const after = samples[highIndex];
    if (after === undefined || input <= getInput(before)) return getOutput(before);
    const fraction = (input - getInput(before)) / (getInput(after) - getInput(before));
    return getOutput(before) + (getOutput(after) - getOutput(before)) * fraction;
  };
}
