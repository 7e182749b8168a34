import type { TrackPoint } from '@streetglow/core/activity';
import { DAY_MS } from '@streetglow/core/clock';
import { ActivityFileError } from './activity-file-error.ts';
import { getValueInRange, type FileSample, type TimedSample } from './file-content.ts';

const MAX_TIMESTAMP_MS = Date.UTC(2200, 0);
/** A sample this far from the median time comes from a clock that was not yet set. */
const MAX_TIME_DEVIATION_MS = 365 * DAY_MS;
const MIN_ELEVATION_METERS = -1000;
const MAX_SENSOR_VALUE = 1_000_000_000;
const MAX_STEP_COUNT = 100_000_000;

function hasTimestamp(sample: FileSample): sample is TimedSample {
  return getValueInRange(sample.recordedAt, 0, MAX_TIMESTAMP_MS) !== null;
}

export function normalizeStepCount(value: number | null): number | null {
  return Number.isInteger(value) ? getValueInRange(value, 0, MAX_STEP_COUNT) : null;
}

/** Returns the samples that have a plausible time, in time order. The result is never empty. */
export function sortTimedSamples(samples: readonly FileSample[]): TimedSample[] {
  if (samples.length === 0) throw new ActivityFileError('no_activity', 'file has no samples');
  const timedSamples = samples.filter(hasTimestamp).sort((first, second) => first.recordedAt - second.recordedAt);
  const medianSample = timedSamples[Math.floor(timedSamples.length / 2)];
  // Some route planners stamp every point with the time of export.
  const isTimeConstant = samples.length > 1 && timedSamples[0]?.recordedAt === timedSamples.at(-1)?.recordedAt;
  if (!medianSample || isTimeConstant) {
    throw new ActivityFileError('no_timestamps', `time does not advance over ${samples.length} samples`);
  }
  return timedSamples.filter(
    (sample) => Math.abs(sample.recordedAt - medianSample.recordedAt) <= MAX_TIME_DEVIATION_MS,
  );
}

function assertReadablePositions(samples: readonly TimedSample[]): void {
  const positionedSamples = samples.filter((sample) => sample.lat !== null || sample.lon !== null);
  const hasNumericPosition = positionedSamples.some(({ lat, lon }) => Number.isFinite(lat) && Number.isFinite(lon));
  if (positionedSamples.length > 0 && !hasNumericPosition) {
    throw new ActivityFileError('malformed_file', `none of ${positionedSamples.length} positions is numeric`);
  }
}

/** Keeps the first valid position at each time. Returns no points for an indoor activity. */
export function buildTrackPoints(samples: readonly TimedSample[], isOwnExport: boolean): TrackPoint[] {
  assertReadablePositions(samples);
  const points: TrackPoint[] = [];
  // Only a segment's first point starts an interval, because segments that overlap in time interleave.
  const seenSegmentIndexes = new Set<number>();
  for (const sample of samples) {
    const lat = getValueInRange(sample.lat, -90, 90);
    const lon = getValueInRange(sample.lon, -180, 180);
    // Devices write 0,0 until they have a fix.
    const isPlaceholder = lat === 0 && lon === 0 && !isOwnExport;
    if (lat === null || lon === null || isPlaceholder || sample.recordedAt === points.at(-1)?.recordedAt) continue;
    seenSegmentIndexes.add(sample.segmentIndex);
    points.push({
      lat,
      lon,
      recordedAt: sample.recordedAt,
      accuracyMeters: getValueInRange(sample.accuracyMeters, 0, MAX_SENSOR_VALUE),
      speedMetersPerSecond: getValueInRange(sample.speedMetersPerSecond, 0, MAX_SENSOR_VALUE),
      elevationMeters: getValueInRange(sample.elevationMeters, MIN_ELEVATION_METERS, MAX_SENSOR_VALUE),
      cumulativeStepCount: isOwnExport ? normalizeStepCount(sample.cumulativeStepCount) : null,
      recordingIntervalIndex: seenSegmentIndexes.size - 1,
    });
  }
  return points;
}
