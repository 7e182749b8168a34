import { wrapLongitude, type Coordinate } from '@streetglow/core/geometry';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../data/services.ts';
import type { LocationFix } from '../../platform/location-provider.ts';
import type { LocationIssue } from '../map/location-issues.ts';
import { parseLinkedPoint, type MapLinkParameters } from '../map/map-link.ts';
import { isRecentFix } from '../map/use-current-position.ts';
import { useMapLocation } from '../map/use-map-location.ts';

export type LoopStart = {
  /** Null while the loops should start at the user's position and it is unknown. */
  point: Coordinate | null;
  isUserPosition: boolean;
  locationIssue: LocationIssue;
  startAtPoint: (point: Coordinate) => void;
  startAtUserPosition: () => void;
};

/** The first fix can come from a cell tower. */
const MAX_FIX_ACCURACY_METERS = 150;

function isUsableStart(fix: LocationFix, nowMs: number): boolean {
  return fix.accuracyMeters <= MAX_FIX_ACCURACY_METERS && isRecentFix(fix, nowMs);
}

/** Starts at the linked point, or else at the first usable fix. Later fixes are ignored, so the loops stay the same. */
export function useLoopStart(): LoopStart {
  const { clock } = useServices().platform;
  const { lat, lon } = useLocalSearchParams<MapLinkParameters>();
  const [point, setPoint] = useState(() => parseLinkedPoint({ lat, lon }));
  const [isUserPosition, setIsUserPosition] = useState(point === null);
  const { position, issue, requestLocation } = useMapLocation();
  if (!point && position && isUsableStart(position, clock.getTimeMs()))
    setPoint({ lat: position.lat, lon: position.lon });

  const requestInitialLocation = useEffectEvent(() => {
    if (isUserPosition) requestLocation();
  });
  useEffect(() => requestInitialLocation(), []);

  return {
    point,
    isUserPosition,
    locationIssue: issue ?? 'awaitingFix',
    startAtPoint(nextPoint) {
      setPoint({ lat: nextPoint.lat, lon: wrapLongitude(nextPoint.lon) });
      setIsUserPosition(false);
    },
    startAtUserPosition() {
      setPoint(null);
      setIsUserPosition(true);
      requestLocation();
    },
  };
}
