import type { Activity } from '@streetglow/api/contracts/activities';
import type { TrackPoint } from '@streetglow/core/activity';
import type { Coordinate } from '@streetglow/core/geometry';
import { simplifyLine } from '@streetglow/core/polyline';
import type { TrimSettings } from '@streetglow/core/privacy';
import { buildHiddenLines, buildTraceLines } from '@streetglow/core/trimming';
import type { UnitSystem } from '@streetglow/core/units';
import { buildRoute, computeCurrentVisibleRanges } from '../activities/activity-route.ts';
import { CHUNK_POINT_COUNT, yieldToEventLoop } from '../activities/yield-to-event-loop.ts';
import { buildSplitBars, type SplitBar } from './split-bars.ts';

/** The parts of the Summary that need the track points. The lines are simplified for display. */
export type RouteDetails = { visibleLines: Coordinate[][]; hiddenLines: Coordinate[][]; splitBars: SplitBar[] };

const MIN_TOLERANCE_METERS = 2;
/** The tolerance grows with the distance, which bounds the vertex count of a very long route. */
const TOLERANCE_PER_METER = 1 / 20_000;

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
