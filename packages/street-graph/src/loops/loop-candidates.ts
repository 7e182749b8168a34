import type { Coordinate } from '@streetglow/core/geometry';
import { computeLineLengthMeters, simplifyLine } from '@streetglow/core/polyline';
import { computeIntensity } from '../publication/published-segment.ts';
import { MAX_LENGTH_ERROR } from './loop-closing.ts';
import {
  computeOverlapShare,
  computeRepeatedShare,
  computeRoundness,
  createLoopShape,
  type LoopShape,
} from './loop-shape.ts';
import { buildLine } from './paths.ts';
import { computeCostPerMeter } from './routing-edges.ts';
import { readArcEdge, type RoutingGraph } from './routing-graph.ts';

/** `line` ends at its start. `popularShare` is the fraction of the length on popular streets. */
export type Loop = { line: Coordinate[]; lengthMeters: number; popularShare: number };

/** A lower `score` is better. */
export type LoopCandidate = { loop: Loop; shape: LoopShape; score: number; isPreferred: boolean };

/** The intensity from which the map draws a street above its dimmest level. */
const MIN_POPULAR_INTENSITY = 0.5;

const SIMPLIFICATION_TOLERANCE_METERS = 2;

const PREFERRED_LIMITS = { lengthError: 0.05, repeatedShare: 0.08 };
/** For sparse networks and for starts on a long dead end, where no loop meets the preferred limits. */
const ACCEPTED_LIMITS = { lengthError: MAX_LENGTH_ERROR, repeatedShare: 0.3 };

const SCORE_WEIGHTS = { lengthError: 3, repeatedShare: 4, narrowness: 1.5 };
const MAX_OVERLAP_SHARE = 0.55;
export const MAX_LOOP_COUNT = 3;

/** Returns null for a loop outside the accepted limits. */
export function createCandidate(
  graph: RoutingGraph,
  arcs: readonly number[],
  distanceMeters: number,
): LoopCandidate | null {
  const line = simplifyLine(buildLine(graph, arcs), SIMPLIFICATION_TOLERANCE_METERS);
  const lengthMeters = computeLineLengthMeters(line);
  const lengthError = Math.abs(lengthMeters / distanceMeters - 1);
  if (lengthError > ACCEPTED_LIMITS.lengthError) return null;

  const shape = createLoopShape(line);
  const repeatedShare = computeRepeatedShare(shape);
  if (repeatedShare > ACCEPTED_LIMITS.repeatedShare) return null;

  let routeMeters = 0;
  let cost = 0;
  let popularMeters = 0;
  for (const arc of arcs) {
    const edge = readArcEdge(graph, arc);
    const intensity = computeIntensity(edge.userCount, graph.maxUserCount);
    routeMeters += edge.lengthMeters;
    cost += edge.lengthMeters * computeCostPerMeter(edge.penalty, intensity);
    if (intensity >= MIN_POPULAR_INTENSITY) popularMeters += edge.lengthMeters;
  }
  const shapePenalty =
    SCORE_WEIGHTS.lengthError * lengthError +
    SCORE_WEIGHTS.repeatedShare * repeatedShare +
    SCORE_WEIGHTS.narrowness * (1 - computeRoundness(shape));
  return {
    loop: { line, lengthMeters, popularShare: popularMeters / routeMeters },
    shape,
    score: Math.log(cost / routeMeters) + shapePenalty,
    isPreferred: lengthError <= PREFERRED_LIMITS.lengthError && repeatedShare <= PREFERRED_LIMITS.repeatedShare,
  };
}

/** Returns the best candidates that differ from each other, best first. */
export function selectCandidates(candidates: readonly LoopCandidate[]): LoopCandidate[] {
  const preferredCandidates = candidates.filter((candidate) => candidate.isPreferred);
  const eligibleCandidates = preferredCandidates.length > 0 ? preferredCandidates : candidates;
  const selection: LoopCandidate[] = [];
  for (const candidate of eligibleCandidates.toSorted((first, second) => first.score - second.score)) {
    const isDistinct = selection.every(({ shape }) => computeOverlapShare(candidate.shape, shape) <= MAX_OVERLAP_SHARE);
    if (isDistinct) selection.push(candidate);
    if (selection.length === MAX_LOOP_COUNT) break;
  }
  return selection;
}
