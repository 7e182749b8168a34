import { Text } from 'react-native';
import type { MapMarker, MapPolyline, MapProps } from '../../src/platform/map.ts';

export function createMapProps(overrides: Partial<MapProps> = {}): MapProps {
  return {
    initialRegion: { lat: 0, lon: 10, latDelta: 0.01, lonDelta: 0.01 },
    isInteractive: true,
    circles: [],
    polylines: [],
    markers: [],
    ...overrides,
  };
}

/** A line that runs east from the centre of the initial region in steps of 0.001 degrees. */
export function createPolyline(id: string, pointCount = 2): MapPolyline {
  const coordinates = Array.from({ length: pointCount }, (_, index) => ({ lat: 0, lon: 10 + index / 1000 }));
  return { id, coordinates, color: '#FFA63D', width: 2 };
}

export function createMarker(overrides: Partial<MapMarker> = {}): MapMarker {
  return {
    id: 'post',
    coordinate: { lat: 0, lon: 10 },
    content: <Text>1</Text>,
    contentKey: '1',
    accessibilityLabel: 'Post by Ana',
    ...overrides,
  };
}
