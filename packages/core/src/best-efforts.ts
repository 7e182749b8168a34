import type { BestEffort } from './activity.ts';
import { computeElapsedSeconds } from './jump-filter.ts';
import type { RoutePoint } from './route-builder.ts';

export const BEST_EFFORT_DISTANCES_METERS = [1000, 5000, 10_000, 21_097.5] as const;

/** Returns Infinity when the section is shorter than `distanceMeters`. */
function findShortestDurationSeconds(section: readonly RoutePoint[], distanceMeters: number): number {
  let shortestSeconds = Infinity;
  let edgeEndIndex = 1;
  for (const end of section) {
    const startMeters = end.distanceMeters - distanceMeters;
    if (startMeters < section[0]!.distanceMeters) continue;
    while (section[edgeEndIndex]!.distanceMeters <= startMeters) edgeEndIndex += 1;
    const before = section[edgeEndIndex - 1]!;
    const after = section[edgeEndIndex]!;
    const edgeFraction = (after.distanceMeters - startMeters) / (after.distanceMeters - before.distanceMeters);
    const edgeSeconds = edgeFraction * (after.movingSeconds - before.movingSeconds);
    shortestSeconds = Math.min(shortestSeconds, edgeSeconds + computeElapsedSeconds(after, end));
  }
  return shortestSeconds;
}

/** Uses elapsed time, so that intervals with rests between them do not add up to a record. */
export function computeBestEfforts(sections: readonly RoutePoint[][]): BestEffort[] {
  return BEST_EFFORT_DISTANCES_METERS.map((distanceMeters) => {
    const shortestSeconds = sections.reduce(
      (seconds, section) => Math.min(seconds, findShortestDurationSeconds(section, distanceMeters)),
      Infinity,
    );
    return { distanceMeters, durationSeconds: Math.round(shortestSeconds) };
  }).filter((effort) => Number.isFinite(effort.durationSeconds));
}
