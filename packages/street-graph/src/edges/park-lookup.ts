import { computeBoundingBox, type Coordinate } from '@streetglow/core/geometry';
import type { ParkRecord } from '../map-records.ts';

/** The even-odd rule needs no assembled rings, so it works on a multipolygon's member ways as they are. */
function isInsideBoundaries({ lat, lon }: Coordinate, boundaries: ParkRecord['boundaries']): boolean {
  let crossingCount = 0;
  for (const boundary of boundaries) {
    for (let index = 1; index < boundary.length; index++) {
      const start = boundary[index - 1]!;
      const end = boundary[index]!;
      if (start.lat > lat === end.lat > lat) continue;
      const crossingLon = start.lon + ((end.lon - start.lon) * (lat - start.lat)) / (end.lat - start.lat);
      if (crossingLon > lon) crossingCount++;
    }
  }
  return crossingCount % 2 === 1;
}

/** Returns a function that tells whether a position lies in any of the parks. */
export function createParkLookup(parks: readonly ParkRecord[]): (position: Coordinate) => boolean {
  const boundedParks = parks.flatMap(({ boundaries }) => {
    const bounds = computeBoundingBox(boundaries.flat());
    return bounds ? [{ boundaries, bounds }] : [];
  });
  return (position) =>
    boundedParks.some(
      ({ boundaries, bounds }) =>
        position.lat >= bounds.minLat &&
        position.lat <= bounds.maxLat &&
        position.lon >= bounds.minLon &&
        position.lon <= bounds.maxLon &&
        isInsideBoundaries(position, boundaries),
    );
}
