import { offsetCoordinate, type Coordinate } from '@streetglow/core/geometry';
import type { OsmTags, WayNode, WayRecord } from '@streetglow/street-graph/map-records';

/** Metres east and north of an origin. */
export type Offset = [eastMeters: number, northMeters: number];

type StreetGridOptions = { origin: Coordinate; columnCount: number; rowCount: number; spacingMeters: number };

export function buildOffsetLine(origin: Coordinate, offsets: readonly Offset[]): Coordinate[] {
  return offsets.map(([eastMeters, northMeters]) => offsetCoordinate(origin, eastMeters, northMeters));
}

/** Derives the id from the position, so ways that share a position connect. */
function createWayNode({ lat, lon }: Coordinate): WayNode {
  return { id: Math.round((lat + 90) * 1e5) * 1e8 + Math.round((lon + 180) * 1e5), lat, lon };
}

export function createWay(origin: Coordinate, offsets: readonly Offset[], tags: OsmTags = {}): WayRecord {
  const nodes = buildOffsetLine(origin, offsets).map(createWayNode);
  return { recordType: 'way', nodes, tags: { highway: 'residential', ...tags } };
}

/** Creates "Street 0", "Street 1", … from south to north and "Avenue 0", … from west to east, starting at `origin`. */
export function createStreetGrid({ origin, columnCount, rowCount, spacingMeters }: StreetGridOptions): WayRecord[] {
  const eastings = Array.from({ length: columnCount }, (_, column) => column * spacingMeters);
  const northings = Array.from({ length: rowCount }, (_, row) => row * spacingMeters);
  const streets = northings.map((northMeters, row) => {
    const offsets = eastings.map((eastMeters): Offset => [eastMeters, northMeters]);
    return createWay(origin, offsets, { name: `Street ${row}` });
  });
  const avenues = eastings.map((eastMeters, column) => {
    const offsets = northings.map((northMeters): Offset => [eastMeters, northMeters]);
    return createWay(origin, offsets, { name: `Avenue ${column}` });
  });
  return [...streets, ...avenues];
}
