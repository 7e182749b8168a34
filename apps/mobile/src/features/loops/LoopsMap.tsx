import type { ActivityType } from '@streetglow/core/activity';
import type { Coordinate } from '@streetglow/core/geometry';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUserServices } from '../../data/services.ts';
import type { MapHandle, MapMarker, MapRegion } from '../../platform/map.ts';
import { StatusBarScrim } from '../../ui/StatusBarScrim.tsx';
import { sizes, spacing, traceStyles } from '../../ui/tokens.ts';
import { useGlowOverlays } from '../glow/use-glow-overlays.ts';
import { DOCKED_PANEL_OVERLAP } from '../map/DockedPanel.tsx';
import { findInitialRegion, GLOBAL_REGION, NEIGHBORHOOD_SPAN_METERS } from '../map/initial-region.ts';
import { createPositionMarker, createSelectionMarker } from '../map/map-markers.tsx';
import { createRegionAround, fitRegionToLines } from '../map/map-region.ts';
import { useMapFrame } from '../map/use-map-frame.ts';
import { NO_CIRCLES } from '../map/zone-overlays.tsx';
import { useRouteOverlays } from '../route-following/use-route-overlays.ts';
import { StartPointControls } from './StartPointControls.tsx';
import type { LoopStart } from './use-loop-start.ts';

type LoopsMapProps = { type: ActivityType; start: LoopStart; line: readonly Coordinate[] | undefined };

const HEADER_HEIGHT = spacing.sm + sizes.touchTarget;

function createStartMarkers({ point, isUserPosition }: LoopStart): MapMarker[] {
  if (!point) return [];
  return [isUserPosition ? createPositionMarker(point) : createSelectionMarker(point, 'Start of the loop')];
}

/** Frames the selected loop. A long-press, or the centre after a drag, moves the start. */
export function LoopsMap({ type, start, line }: LoopsMapProps): ReactNode {
  const services = useUserServices();
  const { MapView, haptics } = services.platform;
  const paddingTop = useSafeAreaInsets().top + HEADER_HEIGHT;
  const mapRef = useRef<MapHandle>(null);
  const startRegion = useMemo(
    () => start.point && createRegionAround(start.point, NEIGHBORHOOD_SPAN_METERS),
    [start.point],
  );
  const [initialRegion] = useState(() => startRegion ?? findInitialRegion(services) ?? GLOBAL_REGION);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const frame = useMapFrame(region ?? initialRegion, { top: paddingTop, bottom: DOCKED_PANEL_OVERLAP });
  // The camera frames each new loop or start, which ends the effect of an earlier drag.
  const framedContent = line ?? start.point;
  const [draggedContent, setDraggedContent] = useState<typeof framedContent>(null);
  const canStartAtCenter = !start.point || draggedContent === framedContent;

  useEffect(() => {
    if (startRegion) mapRef.current?.animateToRegion(startRegion);
  }, [startRegion]);
  useEffect(() => {
    const loopRegion = line && fitRegionToLines([line]);
    if (loopRegion) mapRef.current?.animateToRegion(loopRegion);
  }, [line]);

  const glowOverlays = useGlowOverlays(region && frame.visibleRegion, type, { isDimmed: true }).overlays;
  const loopOverlays = useRouteOverlays(line, region, traceStyles.own);
  const polylines = useMemo(() => [...glowOverlays, ...loopOverlays], [glowOverlays, loopOverlays]);

  function handleLongPress(point: Coordinate): void {
    haptics.triggerHaptic('impact');
    start.startAtPoint(point);
  }

  return (
    <View style={[styles.container, { paddingTop }]} onLayout={frame.handleLayout}>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          ref={mapRef}
          initialRegion={initialRegion}
          padding={frame.padding}
          isInteractive
          circles={NO_CIRCLES}
          polylines={polylines}
          markers={createStartMarkers(start)}
          onLongPress={handleLongPress}
          onDragStart={() => setDraggedContent(framedContent)}
          onRegionChange={setRegion}
        />
      </View>
      <StatusBarScrim />
      <StartPointControls start={start} center={canStartAtCenter ? region : null} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, minHeight: 200, paddingBottom: DOCKED_PANEL_OVERLAP } });
