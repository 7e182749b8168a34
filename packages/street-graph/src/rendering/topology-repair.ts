import type { LocalProjection } from '@streetglow/core/geometry';
import { computeLineLengthMeters } from '@streetglow/core/polyline';
import { computePlanarDistance, createChordSearch, projectOntoChord } from '../chords.ts';
import { getOppositePoint, getPositionKey, groupEndsByPosition, type GlowLine, type LineEnd } from './glow-line.ts';

type EndsByPosition = Map<number, LineEnd[]>;

/** The longest gap that is bridged straight ahead. Sideways it is about 60% of this, and backwards 40%. */
const MAX_GAP_METERS = 42;
const TURN_PENALTY = 0.7;
/** Two positions that the glow already connects within this length need no connector. */
const MAX_DETOUR_METERS = 80;
const MAX_SPUR_METERS = 35;

function listConnectedPositions(endsByPosition: EndsByPosition, startKey: number): Set<number> {
  const metersByPosition = new Map([[startKey, 0]]);
  const pendingKeys = [startKey];
  for (const key of pendingKeys) {
    for (const end of endsByPosition.get(key)!) {
      const oppositeKey = getPositionKey(getOppositePoint(end));
      const meters = metersByPosition.get(key)! + computeLineLengthMeters(end.line.points);
      if (meters >= (metersByPosition.get(oppositeKey) ?? MAX_DETOUR_METERS)) continue;
      metersByPosition.set(oppositeKey, meters);
      pendingKeys.push(oppositeKey);
    }
  }
  return new Set(pendingKeys);
}

/**
 * Connects each dangling end to nearby glow. Merging parallel ways leaves such gaps: a path ends on a sidewalk while
 * the glow follows the road, or the glow changes from one carriageway to the other.
 */
function createConnectors(lines: readonly GlowLine[], { project }: LocalProjection): GlowLine[] {
  const endsByPosition = groupEndsByPosition(lines);
  const nodes = [...endsByPosition].map(([key, ends]) => ({ key, ends, point: project(ends[0]!.point) }));
  const searchNodes = createChordSearch(nodes.map(({ point }) => ({ start: point, end: point })));

  const gaps = nodes
    .filter((node) => node.ends.length === 1)
    .flatMap((source) => {
      const direction = { start: project(source.ends[0]!.innerPoint), end: source.point };
      const directionMeters = computePlanarDistance(direction.start, direction.end);
      return searchNodes(source.point, MAX_GAP_METERS).map((index) => {
        const target = nodes[index]!;
        const gapMeters = computePlanarDistance(source.point, target.point);
        const forwardMeters = (projectOntoChord(target.point, direction) - 1) * directionMeters;
        return { source, target, cost: gapMeters + TURN_PENALTY * (gapMeters - forwardMeters) };
      });
    })
    .filter((gap) => gap.cost <= MAX_GAP_METERS)
    .sort((first, second) => first.cost - second.cost);

  const connectors: GlowLine[] = [];
  for (const { source, target } of gaps) {
    if (source.ends.length > 1 || listConnectedPositions(endsByPosition, source.key).has(target.key)) continue;
    const { line, point, isStart } = source.ends[0]!;
    const segmentId = `${line.segmentId}:${isStart ? 'start' : 'end'}`;
    const connector = { segmentId, userCount: line.userCount, points: [point, target.ends[0]!.point] };
    for (const [key, ends] of groupEndsByPosition([connector])) endsByPosition.get(key)!.push(...ends);
    connectors.push(connector);
  }
  return connectors;
}

/** Returns the lines from a dangling end to the next junction or end, or none if they are too long for a spur. */
function listSpurLines(endsByPosition: EndsByPosition, danglingEnd: LineEnd): GlowLine[] {
  const spurLines: GlowLine[] = [];
  let lengthMeters = computeLineLengthMeters(danglingEnd.line.points);
  let end = danglingEnd;
  while (lengthMeters <= MAX_SPUR_METERS) {
    const { line } = end;
    spurLines.push(line);
    const nextEnds = endsByPosition.get(getPositionKey(getOppositePoint(end)))!.filter((next) => next.line !== line);
    if (nextEnds.length !== 1) return spurLines;
    end = nextEnds[0]!;
    lengthMeters += computeLineLengthMeters(end.line.points);
  }
  return [];
}

function removeSpurs(lines: readonly GlowLine[]): GlowLine[] {
  const endsByPosition = groupEndsByPosition(lines);
  const danglingEnds = [...endsByPosition.values()].filter((ends) => ends.length === 1).flat();
  const spurLines = new Set(danglingEnds.flatMap((end) => listSpurLines(endsByPosition, end)));
  return lines.filter((line) => !spurLines.has(line));
}

/** Bridges short gaps between published segments, then removes short dead ends and isolated fragments. */
export function repairTopology(lines: readonly GlowLine[], projection: LocalProjection): GlowLine[] {
  return removeSpurs([...lines, ...createConnectors(lines, projection)]);
}
