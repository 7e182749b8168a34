import type { ActivityAnalysis } from './activity-analysis.ts';
import type { Coordinate } from './geometry.ts';
import { computeLineLengthMeters, encodePolyline, simplifyLine } from './polyline.ts';
import { buildRouteLines } from './route-lines.ts';

const MAX_VERTEX_COUNT = 400;
const MAX_LINE_COUNT = 100;
const MIN_TOLERANCE_METERS = 4;
const MAX_TOLERANCE_METERS = 10_000;

function selectLongestLines(lines: Coordinate[][]): Coordinate[][] {
  if (lines.length <= MAX_LINE_COUNT) return lines;
  const rankedLines = lines
    .map((line) => ({ line, lengthMeters: computeLineLengthMeters(line) }))
    .sort((first, second) => second.lengthMeters - first.lengthMeters);
  const longestLines = new Set(rankedLines.slice(0, MAX_LINE_COUNT).map(({ line }) => line));
  return lines.filter((line) => longestLines.has(line));
}

/** Returns the untrimmed route as encoded polylines for thumbnails and the owner's map. It is owner-only data. */
export function buildRoutePreview(analysis: ActivityAnalysis): string[] {
  let lines = selectLongestLines(buildRouteLines(analysis.routePoints));
  for (let toleranceMeters = MIN_TOLERANCE_METERS; toleranceMeters <= MAX_TOLERANCE_METERS; toleranceMeters *= 1.5) {
    lines = lines.map((line) => simplifyLine(line, toleranceMeters));
    if (lines.flat().length <= MAX_VERTEX_COUNT) break;
  }
  return lines.map(encodePolyline);
}
