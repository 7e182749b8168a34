import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { createRef } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createMapProps, createMarker, createPolyline } from '../../../../test/native/map-props.tsx';
import type { MapHandle, MapProps } from '../../map.ts';
import { GridMap } from './GridMap.tsx';

/** The map is 400 by 800 points and shows 0.01 degrees across, so 40 points are 0.001 degrees. */
async function renderGridMap(overrides: Partial<MapProps> = {}) {
  const onRegionChange = jest.fn();
  await render(<GridMap {...createMapProps({ onRegionChange, ...overrides })} />);
  await fireEvent(screen.getByTestId('grid-map'), 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
  return { getLastRegion: () => onRegionChange.mock.lastCall?.[0] };
}

async function fireGesture(testId: string, ...activeEvents: object[]) {
  const events = activeEvents.map((event) => ({ state: State.ACTIVE, ...event }));
  await act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

it('reports the region inside the padding after layout', async () => {
  const { getLastRegion } = await renderGridMap({ padding: { top: 50, right: 0, bottom: 150, left: 0 } });

  expect(getLastRegion()).toEqual({ lat: 0, lon: 10, latDelta: expect.closeTo(0.015, 6), lonDelta: 0.01 });
});

it('draws a polyline at its projected position', async () => {
  await renderGridMap({ polylines: [createPolyline('glow')] });

  const paths = screen.container.queryAll(({ type }) => type === 'RNSVGPath');
  expect(paths.at(-1)?.props.d).toBe('M0.0 0.0 40.0 0.0');
});

it('moves the camera west for a drag to the right', async () => {
  const { getLastRegion } = await renderGridMap();

  await fireGesture('grid-pan', { translationX: 0 }, { translationX: 40 });

  expect(getLastRegion()).toMatchObject({ lon: expect.closeTo(9.999, 6) });
});

it('reports the start of a drag', async () => {
  const onDragStart = jest.fn();
  await renderGridMap({ onDragStart });

  await fireGesture('grid-pan', { translationX: 0 }, { translationX: 40 });

  expect(onDragStart).toHaveBeenCalledTimes(1);
});

it('zooms by the scale of a pinch', async () => {
  const { getLastRegion } = await renderGridMap();

  await fireGesture('grid-pinch', { scale: 1 }, { scale: 4 });

  expect(getLastRegion()).toMatchObject({ lonDelta: 0.0025 });
});

it('zooms in for a double tap', async () => {
  const { getLastRegion } = await renderGridMap();

  await fireGesture('grid-double-tap', { x: 200, y: 400 });

  expect(getLastRegion()).toMatchObject({ lonDelta: 0.005 });
});

it.each([
  ['grid-tap', 'onPress'],
  ['grid-long-press', 'onLongPress'],
])('passes the coordinate of a %s to %s', async (testId, propName) => {
  const listener = jest.fn();
  await renderGridMap({ [propName]: listener });

  await fireGesture(testId, { x: 240, y: 320 });

  expect(listener).toHaveBeenCalledWith({ lat: expect.closeTo(0.002, 6), lon: expect.closeTo(10.001, 6) });
});

it('reports a press on a marker', async () => {
  const onPress = jest.fn();
  await renderGridMap({ markers: [createMarker({ onPress })] });

  await userEvent.press(screen.getByRole('button', { name: 'Post by Ana' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('moves to a requested region', async () => {
  const ref = createRef<MapHandle>();
  const { getLastRegion } = await renderGridMap({ ref });

  await act(() => ref.current?.animateToRegion({ lat: 52, lon: 13, latDelta: 0.01, lonDelta: 0.02 }));

  expect(getLastRegion()).toMatchObject({ lat: 52, lon: 13, lonDelta: 0.02 });
});
