import type { Coordinate } from '@streetglow/core/geometry';
import { NO_ARC, readArcEdge, type RoutingGraph } from './routing-graph.ts';

/** A path from the start, as a linked list from its last node. `arc` leads from the parent's node to `node`. */
export type Path = { node: number; arc: number; lengthMeters: number; parent: Path | null };

export function createEmptyPath(startNode: number): Path {
  return { node: startNode, arc: NO_ARC, lengthMeters: 0, parent: null };
}

/** Lists the prefixes of `path` by increasing length, from the empty path to `path` itself. */
export function listPrefixes(path: Path): Path[] {
  const prefixes: Path[] = [];
  for (let prefix: Path | null = path; prefix; prefix = prefix.parent) prefixes.push(prefix);
  return prefixes.reverse();
}

export function listArcs(path: Path): number[] {
  return listPrefixes(path)
    .slice(1)
    .map((prefix) => prefix.arc);
}

/** Returns the line along consecutive arcs. */
export function buildLine(graph: RoutingGraph, arcs: readonly number[]): Coordinate[] {
  return arcs.flatMap((arc) => {
    const { points } = readArcEdge(graph, arc);
    return arc % 2 === 0 ? points : points.toReversed();
  });
}
