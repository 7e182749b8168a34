import type { ActivityType } from '@streetglow/core/activity';
import { computeDistanceMeters, type Coordinate } from '@streetglow/core/geometry';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalData } from '../../data/local-data.ts';
import { useServices } from '../../data/services.ts';
import type { MapCircle, MapHandle, MapRegion } from '../../platform/map.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { sizes, spacing, traceStyles } from '../../ui/tokens.ts';
import { useGlowOverlays } from '../glow/use-glow-overlays.ts';
import { findInitialRegion, WORLD_REGION } from '../map/initial-region.ts';
import { createPositionMarker } from '../map/map-markers.tsx';
import { createRegionAround, fitRegionToLines } from '../map/map-region.ts';
import { StatusBarScrim } from '../map/StatusBarScrim.tsx';
import { useFollowedRoute } from '../route-following/followed-route.ts';
import { useRouteOverlays } from '../route-following/use-route-overlays.ts';
import type { LiveLine } from './live-line.ts';
import { useLiveLineOverlays } from './use-live-line-overlays.ts';

type RecordMapProps = {
  type: ActivityType;
  position: Coordinate | null;
  line: LiveLine;
  isRecording: boolean;
  /** The height that the panel below covers. */
  paddingBottom: number;
  /** Shown over the map. */
  children: ReactNode;
};

const SPAN_METERS_BY_TYPE: Record<ActivityType, number> = { run: 1100, walk: 700, ride: 2200 };
/** Before Start, a wider view shows where the glow leads. */
const READY_SPAN_FACTOR = 2;
/** The camera moves only after this fraction of its span, so that it rests between moves and glow can load. */
const MIN_CAMERA_MOVE_FRACTION = 0.03;
const NO_CIRCLES: MapCircle[] = [];

/**
 * Shows the glow, the followed route and the line so far. Until the user drags the map, the camera follows `position`,
 * or frames the followed route before Start.
 */
export function RecordMap({ type, position, line, isRecording, paddingBottom, children }: RecordMapProps): ReactNode {
  const { MapView } = useServices().platform;
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const [visibleRegion, setVisibleRegion] = useState<MapRegion | null>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const lastKnownCenter = useLocalData('activities', findInitialRegion);
  const target = position ?? lastKnownCenter;
  const [center, setCenter] = useState(target);

  const spanMeters = SPAN_METERS_BY_TYPE[type] * (isRecording ? 1 : READY_SPAN_FACTOR);
  if (target && (!center || computeDistanceMeters(center, target) > spanMeters * MIN_CAMERA_MOVE_FRACTION)) {
    setCenter(target);
  }
  const routeLine = useFollowedRoute()?.line;
  const cameraRegion = useMemo(() => {
    if (routeLine && !isRecording) return fitRegionToLines([routeLine]);
    return center && createRegionAround(center, spanMeters);
  }, [routeLine, isRecording, center, spanMeters]);
  useEffect(() => {
    if (cameraRegion && isFollowing) mapRef.current?.animateToRegion(cameraRegion);
  }, [cameraRegion, isFollowing]);

  const glowOverlays = useGlowOverlays(visibleRegion, type, {
    isDimmed: isRecording || routeLine !== undefined,
  }).overlays;
  const routeOverlays = useRouteOverlays(routeLine, visibleRegion, traceStyles.followed);
  const lineOverlays = useLiveLineOverlays(line);
  const polylines = useMemo(
    () => [...glowOverlays, ...routeOverlays, ...lineOverlays],
    [glowOverlays, routeOverlays, lineOverlays],
  );

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          ref={mapRef}
          initialRegion={cameraRegion ?? WORLD_REGION}
          padding={{ top: insets.top + sizes.touchTarget, right: 0, bottom: paddingBottom, left: 0 }}
          isInteractive
          circles={NO_CIRCLES}
          polylines={polylines}
          markers={position ? [createPositionMarker(position)] : []}
          onDragStart={() => setIsFollowing(false)}
          onRegionChange={setVisibleRegion}
        />
      </View>
      <StatusBarScrim />
      {children}
      {position && !isFollowing && (
        <IconButton
          icon={LocateFixed}
          label="Follow my location"
          onPress={() => setIsFollowing(true)}
          style={[styles.followButton, { top: insets.top + spacing.xs }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: 150, overflow: 'hidden' },
  followButton: { position: 'absolute', right: spacing.md },
});
