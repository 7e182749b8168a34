import type { Coordinate } from '@streetglow/core/geometry';
import { appendToMultimap } from '../multimap.ts';

/** One segment, or several merged ones with the first one's id and their mean user count. */
export type GlowLine = { segmentId: string; userCount: number; points: Coordinate[] };

/** One of the two ends of a line. `innerPoint` is the vertex next to it. */
export type LineEnd = { line: GlowLine; isStart: boolean; point: Coordinate; innerPoint: Coordinate };

/** Positions come from encoded polylines, so lines that meet have equal keys. */
export function getPositionKey({ lat, lon }: Coordinate): number {
  return Math.round(lat * 1e5) * 1e8 + Math.round(lon * 1e5);
}

export function getOppositePoint({ line, isStart }: LineEnd): Coordinate {
  return isStart ? line.points.at(-1)! : line.points[0]!;
}

export function groupEndsByPosition(lines: readonly GlowLine[]): Map<number, LineEnd[]> {
  const endsByPosition = new Map<number, LineEnd[]>();
  for (const line of lines) {
    const { points } = line;
    const ends: LineEnd[] = [
      { line, isStart: true, point: points[0]!, innerPoint: points[1]! },
      { line, isStart: false, point: points.at(-1)!, innerPoint: points.at(-2)! },
    ];
    for (const end of ends) appendToMultimap(endsByPosition, getPositionKey(end.point), end);
  }
  return endsByPosition;
}
