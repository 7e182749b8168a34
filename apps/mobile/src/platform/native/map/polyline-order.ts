import type { Coordinate } from '@streetglow/core/geometry';
import type { MapPolyline } from '../../map.ts';

/** `revision` increases whenever Apple Maps must add the line again to draw it in array order. */
export type OrderedPolyline = { polyline: MapPolyline; revision: number };

function areCoordinatesEqual(first: readonly Coordinate[], second: readonly Coordinate[]): boolean {
  if (first === second) return true;
  if (first.length !== second.length) return false;
  return first.every(({ lat, lon }, index) => lat === second[index]!.lat && lon === second[index]!.lon);
}

function arePolylinesEqual(first: MapPolyline, second: MapPolyline): boolean {
  const isStyleEqual = first.color === second.color && first.width === second.width;
  return isStyleEqual && areCoordinatesEqual(first.coordinates, second.coordinates);
}

/**
 * Apple Maps ignores zIndex and draws an added or updated line on top. So the first new, changed or moved line and all
 * lines after it get a new revision. An unchanged line keeps its previous object, which lets `memo` skip it.
 */
export function reconcilePolylines(
  previousLines: readonly OrderedPolyline[],
  polylines: readonly MapPolyline[],
): OrderedPolyline[] {
  const previousById = new Map(previousLines.map((line, index) => [line.polyline.id, { ...line, index }]));
  const lines: OrderedPolyline[] = [];
  let isOrderIntact = true;
  let lastPreviousIndex = -1;

  for (const polyline of polylines) {
    const previous = previousById.get(polyline.id);
    if (!previous) {
      isOrderIntact = false;
      lines.push({ polyline, revision: 0 });
      continue;
    }
    const isUnchanged = arePolylinesEqual(previous.polyline, polyline);
    if (!isUnchanged || previous.index < lastPreviousIndex) isOrderIntact = false;
    lastPreviousIndex = previous.index;
    lines.push({
      polyline: isUnchanged ? previous.polyline : polyline,
      revision: isOrderIntact ? previous.revision : previous.revision + 1,
    });
  }
  return lines;
}
