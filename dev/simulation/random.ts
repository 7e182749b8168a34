export type RandomGenerator = {
  /** Uniform in [min, max), by default [0, 1). */
  sampleFloat(min?: number, max?: number): number;
  /** Uniform from `min` to `max`, both inclusive. */
  sampleInteger(min: number, max: number): number;
  /** Standard normal. */
  sampleGaussian(): number;
  pickItem<Item>(items: readonly Item[]): Item;
};

/** Creates a Mulberry32 generator, which yields the same sequence in Node and in a browser. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = seed >>> 0;

  function sampleFloat(min = 0, max = 1): number {
    state = (state + 0x6d2b79f5) >>> 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  }

  function sampleInteger(min: number, max: number): number {
    return Math.floor(sampleFloat(min, max + 1));
  }

  /** Box-Muller transform. */
  function sampleGaussian(): number {
    return Math.sqrt(-2 * Math.log(1 - sampleFloat())) * Math.cos(2 * Math.PI * sampleFloat());
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new RangeError('items must not be empty');
    return items[sampleInteger(0, items.length - 1)]!;
  }

  return { sampleFloat, sampleInteger, sampleGaussian, pickItem };
}

/** Returns a function that yields the next 1 Hz sample of zero-mean Gaussian noise with exponential autocorrelation. */
export function createCorrelatedNoise(
  random: RandomGenerator,
  standardDeviation: number,
  correlationSeconds: number,
): () => number {
  const correlation = Math.exp(-1 / correlationSeconds);
  const innovationDeviation = standardDeviation * Math.sqrt(1 - correlation ** 2);
  let value = standardDeviation * random.sampleGaussian();
  return () => {
    value = correlation * value + innovationDeviation * random.sampleGaussian();
    return value;
  };
}
