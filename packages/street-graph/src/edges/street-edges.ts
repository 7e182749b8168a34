import { interpolateCoordinate, type Coordinate } from '@streetglow/core/geometry';
import { computeLineLengthMeters } from '@streetglow/core/polyline';
import type { ParkRecord, WayNode, WayRecord } from '../map-records.ts';
import { createParkLookup } from './park-lookup.ts';
import { parseWayAttributes, type WayAttributes } from './way-attributes.ts';
import { splitWayByTile } from './way-clipping.ts';

/** The part of a way between two junctions, cut at the tile's border. Edges connect where their node ids are equal. */
export type StreetEdge = WayAttributes & {
  startNodeId: number;
  endNodeId: number;
  points: Coordinate[];
  lengthMeters: number;
  isInPark: boolean;
};

type AttributedLine = { attributes: WayAttributes; nodes: WayNode[] };

function clipWaysToTile(tileId: number, ways: readonly WayRecord[]): AttributedLine[] {
  return ways.flatMap((way) => {
    const attributes = parseWayAttributes(way.tags);
    if (!attributes) return [];
    const parts = splitWayByTile(way.nodes).filter((part) => part.tileId === tileId);
    return parts.map(({ nodes }) => ({ attributes, nodes }));
  });
}

/** Neighbouring extracts repeat the ways near their border, each possibly truncated. The first occurrence wins. */
function removeDuplicateLinks(lines: readonly AttributedLine[]): AttributedLine[] {
  const seenLinks = new Set<string>();
  const uniqueLines: AttributedLine[] = [];
  for (const { attributes, nodes } of lines) {
    let uniqueNodes: WayNode[] = [];
    for (let index = 1; index < nodes.length; index++) {
      const start = nodes[index - 1]!;
      const end = nodes[index]!;
      const link = `${Math.min(start.id, end.id)} ${Math.max(start.id, end.id)}`;
      if (seenLinks.has(link)) continue;
      seenLinks.add(link);
      if (uniqueNodes.at(-1) !== start) {
        uniqueNodes = [start];
        uniqueLines.push({ attributes, nodes: uniqueNodes });
      }
      uniqueNodes.push(end);
    }
  }
  return uniqueLines;
}

function splitAtJunctions(lines: readonly AttributedLine[]): AttributedLine[] {
  const useCountByNodeId = new Map<number, number>();
  for (const { nodes } of lines) {
    for (const { id } of nodes) useCountByNodeId.set(id, (useCountByNodeId.get(id) ?? 0) + 1);
  }

  const parts: AttributedLine[] = [];
  for (const { attributes, nodes } of lines) {
    let startIndex = 0;
    for (let index = 1; index < nodes.length; index++) {
      if (index < nodes.length - 1 && useCountByNodeId.get(nodes[index]!.id) === 1) continue;
      parts.push({ attributes, nodes: nodes.slice(startIndex, index + 1) });
      startIndex = index;
    }
  }
  return parts;
}

/** Builds a street tile's edges from the ways and parks that touch it. */
export function buildTileEdges(tileId: number, records: readonly (WayRecord | ParkRecord)[]): StreetEdge[] {
  const ways = records.filter((record) => record.recordType === 'way');
  const isInPark = createParkLookup(records.filter((record) => record.recordType === 'park'));
  return splitAtJunctions(removeDuplicateLinks(clipWaysToTile(tileId, ways))).map(({ attributes, nodes }) => {
    const middleIndex = Math.floor(nodes.length / 2);
    return {
      ...attributes,
      startNodeId: nodes[0]!.id,
      endNodeId: nodes.at(-1)!.id,
      points: nodes.map(({ lat, lon }) => ({ lat, lon })),
      lengthMeters: computeLineLengthMeters(nodes),
      isInPark: isInPark(interpolateCoordinate(nodes[middleIndex - 1]!, nodes[middleIndex]!, 0.5)),
    };
  });
}
