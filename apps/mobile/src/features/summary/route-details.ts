import type { Activity } from '@streetglow/api/contracts/activities';
import type { ActivityType, PointRange, TrackPoint } from '@streetglow/core/activity';
import type { ActivityAnalysis } from '@streetglow/core/activity-analysis';
import type { Coordinate } from '@streetglow/core/geometry';
import { computeHiddenCircles } from '@streetglow/core/hidden-circles';
import { intersectRanges } from '@streetglow/core/point-ranges';
import { simplifyLine } from '@streetglow/core/polyline';
import type { TrimSettings } from '@streetglow/core/privacy';
import { createTrackAccumulator } from '@streetglow/core/track-accumulator';
import { buildHiddenLines, buildTraceLines, computeVisibleRanges } from '@streetglow/core/trimming';
import type { UnitSystem } from '@streetglow/core/units';
import { yieldToEventLoop } from '../activities/yield-to-event-loop.ts';
import { buildSplitBars, type SplitBar } from './split-bars.ts';

type Route = Pick<ActivityAnalysis, 'routePoints' | 'lastPosition'>;

/** The parts of the Summary that need the track points. The lines are simplified for display. */
export type RouteDetails = { visibleLines: Coordinate[][]; hiddenLines: Coordinate[][]; splitBars: SplitBar[] };

/** The number of points processed between two yields to the event loop. */
const CHUNK_POINT_COUNT = 5000;
const MIN_TOLERANCE_METERS = 2;
/** The tolerance grows with the distance, which bounds the vertex count of a very long route. */
const TOLERANCE_PER_METER = 1 / 20_000;

export async function buildRoute(type: ActivityType, points: readonly TrackPoint[]): Promise<Route> {
  const accumulator = createTrackAccumulator(type);
  for (let startIndex = 0; startIndex < points.length; startIndex += CHUNK_POINT_COUNT) {
    for (const point of points.slice(startIndex, startIndex + CHUNK_POINT_COUNT)) accumulator.addPoint(point);
    await yieldToEventLoop();
  }
  accumulator.endInterval();
  return { routePoints: accumulator.routePoints, lastPosition: accumulator.getLastPosition() };
}

/** Hiding is retroactive and revealing is not, so both the stored ranges and the current settings apply. */
export function computeCurrentVisibleRanges(activity: Activity, route: Route, settings: TrimSettings): PointRange[] {
  return intersectRanges(activity.visibleRanges, computeVisibleRanges(route, computeHiddenCircles(route, settings)));
}

export async function buildRouteDetails(
  activity: Activity,
  points: readonly TrackPoint[],
  { trimSettings, unitSystem }: { trimSettings: TrimSettings; unitSystem: UnitSystem },
): Promise<RouteDetails> {
  const route = await buildRoute(activity.type, points);
  const visibleRanges = computeCurrentVisibleRanges(activity, route, trimSettings);
  await yieldToEventLoop();

  const toleranceMeters = Math.max(MIN_TOLERANCE_METERS, activity.statistics.distanceMeters * TOLERANCE_PER_METER);
  return {
    visibleLines: await simplifyLines(buildTraceLines(route, visibleRanges), toleranceMeters),
    hiddenLines: await simplifyLines(buildHiddenLines(route, visibleRanges), toleranceMeters),
    splitBars: buildSplitBars(route, unitSystem),
  };
}

async function simplifyLines(lines: readonly Coordinate[][], toleranceMeters: number): Promise<Coordinate[][]> {
  const simplifiedLines: Coordinate[][] = [];
  for (const line of lines) {
    const simplifiedLine = line.slice(0, 1);
    for (let startIndex = 0; startIndex < line.length - 1; startIndex += CHUNK_POINT_COUNT) {
      if (line.length > CHUNK_POINT_COUNT) await yieldToEventLoop();
      // Consecutive chunks share one vertex.
      const chunk = line.slice(startIndex, startIndex + CHUNK_POINT_COUNT + 1);
      simplifiedLine.push(...simplifyLine(chunk, toleranceMeters).slice(1));
    }
    simplifiedLines.push(simplifiedLine);
  }
  return simplifiedLines;
}
