import type { Coordinate, LocalProjection, PlanarPoint } from '@streetglow/core/geometry';
import { resampleLine } from '@streetglow/core/resampling';

/**
 * The ids of the grid cells within 25 to 50 m of a route. Unlike a set of edges, it includes the opposite sidewalk and
 * carriageway, so returning along one of those counts as repeating the street.
 */
export type RouteCorridor = Set<number>;

const CELL_METERS = 25;
/** Spans 400 km from south to north. */
const ROW_COUNT = 2 ** 14;
const NEIGHBORHOOD_OFFSETS = [-ROW_COUNT, 0, ROW_COUNT].flatMap((offset) => [offset - 1, offset, offset + 1]);

export function getCellId({ x, y }: PlanarPoint): number {
  return Math.floor(x / CELL_METERS) * ROW_COUNT + Math.floor(y / CELL_METERS);
}

export function extendCorridor(
  corridor: RouteCorridor,
  line: readonly Coordinate[],
  { project }: LocalProjection,
): void {
  for (const sample of resampleLine(line, CELL_METERS)) {
    const cellId = getCellId(project(sample));
    for (const offset of NEIGHBORHOOD_OFFSETS) corridor.add(cellId + offset);
  }
}
