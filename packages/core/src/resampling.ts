import { computeDistanceMeters, interpolateCoordinate, type Coordinate } from './geometry.ts';

/** `distanceMeters` is measured along the line from its start. */
export type LineSample = Coordinate & { distanceMeters: number };

/** Returns the position at each multiple of `spacingMeters` along `line`, followed by the line's end. */
export function resampleLine(line: readonly Coordinate[], spacingMeters: number): LineSample[] {
  if (!(spacingMeters > 0)) throw new RangeError(`spacingMeters must be positive, received ${spacingMeters}`);
  const samples: LineSample[] = [];
  let startMeters = 0;
  for (let index = 1; index < line.length; index += 1) {
    const start = line[index - 1]!;
    const end = line[index]!;
    const stepMeters = computeDistanceMeters(start, end);
    while (samples.length * spacingMeters < startMeters + stepMeters) {
      const distanceMeters = samples.length * spacingMeters;
      const { lat, lon } = interpolateCoordinate(start, end, (distanceMeters - startMeters) / stepMeters);
      samples.push({ lat, lon, distanceMeters });
    }
    startMeters += stepMeters;
  }
  const lineEnd = line.at(-1);
  if (lineEnd) samples.push({ lat: lineEnd.lat, lon: lineEnd.lon, distanceMeters: startMeters });
  return samples;
}
