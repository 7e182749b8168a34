import { wrapLongitude, type Coordinate } from '@streetglow/core/geometry';
import type { LatLng, Region } from 'react-native-maps';
import type { MapRegion } from '../../map.ts';

// Google builds bounds from the two edges, which coincide at a span of 360 degrees.
const MAX_LON_DELTA = 359;

export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: wrapLongitude(longitude) };
}

/** Limits the spans, because MapKit raises an exception for an invalid region. */
export function convertToNativeRegion({ lat, lon, latDelta, lonDelta }: MapRegion): Region {
  const maxLatDelta = 2 * (90 - Math.abs(lat));
  return {
    latitude: lat,
    longitude: wrapLongitude(lon),
    latitudeDelta: Math.min(latDelta, maxLatDelta),
    longitudeDelta: Math.min(lonDelta, MAX_LON_DELTA),
  };
}

export function convertFromNativeRegion(region: Region): MapRegion {
  // Android subtracts the west edge from the east edge, which is negative across the antimeridian.
  const lonDelta = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  return { ...convertFromLatLng(region), latDelta: region.latitudeDelta, lonDelta };
}

/** MapKit would join the two sides of the antimeridian with a line around the globe. */
export function splitAtAntimeridian(coordinates: readonly Coordinate[]): Coordinate[][] {
  let currentPart: Coordinate[] = [];
  const parts = [currentPart];
  for (const coordinate of coordinates) {
    const previous = currentPart.at(-1);
    if (previous && Math.abs(coordinate.lon - previous.lon) > 180) {
      const edgeLon = Math.sign(previous.lon) * 180;
      const lonDifference = wrapLongitude(coordinate.lon - previous.lon);
      const fraction = lonDifference === 0 ? 0 : (edgeLon - previous.lon) / lonDifference;
      const lat = previous.lat + fraction * (coordinate.lat - previous.lat);
      currentPart.push({ lat, lon: edgeLon });
      currentPart = [{ lat, lon: -edgeLon }];
      parts.push(currentPart);
    }
    currentPart.push(coordinate);
  }
  return parts.filter((part) => part.length >= 2);
}
