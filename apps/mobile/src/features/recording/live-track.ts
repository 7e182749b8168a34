import type { ActivityType, TrackPoint } from '@streetglow/core/activity';
import { createTrackAccumulator, type TrackAccumulator } from '@streetglow/core/track-accumulator';
import { EMPTY_LIVE_LINE, extendLiveLine, type LiveLine } from './live-line.ts';

/** The points of a recording. The getters process only the points added since their last call. */
export type LiveTrack = {
  /** In order of arrival. The array grows in place. */
  points: readonly TrackPoint[];
  /** Ignores a point whose `recordedAt` is already present. */
  addPoint(point: TrackPoint): void;
  getAccumulator(): TrackAccumulator;
  getLine(): LiveLine;
};

/**
 * An out-of-order point requires a rebuild of the accumulator. Deferring it until such points reach this fraction
 * keeps the amortized cost per point constant. The finished activity always includes them.
 */
const MAX_DEFERRED_POINT_FRACTION = 0.01;

export function sortByTime<Item extends { recordedAt: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => first.recordedAt - second.recordedAt);
}

export function createLiveTrack(type: ActivityType, initialPoints: readonly TrackPoint[]): LiveTrack {
  const points = [...initialPoints];
  const timestamps = new Set(points.map((point) => point.recordedAt));
  let accumulator = createTrackAccumulator(type);
  let processedPointCount = 0;
  let deferredPointCount = 0;
  let newestRecordedAt = -Infinity;
  let line = EMPTY_LIVE_LINE;
  let linePointCount = 0;

  function addPoint(point: TrackPoint): void {
    if (timestamps.has(point.recordedAt)) return;
    timestamps.add(point.recordedAt);
    points.push(point);
  }

  function rebuildAccumulator(): void {
    accumulator = createTrackAccumulator(type);
    for (const point of sortByTime(points)) accumulator.addPoint(point);
    deferredPointCount = 0;
    line = EMPTY_LIVE_LINE;
    linePointCount = 0;
  }

  function getAccumulator(): TrackAccumulator {
    for (const point of points.slice(processedPointCount)) {
      if (point.recordedAt > newestRecordedAt) {
        accumulator.addPoint(point);
        newestRecordedAt = point.recordedAt;
      } else {
        deferredPointCount += 1;
      }
    }
    processedPointCount = points.length;
    if (deferredPointCount > points.length * MAX_DEFERRED_POINT_FRACTION) rebuildAccumulator();
    return accumulator;
  }

  function getLine(): LiveLine {
    const { routePoints } = getAccumulator();
    line = routePoints.slice(linePointCount).reduce(extendLiveLine, line);
    linePointCount = routePoints.length;
    return line;
  }

  return { points, addPoint, getAccumulator, getLine };
}
