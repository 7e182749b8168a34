import { wrapLongitude } from '@streetglow/core/geometry';
import { useEffect, useRef, type RefObject } from 'react';
import type MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { durationsMs } from '../../../ui/tokens.ts';
import type { MapRegion } from '../../map.ts';
import { convertToNativeRegion } from './map-conversions.ts';

type TileCamera = {
  /** Moves the camera now or, while it cannot move, as soon as it can. */
  requestRegion: (region: MapRegion) => void;
  setVisibleRegion: (region: MapRegion) => void;
};

const MAX_ANIMATED_ZOOM_LEVELS = 3;

function isNearbyRegion(current: MapRegion, target: MapRegion): boolean {
  const isLatitudeNearby = Math.abs(target.lat - current.lat) <= current.latDelta;
  const isLongitudeNearby = Math.abs(wrapLongitude(target.lon - current.lon)) <= current.lonDelta;
  const zoomLevelDifference = Math.abs(Math.log2(target.lonDelta / current.lonDelta));
  return isLatitudeNearby && isLongitudeNearby && zoomLevelDifference <= MAX_ANIMATED_ZOOM_LEVELS;
}

export function useTileCamera(mapViewRef: RefObject<MapView | null>, canMove: boolean): TileCamera {
  const visibleRegionRef = useRef<MapRegion | null>(null);
  const pendingRegionRef = useRef<MapRegion | null>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!canMove || !pendingRegionRef.current) return;
    mapViewRef.current?.animateToRegion(convertToNativeRegion(pendingRegionRef.current), 0);
    pendingRegionRef.current = null;
  }, [mapViewRef, canMove]);

  return {
    requestRegion(region) {
      if (!canMove) {
        pendingRegionRef.current = region;
        return;
      }
      // MapKit can skip the animation of a long move, and react-native-maps then suppresses onRegionChangeComplete.
      const isNearby = visibleRegionRef.current !== null && isNearbyRegion(visibleRegionRef.current, region);
      const durationMs = isNearby && !isMotionReduced ? durationsMs.long : 0;
      mapViewRef.current?.animateToRegion(convertToNativeRegion(region), durationMs);
    },
    setVisibleRegion(region) {
      visibleRegionRef.current = region;
    },
  };
}
