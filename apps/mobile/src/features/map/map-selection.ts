import { MAX_NEAREST_SEGMENT_RADIUS_METERS } from '@streetglow/api/contracts/glow';
import type { Coordinate } from '@streetglow/core/geometry';
import type { Place } from '../../data/place-search.ts';
import type { MapPolyline } from '../../platform/map.ts';
import { sizes } from '../../ui/tokens.ts';
import type { SegmentSearchArea } from '../glow/glow-queries.ts';
import { findNearestPolylinePoint } from './polyline-hit-test.ts';

/** What the orange dot marks and the bottom panel describes. */
export type MapSelection = { kind: 'street'; target: SegmentSearchArea } | { kind: 'place'; target: Place };

/** A drawn line is simplified and joined at junctions, so it can lie beside its segment. */
const MIN_SEGMENT_RADIUS_METERS = 30;

/** Tests the press against the drawn glow, so a press beside it sends no position to the server. */
export function findStreetSelection(
  glowOverlays: readonly MapPolyline[],
  pressedPoint: Coordinate,
  metersPerPoint: number,
): MapSelection | null {
  const touchRadiusMeters = (sizes.touchTarget / 2) * metersPerPoint;
  const point = findNearestPolylinePoint(glowOverlays, pressedPoint, touchRadiusMeters);
  if (!point) return null;
  const radiusMeters = Math.min(
    MAX_NEAREST_SEGMENT_RADIUS_METERS,
    Math.max(MIN_SEGMENT_RADIUS_METERS, touchRadiusMeters),
  );
  return { kind: 'street', target: { ...point, radiusMeters } };
}

export function getSelectionLabel(selection: MapSelection): string {
  return selection.kind === 'place' ? selection.target.name : 'Selected street';
}
