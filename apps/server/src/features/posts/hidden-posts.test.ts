import { randomUUID } from 'node:crypto';
import { offsetCoordinate } from '@streetglow/core/geometry';
import { beforeEach, describe, expect, it } from 'vitest';
import { TEST_ORIGIN, uploadTestActivity } from '../../../test/test-activities.ts';
import { createTestPost } from '../../../test/test-posts.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';
import { buildZoneEdit } from '../../../test/test-zones.ts';

const ZONE_ID = randomUUID();
const ROUTE_MIDDLE = offsetCoordinate(TEST_ORIGIN, 1500, 0);
const ROUTE_FINISH = offsetCoordinate(TEST_ORIGIN, 3000, 0);

const server = await startTestServer();
const viewer = await createTestUser(server);
let author: TestUser;

beforeEach(async () => {
  author = await createTestUser(server);
});

function saveZoneAtOrigin() {
  return author.api.account.savePrivacyZone(buildZoneEdit({ id: ZONE_ID }));
}

async function isShared({ id }: { id: string }) {
  return (await viewer.sendRequest(`/posts/${id}`)).ok;
}

describe('a privacy zone', () => {
  it('hides a new post inside it', async () => {
    await saveZoneAtOrigin();

    expect(await isShared(await createTestPost(author))).toBe(false);
  });

  it.each([
    { description: 'hides an earlier post at once', overrides: {}, expectedIsShared: false },
    {
      description: 'keeps a confirmed post',
      overrides: { locationState: 'confirmed' as const },
      expectedIsShared: true,
    },
    { description: 'keeps a post outside it', overrides: ROUTE_MIDDLE, expectedIsShared: true },
  ])('$description', async ({ overrides, expectedIsShared }) => {
    const post = await createTestPost(author, overrides);

    await saveZoneAtOrigin();

    expect(await isShared(post)).toBe(expectedIsShared);
  });
});

describe('a hidden post', () => {
  let id: string;

  beforeEach(async () => {
    id = (await createTestPost(author)).id;
    await saveZoneAtOrigin();
  });

  it('is marked for its author', async () => {
    expect(await author.api.posts.getPost({ id })).toMatchObject({ ownerFields: { locationState: 'hidden' } });
  });

  it('stays hidden when the zone is removed and the text is edited', async () => {
    await author.api.account.deletePrivacyZone({ id: ZONE_ID, editedAt: 2 });

    expect(await isShared(await createTestPost(author, { id, text: 'Edited', editedAt: 2 }))).toBe(false);
  });

  it.each([
    ['moved out of the zone', ROUTE_MIDDLE],
    ['confirmed', { locationState: 'confirmed' as const }],
  ])('is shared once it is %s', async (_description, changes) => {
    expect(await isShared(await createTestPost(author, { id, ...changes, editedAt: 2 }))).toBe(true);
  });
});

describe('the start and finish of an activity', () => {
  it.each([
    { description: 'hide an earlier post at the finish', position: ROUTE_FINISH, expectedIsShared: false },
    { description: 'keep an earlier post in the middle', position: ROUTE_MIDDLE, expectedIsShared: true },
  ])('$description', async ({ position, expectedIsShared }) => {
    const activityId = randomUUID();
    const post = await createTestPost(author, { activityId, ...position });

    await uploadTestActivity(author, { id: activityId });

    expect(await isShared(post)).toBe(expectedIsShared);
  });

  it('hide a post that arrives after the activity', async () => {
    const activity = await uploadTestActivity(author);

    expect(await isShared(await createTestPost(author, { activityId: activity.id, ...ROUTE_FINISH }))).toBe(false);
  });

  it('hide more posts when the trim distance grows', async () => {
    const activity = await uploadTestActivity(author);
    const post = await createTestPost(author, { activityId: activity.id, ...offsetCoordinate(TEST_ORIGIN, 900, 0) });

    await author.api.account.updateSettings({ settings: { endTrimMeters: 1000 }, editedAt: 1 });
    await server.runDueJobs();

    expect(await isShared(post)).toBe(false);
  });

  it("are not revealed by a post that names another user's activity", async () => {
    const activity = await uploadTestActivity(author);

    const post = await createTestPost(viewer, { activityId: activity.id, ...ROUTE_FINISH });

    expect(post.ownerFields?.locationState).toBe('visible');
  });
});
