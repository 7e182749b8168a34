import { DAY_MS } from '@streetglow/core/clock';
import { offsetCoordinate } from '@streetglow/core/geometry';
import { describe, expect, it } from 'vitest';
import { uploadTestActivity } from '../../../test/test-activities.ts';
import {
  allocateLocation,
  findSegmentAt,
  importStreet,
  listGlowAround,
  runNightlyRecompute,
  uploadActivitiesThrough,
} from '../../../test/test-glow.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser } from '../../../test/test-users.ts';
import { updateGlowContributionJob } from './glow-jobs.ts';

const server = await startTestServer();
const viewer = await createTestUser(server);

describe.each([
  { description: 'on an imported street', hasStreets: true },
  { description: 'without street data', hasStreets: false },
])('glow $description', ({ hasStreets }) => {
  async function createLocation() {
    const center = allocateLocation();
    if (hasStreets) await importStreet(server, center);
    await server.runDueJobs();
    return center;
  }

  async function createLocationWithUsers(userCount: number) {
    const center = await createLocation();
    const [firstUpload] = await uploadActivitiesThrough(server, center, userCount);
    await server.runDueJobs();
    return { center, ...firstUpload! };
  }

  it('is one line of full intensity with three users', async () => {
    const { center } = await createLocationWithUsers(3);

    expect(await listGlowAround(viewer, center)).toEqual([
      { segmentId: expect.any(String), intensity: 1, geometry: expect.any(String) },
    ]);
  });

  it('is hidden with two users, however often one of them returns', async () => {
    const { center, user, route } = await createLocationWithUsers(2);

    for (const seed of [10, 11, 12]) await uploadTestActivity(user, { route, seed });
    await runNightlyRecompute(server);

    expect(await listGlowAround(viewer, center)).toEqual([]);
    expect(await findSegmentAt(viewer, center)).toBeNull();
  });

  it('appears when the jobs of all three users run concurrently', async () => {
    const center = await createLocation();
    const uploads = await uploadActivitiesThrough(server, center, 3);

    await Promise.all(
      uploads.map(({ activity }) => updateGlowContributionJob.run(server.context, { activityId: activity.id })),
    );

    expect(await findSegmentAt(viewer, center)).toMatchObject({ distinctUsers90d: 3 });
  });

  it('is unchanged by a repeated job', async () => {
    const { center, activity } = await createLocationWithUsers(3);
    const expectedGlow = await listGlowAround(viewer, center);

    await updateGlowContributionJob.run(server.context, { activityId: activity.id });
    await server.runDueJobs();

    expect(await listGlowAround(viewer, center)).toEqual(expectedGlow);
  });

  it('counts a fourth user only at the nightly recompute', async () => {
    const { center } = await createLocationWithUsers(3);

    await uploadActivitiesThrough(server, center, 1);
    await server.runDueJobs();
    expect(await findSegmentAt(viewer, center)).toMatchObject({ distinctUsers90d: 3 });

    await runNightlyRecompute(server);
    expect(await findSegmentAt(viewer, center)).toMatchObject({ distinctUsers90d: 4 });
  });

  it('loses a deleted activity only at the nightly recompute', async () => {
    const { center, user, activity } = await createLocationWithUsers(3);

    await user.api.activities.deleteActivity({ id: activity.id });
    await server.runDueJobs();
    expect(await listGlowAround(viewer, center)).toHaveLength(1);

    await runNightlyRecompute(server);
    await expect.poll(() => listGlowAround(viewer, center)).toEqual([]);
  });

  it('leaves the hidden start dark', async () => {
    const { center } = await createLocationWithUsers(3);

    expect(await findSegmentAt(viewer, offsetCoordinate(center, -1100, 0))).toBeNull();
  });

  it('applies the threshold to each type filter', async () => {
    const { center } = await createLocationWithUsers(2);

    await uploadActivitiesThrough(server, center, 1, { type: 'walk' });
    await server.runDueJobs();

    expect(await listGlowAround(viewer, center, '')).toHaveLength(1);
    expect(await listGlowAround(viewer, center, 'run')).toEqual([]);
  });

  it('counts a user once across activity types', async () => {
    const { center, user, route } = await createLocationWithUsers(2);

    await uploadTestActivity(user, { route, type: 'walk' });
    await server.runDueJobs();

    expect(await listGlowAround(viewer, center)).toEqual([]);
  });

  it.each([
    { description: 'visible to friends only', options: { traceVisibility: 'friends' } },
    { description: 'driven', options: { movement: 'drive' } },
    { description: 'older than 90 days', options: { startedAt: server.clock.getTimeMs() - 91 * DAY_MS } },
  ] as const)('ignores an activity that is $description', async ({ options }) => {
    const { center } = await createLocationWithUsers(2);

    await uploadActivitiesThrough(server, center, 1, options);
    await server.runDueJobs();

    expect(await listGlowAround(viewer, center)).toEqual([]);
  });

  it.each(['deletedAt', 'suspendedAt'] as const)('ignores a user whose %s is set', async (column) => {
    const { center, user } = await createLocationWithUsers(3);

    await server.database.updateTable('users').set(column, new Date()).where('id', '=', user.id).execute();
    await runNightlyRecompute(server);

    expect(await listGlowAround(viewer, center)).toEqual([]);
  });
});

describe('with glowMinUsers set to 4', async () => {
  const strictServer = await startTestServer({ settings: { glowMinUsers: 4 } });

  it('hides a street with three users', async () => {
    const center = allocateLocation();
    await uploadActivitiesThrough(strictServer, center, 3);

    await runNightlyRecompute(strictServer);

    expect(await listGlowAround(await createTestUser(strictServer), center)).toEqual([]);
  });
});

describe('after 90 days', async () => {
  const laterServer = await startTestServer();

  it('the nightly recompute leaves no contribution, segment or tile', async () => {
    await uploadActivitiesThrough(laterServer, allocateLocation(), 3);
    await laterServer.runDueJobs();

    laterServer.clock.advanceTime(90 * DAY_MS);
    await runNightlyRecompute(laterServer);

    for (const table of ['glowContributions', 'glowSegments', 'glowTiles'] as const) {
      expect(await laterServer.database.selectFrom(table).select('tileId').execute()).toEqual([]);
    }
  });
});
