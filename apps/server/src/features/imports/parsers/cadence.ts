import { MINUTE_MS } from '@streetglow/core/clock';
import { computePercentile } from '@streetglow/core/percentile';
import type { StepSample } from '@streetglow/core/steps';
import { getValueInRange, type TimedSample } from './file-content.ts';

/** 255 is the "invalid" marker of devices that store cadence in a byte. */
const MAX_CADENCE_PER_MINUTE = 254;
/** Some apps write a cadence on every tenth point only, so a value stays valid for this long. */
const CADENCE_VALIDITY_MS = MINUTE_MS;
/** With cadence for less than this share of the time, the sensor failed and the step count is unknown. */
const MIN_COVERAGE_RATIO = 0.5;

const MIN_RUNNING_METERS_PER_SECOND = 2;
/** Walkers take 45–70 strides (90–140 steps) a minute, and runners 70–105 strides (140–210 steps). */
const MAX_WALKING_STRIDES_PER_MINUTE = 85;
const MAX_RUNNING_STRIDES_PER_MINUTE = 120;

function getCadence(sample: TimedSample): number | null {
  return getValueInRange(sample.cadencePerMinute, 0, MAX_CADENCE_PER_MINUTE);
}

/** Returns 2 when the file counts one foot, 1 when it counts both, and null when no cadence is positive. */
function detectStepsPerCycle(samples: readonly TimedSample[], meanMetersPerSecond: number): number | null {
  const cadences = samples.map((sample) => getCadence(sample) ?? 0).filter((cadence) => cadence > 0);
  const medianCadence = computePercentile(cadences, 50);
  if (medianCadence === null) return null;
  const isRunning = meanMetersPerSecond >= MIN_RUNNING_METERS_PER_SECOND;
  const maxStridesPerMinute = isRunning ? MAX_RUNNING_STRIDES_PER_MINUTE : MAX_WALKING_STRIDES_PER_MINUTE;
  return medianCadence <= maxStridesPerMinute ? 2 : 1;
}

/** Integrates the cadence of a run or walk into step counter samples. Returns none when step data is missing. */
export function integrateCadence(samples: readonly TimedSample[], meanMetersPerSecond: number): StepSample[] {
  const stepsPerCycle = detectStepsPerCycle(samples, meanMetersPerSecond);
  if (stepsPerCycle === null) return [];

  const stepSamples: StepSample[] = [];
  let lastReading = { cadence: 0, expiresAt: -Infinity };
  let stepCount = 0;
  let coveredMs = 0;
  let totalMs = 0;
  for (const [index, sample] of samples.entries()) {
    stepSamples.push({ recordedAt: sample.recordedAt, counterValue: stepCount });
    const cadence = getCadence(sample);
    if (cadence !== null) lastReading = { cadence, expiresAt: sample.recordedAt + CADENCE_VALIDITY_MS };
    const next = samples[index + 1];
    if (next?.segmentIndex !== sample.segmentIndex) continue;

    const durationMs = Math.min(next.recordedAt - sample.recordedAt, CADENCE_VALIDITY_MS);
    totalMs += durationMs;
    if (sample.recordedAt >= lastReading.expiresAt) continue;
    coveredMs += durationMs;
    stepCount += (lastReading.cadence * stepsPerCycle * durationMs) / MINUTE_MS;
  }
  return coveredMs >= MIN_COVERAGE_RATIO * totalMs ? stepSamples : [];
}
