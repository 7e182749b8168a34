import {
  createLocalProjection,
  offsetCoordinate,
  wrapLongitude,
  type BoundingBox,
  type Coordinate,
  type LocalProjection,
} from '@streetglow/core/geometry';
import { encodePolyline } from '@streetglow/core/polyline';

// A tile is a square of `360 / 2 ** zoom` degrees. Its id counts tiles row by row from 180° W, 90° S.

/** The zoom at which streets are stored, matched and published: tiles are 2.4 km high. */
const STREET_TILE_ZOOM = 14;

/** Maps end here, and tiles nearer to a pole are narrower than the margins that matching needs. */
const MAX_GLOW_LATITUDE = 85;

/** The last longitude before the antimeridian that an encoded polyline can hold. */
const MAX_ENCODED_LONGITUDE = 179.99999;

export function getTileDegrees(zoom = STREET_TILE_ZOOM): number {
  return 360 / 2 ** zoom;
}

function toTileId(column: number, row: number, zoom: number): number {
  const columnCount = 2 ** zoom;
  return row * columnCount + ((column + columnCount) % columnCount);
}

export function getTileId({ lat, lon }: Coordinate, zoom = STREET_TILE_ZOOM): number {
  const tileDegrees = getTileDegrees(zoom);
  return toTileId(Math.floor((lon + 180) / tileDegrees), Math.floor((lat + 90) / tileDegrees), zoom);
}

export function getTileBounds(tileId: number, zoom = STREET_TILE_ZOOM): BoundingBox {
  const tileDegrees = getTileDegrees(zoom);
  const minLon = (tileId % 2 ** zoom) * tileDegrees - 180;
  const minLat = Math.floor(tileId / 2 ** zoom) * tileDegrees - 90;
  return { minLon, minLat, maxLon: minLon + tileDegrees, maxLat: minLat + tileDegrees };
}

export function getTileCenter(tileId: number, zoom = STREET_TILE_ZOOM): Coordinate {
  const { minLon, minLat, maxLon, maxLat } = getTileBounds(tileId, zoom);
  return { lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 };
}

/** Lists the tiles that overlap `bounds`, whose northern and eastern edges are exclusive. */
export function listTileIds(bounds: BoundingBox, zoom = STREET_TILE_ZOOM): number[] {
  const tileDegrees = getTileDegrees(zoom);
  const unwrappedMaxLon = bounds.minLon > bounds.maxLon ? bounds.maxLon + 360 : bounds.maxLon;
  const firstColumn = Math.floor((bounds.minLon + 180) / tileDegrees);
  const endColumn = (unwrappedMaxLon + 180) / tileDegrees;
  const endRow = (bounds.maxLat + 90) / tileDegrees;
  const tileIds: number[] = [];
  for (let row = Math.floor((bounds.minLat + 90) / tileDegrees); row < endRow; row++) {
    for (let column = firstColumn; column < endColumn; column++) tileIds.push(toTileId(column, row, zoom));
  }
  return tileIds;
}

/** Lists the street tiles within `radiusMeters` along both axes, and none beyond the latitude where glow ends. */
export function listTileIdsNear(position: Coordinate, radiusMeters: number): number[] {
  if (Math.abs(position.lat) > MAX_GLOW_LATITUDE) return [];
  const southwest = offsetCoordinate(position, -radiusMeters, -radiusMeters);
  const northeast = offsetCoordinate(position, radiusMeters, radiusMeters);
  return listTileIds({ minLon: southwest.lon, minLat: southwest.lat, maxLon: northeast.lon, maxLat: northeast.lat });
}

/** Lists a street tile and the eight around it. */
export function listNeighborhoodTileIds(tileId: number): number[] {
  const { lat, lon } = getTileCenter(tileId);
  const degrees = getTileDegrees();
  return listTileIds({ minLon: lon - degrees, minLat: lat - degrees, maxLon: lon + degrees, maxLat: lat + degrees });
}

/** A plane in metres whose origin is a street tile's centre. */
export type TileProjection = LocalProjection & { halfWidthMeters: number; halfHeightMeters: number };

export function createTileProjection(tileId: number): TileProjection {
  const projection = createLocalProjection(getTileCenter(tileId));
  const { maxLon, maxLat } = getTileBounds(tileId);
  const corner = projection.project({ lat: maxLat, lon: maxLon });
  return { ...projection, halfWidthMeters: corner.x, halfHeightMeters: corner.y };
}

/** Keeps the line on its street tile's side of the antimeridian, or a map would draw it around the world. */
export function encodeTileLine(tileId: number, line: readonly Coordinate[]): string {
  const centerLon = getTileCenter(tileId).lon;
  return encodePolyline(
    line.map(({ lat, lon }) => {
      const unwrappedLon = centerLon + wrapLongitude(lon - centerLon);
      return { lat, lon: Math.max(-MAX_ENCODED_LONGITUDE, Math.min(MAX_ENCODED_LONGITUDE, unwrappedLon)) };
    }),
  );
}
