import type { Coordinate } from '@streetglow/core/geometry';
import { listTileIdsNear } from '../tile-grid.ts';
import { createCandidate, MAX_LOOP_COUNT, selectCandidates, type Loop, type LoopCandidate } from './loop-candidates.ts';
import { closeLoop } from './loop-closing.ts';
import { findOutboundPath, type Heading } from './outbound-path.ts';
import type { SearchContext } from './path-search.ts';
import { createRoutingGraph, isGraphFull, type RoutingTileLoader } from './routing-graph.ts';
import { addStartNode } from './start-node.ts';

type LoopQuery = {
  start: Coordinate;
  distanceMeters: number;
  /** Supplies the tiles of one activity type. */
  loadTile: RoutingTileLoader;
  /** Awaited first, and before each path search. A rejection cancels the query. */
  yieldToEventLoop: () => Promise<void>;
};

export type LoopResult = { hasStreetData: boolean; loops: Loop[] };

/** Any prefix is spread around the compass, because the work limit can end the search early. */
const BEARINGS_DEGREES = [0, 180, 90, 270, 45, 225, 135, 315];
const HEADINGS = BEARINGS_DEGREES.map((bearingDegrees) => ({ bearingDegrees, isClockwise: true }));
/** Tried only when the first headings give too few good loops. */
const EXTRA_HEADINGS = BEARINGS_DEGREES.map((degrees) => ({ bearingDegrees: degrees + 22.5, isClockwise: false }));

/** The work limit of a query. The heading that exceeds it is the last one. */
const MAX_SETTLED_NODE_COUNT = 1_000_000;

/** Intensity is relative to the busiest street in the tiles this near to the start. */
const INTENSITY_RADIUS_METERS = 1500;

async function findMaxUserCount({ start, loadTile }: LoopQuery): Promise<number> {
  // A positive minimum keeps intensities finite where nothing glows.
  let maxUserCount = 1;
  for (const tileId of listTileIdsNear(start, INTENSITY_RADIUS_METERS)) {
    const tile = await loadTile(tileId);
    if (tile) maxUserCount = tile.userCounts.reduce((first, second) => Math.max(first, second), maxUserCount);
  }
  return maxUserCount;
}

async function findCandidates(
  context: SearchContext,
  headings: readonly Heading[],
  distanceMeters: number,
): Promise<LoopCandidate[]> {
  const candidates: LoopCandidate[] = [];
  for (const heading of headings) {
    if (context.settledNodeCount >= MAX_SETTLED_NODE_COUNT || isGraphFull(context.graph)) break;
    const outboundPath = await findOutboundPath(context, heading, distanceMeters);
    for (const arcs of await closeLoop(context, outboundPath, distanceMeters)) {
      const candidate = createCandidate(context.graph, arcs, distanceMeters);
      if (candidate) candidates.push(candidate);
    }
  }
  return candidates;
}

/** Finds up to three distinct loops. The result depends only on the query and the tiles. */
export async function findLoops(query: LoopQuery): Promise<LoopResult> {
  const { start, distanceMeters, loadTile, yieldToEventLoop } = query;
  await yieldToEventLoop();
  const graph = createRoutingGraph(start, await findMaxUserCount(query), loadTile);
  const startNode = await addStartNode(graph);
  if (startNode === null) return { hasStreetData: graph.tiles.length > 0, loops: [] };

  const context = { graph, startNode, yieldToEventLoop, settledNodeCount: 0 };
  const candidates = await findCandidates(context, HEADINGS, distanceMeters);
  const preferredCount = selectCandidates(candidates).filter((candidate) => candidate.isPreferred).length;
  if (preferredCount < MAX_LOOP_COUNT)
    candidates.push(...(await findCandidates(context, EXTRA_HEADINGS, distanceMeters)));
  return { hasStreetData: true, loops: selectCandidates(candidates).map((candidate) => candidate.loop) };
}
