import type { Coordinate } from '@streetglow/core/geometry';
import type { PrivacyZone } from '@streetglow/core/privacy';
import Scan from 'lucide-react-native/icons/scan';
import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../data/services.ts';
import type { MapHandle, MapRegion } from '../../platform/map.ts';
import { Button } from '../../ui/Button.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { spacing } from '../../ui/tokens.ts';
import { createRegionAround, fitRegionToCircle } from '../map/map-region.ts';
import { useCurrentPosition } from '../map/use-current-position.ts';
import { createPositionMarker } from '../map/map-markers.tsx';
import { createZoneCircle, createZoneMarker } from '../map/zone-overlays.tsx';
import { PlaceSearchField, type PlaceSearchHandle } from '../places/PlaceSearchField.tsx';

type ZoneEditorMapProps = {
  mapRef: RefObject<MapHandle | null>;
  /** Null until the user chooses a position. */
  zone: PrivacyZone | null;
  locateButton: ReactNode;
  onSelectCenter: (center: Coordinate) => void;
};

const DEFAULT_REGION: MapRegion = { lat: 20, lon: 0, latDelta: 100, lonDelta: 100 };
const NEIGHBORHOOD_SPAN_METERS = 1200;
/** The search field covers the top of the map. */
const MAP_PADDING = { top: 60, right: 0, bottom: 0, left: 0 };

export function ZoneEditorMap({ mapRef, zone, locateButton, onSelectCenter }: ZoneEditorMapProps): ReactNode {
  const { MapView } = useServices().platform;
  const searchRef = useRef<PlaceSearchHandle>(null);
  const [initialRegion] = useState(zone ? fitRegionToCircle(zone, zone.radiusMeters) : DEFAULT_REGION);
  const [mapCenter, setMapCenter] = useState<Coordinate>(initialRegion);
  const { position } = useCurrentPosition({ isEnabled: !zone });
  const shouldCenterOnPositionRef = useRef(true);

  useEffect(() => {
    if (zone || !position || !shouldCenterOnPositionRef.current) return;
    shouldCenterOnPositionRef.current = false;
    mapRef.current?.animateToRegion(createRegionAround(position, NEIGHBORHOOD_SPAN_METERS));
  }, [zone, position, mapRef]);

  function handleDragStart(): void {
    shouldCenterOnPositionRef.current = false;
  }

  const positionMarkers = position ? [createPositionMarker(position)] : [];
  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        initialRegion={initialRegion}
        padding={MAP_PADDING}
        isInteractive
        circles={zone ? [createZoneCircle(zone)] : []}
        polylines={[]}
        markers={zone ? [createZoneMarker(zone)] : positionMarkers}
        onPress={() => searchRef.current?.closeSearch()}
        onLongPress={onSelectCenter}
        onDragStart={handleDragStart}
        onRegionChange={setMapCenter}
      />
      {!zone && (
        <>
          <View style={[StyleSheet.absoluteFill, styles.reticleLayer]}>
            <Icon icon={Scan} size={36} />
          </View>
          <Button
            label="Use map centre"
            icon={Scan}
            variant="secondary"
            size="small"
            onPress={() => onSelectCenter(mapCenter)}
            style={styles.centerButton}
          />
        </>
      )}
      <View style={[StyleSheet.absoluteFill, styles.searchLayer]}>
        <PlaceSearchField
          ref={searchRef}
          center={mapCenter}
          unavailableHint="You can still press and hold the map."
          trailing={locateButton}
          onSelect={onSelectCenter}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  centerButton: { position: 'absolute', bottom: spacing.xxl, alignSelf: 'center' },
  reticleLayer: { alignItems: 'center', justifyContent: 'center', paddingTop: MAP_PADDING.top, pointerEvents: 'none' },
  searchLayer: { paddingVertical: spacing.md, paddingHorizontal: spacing.screenMargin, pointerEvents: 'box-none' },
});
