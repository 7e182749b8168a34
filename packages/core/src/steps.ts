import type { TrackPoint } from './activity.ts';
import { createInterpolator, findLastIndexAtMost } from './interpolation.ts';
import { groupByRecordingInterval } from './recording-intervals.ts';

/** A reading of a counter with an arbitrary origin. A decrease between readings means that the device rebooted. */
export type StepSample = { recordedAt: number; counterValue: number };

/** The period from Start or Resume to the next Pause or Finish. */
export type RecordingInterval = { startedAt: number; endedAt: number };

type StepInput = {
  points: readonly TrackPoint[];
  /** In any order, possibly repeated. */
  samples: readonly StepSample[];
  /** Ordered by time. Defaults to the periods that the points of each `recordingIntervalIndex` span. */
  intervals?: readonly RecordingInterval[];
};

function inferIntervals(points: readonly TrackPoint[]): RecordingInterval[] {
  return groupByRecordingInterval(points).map((group) => ({
    startedAt: group[0]!.recordedAt,
    endedAt: group.at(-1)!.recordedAt,
  }));
}

/** Returns a function from a timestamp to the increase of `getTotalAt` within the intervals up to that timestamp. */
function createIntervalSum(
  intervals: readonly RecordingInterval[],
  getTotalAt: (timeMs: number) => number,
): (timeMs: number) => number {
  let sum = 0;
  const summedIntervals = intervals.map((interval) => {
    const offset = sum - getTotalAt(interval.startedAt);
    sum = offset + getTotalAt(interval.endedAt);
    return { ...interval, offset };
  });
  return (timeMs) => {
    const interval = summedIntervals[findLastIndexAtMost(intervals, ({ startedAt }) => startedAt, timeMs)];
    return interval ? interval.offset + getTotalAt(Math.min(timeMs, interval.endedAt)) : 0;
  };
}

/** Orders the samples and rebases them to a counter that starts at 0 and continues across reboots. */
function normalizeSamples(samples: readonly StepSample[]): StepSample[] {
  const sortedSamples = [...samples].sort(
    (first, second) => first.recordedAt - second.recordedAt || first.counterValue - second.counterValue,
  );
  let total = 0;
  return sortedSamples.map(({ recordedAt, counterValue }, index) => {
    const previousValue = sortedSamples[index - 1]?.counterValue ?? counterValue;
    total += counterValue >= previousValue ? counterValue - previousValue : counterValue;
    return { recordedAt, counterValue: total };
  });
}

/** Interpolates the counter by time and excludes the steps of manual pauses. Without samples, every count is null. */
export function assignStepCounts({ points, samples, intervals = inferIntervals(points) }: StepInput): {
  points: TrackPoint[];
  stepCount: number | null;
} {
  if (samples.length === 0) {
    return { points: points.map((point) => ({ ...point, cumulativeStepCount: null })), stepCount: null };
  }
  const getCounterAt = createInterpolator(
    normalizeSamples(samples),
    (sample) => sample.recordedAt,
    (sample) => sample.counterValue,
  );
  const getStepCountAt = createIntervalSum(intervals, getCounterAt);
  return {
    points: points.map((point) => ({ ...point, cumulativeStepCount: Math.round(getStepCountAt(point.recordedAt)) })),
    stepCount: Math.round(getStepCountAt(Infinity)),
  };
}
