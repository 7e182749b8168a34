import { sendActivity } from '@streetglow/api/send-activity';
import { HOUR_MS } from '@streetglow/core/clock';
import { offsetCoordinate } from '@streetglow/core/geometry';
import { buildStraightRoute } from '@streetglow/dev/simulation/routes.ts';
import { expect, it } from 'vitest';
import { buildTestActivity, TEST_ORIGIN, uploadTestActivity } from '../../../test/test-activities.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser } from '../../../test/test-users.ts';
import { buildZoneEdit } from '../../../test/test-zones.ts';
import { loadGlowSource } from './glow-source.ts';

const server = await startTestServer({ settings: { maxRequestsPerMinute: 2000 } });
const { api } = await createTestUser(server);

it('accepts a 48-hour activity with one point a second', async () => {
  const route = buildStraightRoute({ start: TEST_ORIGIN, lengthMeters: 250_000 });
  const { upload, points } = buildTestActivity({ route, type: 'walk', startedAt: Date.parse('2027-01-05T07:00:00Z') });

  const activity = await sendActivity(api, upload, points);

  expect(activity.endedAt - activity.startedAt).toBeGreaterThanOrEqual(48 * HOUR_MS);
  expect(activity.pointCount).toBeGreaterThanOrEqual(172_800);
});

it('accepts the largest metadata within the body limit', async () => {
  const visibleRanges = Array(20_000).fill({ startIndex: 499_998, endIndex: 499_999 });
  const { upload } = buildTestActivity({ pointCount: 500_000, visibleRanges });

  expect((await api.activities.upsertActivity(upload)).missingBatchIndexes).toHaveLength(1000);
});

it('keeps 20,000 visible ranges when a zone splits one of them', async () => {
  const user = await createTestUser(server);
  await user.api.account.savePrivacyZone(buildZoneEdit(offsetCoordinate(TEST_ORIGIN, 2000, 0)));
  const route = buildStraightRoute({ start: TEST_ORIGIN, lengthMeters: 40_000 });
  const pointRanges = Array.from({ length: 19_999 }, (_, index) => ({
    startIndex: 3001 + index,
    endIndex: 3001 + index,
  }));
  const visibleRanges = [{ startIndex: 0, endIndex: 3000 }, ...pointRanges];

  const activity = await uploadTestActivity(user, { route, type: 'walk', visibleRanges });

  expect(activity.visibleRanges).toHaveLength(20_000);
});

it('refuses 500,001 points before any is sent', async () => {
  const { upload } = buildTestActivity({ pointCount: 500_001 });

  await expect(api.activities.upsertActivity(upload)).rejects.toThrow(/pointCount .*at most 500000/);
});

it('adds no glow for a verified ride of over 2,000 km', async () => {
  const {
    upload,
    points: [firstPoint],
  } = buildTestActivity({ type: 'ride', startedAt: Date.parse('2027-01-05T07:00:00Z') });
  const points = Array.from({ length: 4500 }, (_, index) => ({
    ...firstPoint!,
    ...offsetCoordinate(TEST_ORIGIN, index * 450, 0),
    recordedAt: upload.startedAt + index * 30_000,
  }));

  const activity = await sendActivity(api, { ...upload, pointCount: 4500, endedAt: points.at(-1)!.recordedAt }, points);

  expect(activity.statistics.verified).toBe(true);
  expect(await loadGlowSource(server.database, activity.id)).toBeNull();
});
