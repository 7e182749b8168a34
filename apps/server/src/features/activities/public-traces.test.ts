import { computeDistanceMeters, offsetCoordinate, type Coordinate } from '@streetglow/core/geometry';
import { decodePolyline } from '@streetglow/core/polyline';
import { buildStraightRoute } from '@streetglow/dev/simulation/routes.ts';
import { describe, expect, it } from 'vitest';
import { TEST_ORIGIN, uploadTestActivity } from '../../../test/test-activities.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';
import { buildZoneEdit } from '../../../test/test-zones.ts';
import { loadGlowSource } from './glow-source.ts';

const server = await startTestServer();

const route = buildStraightRoute({ start: TEST_ORIGIN, lengthMeters: 5000 });
const midpoint = offsetCoordinate(TEST_ORIGIN, 2500, 0);
const midpointZone = buildZoneEdit(midpoint);

async function getPublicLines(user: TestUser, activity: { id: string }) {
  const { encodedLines } = await user.api.activities.getPublicTrace({ id: activity.id });
  return encodedLines.map((line) => decodePolyline(line));
}

function computeMinDistanceMeters(lines: Coordinate[][], target: Coordinate) {
  return Math.min(...lines.flat().map((coordinate) => computeDistanceMeters(coordinate, target)));
}

describe('public trace', () => {
  it('hides the start even when the phone claims that every point is visible', async () => {
    const user = await createTestUser(server);

    const [line] = await getPublicLines(user, await uploadTestActivity(user, { route }));

    expect(computeDistanceMeters(line![0]!, TEST_ORIGIN)).toBeGreaterThan(400);
  });

  it('reveals nothing that the phone hid', async () => {
    const user = await createTestUser(server);

    const activity = await uploadTestActivity(user, { route, visibleRanges: [] });

    expect(await getPublicLines(user, activity)).toEqual([]);
  });

  it('is split by a zone that is added later', async () => {
    const user = await createTestUser(server);
    const activity = await uploadTestActivity(user, { route });

    await user.api.account.savePrivacyZone(midpointZone);
    await server.runDueJobs();

    const lines = await getPublicLines(user, activity);
    expect(lines).toHaveLength(2);
    expect(computeMinDistanceMeters(lines, midpoint)).toBeGreaterThan(400);
  });

  it('stays split after the zone is removed', async () => {
    const user = await createTestUser(server);
    await user.api.account.savePrivacyZone(midpointZone);
    const activity = await uploadTestActivity(user, { route });

    await user.api.account.deletePrivacyZone({ id: midpointZone.id, editedAt: 2 });
    await user.api.account.updateSettings({ settings: { endTrimMeters: 200 }, editedAt: 2 });
    await server.runDueJobs();

    expect(await getPublicLines(user, activity)).toHaveLength(2);
  });

  it('is split by a zone that is removed before the retrim job has run', async () => {
    const user = await createTestUser(server);
    const activity = await uploadTestActivity(user, { route });

    await user.api.account.savePrivacyZone(midpointZone);
    await user.api.account.deletePrivacyZone({ id: midpointZone.id, editedAt: 2 });
    await server.runDueJobs();

    expect(await getPublicLines(user, activity)).toHaveLength(2);
  });

  it.each([{ endTrimMeters: 200 }, { hideEnds: false }])(
    'keeps a longer trim that %j follows before the retrim job has run',
    async (settings) => {
      const user = await createTestUser(server);
      const activity = await uploadTestActivity(user, { route });

      await user.api.account.updateSettings({ settings: { endTrimMeters: 1000 }, editedAt: 1 });
      await user.api.account.updateSettings({ settings, editedAt: 2 });
      await server.runDueJobs();

      expect(computeMinDistanceMeters(await getPublicLines(user, activity), TEST_ORIGIN)).toBeGreaterThan(1000);
    },
  );

  it('is not split by a zone that was applied and removed before the upload', async () => {
    const user = await createTestUser(server);
    await user.api.account.savePrivacyZone(midpointZone);
    await server.runDueJobs();
    await user.api.account.deletePrivacyZone({ id: midpointZone.id, editedAt: 2 });
    const activity = await uploadTestActivity(user, { route });

    await user.api.account.updateSettings({ settings: { endTrimMeters: 500 }, editedAt: 3 });
    await server.runDueJobs();

    expect(await getPublicLines(user, activity)).toHaveLength(1);
  });
});

describe('loadGlowSource', () => {
  it.each([{ traceVisibility: 'friends' }, { traceVisibility: 'only_me' }, { movement: 'drive' }] as const)(
    'returns null for %j',
    async (overrides) => {
      const activity = await uploadTestActivity(await createTestUser(server), overrides);

      expect(await loadGlowSource(server.database, activity.id)).toBeNull();
    },
  );

  it('applies a new zone before the retrim job has run', async () => {
    const user = await createTestUser(server);
    const activity = await uploadTestActivity(user, { route });
    await user.api.account.savePrivacyZone(midpointZone);

    const source = await loadGlowSource(server.database, activity.id);

    expect(source?.lines).toHaveLength(2);
  });
});
