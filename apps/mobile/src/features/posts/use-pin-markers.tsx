import { router } from 'expo-router';
import { useState } from 'react';
import type { MapMarker } from '../../platform/map.ts';
import type { PinCluster } from './pin-clusters.ts';
import { formatPinCount, getPinTitle } from './pin-labels.ts';
import { PinMarker } from './PinMarker.tsx';
import { hasPhoto } from './pins.ts';
import { useActivityPins } from './post-queries.ts';

/** A marker of one pin opens it, and a marker of several calls `onPressCluster`. */
export function useClusterMarkers(clusters: PinCluster[], onPressCluster?: (cluster: PinCluster) => void): MapMarker[] {
  // Android draws a marker to a bitmap, which must be redrawn after each image load.
  const [loadCountsByPinId, setLoadCountsByPinId] = useState<Record<string, number>>({});

  function incrementLoadCount(pinId: string): void {
    setLoadCountsByPinId((counts) => ({ ...counts, [pinId]: (counts[pinId] ?? 0) + 1 }));
  }

  return clusters.map((cluster) => {
    const pinCount = cluster.pins.length;
    const pin = cluster.pins.find(hasPhoto) ?? cluster.pins[0]!;
    return {
      id: `pin:${pin.id}`,
      coordinate: cluster.center,
      content: <PinMarker pin={pin} pinCount={pinCount} onPhotoSettled={() => incrementLoadCount(pin.id)} />,
      contentKey: [pinCount, pin.syncState, hasPhoto(pin), loadCountsByPinId[pin.id]].join(),
      accessibilityLabel: pinCount > 1 ? formatPinCount(pinCount) : getPinTitle(pin),
      onPress: () => (pinCount > 1 ? onPressCluster?.(cluster) : router.navigate(`/pin/${pin.id}`)),
    };
  });
}

export function useActivityPinMarkers(activityId: string): MapMarker[] {
  const pins = useActivityPins(activityId);
  return useClusterMarkers(pins.map((pin) => ({ center: { lat: pin.lat, lon: pin.lon }, pins: [pin] })));
}
