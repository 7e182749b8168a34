import { computeDistanceMeters, createLocalProjection, interpolateCoordinate } from '@streetglow/core/geometry';
import type { Polygon } from 'geojson';
import { CITY_BOUNDS, type CityFeature } from './city-features.ts';
import { listCoordinateLines } from './city-records.ts';

/** A cell's diagonal is shorter than half the width at which shore streets are drawn, so no cell corner shows. */
const CELL_METERS = 60;

const projection = createLocalProjection({ lat: CITY_BOUNDS.minLat, lon: CITY_BOUNDS.minLon });
const gridSize = projection.project({ lat: CITY_BOUNDS.maxLat, lon: CITY_BOUNDS.maxLon });
const COLUMN_COUNT = Math.floor(gridSize.x / CELL_METERS);
const ROW_COUNT = Math.floor(gridSize.y / CELL_METERS);

function listCrossedCells({ geometry }: CityFeature): number[] {
  const cells: number[] = [];
  for (const line of listCoordinateLines(geometry)) {
    for (const [index, end] of line.entries()) {
      const start = line[index - 1] ?? end;
      const sampleCount = Math.ceil((2 * computeDistanceMeters(start, end)) / CELL_METERS) || 1;
      for (let sampleIndex = 1; sampleIndex <= sampleCount; sampleIndex += 1) {
        const { x, y } = projection.project(interpolateCoordinate(start, end, sampleIndex / sampleCount));
        const column = Math.max(0, Math.min(COLUMN_COUNT - 1, Math.floor(x / CELL_METERS)));
        cells.push(Math.floor(y / CELL_METERS) * COLUMN_COUNT + column);
      }
    }
  }
  return cells;
}

function listNeighborCells(cell: number): number[] {
  const neighbors = [cell - COLUMN_COUNT, cell + COLUMN_COUNT];
  if (cell % COLUMN_COUNT > 0) neighbors.push(cell - 1);
  if (cell % COLUMN_COUNT < COLUMN_COUNT - 1) neighbors.push(cell + 1);
  return neighbors.filter((neighbor) => neighbor >= 0 && neighbor < COLUMN_COUNT * ROW_COUNT);
}

/** Flood-fills from the south-west corner, which is open water, without crossing a street. */
function findSeaCells(streetCells: Set<number>): Set<number> {
  const seaCells = new Set([0]);
  for (const cell of seaCells) {
    for (const neighbor of listNeighborCells(cell)) {
      if (!streetCells.has(neighbor)) seaCells.add(neighbor);
    }
  }
  return seaCells;
}

function createRectangle(startColumn: number, startRow: number, endColumn: number, endRow: number): Polygon {
  const { lat: south, lon: west } = projection.unproject({ x: startColumn * CELL_METERS, y: startRow * CELL_METERS });
  const { lat: north, lon: east } = projection.unproject({ x: endColumn * CELL_METERS, y: endRow * CELL_METERS });
  return {
    type: 'Polygon',
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  };
}

/** Returns one rectangle for each run of land cells in a row. */
function listLandRectangles(seaCells: Set<number>): Polygon[] {
  const rectangles: Polygon[] = [];
  for (let row = 0; row < ROW_COUNT; row += 1) {
    let startColumn = 0;
    for (let column = 0; column <= COLUMN_COUNT; column += 1) {
      if (column < COLUMN_COUNT && !seaCells.has(row * COLUMN_COUNT + column)) continue;
      if (column > startColumn) rectangles.push(createRectangle(startColumn, row, column, row + 1));
      startColumn = column + 1;
    }
  }
  return rectangles;
}

/** The data has no coastline, so everything that streets enclose counts as land. */
export function computeLandMask(streets: CityFeature[]): {
  sea: Polygon;
  land: Polygon[];
  shoreStreets: CityFeature[];
} {
  const cellsByStreet = streets.map(listCrossedCells);
  const seaCells = findSeaCells(new Set(cellsByStreet.flat()));
  return {
    sea: createRectangle(0, 0, COLUMN_COUNT, ROW_COUNT),
    land: listLandRectangles(seaCells),
    shoreStreets: streets.filter((_, index) =>
      cellsByStreet[index]!.flatMap(listNeighborCells).some((cell) => seaCells.has(cell)),
    ),
  };
}
