import { interpolateCoordinate, wrapLongitude } from '@streetglow/core/geometry';
import type { WayNode } from '../map-records.ts';
import { getTileDegrees, getTileId } from '../tile-grid.ts';

export type WayPart = { tileId: number; nodes: WayNode[] };

/** Border nodes are identified by their position on a grid of about a metre. */
const BORDER_CELLS_PER_DEGREE = 1e5;

/** Lists the fractions strictly between 0 and 1 at which a move along one axis crosses a tile border. */
function listBorderFractions(startDegrees: number, deltaDegrees: number): number[] {
  const tileDegrees = getTileDegrees();
  const minDegrees = Math.min(startDegrees, startDegrees + deltaDegrees);
  const maxDegrees = Math.max(startDegrees, startDegrees + deltaDegrees);
  const fractions: number[] = [];
  for (let index = Math.floor(minDegrees / tileDegrees) + 1; index * tileDegrees < maxDegrees; index++) {
    fractions.push((index * tileDegrees - startDegrees) / deltaDegrees);
  }
  return fractions;
}

/** The id is negative, so it differs from every map node's, and is the same in the tiles on both sides. */
function createBorderNode(start: WayNode, end: WayNode, fraction: number): WayNode {
  const { lat, lon } = interpolateCoordinate(start, end, fraction);
  const columnCount = 360 * BORDER_CELLS_PER_DEGREE;
  const row = Math.round((lat + 90) * BORDER_CELLS_PER_DEGREE);
  const column = Math.round((lon + 180) * BORDER_CELLS_PER_DEGREE) % columnCount;
  return { id: -1 - (row * columnCount + column), lat, lon };
}

function insertBorderNodes(nodes: readonly WayNode[]): WayNode[] {
  return nodes.flatMap((end, index) => {
    const start = nodes[index - 1];
    if (!start || getTileId(start) === getTileId(end)) return end;
    const fractions = [
      ...listBorderFractions(start.lat, end.lat - start.lat),
      ...listBorderFractions(start.lon, wrapLongitude(end.lon - start.lon)),
    ].sort((first, second) => first - second);
    return [...fractions.map((fraction) => createBorderNode(start, end, fraction)), end];
  });
}

/** Cuts a way at the borders of street tiles. Consecutive parts share the node on the border. */
export function splitWayByTile(wayNodes: readonly WayNode[]): WayPart[] {
  const nodes = insertBorderNodes(wayNodes);
  const parts: WayPart[] = [];
  for (let index = 1; index < nodes.length; index++) {
    const start = nodes[index - 1]!;
    const end = nodes[index]!;
    if (start.id === end.id) continue;
    const tileId = getTileId(interpolateCoordinate(start, end, 0.5));
    const lastPart = parts.at(-1);
    if (lastPart?.tileId === tileId) lastPart.nodes.push(end);
    else parts.push({ tileId, nodes: [start, end] });
  }
  return parts;
}
