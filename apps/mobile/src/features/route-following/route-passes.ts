import { createLocalProjection, type Coordinate } from '@streetglow/core/geometry';
import { resampleLine } from '@streetglow/core/resampling';
import KDBush from 'kdbush';

/** A point where the route comes nearest to a position: `routeMeters` from its start and `offsetMeters` away. */
export type RoutePass = { routeMeters: number; offsetMeters: number };

/** Returns several passes at a crossing, on an out-and-back, and where a loop starts and ends. */
type PassSearch = (position: Coordinate, radiusMeters: number) => RoutePass[];

const SAMPLE_SPACING_METERS = 10;

export function createPassSearch(line: readonly Coordinate[]): PassSearch {
  const { project } = createLocalProjection(line[0]!);
  const samples = resampleLine(line, SAMPLE_SPACING_METERS);
  const points = samples.map(project);
  const spatialIndex = new KDBush(points.length);
  for (const { x, y } of points) spatialIndex.add(x, y);
  spatialIndex.finish();

  return (position, radiusMeters) => {
    const { x, y } = project(position);
    function computeOffsetMeters(index: number): number {
      const point = points[index];
      return point ? Math.hypot(point.x - x, point.y - y) : Infinity;
    }
    return spatialIndex.within(x, y, radiusMeters).flatMap((index) => {
      const offsetMeters = computeOffsetMeters(index);
      const isLocalMinimum = offsetMeters <= Math.min(computeOffsetMeters(index - 1), computeOffsetMeters(index + 1));
      return isLocalMinimum ? { routeMeters: samples[index]!.distanceMeters, offsetMeters } : [];
    });
  };
}
