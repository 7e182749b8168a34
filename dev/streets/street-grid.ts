import { offsetCoordinate, type Coordinate } from '@streetglow/core/geometry';
import type { OsmTags, WayNode, WayRecord } from '@streetglow/street-graph/map-records';

type StreetGridOptions = { origin: Coordinate; columnCount: number; rowCount: number; spacingMeters: number };

/** `offsets` lists metres east and north of `origin` as SVG lists points, for example "0,0 100,0 100,-50". */
export function buildOffsetLine(origin: Coordinate, offsets: string): Coordinate[] {
  return offsets.split(' ').map((offset) => {
    const [eastMeters, northMeters] = offset.split(',');
    return offsetCoordinate(origin, Number(eastMeters), Number(northMeters));
  });
}

/** Derives the id from the position, so ways that share a position connect. */
function createWayNode({ lat, lon }: Coordinate): WayNode {
  return { id: Math.round((lat + 90) * 1e5) * 1e8 + Math.round((lon + 180) * 1e5), lat, lon };
}

export function createWay(origin: Coordinate, offsets: string, tags: OsmTags = {}): WayRecord {
  const nodes = buildOffsetLine(origin, offsets).map(createWayNode);
  return { recordType: 'way', nodes, tags: { highway: 'residential', ...tags } };
}

/** Creates "Street 0", "Street 1", … from south to north and "Avenue 0", … from west to east, starting at `origin`. */
export function createStreetGrid({ origin, columnCount, rowCount, spacingMeters }: StreetGridOptions): WayRecord[] {
  const eastings = Array.from({ length: columnCount }, (_, column) => column * spacingMeters);
  const northings = Array.from({ length: rowCount }, (_, row) => row * spacingMeters);
  const streets = northings.map((northMeters, row) => {
    const offsets = eastings.map((eastMeters) => `${eastMeters},${northMeters}`).join(' ');
    return createWay(origin, offsets, { name: `Street ${row}` });
  });
  const avenues = eastings.map((eastMeters, column) => {
    const offsets = northings.map((northMeters) => `${eastMeters},${northMeters}`).join(' ');
    return createWay(origin, offsets, { name: `Avenue ${column}` });
  });
  return [...streets, ...avenues];
}
