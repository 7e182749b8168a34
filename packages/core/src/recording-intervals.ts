import type { TrackPoint } from './activity.ts';

/** Splits points at each manual pause. */
export function groupByRecordingInterval(points: readonly TrackPoint[]): TrackPoint[][] {
  const groups: TrackPoint[][] = [];
  for (const point of points) {
    const group = groups.at(-1);
    if (group?.[0]?.recordingIntervalIndex === point.recordingIntervalIndex) group.push(point);
    else groups.push([point]);
  }
  return groups;
}
