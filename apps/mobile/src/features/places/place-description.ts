import { computeDistanceMeters, type Coordinate } from '@streetglow/core/geometry';
import { formatDistance, joinMeasurement, type UnitSystem } from '@streetglow/core/units';
import type { Place } from '../../data/place-search.ts';

/** The distance tells equal names in one city apart. Farther away, the city does. */
const MAX_SHOWN_DISTANCE_METERS = 50_000;

/** Returns the text under a place's name, such as "Berlin, Germany". */
export function formatPlaceArea({ name, city, country }: Place): string {
  return [city === name ? '' : city, country].filter((part) => part !== '').join(', ');
}

export function formatPlaceDistance(
  place: Place,
  center: Coordinate | null,
  unitSystem: UnitSystem,
): string | undefined {
  const distanceMeters = center ? computeDistanceMeters(center, place) : Infinity;
  if (distanceMeters > MAX_SHOWN_DISTANCE_METERS) return undefined;
  return joinMeasurement(formatDistance(distanceMeters, unitSystem, 1));
}
