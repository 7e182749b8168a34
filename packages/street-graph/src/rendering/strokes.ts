import { computeBearingDegrees } from '@streetglow/core/geometry';
import { groupEndsByPosition, type GlowLine, type LineEnd } from './glow-line.ts';

/** Lines that continue one another, each starting where the previous one ends. */
export type Stroke = GlowLine[];

type Continuations = { atStart: Map<GlowLine, LineEnd>; atEnd: Map<GlowLine, LineEnd> };

/** A popular route turns a corner rather than continue into a street with a quarter of its users. */
const TURN_DEGREES_PER_LOG_COUNT = 65;

/** Pairs the ends that meet at one position, the straightest and most similar first. */
function pairEnds(ends: readonly LineEnd[]): [LineEnd, LineEnd][] {
  if (ends.length === 2) return [[ends[0]!, ends[1]!]];

  const bearings = ends.map((end) => computeBearingDegrees(end.point, end.innerPoint));
  const candidates = ends.flatMap((first, firstIndex) =>
    ends.slice(0, firstIndex).map((second, secondIndex) => {
      const turnDegrees = Math.abs(180 - Math.abs(bearings[firstIndex]! - bearings[secondIndex]!));
      const logCountDifference = Math.abs(Math.log(first.line.userCount / second.line.userCount));
      return { first, second, cost: turnDegrees + TURN_DEGREES_PER_LOG_COUNT * logCountDifference };
    }),
  );
  const pairs: [LineEnd, LineEnd][] = [];
  for (const { first, second } of candidates.sort((left, right) => left.cost - right.cost)) {
    if (!pairs.some((pair) => pair.includes(first) || pair.includes(second))) pairs.push([first, second]);
  }
  return pairs;
}

function findContinuations(lines: readonly GlowLine[]): Continuations {
  const atStart = new Map<GlowLine, LineEnd>();
  const atEnd = new Map<GlowLine, LineEnd>();
  for (const ends of groupEndsByPosition(lines).values()) {
    if (ends.length < 2) continue;
    for (const [first, second] of pairEnds(ends)) {
      (first.isStart ? atStart : atEnd).set(first.line, second);
      (second.isStart ? atStart : atEnd).set(second.line, first);
    }
  }
  return { atStart, atEnd };
}

function reverseLine(line: GlowLine): GlowLine {
  return { ...line, points: line.points.toReversed() };
}

/** Joins lines along their straightest continuation. Every line belongs to exactly one stroke. */
export function joinIntoStrokes(lines: readonly GlowLine[]): Stroke[] {
  const { atStart, atEnd } = findContinuations(lines);
  const remainingLines = new Set(lines);

  function takeLinesFrom(firstEnd: LineEnd | undefined): Stroke {
    const stroke: Stroke = [];
    let end = firstEnd;
    while (end && remainingLines.delete(end.line)) {
      stroke.push(end.isStart ? end.line : reverseLine(end.line));
      end = (end.isStart ? atEnd : atStart).get(end.line);
    }
    return stroke;
  }

  const strokes: Stroke[] = [];
  for (const line of remainingLines) {
    remainingLines.delete(line);
    const followingLines = takeLinesFrom(atEnd.get(line));
    const precedingLines = takeLinesFrom(atStart.get(line)).map(reverseLine).reverse();
    strokes.push([...precedingLines, line, ...followingLines]);
  }
  return strokes;
}
