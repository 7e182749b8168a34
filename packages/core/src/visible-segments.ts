import type { PointRange, TrackPoint } from './activity.ts';
import type { ActivityRecording } from './activity-analysis.ts';
import { SECOND_MS } from './clock.ts';
import { computeDistanceMeters } from './geometry.ts';
import { sumOverLines } from './route-lines.ts';
import { accumulateTrack } from './track-accumulator.ts';
import { selectTraceLines } from './trimming.ts';

/**
 * Returns the track points of the trace for sharing with their times. It omits rejected fixes, which can lie in a
 * hidden circle. Step counts and the time between segments would reveal the hidden distance, so the counts are removed
 * and each segment follows the previous one as if by a straight line at the visible mean pace.
 */
export function selectVisibleSegments(
  { type, points }: ActivityRecording,
  visibleRanges: readonly PointRange[],
): TrackPoint[][] {
  const lines = selectTraceLines(accumulateTrack(type, points), visibleRanges);
  const secondsPerMeter = sumOverLines(lines, 'movingSeconds') / sumOverLines(lines, 'distanceMeters');
  let shiftMs = 0;
  return lines.map((line, index) => {
    const start = line[0]!;
    const previousEnd = lines[index - 1]?.at(-1);
    if (previousEnd) {
      const gapSeconds = Math.max(1, Math.round(computeDistanceMeters(previousEnd, start) * secondsPerMeter));
      shiftMs += gapSeconds * SECOND_MS - (start.recordedAt - previousEnd.recordedAt);
    }
    return line.map(({ pointIndex, recordedAt }) => ({
      ...points[pointIndex]!,
      recordedAt: recordedAt + shiftMs,
      cumulativeStepCount: null,
    }));
  });
}
