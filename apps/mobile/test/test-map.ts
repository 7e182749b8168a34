import type { GlowPolyline } from '@streetglow/api/contracts/glow';
import { offsetCoordinate, type Coordinate } from '@streetglow/core/geometry';
import { encodePolyline } from '@streetglow/core/polyline';
import { act, screen } from '@testing-library/react-native';
import { storeLastRegion } from '../src/features/map/initial-region.ts';
import { createRegionAround } from '../src/features/map/map-region.ts';
import { createTestApp, renderApp, type TestApp } from './render-app.tsx';
import { TEST_ROUTE_START } from './test-activities.ts';

export const TEST_GLOW: GlowPolyline[] = [
  {
    segmentId: 'street',
    intensity: 0.5,
    geometry: encodePolyline([TEST_ROUTE_START, offsetCoordinate(TEST_ROUTE_START, 1000, 0)]),
  },
];

/** Creates a phone whose map opens on one glowing street. */
export async function createMapTestApp() {
  const app = await createTestApp();
  storeLastRegion(app, createRegionAround(TEST_ROUTE_START, 3000));
  app.fakeApi.setHandler('glow.list', () => TEST_GLOW);
  return app;
}

export async function renderGlowingMap(app: TestApp) {
  await renderApp(app);
  await screen.findByRole('img', { name: /^Legend/ });
}

export function listPolylineIds({ platform }: TestApp) {
  return platform.map.getProps().polylines.map(({ id }) => id);
}

export async function dragMapTo({ platform }: TestApp, center: Coordinate) {
  await act(() => {
    platform.map.getProps().onDragStart?.();
    platform.map.getProps().onRegionChange?.(createRegionAround(center, 3000));
  });
}

export async function pressMap({ platform }: TestApp, point: Coordinate) {
  await act(() => platform.map.getProps().onPress?.(point));
}
