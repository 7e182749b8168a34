import { offsetCoordinate } from '@streetglow/core/geometry';
import { encodePolyline } from '@streetglow/core/polyline';
import { expect, it } from 'vitest';
import { storeTestActivity, TEST_ROUTE_START } from '../../../test/test-activities.ts';
import { createOfflinePhone } from '../../../test/test-phone.ts';
import type { UserServices } from '../../data/services.ts';
import { createRegionAround } from './map-region.ts';
import { buildOwnTraceOverlays, listTraceExtents } from './own-traces.ts';

const LISBON = { lat: 38.71, lon: -9.14 };
const LISBON_LINE = encodePolyline([LISBON, offsetCoordinate(LISBON, 100, 0)]);

function listOverlayIds(services: UserServices, center = TEST_ROUTE_START) {
  return buildOwnTraceOverlays(services, listTraceExtents(services), createRegionAround(center, 500)).map(
    ({ id }) => id,
  );
}

function storeShortActivities(services: UserServices, activityCount: number) {
  for (let index = 1; index <= activityCount; index += 1) {
    storeTestActivity(services, { id: String(index), startedAt: index, lengthMeters: 100, hasLocalPoints: false });
  }
}

it('draws the five newest routes in view', async () => {
  const services = await createOfflinePhone();
  storeShortActivities(services, 7);

  expect(listOverlayIds(services)).toEqual([7, 6, 5, 4, 3].map((id) => `own-trace:${id}:0`));
});

it('draws an old route in view behind many newer ones elsewhere', async () => {
  const services = await createOfflinePhone();
  storeTestActivity(services, { id: 'old', startedAt: 0, routePreview: [LISBON_LINE] });
  storeShortActivities(services, 100);

  expect(listOverlayIds(services, LISBON)).toEqual(['own-trace:old:0']);
});

it('draws a route whose start is out of view', async () => {
  const services = await createOfflinePhone();
  storeTestActivity(services, { id: 'long' });

  expect(listOverlayIds(services, offsetCoordinate(TEST_ROUTE_START, 2800, 0))).toEqual(['own-trace:long:0']);
});

it('limits the overlays of a fragmented route', async () => {
  const services = await createOfflinePhone();
  storeTestActivity(services, { routePreview: Array.from({ length: 100 }, () => LISBON_LINE) });

  expect(listOverlayIds(services, LISBON)).toHaveLength(30);
});
