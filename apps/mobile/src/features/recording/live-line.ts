import type { Coordinate } from '@streetglow/core/geometry';
import { simplifyLine } from '@streetglow/core/polyline';
import type { RoutePoint } from '@streetglow/core/route-builder';

/** The route so far. A fix changes only `tail`, so the map redraws a bounded number of points. */
export type LiveLine = {
  /** One simplified line per continuous section. The array keeps its identity until the tail is frozen. */
  frozenLines: readonly (readonly Coordinate[])[];
  tail: readonly Coordinate[];
  hasSignalGap: boolean;
};

export const EMPTY_LIVE_LINE: LiveLine = { frozenLines: [], tail: [], hasSignalGap: false };

const MAX_TAIL_POINT_COUNT = 60;
/** Less than a pixel at the zoom level of the live map. */
const TOLERANCE_METERS = 2;

export function extendLiveLine(line: LiveLine, { lat, lon, connection }: RoutePoint): LiveLine {
  const coordinate = { lat, lon };
  if (connection === 'none') return { ...line, frozenLines: appendTailToFrozenLines(line), tail: [coordinate] };

  const hasSignalGap = line.hasSignalGap || connection === 'signal_gap';
  const extendedLine = { ...line, tail: [...line.tail, coordinate], hasSignalGap };
  if (extendedLine.tail.length < MAX_TAIL_POINT_COUNT) return extendedLine;
  return { ...extendedLine, frozenLines: appendTailToFrozenLines(extendedLine), tail: [coordinate] };
}

function appendTailToFrozenLines({ frozenLines, tail }: LiveLine): LiveLine['frozenLines'] {
  if (tail.length < 2) return frozenLines;
  const chunk = simplifyLine(tail, TOLERANCE_METERS);
  const lastLine = frozenLines.at(-1) ?? [];
  const lastCoordinate = lastLine.at(-1);
  const isContinuation = lastCoordinate?.lat === tail[0]?.lat && lastCoordinate?.lon === tail[0]?.lon;
  return isContinuation ? frozenLines.with(-1, lastLine.concat(chunk.slice(1))) : [...frozenLines, chunk];
}
