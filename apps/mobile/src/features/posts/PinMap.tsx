import type { Coordinate } from '@streetglow/core/geometry';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../data/services.ts';
import type { MapRegion } from '../../platform/map.ts';
import { mapColors } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useGlowOverlays } from '../glow/use-glow-overlays.ts';
import { createSelectionMarker } from '../map/map-markers.tsx';
import { createRegionAround } from '../map/map-region.ts';
import { NO_CIRCLES } from '../map/zone-overlays.tsx';

type PinMapProps = { position: Coordinate; spanMeters: number; style: StyleProp<ViewStyle> };

/** A static map of a pin's surroundings, which opens the Map there. */
export function PinMap({ position: { lat, lon }, spanMeters, style }: PinMapProps): ReactNode {
  const { MapView } = useServices().platform;
  const [region, setRegion] = useState<MapRegion | null>(null);
  const { overlays } = useGlowOverlays(region, 'all');
  return (
    <Touchable
      aria-label="Show on the map"
      onPress={() => router.dismissTo({ pathname: '/', params: { lat, lon } })}
      style={[styles.map, style]}
    >
      <MapView
        key={`${lat},${lon}`}
        initialRegion={createRegionAround({ lat, lon }, spanMeters)}
        isInteractive={false}
        circles={NO_CIRCLES}
        polylines={overlays}
        markers={[createSelectionMarker({ lat, lon }, 'Pin location')]}
        onRegionChange={setRegion}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: mapColors.land, pointerEvents: 'box-only' },
});
