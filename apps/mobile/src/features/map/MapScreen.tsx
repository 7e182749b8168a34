import type { Coordinate } from '@streetglow/core/geometry';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Place } from '../../data/place-search.ts';
import { useServices } from '../../data/services.ts';
import type { MapCircle, MapHandle, MapMarker } from '../../platform/map.ts';
import { Banner } from '../../ui/Banner.tsx';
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
import { LocationNotice } from './LocationNotice.tsx';
import { createPositionMarker, createSelectionMarker } from './map-markers.tsx';
import { findStreetSelection, getSelectionLabel, type MapSelection } from './map-selection.ts';
import { MapActions } from './MapActions.tsx';
import { MapHeader } from './MapHeader.tsx';
import { MapPanel } from './MapPanel.tsx';
import { MapStatus } from './MapStatus.tsx';
import { PlaceDetails } from './PlaceDetails.tsx';
import { StatusBarScrim } from './StatusBarScrim.tsx';
import { StreetDetails } from './StreetDetails.tsx';
import { STREET_SPAN_METERS, useMapCamera } from './use-map-camera.ts';
import { useMapFrame } from './use-map-frame.ts';
import { useMapLocation } from './use-map-location.ts';
import { useMapPolylines } from './use-map-polylines.ts';
import { useMapSettings, type MapSettings } from './use-map-settings.ts';

const CITY_SPAN_METERS = 7000;
const MIN_WORLD_VIEW_LON_DELTA = 30;
const NO_CIRCLES: MapCircle[] = [];

export function MapScreen(): ReactNode {
  const { MapView } = useServices().platform;
  const mapRef = useRef<MapHandle>(null);
  const searchRef = useRef<PlaceSearchHandle>(null);
  const [settings, updateSettings] = useMapSettings();
  const [selection, setSelection] = useState<MapSelection | FriendSelection | null>(null);
  const [isHintDismissed, setIsHintDismissed] = useState(false);
  const { position, issue: locationIssue, requestLocation, dismissIssue } = useMapLocation();
  const camera = useMapCamera(mapRef, position);
  const frame = useMapFrame(camera.region);
  const { polylines, glow } = useMapPolylines(frame.visibleRegion, settings);
  const pins = useMapPins(frame, camera, settings);
  const selectedFriendId = selection?.kind === 'friend' ? selection.friendId : null;
  const selectFriend = useCallback((friendId: string) => setSelection({ kind: 'friend', friendId }), []);
  const friendMarkers = useFriendMarkers(selectedFriendId, selectFriend);
  useFriendLink(camera, selectedFriendId, selectFriend);
  const isWorldView = camera.region.lonDelta > MIN_WORLD_VIEW_LON_DELTA;
  const hasGlow = Boolean(glow?.overlays.length);

  // A marker intercepts presses, so the position dot forwards them to the street under it.
  const markers: MapMarker[] = position
    ? [{ ...createPositionMarker(position), onPress: () => handleMapPress(position) }]
    : [];
  markers.push(...pins.markers, ...friendMarkers);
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

  return (
    <View style={styles.screen} onLayout={frame.handleLayout}>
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
      <StatusBarScrim />
      <MapHeader
        searchRef={searchRef}
        searchCenter={camera.region}
        settings={settings}
        onSettingsChange={handleSettingsChange}
        onSelectPlace={showPlace}
      >
        <LiveConnectionBanner />
        <MapStatus
          glow={glow}
          canShowHint={!isHintDismissed && !locationIssue && !isWorldView}
          onDismissHint={() => setIsHintDismissed(true)}
        />
        {isWorldView && !position && !locationIssue && (
          <Banner
            tone="neutral"
            message="Find routes near you."
            action={{ label: 'Use my location', onPress: showPosition }}
          />
        )}
        {locationIssue && <LocationNotice issue={locationIssue} onDismiss={dismissIssue} />}
        <FailedPinBanner />
      </MapHeader>
      <MapPanel hasLegend={hasGlow && !selection} onLocate={showPosition}>
        {selection?.kind === 'street' && (
          <StreetDetails area={selection.target} filter={settings.filter} onClose={clearSelection} />
        )}
        {selection?.kind === 'place' && <PlaceDetails place={selection.target} onClose={clearSelection} />}
        {selection?.kind === 'friend' && <FriendDetails friendId={selection.friendId} onClose={clearSelection} />}
        {!selection && <MapActions position={position} region={camera.region} />}
      </MapPanel>
      <PinListSheet pins={pins.listedPins} onClose={pins.closeList} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: mapColors.land },
});
