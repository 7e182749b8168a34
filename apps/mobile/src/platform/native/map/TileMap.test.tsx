import { beforeEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { createRef } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setAppState } from '../../../../test/native/app-state.ts';
import { createMapProps, createMarker, createPolyline } from '../../../../test/native/map-props.tsx';
import type { MapHandle, MapProps } from '../../map.ts';
import { GOOGLE_MAP_STYLE } from './google-map-style.ts';
import { TileMap } from './TileMap.tsx';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockReturnValue();
const redrawMarker = jest.spyOn(Marker.prototype, 'redraw').mockReturnValue();
const renderPolyline = jest.spyOn(Polyline.prototype, 'render');

const REGION = { lat: 52, lon: 13, latDelta: 1, lonDelta: 2 };
const NATIVE_REGION = { latitude: 52, longitude: 13, latitudeDelta: 1, longitudeDelta: 2 };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useIsFocused).mockReturnValue(true);
  setAppState('active');
});

function fireMapEvent(eventName: string, nativeEvent: object = {}) {
  return fireEvent(screen.getByTestId('tile-map'), eventName, { nativeEvent });
}

async function renderReadyMap(overrides: Partial<MapProps> = {}) {
  await render(<TileMap {...createMapProps(overrides)} />);
  await fireMapEvent('mapReady');
}

function updateMap(overrides: Partial<MapProps>) {
  return screen.rerender(<TileMap {...createMapProps(overrides)} />);
}

function getNativeLines() {
  return screen.container.queryAll(({ props }) => 'coordinates' in props);
}

function getPointCounts() {
  return getNativeLines().map(({ props }) => props.coordinates.length);
}

it('uses the dark style of the platform', async () => {
  await renderReadyMap();

  expect(screen.getByTestId('tile-map').props).toMatchObject({
    userInterfaceStyle: 'dark',
    ...Platform.select({
      ios: { mapType: 'mutedStandard' },
      android: { mapType: 'standard', customMapStyleString: JSON.stringify(GOOGLE_MAP_STYLE) },
    }),
  });
});

it('subtracts the safe area from the padding on iOS only', async () => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 59, right: 0, bottom: 34, left: 0 });

  await renderReadyMap({ padding: { top: 160, right: 0, bottom: 20, left: 0 } });

  expect(screen.getByTestId('tile-map').props).toMatchObject({
    mapPadding: Platform.select({ ios: { top: 101, bottom: 0 }, android: { top: 160, bottom: 20 } }),
  });
});

it('shows the overlays on the grid while the provider is not ready', async () => {
  await render(<TileMap {...createMapProps({ markers: [createMarker()] })} />);

  await fireEvent(screen.getByTestId('grid-map'), 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });

  expect(screen.getByTestId('grid-map')).toContainElement(screen.getByLabelText('Post by Ana'));
});

it('removes the grid when the provider is ready', async () => {
  await renderReadyMap();

  expect(screen.queryByTestId('grid-map')).toBeNull();
});

it('renders only the live trace when it grows above 300 glow lines', async () => {
  const glowLines = Array.from({ length: 300 }, (_, index) => createPolyline(`glow-${index}`));
  await renderReadyMap({ polylines: [...glowLines, createPolyline('trace', 2)] });
  renderPolyline.mockClear();

  await updateMap({ polylines: [...glowLines, createPolyline('trace', 3)] });

  expect(renderPolyline).toHaveBeenCalledTimes(1);
});

it('keeps the trace above inserted glow by remounting on iOS and by zIndex on Android', async () => {
  await renderReadyMap({ polylines: [createPolyline('trace')] });
  const [previousTrace] = getNativeLines();

  await updateMap({ polylines: [createPolyline('glow'), createPolyline('trace')] });

  const [, trace] = getNativeLines();
  expect({ isRemounted: trace !== previousTrace, zIndex: trace?.props.zIndex }).toEqual(
    Platform.select({ ios: { isRemounted: true }, android: { isRemounted: false, zIndex: 2 } }),
  );
});

