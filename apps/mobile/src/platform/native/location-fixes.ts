import type { LocationObject } from 'expo-location';
import type { LocationFix } from '../location-provider.ts';

/** Drops locations without a positive accuracy, which marks an invalid position. */
export function convertLocationsToFixes(locations: LocationObject[]): LocationFix[] {
  return locations.map(convertLocationToFix).filter((fix) => fix !== null);
}

function convertLocationToFix({ coords, timestamp }: LocationObject): LocationFix | null {
  if (coords.accuracy === null || coords.accuracy <= 0) return null;
  // An unknown speed is -1 on iOS and 0 on Android.
  const hasSpeed = coords.speed !== null && coords.speed > 0;
  // An unknown altitude has a negative accuracy on iOS and is exactly 0 on Android.
  const hasAltitude = coords.altitude !== 0 && (coords.altitudeAccuracy ?? 0) >= 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    recordedAt: Math.round(timestamp),
    accuracyMeters: coords.accuracy,
    speedMetersPerSecond: hasSpeed ? coords.speed : null,
    elevationMeters: hasAltitude ? coords.altitude : null,
  };
}
