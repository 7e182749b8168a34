import {
  interpolateCoordinate,
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinate,
} from '@streetglow/core/geometry';
import { decodePolyline, encodePolyline } from '@streetglow/core/polyline';
import { computeIntensity } from '../publication/published-segment.ts';
import { MAX_SEGMENT_METERS } from '../segments/edge-splitting.ts';
import { createTileProjection, getTileBounds, getTileDegrees, getTileId, listTileIds } from '../tile-grid.ts';
import { generalizeLines } from './generalization.ts';
import { getPositionKey, type GlowLine } from './glow-line.ts';
import { repairTopology } from './topology-repair.ts';

// Published glow is rendered into a pyramid of tiles with a fixed line limit. A response reads at most 16 tiles of one
// zoom, so its cost depends neither on the size of the area nor on the number of activities.

export const MAX_GLOW_TILE_ZOOM = 16;
export const MIN_GLOW_TILE_ZOOM = 2;

const MAX_TILE_LINE_COUNT = 200;
/** Native maps stay fluid up to about this many overlays. */
const MAX_AREA_LINE_COUNT = 300;
/** About the most that a tile spans on a phone's screen. */
const TILE_PIXELS = 400;
/** Tiles merge lines whose counts are within about 40%, which is finer than the levels of any response. */
const TILE_LEVELS_PER_LOG_COUNT = 3;

export type EncodedGlowLine = { segmentId: string; userCount: number; geometry: string };

/** Serializable as JSON. */
export type GlowTile = { maxUserCount: number; lines: EncodedGlowLine[] };

function getTileHeightMeters(zoom: number): number {
  return getTileDegrees(zoom) * METERS_PER_LATITUDE_DEGREE;
}

/** Drops the vertices and lines that encoding has rounded to zero length. */
function decodeLines(encodedLines: readonly EncodedGlowLine[]): GlowLine[] {
  return encodedLines.flatMap(({ segmentId, userCount, geometry }) => {
    const points = decodePolyline(geometry).filter(
      (point, index, line) => index === 0 || getPositionKey(point) !== getPositionKey(line[index - 1]!),
    );
    return points.length > 1 ? [{ segmentId, userCount, points }] : [];
  });
}

function renderTile(tileId: number, zoom: number, lines: readonly GlowLine[], maxUserCount: number): GlowTile {
  const { minLon, minLat, maxLon, maxLat } = getTileBounds(tileId, zoom);

  /** Without this, a long line that clips the tile's corner would rank last here and get a gap. */
  function estimateContinuationMeters({ lat, lon }: Coordinate): number {
    const eastWestDegrees = Math.min(lon - minLon, maxLon - lon) * Math.cos(lat * RADIANS_PER_DEGREE);
    const borderMeters = Math.min(lat - minLat, maxLat - lat, eastWestDegrees) * METERS_PER_LATITUDE_DEGREE;
    return borderMeters <= MAX_SEGMENT_METERS ? getTileHeightMeters(zoom) / 4 : 0;
  }

  const generalizedLines = generalizeLines(lines, {
    pixelMeters: getTileHeightMeters(zoom) / TILE_PIXELS,
    maxLineCount: MAX_TILE_LINE_COUNT,
    getLevel: (userCount) => Math.floor(Math.log1p(userCount) * TILE_LEVELS_PER_LOG_COUNT),
    estimateContinuationMeters,
  });
  return {
    maxUserCount,
    lines: generalizedLines.map(({ segmentId, userCount, points }) => ({
      segmentId,
      userCount: Number(userCount.toFixed(2)),
      geometry: encodePolyline(points),
    })),
  };
}

/**
 * Renders the most detailed glow tiles inside one street tile, by their id, including empty ones. `segments` are the
 * published segments of the street tile and its surroundings.
 */
export function renderDetailTiles(streetTileId: number, segments: readonly EncodedGlowLine[]): Map<number, GlowTile> {
  const linesByTileId = Map.groupBy(
    repairTopology(decodeLines(segments), createTileProjection(streetTileId)),
    ({ points }) => getTileId(interpolateCoordinate(points[0]!, points.at(-1)!, 0.5), MAX_GLOW_TILE_ZOOM),
  );
  return new Map(
    listTileIds(getTileBounds(streetTileId), MAX_GLOW_TILE_ZOOM).map((tileId) => {
      const lines = linesByTileId.get(tileId) ?? [];
      const maxUserCount = Math.max(0, ...lines.map((line) => line.userCount));
      return [tileId, renderTile(tileId, MAX_GLOW_TILE_ZOOM, lines, maxUserCount)];
    }),
  );
}

function combineTiles(tiles: readonly GlowTile[]): { lines: GlowLine[]; maxUserCount: number } {
  return {
    lines: decodeLines(tiles.flatMap((tile) => tile.lines)),
    maxUserCount: Math.max(0, ...tiles.map((tile) => tile.maxUserCount)),
  };
}

export function renderParentTile(tileId: number, zoom: number, childTiles: readonly GlowTile[]): GlowTile {
  const { lines, maxUserCount } = combineTiles(childTiles);
  return renderTile(tileId, zoom, lines, maxUserCount);
}

/** Merges the tiles of an area into the polylines of a response, the most important first. */
export function renderArea(
  zoom: number,
  tiles: readonly GlowTile[],
  getLevel: (intensity: number) => number,
): { segmentId: string; intensity: number; geometry: string }[] {
  const { lines, maxUserCount } = combineTiles(tiles);
  const generalizedLines = generalizeLines(lines, {
    pixelMeters: getTileHeightMeters(zoom) / TILE_PIXELS,
    maxLineCount: MAX_AREA_LINE_COUNT,
    getLevel: (userCount) => getLevel(computeIntensity(userCount, maxUserCount)),
  });
  return generalizedLines.map(({ segmentId, userCount, points }) => ({
    segmentId,
    intensity: Number(computeIntensity(userCount, maxUserCount).toFixed(3)),
    geometry: encodePolyline(points),
  }));
}
