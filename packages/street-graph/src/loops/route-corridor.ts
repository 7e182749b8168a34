import type { Coordinate, LocalProjection, PlanarPoint } from '@streetglow/core/geometry';
import { resampleLine } from '@streetglow/core/resampling';

/**
 * The grid cells within 25 to 50 m of a route. Unlike a set of edges, it includes the opposite sidewalk and
 * carriageway, so returning along one of those counts as repeating the street.
 */
export type RouteCorridor = {
  addLine(line: readonly Coordinate[]): void;
  removeLine(line: readonly Coordinate[]): void;
  hasCell(cellId: number): boolean;
};

const CELL_METERS = 25;
/** Spans 400 km from south to north. */
const ROW_COUNT = 2 ** 14;
const NEIGHBORHOOD_OFFSETS = [-ROW_COUNT, 0, ROW_COUNT].flatMap((offset) => [offset - 1, offset, offset + 1]);

export function getCellId({ x, y }: PlanarPoint): number {
  return Math.floor(x / CELL_METERS) * ROW_COUNT + Math.floor(y / CELL_METERS);
}

export function createRouteCorridor({ project }: LocalProjection): RouteCorridor {
  const referenceCountByCellId = new Map<number, number>();

  function updateReferenceCounts(line: readonly Coordinate[], increment: number): void {
    for (const sample of resampleLine(line, CELL_METERS)) {
      const centerCellId = getCellId(project(sample));
      for (const offset of NEIGHBORHOOD_OFFSETS) {
        const cellId = centerCellId + offset;
        referenceCountByCellId.set(cellId, (referenceCountByCellId.get(cellId) ?? 0) + increment);
      }
    }
  }

  return {
    addLine: (line) => updateReferenceCounts(line, 1),
    removeLine: (line) => updateReferenceCounts(line, -1),
    hasCell: (cellId) => (referenceCountByCellId.get(cellId) ?? 0) > 0,
  };
}
