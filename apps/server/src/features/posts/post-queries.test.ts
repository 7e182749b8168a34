import { randomUUID } from 'node:crypto';
import type { Post } from '@streetglow/api/contracts/posts';
import { HOUR_MS } from '@streetglow/core/clock';
import { offsetCoordinate } from '@streetglow/core/geometry';
import { beforeEach, describe, expect, it } from 'vitest';
import { TEST_ORIGIN } from '../../../test/test-activities.ts';
import { createTestPost } from '../../../test/test-posts.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';

const server = await startTestServer();
const viewer = await createTestUser(server);
let author: TestUser;

beforeEach(async () => {
  await server.database.deleteFrom('posts').execute();
  author = await createTestUser(server);
});

function listTexts(posts: Post[]) {
  return posts.map(({ text }) => text);
}

describe('GET /pins/near', () => {
  async function listNearbyTexts(query: { lat: number; lon: number; radius?: number; cursor?: string } = TEST_ORIGIN) {
    return listTexts((await viewer.api.posts.listNearbyPosts(query)).posts);
  }

  it.each([
    ['at a middle latitude', TEST_ORIGIN],
    ['in the Arctic', { lat: 78.22, lon: 15.63 }],
    ['across the antimeridian', { lat: -16.8, lon: 179.99 }],
  ])('lists the posts within 5 km %s', async (_description, center) => {
    await createTestPost(author, { text: 'inside', ...offsetCoordinate(center, 4950, 0) });
    await createTestPost(author, { text: 'outside', ...offsetCoordinate(center, 3600, 3600) });

    expect(await listNearbyTexts(center)).toEqual(['inside']);
  });

  it('refuses a radius above 10 km', async () => {
    await expect(listNearbyTexts({ ...TEST_ORIGIN, radius: 10_001 })).rejects.toThrow('radius must be at most 10000');
  });

  it('orders by creation time, not by arrival', async () => {
    await createTestPost(author, { text: 'newer', createdAt: 2 * HOUR_MS });
    await createTestPost(author, { text: 'older', createdAt: HOUR_MS });

    expect(await listNearbyTexts()).toEqual(['newer', 'older']);
  });

  it('continues after a cursor whose post was deleted', async () => {
    for (let index = 0; index < 22; index++) await createTestPost(author, { text: `post ${index}` });
    const firstPage = await viewer.api.posts.listNearbyPosts(TEST_ORIGIN);

    await author.api.posts.deletePost({ id: firstPage.posts.at(-1)!.id });

    expect(await listNearbyTexts({ ...TEST_ORIGIN, cursor: firstPage.nextCursor! })).toEqual(['post 1', 'post 0']);
  });

  it.each(['suspendedAt', 'deletedAt'] as const)('omits an author with %s', async (column) => {
    await createTestPost(author);

    await server.database.updateTable('users').set(column, new Date()).where('id', '=', author.id).execute();

    expect(await listNearbyTexts()).toEqual([]);
  });
});

describe('GET /pins', () => {
  it('lists the posts on both sides of a box across the antimeridian', async () => {
    for (const lon of [179.5, -179.5, 178]) await createTestPost(author, { text: String(lon), lat: 0, lon });

    expect(listTexts(await viewer.api.posts.listAreaPosts({ bbox: '179,-1,-179,1' }))).toEqual(['-179.5', '179.5']);
  });

  it('filters by activity type', async () => {
    for (const type of ['run', 'ride'] as const) await createTestPost(author, { text: type, activityType: type });

    expect(listTexts(await viewer.api.posts.listAreaPosts({ bbox: '12,51,13,52', type: 'ride' }))).toEqual(['ride']);
  });
});

describe('GET /activities/{activityId}/posts', () => {
  const activityId = randomUUID();

  beforeEach(async () => {
    await createTestPost(author, { text: 'this activity', activityId });
    await createTestPost(author, { text: 'another activity', activityId: randomUUID() });
  });

  it('lists the posts of an activity that is not uploaded yet', async () => {
    expect(listTexts(await author.api.posts.listActivityPosts({ activityId }))).toEqual(['this activity']);
  });

  it('lists nothing for another user', async () => {
    expect(await viewer.api.posts.listActivityPosts({ activityId })).toEqual([]);
  });
});