it('does not change the overlays in the background', async () => {
  await renderReadyMap({ polylines: [createPolyline('trace', 2)] });
  await act(() => setAppState('background'));

  await updateMap({ polylines: [createPolyline('trace', 9)] });

  expect(getPointCounts()).toEqual([2]);
});

it('does not change the overlays while its route is unfocused', async () => {
  await renderReadyMap({ polylines: [createPolyline('trace', 2)] });
  jest.mocked(useIsFocused).mockReturnValue(false);

  await updateMap({ polylines: [createPolyline('trace', 9)] });

  expect(getPointCounts()).toEqual([2]);
});

it('applies the latest overlays on returning to the foreground', async () => {
  await renderReadyMap({ polylines: [createPolyline('trace', 2)] });
  await act(() => setAppState('background'));
  await updateMap({ polylines: [createPolyline('trace', 9)] });

  await act(() => setAppState('active'));

  expect(getPointCounts()).toEqual([9]);
});

it('remounts the overlays when a reattached map becomes ready again', async () => {
  await renderReadyMap({ polylines: [createPolyline('trace')] });
  const [previousTrace] = getNativeLines();

  await fireMapEvent('mapReady');

  expect(getNativeLines().map((line) => line === previousTrace)).toEqual([false]);
});

it('redraws the bitmap of a marker with a new contentKey on Android only', async () => {
  await renderReadyMap({ markers: [createMarker({ contentKey: '1' })] });

  await updateMap({ markers: [createMarker({ contentKey: '2' })] });

  expect(redrawMarker).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('stops a marker press from bubbling to the map', async () => {
  const stopPropagation = jest.fn();
  await renderReadyMap({ markers: [createMarker()] });

  await fireEvent(screen.getByLabelText('Post by Ana'), 'press', { stopPropagation });

  expect(stopPropagation).toHaveBeenCalledTimes(1);
});

it.each([
  ['press', 'onPress'],
  ['longPress', 'onLongPress'],
])('passes the coordinate of a %s to %s', async (eventName, propName) => {
  const listener = jest.fn();
  await renderReadyMap({ [propName]: listener });

  await fireMapEvent(eventName, { coordinate: { latitude: 52, longitude: 13 } });

  expect(listener).toHaveBeenCalledWith({ lat: 52, lon: 13 });
});

it('reports one drag start for the events of one drag', async () => {
  const onDragStart = jest.fn();
  await renderReadyMap({ onDragStart });

  await fireMapEvent('panDrag');
  await fireMapEvent('panDrag');

  expect(onDragStart).toHaveBeenCalledTimes(1);
});

it('reports the region when the camera stops', async () => {
  const onRegionChange = jest.fn();
  await renderReadyMap({ onRegionChange });

  await fireMapEvent('regionChangeComplete', { region: NATIVE_REGION });

  expect(onRegionChange).toHaveBeenLastCalledWith(REGION);
});

it.each([
  ['a nearby region', { ...REGION, lat: 52.5 }, 300],
  ['a distant region', { ...REGION, lon: -56 }, 0],
  ['a much smaller region', { ...REGION, latDelta: 0.01, lonDelta: 0.02 }, 0],
])('chooses the animation duration for %s', async (_description, region, expectedDurationMs) => {
  const ref = createRef<MapHandle>();
  await renderReadyMap({ ref });
  await fireMapEvent('regionChangeComplete', { region: NATIVE_REGION });

  ref.current?.animateToRegion(region);

  expect(animateToRegion).toHaveBeenCalledWith(expect.objectContaining({ latitude: region.lat }), expectedDurationMs);
});

it('defers a requested region until the provider is ready', async () => {
  const ref = createRef<MapHandle>();
  await render(<TileMap {...createMapProps({ ref })} />);
  await act(() => ref.current?.animateToRegion(REGION));

  await fireMapEvent('mapReady');

  expect(animateToRegion.mock.calls).toEqual([[NATIVE_REGION, 0]]);
});
