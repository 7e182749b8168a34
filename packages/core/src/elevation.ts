import { SECOND_MS } from './clock.ts';
import { computePercentile } from './percentile.ts';
import type { RoutePoint } from './route-builder.ts';
import { selectLines } from './route-lines.ts';

const SMOOTHING_RADIUS_MS = 15 * SECOND_MS;
/** A reversal smaller than the hysteresis is noise. The minimum suits a barometer and the maximum GPS altitude. */
const MIN_HYSTERESIS_METERS = 2;
const MAX_HYSTERESIS_METERS = 10;
const HYSTERESIS_PER_RESIDUAL = 8;

type ElevationSample = { recordedAt: number; elevationMeters: number };

function hasElevation(point: RoutePoint): point is RoutePoint & ElevationSample {
  return point.elevationMeters !== null;
}

/** Returns the centred moving average at each sample. */
function smoothElevations(samples: readonly ElevationSample[]): number[] {
  let startIndex = 0;
  let endIndex = 0;
  let sum = 0;
  return samples.map(({ recordedAt }) => {
    while (endIndex < samples.length && samples[endIndex]!.recordedAt <= recordedAt + SMOOTHING_RADIUS_MS) {
      sum += samples[endIndex]!.elevationMeters;
      endIndex += 1;
    }
    while (samples[startIndex]!.recordedAt < recordedAt - SMOOTHING_RADIUS_MS) {
      sum -= samples[startIndex]!.elevationMeters;
      startIndex += 1;
    }
    return sum / (endIndex - startIndex);
  });
}

/** Scales with the sensor's noise, measured as the median distance of a sample from the moving average. */
function computeHysteresisMeters(samples: readonly ElevationSample[], smoothedElevations: readonly number[]): number {
  const residuals = samples.map((sample, index) => Math.abs(sample.elevationMeters - smoothedElevations[index]!));
  const hysteresisMeters = HYSTERESIS_PER_RESIDUAL * (computePercentile(residuals, 50) ?? 0);
  return Math.min(MAX_HYSTERESIS_METERS, Math.max(MIN_HYSTERESIS_METERS, hysteresisMeters));
}

function sumClimbs(samples: readonly ElevationSample[]): number {
  const elevations = smoothElevations(samples);
  const hysteresisMeters = computeHysteresisMeters(samples, elevations);
  let gainMeters = 0;
  let extremumMeters = elevations[0] ?? 0;
  let isClimbing = false;
  for (const elevation of elevations) {
    const changeMeters = elevation - extremumMeters;
    if (Math.abs(changeMeters) >= hysteresisMeters) isClimbing = changeMeters > 0;
    const extendsTrend = isClimbing ? changeMeters > 0 : changeMeters < 0;
    if (!extendsTrend) continue;
    if (isClimbing) gainMeters += changeMeters;
    extremumMeters = elevation;
  }
  return gainMeters;
}

/** Returns null when no point has an elevation. Nothing is summed across a manual pause or a jump. */
export function computeElevationGainMeters(routePoints: readonly RoutePoint[]): number | null {
  if (!routePoints.some(hasElevation)) return null;
  const lines = selectLines(routePoints, (_start, end) => end.connection !== 'none');
  return lines.reduce((sum, line) => sum + sumClimbs(line.filter(hasElevation)), 0);
}
