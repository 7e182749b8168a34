import { offsetCoordinate } from '@streetglow/core/geometry';
import { computeLineLengthMeters } from '@streetglow/core/polyline';
import type { TrimSettings } from '@streetglow/core/privacy';
import { expect, it } from 'vitest';
import { buildTestActivity, TEST_ROUTE_START } from '../../../test/test-activities.ts';
import { createOfflinePhone } from '../../../test/test-phone.ts';
import { getTrimSettings } from '../../data/account.ts';
import { buildRouteDetails, type RouteDetails } from './route-details.ts';

/** Records a run with the default settings, then applies `laterSettings`. */
async function buildTestDetails(lengthMeters: number, laterSettings?: Partial<TrimSettings>): Promise<RouteDetails> {
  const phone = await createOfflinePhone();
  const { activity, points } = buildTestActivity(phone, { lengthMeters });
  const trimSettings = { ...getTrimSettings(phone), ...laterSettings };
  return buildRouteDetails(activity, points, { trimSettings, unitSystem: 'metric' });
}

it('hides the part inside a zone that was added after the activity', async () => {
  const zone = { ...offsetCoordinate(TEST_ROUTE_START, 2500, 0), id: 'zone', kind: 'work', radiusMeters: 200 } as const;

  const { visibleLines, hiddenLines } = await buildTestDetails(5000, { zones: [zone] });

  expect([visibleLines.length, hiddenLines.length]).toEqual([2, 3]);
});

it('keeps both ends hidden after end hiding is turned off', async () => {
  const { hiddenLines } = await buildTestDetails(3000, { hideEnds: false });

  expect(hiddenLines).toHaveLength(2);
});

it('keeps the full length of a route that spans several chunks', async () => {
  const { visibleLines, hiddenLines } = await buildTestDetails(50_000);

  const lengthMeters = [...visibleLines, ...hiddenLines].reduce((sum, line) => sum + computeLineLengthMeters(line), 0);
  expect(lengthMeters).toBeCloseTo(50_000, -2);
});

it('returns nothing for an activity without points', async () => {
  expect(await buildTestDetails(0)).toEqual({ visibleLines: [], hiddenLines: [], splitBars: [] });
});
