import type { Coordinate } from '@streetglow/core/geometry';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Place } from '../../data/place-search.ts';
import { useServices } from '../../data/services.ts';
import type { MapHandle, MapMarker } from '../../platform/map.ts';
import { Banner } from '../../ui/Banner.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { StatusBarScrim } from '../../ui/StatusBarScrim.tsx';
import { mapColors } from '../../ui/tokens.ts';
import { FriendDetails } from '../live/FriendDetails.tsx';
import { LiveConnectionBanner } from '../live/LiveConnectionBanner.tsx';
import { useFriendLink } from '../live/use-friend-link.ts';
import { useFriendMarkers, type FriendSelection } from '../live/use-friend-markers.tsx';
import { openLoops } from '../loops/open-loops.ts';
import type { PlaceSearchHandle } from '../places/PlaceSearchField.tsx';
import { FailedPinBanner } from '../posts/FailedPinBanner.tsx';
import { PinListSheet } from '../posts/PinListSheet.tsx';
import { useMapPins } from '../posts/use-map-pins.ts';
import { GlowStatusBanner } from './header/GlowStatusBanner.tsx';
import { MAP_HEADER_HEIGHT, MapHeader } from './header/MapHeader.tsx';
import { createPositionMarker, createSelectionMarker } from './map-markers.tsx';
import { findStreetSelection, getSelectionLabel, type MapSelection } from './map-selection.ts';
import { offsetFromPosition } from './marker-displacement.ts';
import { HighlightTracesButton } from './panel/HighlightTracesButton.tsx';
import { LocationNotice } from './panel/LocationNotice.tsx';
import { MapActions } from './panel/MapActions.tsx';
import { MAP_PANEL_HEIGHT, MapPanel } from './panel/MapPanel.tsx';
import { NoGlowNotice } from './panel/NoGlowNotice.tsx';
import { PlaceDetails } from './panel/PlaceDetails.tsx';
import { StreetDetails } from './panel/StreetDetails.tsx';
import { useMapTranslation } from './panel/use-map-translation.ts';
import { STREET_SPAN_METERS, useMapCamera } from './use-map-camera.ts';
import { useMapFrame } from './use-map-frame.ts';
import { useMapLocation } from './use-map-location.ts';
import { useMapPolylines } from './use-map-polylines.ts';
import { useMapSettings, type MapSettings } from './use-map-settings.ts';
import { NO_CIRCLES } from './zone-overlays.tsx';

const CITY_SPAN_METERS = 7000;
const MIN_GLOBAL_VIEW_LON_DELTA = 30;

