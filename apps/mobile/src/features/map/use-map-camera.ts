import type { Coordinate } from '@streetglow/core/geometry';
import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { subscribeToLocalChanges } from '../../data/local-data.ts';
import { useUserServices } from '../../data/services.ts';
import type { LocationFix } from '../../platform/location-provider.ts';
import type { MapHandle, MapRegion } from '../../platform/map.ts';
import { findInitialRegion, GLOBAL_REGION, NEIGHBORHOOD_SPAN_METERS, storeLastRegion } from './initial-region.ts';
import { parseLinkedPoint, type MapLinkParameters } from './map-link.ts';
import { createRegionAround } from './map-region.ts';
import { isRecentFix } from './use-current-position.ts';

export const STREET_SPAN_METERS = 1200;

export type MapCamera = {
  initialRegion: MapRegion;
  /** Where the camera last came to rest. */
  region: MapRegion;
  centerOn(center: Coordinate, spanMeters: number): void;
  /** Centres on the position now or, without one, on the next fix. */
  centerOnPosition(): void;
  /** Keeps a late fix from moving the camera away from what the user is looking at. */
  cancelAutoCentering(): void;
  handleRegionChange(region: MapRegion): void;
};

export function useMapCamera(mapRef: RefObject<MapHandle | null>, position: LocationFix | null): MapCamera {
  const services = useUserServices();
  const navigation = useNavigation<{ setParams(parameters: MapLinkParameters): void }>();
  const { lat, lon } = useLocalSearchParams<MapLinkParameters>();
  const linkedPoint = useMemo(() => parseLinkedPoint({ lat, lon }), [lat, lon]);
  const [initialRegion] = useState(() =>
    linkedPoint ? createRegionAround(linkedPoint, STREET_SPAN_METERS) : (findInitialRegion(services) ?? GLOBAL_REGION),
  );
  const [region, setRegion] = useState(initialRegion);
  const isAutoCenteringRef = useRef(linkedPoint === null);

  const centerOn = useCallback(
    (center: Coordinate, spanMeters: number) => {
      isAutoCenteringRef.current = false;
      mapRef.current?.animateToRegion(createRegionAround(center, spanMeters));
    },
    [mapRef],
  );

  // On a cold start, a plain effect runs before the navigator accepts actions.
  useFocusEffect(
    useCallback(() => {
      if (!linkedPoint) return;
      centerOn(linkedPoint, STREET_SPAN_METERS);
      // Clearing the parameters lets the same link move the camera again.
      navigation.setParams({ lat: undefined, lon: undefined });
    }, [linkedPoint, centerOn, navigation]),
  );

  useEffect(() => {
    if (!position || !isAutoCenteringRef.current) return;
    centerOn(position, NEIGHBORHOOD_SPAN_METERS);
    isAutoCenteringRef.current = !isRecentFix(position, services.platform.clock.getTimeMs());
  }, [services, position, centerOn]);

  // On a new phone, the activities arrive after the map has opened on the world.
  useEffect(() => {
    if (initialRegion !== GLOBAL_REGION) return undefined;
    return subscribeToLocalChanges(services, 'activities', () => {
      const restoredRegion = isAutoCenteringRef.current && findInitialRegion(services);
      if (restoredRegion) mapRef.current?.animateToRegion(restoredRegion);
    });
  }, [services, initialRegion, mapRef]);

  return {
    initialRegion,
    region,
    centerOn,
    centerOnPosition() {
      if (position) centerOn(position, NEIGHBORHOOD_SPAN_METERS);
      else isAutoCenteringRef.current = true;
    },
    cancelAutoCentering() {
      isAutoCenteringRef.current = false;
    },
    handleRegionChange(nextRegion) {
      setRegion(nextRegion);
      storeLastRegion(services, nextRegion);
    },
  };
}
