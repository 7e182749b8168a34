import type { ActivityType } from '@streetglow/core/activity';
import { computeDistanceMeters, type Coordinate } from '@streetglow/core/geometry';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalData } from '../../../data/local-data.ts';
import { useServices } from '../../../data/services.ts';
import type { MapHandle, MapRegion } from '../../../platform/map.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { StatusBarScrim } from '../../../ui/StatusBarScrim.tsx';
import { sizes, spacing, traceStyles } from '../../../ui/tokens.ts';
import { useGlowOverlays } from '../../glow/use-glow-overlays.ts';
import { findInitialRegion, GLOBAL_REGION } from '../../map/initial-region.ts';
import { createPositionMarker } from '../../map/map-markers.tsx';
import { createRegionAround, fitRegionToLines } from '../../map/map-region.ts';
import { useMapFrame } from '../../map/use-map-frame.ts';
import { NO_CIRCLES } from '../../map/zone-overlays.tsx';
import { useFollowedRoute } from '../../route-following/followed-route.ts';
import { useRouteOverlays } from '../../route-following/use-route-overlays.ts';
import type { LiveLine } from '../live-line.ts';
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
/** On a followed route, a closer view shows the next turn. */
const ROUTE_SPAN_FACTOR = 0.5;
/** The camera moves only after this fraction of its span, so that it rests between moves and glow can load. */
const MIN_CAMERA_MOVE_FRACTION = 0.03;

/**
 * Shows the glow, the followed route and the line so far. Until the user drags the map, the camera follows `position`,
 * or frames the followed route before Start.
 */
export function RecordMap({ type, position, line, isRecording, paddingBottom, children }: RecordMapProps): ReactNode {
  const { MapView } = useServices().platform;
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState<MapRegion | null>(null);
  // During a recording, padding for the badges would move the position marker onto a warning at the bottom edge.
  const paddingTop = insets.top + (isRecording ? 0 : sizes.touchTarget);
  const frame = useMapFrame(region ?? GLOBAL_REGION, { top: paddingTop, bottom: paddingBottom });
  const [isFollowing, setIsFollowing] = useState(true);
  const lastKnownCenter = useLocalData('activities', findInitialRegion);
  const target = position ?? lastKnownCenter;
  const [center, setCenter] = useState(target);

  const routeLine = useFollowedRoute()?.line;
  const recordingSpanFactor = routeLine ? ROUTE_SPAN_FACTOR : 1;
  const spanMeters = SPAN_METERS_BY_TYPE[type] * (isRecording ? recordingSpanFactor : READY_SPAN_FACTOR);
  if (target && (!center || computeDistanceMeters(center, target) > spanMeters * MIN_CAMERA_MOVE_FRACTION)) {
    setCenter(target);
  }
  const cameraRegion = useMemo(() => {
    if (routeLine && !isRecording) return fitRegionToLines([routeLine]);
    return center && createRegionAround(center, spanMeters);
  }, [routeLine, isRecording, center, spanMeters]);
  useEffect(() => {
    if (cameraRegion && isFollowing) mapRef.current?.animateToRegion(cameraRegion);
  }, [cameraRegion, isFollowing]);

  const isDimmed = isRecording || routeLine !== undefined;
  const glowOverlays = useGlowOverlays(region && frame.visibleRegion, type, { isDimmed }).overlays;
  const routeOverlays = useRouteOverlays(routeLine, region, traceStyles.followed);
  const lineOverlays = useLiveLineOverlays(line);
  const polylines = useMemo(
    () => [...glowOverlays, ...routeOverlays, ...lineOverlays],
    [glowOverlays, routeOverlays, lineOverlays],
  );

  // During a recording, the voice button occupies the top right corner.
  const followButtonTop = insets.top + spacing.xs + (isRecording ? sizes.touchTarget + spacing.sm : 0);

  return (
    <View style={[styles.container, { paddingBottom }]} onLayout={frame.handleLayout}>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          ref={mapRef}
          initialRegion={cameraRegion ?? GLOBAL_REGION}
          padding={frame.padding}
          isInteractive
          circles={NO_CIRCLES}
          polylines={polylines}
          markers={position ? [createPositionMarker(position)] : []}
          onDragStart={() => setIsFollowing(false)}
          onRegionChange={setRegion}
        />
      </View>
      <StatusBarScrim />
      {children}
      {position && !isFollowing && (
        <IconButton
          icon={LocateFixed}
          label="Follow my location"
          onPress={() => setIsFollowing(true)}
          style={[styles.followButton, { top: followButtonTop }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: 150, overflow: 'hidden' },
  followButton: { position: 'absolute', right: spacing.md },
});
