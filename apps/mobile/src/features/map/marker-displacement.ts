import { createLocalProjection, offsetCoordinate, type Coordinate } from '@streetglow/core/geometry';
import type { MapMarker } from '../../platform/map.ts';

/** A pin whose centre is this near to the position on both axes covers the centre of the dot. */
const OVERLAP_POINTS = 24;
/** Half of a pin plus half of the dot. */
const SEPARATION_POINTS = 34;
/** A pin this little south still moves north, so that GPS noise does not flip a pin at the position between sides. */
const NORTH_BIAS_POINTS = 8;

/** Moves a marker that would cover the position dot directly above or below it. Zooming in reduces the offset. */
export function offsetFromPosition(marker: MapMarker, position: Coordinate, metersPerPoint: number): MapMarker {
  const { x: eastMeters, y: northMeters } = createLocalProjection(position).project(marker.coordinate);
  if (Math.max(Math.abs(eastMeters), Math.abs(northMeters)) > OVERLAP_POINTS * metersPerPoint) return marker;

  const direction = northMeters >= -NORTH_BIAS_POINTS * metersPerPoint ? 1 : -1;
  return {
    ...marker,
    coordinate: offsetCoordinate(position, eastMeters, direction * SEPARATION_POINTS * metersPerPoint),
  };
}
