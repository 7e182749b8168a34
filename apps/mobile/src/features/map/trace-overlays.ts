import type { Coordinate } from '@streetglow/core/geometry';
import type { MapPolyline } from '../../platform/map.ts';
import { traceStyles, type LineStyle } from '../../ui/tokens.ts';

type Lines = readonly (readonly Coordinate[])[];

/** Returns one polyline for each line with at least two coordinates. `idPrefix` must be unique on the map. */
export function buildLineOverlays(idPrefix: string, lines: Lines, style: LineStyle): MapPolyline[] {
  return lines
    .map((coordinates, index) => ({ id: `${idPrefix}:${index}`, coordinates, ...style }))
    .filter(({ coordinates }) => coordinates.length >= 2);
}

/** Returns the polylines of one route in draw order: casings, hidden parts, visible parts. */
export function buildTraceOverlays(traceId: string, lines: Lines, hiddenLines: Lines = []): MapPolyline[] {
  return [
    ...buildLineOverlays(`${traceId}:hidden-casing`, hiddenLines, traceStyles.casing),
    ...buildLineOverlays(`${traceId}:casing`, lines, traceStyles.casing),
    ...buildLineOverlays(`${traceId}:hidden`, hiddenLines, traceStyles.hidden),
    ...buildLineOverlays(`${traceId}:own`, lines, traceStyles.own),
  ];
}
