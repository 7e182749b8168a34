import { randomUUID } from 'node:crypto';
import type { PostUpload } from '@streetglow/api/contracts/posts';
import { DAY_MS } from '@streetglow/core/clock';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildPostUpload, createTestPost, uploadTestPhoto } from '../../../test/test-posts.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createFriendship } from '../../../test/test-social.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';
import { listOwnPosts } from './post-queries.ts';

const server = await startTestServer();
let author: TestUser;
let viewer: TestUser;

beforeEach(async () => {
  author = await createTestUser(server);
  viewer = await createTestUser(server);
});

describe('creating a post', () => {
  it.each([
    ['emoji', '🏃‍♀️ Sunrise 🌅'],
    ['right-to-left text', 'صباح الخير! בוקר טוב'],
    ['markup and white space', ` <b>'quoted'</b>\n\t\\ `],
    ['500 characters outside the basic plane', '🌅'.repeat(500)],
  ])('delivers %s unchanged', async (_description, text) => {
    const { id } = await createTestPost(author, { text });

    expect((await viewer.api.posts.getPost({ id })).text).toBe(text);
  });

  it('accepts a photo without text', async () => {
    const photoKey = await uploadTestPhoto(author);

    expect(await createTestPost(author, { text: '', photoKey })).toMatchObject({ text: '', photoKey });
  });

  it.each<[string, Partial<PostUpload>, string]>([
    ['501 characters', { text: 'a'.repeat(501) }, 'at most 500 characters'],
    ['neither text nor a photo', { text: ' \n' }, 'text or a photoKey'],
    ['an empty selection', { visibility: 'selected' }, 'audienceIds'],
  ])('refuses %s', async (_description, overrides, expectedMessage) => {
    await expect(createTestPost(author, overrides)).rejects.toThrow(expectedMessage);
  });

  it('stores one post for concurrent identical requests', async () => {
    const upload = buildPostUpload({ photoKey: await uploadTestPhoto(author) });

    await Promise.all([author.api.posts.upsertPost(upload), author.api.posts.upsertPost(upload)]);

    expect(await listOwnPosts(server.database, author.id)).toMatchObject([{ photoKey: upload.photoKey }]);
  });

  it('limits the creation time to the present', async () => {
    const post = await createTestPost(author, { createdAt: server.clock.getTimeMs() + DAY_MS });

    expect(post.createdAt).toBe(server.clock.getTimeMs());
  });

  it('refuses an author without a handle', async () => {
    await server.database.updateTable('users').set({ handle: null }).where('id', '=', author.id).execute();

    await expect(createTestPost(author)).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });

  it("refuses the id of another user's post", async () => {
    const { id } = await createTestPost(author);

    await expect(createTestPost(viewer, { id, editedAt: 2 })).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });
});

describe('editing a post', () => {
  it('applies a newer version', async () => {
    const { id } = await createTestPost(author);

    await createTestPost(author, { id, text: 'Edited', editedAt: 2 });

    expect((await viewer.api.posts.getPost({ id })).text).toBe('Edited');
  });

  it('never restores an older audience', async () => {
    const publicVersion = buildPostUpload({ visibility: 'everyone', editedAt: 1 });
    await author.api.posts.upsertPost({ ...publicVersion, visibility: 'only_me', editedAt: 2 });

    expect(await author.api.posts.upsertPost(publicVersion)).toMatchObject({ visibility: 'only_me' });
  });
});

describe('deleting a post', () => {
  it('removes it', async () => {
    const { id } = await createTestPost(author);

    await author.api.posts.deletePost({ id });

    await expect(author.api.posts.getPost({ id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  it('refuses a delayed upload', async () => {
    const id = randomUUID();
    await author.api.posts.deletePost({ id });

    await expect(createTestPost(author, { id })).rejects.toMatchObject({ code: 'GONE' });
  });

  it("has no effect on another user's post", async () => {
    const post = await createTestPost(author);

    await viewer.api.posts.deletePost({ id: post.id });

    expect(await author.api.posts.getPost({ id: post.id })).toEqual(post);
  });
});

describe('a post for selected people', () => {
  function createSelectedPost(overrides?: Partial<PostUpload>) {
    return createTestPost(author, { visibility: 'selected', audienceIds: [viewer.id], ...overrides });
  }

  it('needs a friend among them', async () => {
    await expect(createSelectedPost()).rejects.toMatchObject({ code: 'CONFLICT' });
  });

  it('omits those who are not friends', async () => {
    await createFriendship(author, viewer);

    const post = await createSelectedPost({ audienceIds: [viewer.id, viewer.id, randomUUID()] });

    expect(post.ownerFields?.audienceIds).toEqual([viewer.id]);
  });

  it('stays withdrawn when an ended friendship is renewed', async () => {
    await createFriendship(author, viewer);
    const { id } = await createSelectedPost();

    await viewer.api.friends.removeFriend({ userId: author.id });
    await createFriendship(author, viewer);

    await expect(viewer.api.posts.getPost({ id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  it('replaces a public version even when the selected friend has left', async () => {
    const { id } = await createTestPost(author, { visibility: 'everyone' });

    await createSelectedPost({ id, editedAt: 2 });

    await expect(viewer.api.posts.getPost({ id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  it('gives its audience a coarse time and no owner-only field', async () => {
    await createFriendship(author, viewer);
    const { id } = await createSelectedPost({
      activityId: randomUUID(),
      createdAt: Date.parse('2027-01-09T06:13:27Z'),
    });

    const response = await viewer.sendRequest(`/posts/${id}`);

    expect(await response.json()).toEqual({
      id,
      author: { id: author.id, handle: author.handle, displayName: 'Test Runner', avatarKey: null },
      activityType: 'run',
      lat: 51.335,
      lon: 12.362,
      text: 'Worth the alarm.',
      photoKey: null,
      visibility: 'selected',
      createdAt: Date.parse('2027-01-09T06:10:00Z'),
      ownerFields: null,
    });
  });
});