export function MapScreen(): ReactNode {
  const { MapView } = useServices().platform;
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const searchRef = useRef<PlaceSearchHandle>(null);
  const [settings, updateSettings] = useMapSettings();
  const [selection, setSelection] = useState<MapSelection | FriendSelection | null>(null);
  const [isHintDismissed, setIsHintDismissed] = useState(false);
  const [areTracesHighlighted, setAreTracesHighlighted] = useState(false);
  const { position, issue: locationIssue, requestLocation, dismissIssue } = useMapLocation();
  const camera = useMapCamera(mapRef, position);
  const frame = useMapFrame(camera.region, { top: insets.top + MAP_HEADER_HEIGHT, bottom: MAP_PANEL_HEIGHT });
  const translation = useMapTranslation();
  const { polylines, glow, hasOwnTraces } = useMapPolylines(frame.visibleRegion, settings, areTracesHighlighted);
  const pins = useMapPins(frame, camera, settings);
  const selectedFriendId = selection?.kind === 'friend' ? selection.friendId : null;
  const selectFriend = useCallback((friendId: string) => setSelection({ kind: 'friend', friendId }), []);
  const friendMarkers = useFriendMarkers(selectedFriendId, selectFriend);
  useFriendLink(camera, selectedFriendId, selectFriend);
  const isGlobalView = camera.region.lonDelta > MIN_GLOBAL_VIEW_LON_DELTA;
  const hasGlow = Boolean(glow?.overlays.length);
  const hasNoGlowHint = glow?.snapshot?.polylines.length === 0 && !isHintDismissed && !locationIssue && !isGlobalView;

  // A marker intercepts presses, so the position dot forwards them to the street under it.
  const markers: MapMarker[] = position
    ? [{ ...createPositionMarker(position), onPress: () => handleMapPress(position) }]
    : [];
  for (const marker of pins.markers) {
    markers.push(position && !isGlobalView ? offsetFromPosition(marker, position, frame.metersPerPoint) : marker);
  }
  markers.push(...friendMarkers);
  if (selection && selection.kind !== 'friend') {
    markers.push(createSelectionMarker(selection.target, getSelectionLabel(selection)));
  }

  function clearSelection(): void {
    setSelection(null);
  }

  function handleMapPress(point: Coordinate): void {
    searchRef.current?.closeSearch();
    camera.cancelAutoCentering();
    setSelection(findStreetSelection(glow?.overlays ?? [], point, frame.metersPerPoint));
  }

  function handleDragStart(): void {
    Keyboard.dismiss();
    camera.cancelAutoCentering();
  }

  function handleSettingsChange(changes: Partial<MapSettings>): void {
    updateSettings(changes);
    // The selected street may no longer be drawn.
    if (selection?.kind === 'street') clearSelection();
  }

  function showPlace(place: Place): void {
    const isCity = place.name === place.city;
    camera.centerOn(place, isCity ? CITY_SPAN_METERS : STREET_SPAN_METERS);
    setSelection(isCity ? null : { kind: 'place', target: place });
  }

  function showPosition(): void {
    requestLocation();
    camera.centerOnPosition();
    clearSelection();
  }

  const floatingButtons = (
    <>
      {hasOwnTraces && !selection && (
        <HighlightTracesButton isHighlighted={areTracesHighlighted} onChange={setAreTracesHighlighted} />
      )}
      <IconButton icon={LocateFixed} label="Show my location" onPress={showPosition} />
    </>
  );

  return (
    <View style={styles.screen} onLayout={frame.handleLayout}>
      <Animated.View style={[StyleSheet.absoluteFill, translation.style]}>
        <MapView
          ref={mapRef}
          initialRegion={camera.initialRegion}
          padding={frame.padding}
          isInteractive
          circles={NO_CIRCLES}
          polylines={polylines}
          markers={markers}
          onPress={handleMapPress}
          onLongPress={openLoops}
          onDragStart={handleDragStart}
          onRegionChange={camera.handleRegionChange}
        />
      </Animated.View>
      <StatusBarScrim />
      <MapHeader
        searchRef={searchRef}
        searchCenter={camera.region}
        settings={settings}
        onSettingsChange={handleSettingsChange}
        onSelectPlace={showPlace}
      >
        <LiveConnectionBanner />
        <GlowStatusBanner glow={glow} />
        {isGlobalView && !position && !locationIssue && (
          <Banner
            tone="neutral"
            message="Find routes nearby"
            action={{ label: 'Use my location', onPress: showPosition }}
          />
        )}
        <FailedPinBanner />
      </MapHeader>
      <MapPanel
        hasLegend={hasGlow && !selection && !locationIssue}
        floatingButtons={floatingButtons}
        onSheetHeightChange={translation.setSheetHeight}
      >
        {selection?.kind === 'street' && (
          <StreetDetails area={selection.target} filter={settings.filter} onClose={clearSelection} />
        )}
        {selection?.kind === 'place' && <PlaceDetails place={selection.target} onClose={clearSelection} />}
        {selection?.kind === 'friend' && <FriendDetails friendId={selection.friendId} onClose={clearSelection} />}
        {!selection && (
          <>
            {locationIssue && <LocationNotice issue={locationIssue} onDismiss={dismissIssue} />}
            {hasNoGlowHint && <NoGlowNotice filter={settings.filter} onDismiss={() => setIsHintDismissed(true)} />}
            <MapActions position={position} region={camera.region} />
          </>
        )}
      </MapPanel>
      <PinListSheet pins={pins.listedPins} onClose={pins.closeList} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.land },
});
