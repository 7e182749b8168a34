import type { ActivityType } from '@streetglow/core/activity';
import type { StreetEdge } from '../edges/street-edges.ts';
import type { WayClass } from '../edges/way-attributes.ts';
import { createEdgeUserCountLookup } from '../publication/edge-user-counts.ts';
import type { PublishedSegment } from '../publication/published-segment.ts';

/** A street edge that one activity type may use. */
export type RoutingEdge = Pick<StreetEdge, 'startNodeId' | 'endNodeId' | 'points' | 'lengthMeters'> & {
  /** Permits travel only from the start node to the end node. */
  isOneWay: boolean;
  /** The cost per metre that the edge has beyond the brightest street's, while it has no glow. */
  penalty: number;
  /** Published users only. */
  userCount: number;
};

export type TileStreets = {
  tileId: number;
  edges: readonly StreetEdge[];
  publishedSegments: readonly PublishedSegment[];
};

const PENALTY_BY_WAY_CLASS: Record<WayClass, number> = {
  path: 4,
  minor_road: 6,
  sidewalk: 6,
  service_road: 9,
  major_road: 9,
  steps: 30,
};
const PARK_PENALTY_FACTOR = 0.6;
const TUNNEL_PENALTY_FACTOR = 2;

/** Ranges from 1 on the brightest street to `1 + penalty` on a street without glow. */
export function computeCostPerMeter(penalty: number, intensity: number): number {
  return 1 + penalty * (1 - intensity) ** 2;
}

function computePenalty({ wayClass, isInPark, layer }: StreetEdge): number {
  const penalty = PENALTY_BY_WAY_CLASS[wayClass];
  if (layer < 0) return penalty * TUNNEL_PENALTY_FACTOR;
  return isInPark && wayClass !== 'major_road' ? penalty * PARK_PENALTY_FACTOR : penalty;
}

/** One-way restrictions apply to rides only. */
export function buildRoutingEdges(
  { tileId, edges, publishedSegments }: TileStreets,
  type: ActivityType,
): RoutingEdge[] {
  const isRide = type === 'ride';
  const getUserCount = createEdgeUserCountLookup(tileId, publishedSegments);
  const permittedEdges = edges.filter((edge) => (isRide ? edge.rideDirection !== 'none' : edge.isWalkable));
  return permittedEdges.map((edge) => {
    const isReversed = isRide && edge.rideDirection === 'backward';
    return {
      startNodeId: isReversed ? edge.endNodeId : edge.startNodeId,
      endNodeId: isReversed ? edge.startNodeId : edge.endNodeId,
      points: isReversed ? edge.points.toReversed() : edge.points,
      lengthMeters: edge.lengthMeters,
      isOneWay: isRide && edge.rideDirection !== 'both',
      penalty: computePenalty(edge),
      userCount: getUserCount(edge),
    };
  });
}
