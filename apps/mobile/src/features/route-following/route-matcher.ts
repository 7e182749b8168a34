import { computeDistanceMeters, type Coordinate } from '@streetglow/core/geometry';
import type { RoutePass } from './route-passes.ts';

/** Estimates the position along a route and the direction of travel, with an online Viterbi search. */
type RouteMatcher = {
  addPosition(position: Coordinate, passes: readonly RoutePass[]): void;
  /** Returns the distance to the end that lies ahead, which is the start for someone going the other way. */
  getRemainingMeters(): number;
  getTravelledMeters(): number;
};

/** `direction` is 1 from the route's start to its end. Costs are in metres of unexplained movement. */
type Hypothesis = { routeMeters: number; direction: 1 | -1; cost: number };

const DIRECTIONS = [1, -1] as const;
/** Over a shorter move, GPS noise hides the direction. */
const MIN_MOVE_METERS = 20;
const MOVE_TOLERANCE_METERS = 15;
const OFFSET_TOLERANCE_METERS = 20;
/** A shortcut costs about this much however long it is. The slope prefers the nearer of two places to rejoin. */
const SHORTCUT_COST = 300;
const SHORTCUT_COST_PER_METER = 0.01;
/** Turning back counts after about 120 m. */
const U_TURN_COST = 150;
/** Breaks the tie between both directions at the start of a loop. */
const INITIAL_REVERSE_COST = 10;
/** Keeps the work per fix constant on a route of many laps. */
const MAX_HYPOTHESIS_COUNT = 16;

function computeTransitionCost(
  previous: Hypothesis,
  routeMeters: number,
  direction: number,
  movedMeters: number,
): number {
  const advancedMeters = (routeMeters - previous.routeMeters) * direction;
  const errorMeters = Math.max(0, Math.abs(advancedMeters - movedMeters) - MOVE_TOLERANCE_METERS);
  const turnCost = direction === previous.direction ? 0 : U_TURN_COST;
  return turnCost + Math.min(errorMeters, SHORTCUT_COST + SHORTCUT_COST_PER_METER * errorMeters);
}

/** Returns the most likely hypothesis first. */
function advanceHypotheses(
  hypotheses: readonly Hypothesis[],
  passes: readonly RoutePass[],
  movedMeters: number,
): Hypothesis[] {
  const nextHypotheses = passes.flatMap(({ routeMeters, offsetMeters }) =>
    DIRECTIONS.map((direction) => {
      const pathCosts = hypotheses.map(
        (previous) => previous.cost + computeTransitionCost(previous, routeMeters, direction, movedMeters),
      );
      const offsetCost = Math.max(0, offsetMeters - OFFSET_TOLERANCE_METERS);
      return { routeMeters, direction, cost: Math.min(...pathCosts) + offsetCost };
    }),
  );
  return nextHypotheses.sort((first, second) => first.cost - second.cost).slice(0, MAX_HYPOTHESIS_COUNT);
}

export function createRouteMatcher(lengthMeters: number): RouteMatcher {
  let hypotheses: Hypothesis[] = [
    { routeMeters: 0, direction: 1, cost: 0 },
    { routeMeters: lengthMeters, direction: -1, cost: INITIAL_REVERSE_COST },
  ];
  let lastPosition: Coordinate | null = null;
  let travelledMeters = 0;

  return {
    addPosition(position, passes) {
      const movedMeters = computeDistanceMeters(lastPosition ?? position, position);
      if (passes.length === 0 || (lastPosition && movedMeters < MIN_MOVE_METERS)) return;
      hypotheses = advanceHypotheses(hypotheses, passes, movedMeters);
      lastPosition = position;
      travelledMeters += movedMeters;
    },
    getRemainingMeters() {
      const { routeMeters, direction } = hypotheses[0]!;
      return direction === 1 ? lengthMeters - routeMeters : routeMeters;
    },
    getTravelledMeters: () => travelledMeters,
  };
}
