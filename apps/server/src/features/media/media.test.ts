import { existsSync } from 'node:fs';
import { MAX_PHOTO_BYTES, MEDIA_SIZES } from '@streetglow/api/contracts/media';
import { HOUR_MS } from '@streetglow/core/clock';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestImage, createTestPost, sendPhotoUpload, uploadTestPhoto } from '../../../test/test-posts.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';
import { getMediaFilePath } from './media-files.ts';
import { expireMediaJob } from './media-jobs.ts';

const server = await startTestServer();
const otherUser = await createTestUser(server);
const jpeg = await createTestImage(600, 400).jpeg().toBuffer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server);
});

async function downloadMetadata(key: string, size = 'full') {
  const response = await user.sendRequest(`/media/${key}?size=${size}`);
  return sharp(await response.bytes()).metadata();
}

async function getDownloadStatus(viewer: TestUser, key: string) {
  return (await viewer.sendRequest(`/media/${key}`)).status;
}

/** Runs the pending file deletions first. */
async function countFiles(key: string) {
  await server.runDueJobs();
  return MEDIA_SIZES.filter((size) => existsSync(getMediaFilePath(server.context.settings, key, size))).length;
}

describe('uploading', () => {
  it('removes the GPS position and all other EXIF data', async () => {
    const image = createTestImage().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 20/1 6/1' } });

    const key = await uploadTestPhoto(user, await image.jpeg().toBuffer());

    expect(await downloadMetadata(key)).not.toHaveProperty('exif');
  });

  it('turns the photo upright', async () => {
    const key = await uploadTestPhoto(
      user,
      await createTestImage(64, 48).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );

    expect(await downloadMetadata(key)).toMatchObject({ width: 48, height: 64 });
  });

  it.each([
    { size: 'full', width: 2048, height: 1024 },
    { size: 'medium', width: 1200, height: 600 },
    { size: 'thumbnail', width: 320, height: 320 },
  ])('stores the size $size at $width x $height', async ({ size, ...expectedSize }) => {
    const key = await uploadTestPhoto(user, await createTestImage(3000, 1500).jpeg().toBuffer());

    expect(await downloadMetadata(key, size)).toMatchObject(expectedSize);
  });

  it.each(['png', 'webp'] as const)('converts %s to JPEG', async (format) => {
    const key = await uploadTestPhoto(user, await createTestImage().toFormat(format).toBuffer());

    expect(await downloadMetadata(key)).toMatchObject({ format: 'jpeg' });
  });

  it.each([
    ['text labelled as a JPEG', Buffer.from('not a photo'), 'image/jpeg'],
    ['JSON', Buffer.from('{}'), 'application/json'],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'), 'image/svg+xml'],
    ['an empty body', Buffer.alloc(0), 'image/jpeg'],
    ['a truncated JPEG', jpeg.subarray(0, jpeg.length / 2), 'image/jpeg'],
  ])('refuses %s', async (_description, bytes, contentType) => {
    const response = await sendPhotoUpload(user, bytes, contentType);

    expect(await response.json()).toMatchObject({
      code: 'UNSUPPORTED_MEDIA_TYPE',
      message: 'body must be a complete JPEG, PNG or WebP image',
    });
  });

  it('refuses a body above the byte limit', async () => {
    const headers = { authorization: `Bearer ${await user.getSessionToken()}`, 'content-type': 'image/jpeg' };

    const response = await server.app.inject({
      method: 'POST',
      url: '/media',
      headers,
      body: Buffer.alloc(MAX_PHOTO_BYTES + 1),
    });

    expect(response.json()).toMatchObject({ code: 'PAYLOAD_TOO_LARGE' });
  });

  it('refuses a small file above the pixel limit', async () => {
    const response = await sendPhotoUpload(user, await createTestImage(5001, 5000).jpeg().toBuffer());

    expect(await response.json()).toMatchObject({
      code: 'PAYLOAD_TOO_LARGE',
      message: 'photo must have at most 25000000 pixels, received 5001 x 5000',
    });
  });
});

describe('an uploaded photo', () => {
  let key: string;

  beforeEach(async () => {
    key = await uploadTestPhoto(user);
  });

  it('is private until it is attached', async () => {
    expect(await getDownloadStatus(otherUser, key)).toBe(404);
  });

  it('follows a change of the audience of its post', async () => {
    const { id } = await createTestPost(user, { photoKey: key });
    expect(await getDownloadStatus(otherUser, key)).toBe(200);

    await createTestPost(user, { id, photoKey: key, visibility: 'only_me', editedAt: 2 });

    expect(await getDownloadStatus(otherUser, key)).toBe(404);
  });

  it('has no size other than the documented ones', async () => {
    expect(await getDownloadStatus(user, `${key}?size=original`)).toBe(400);
  });

  it('cannot be attached by another user', async () => {
    await expect(createTestPost(otherUser, { photoKey: key })).rejects.toMatchObject({ code: 'UNPROCESSABLE_CONTENT' });
  });

  it('cannot be attached twice', async () => {
    await createTestPost(user, { photoKey: key });

    await expect(user.api.media.setAvatar({ key })).rejects.toMatchObject({ code: 'UNPROCESSABLE_CONTENT' });
  });

  it('cannot be deleted by another user', async () => {
    await expect(otherUser.api.media.deleteMedia({ key })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  it('is detached from its post when it is deleted', async () => {
    const { id } = await createTestPost(user, { photoKey: key });

    await user.api.media.deleteMedia({ key });

    expect(await user.api.posts.getPost({ id })).toMatchObject({ photoKey: null });
  });

  it.each([
    { ageHours: 23, isAttached: false, expectedFileCount: 3 },
    { ageHours: 25, isAttached: false, expectedFileCount: 0 },
    { ageHours: 25, isAttached: true, expectedFileCount: 3 },
  ])('has $expectedFileCount files after $ageHours hours when isAttached is $isAttached', async (testCase) => {
    if (testCase.isAttached) await createTestPost(user, { photoKey: key });
    server.clock.advanceTime(testCase.ageHours * HOUR_MS);

    await expireMediaJob.run(server.context, {});

    expect(await countFiles(key)).toBe(testCase.expectedFileCount);
  });

  it.each<[string, (postId: string) => Promise<unknown>]>([
    ['it is deleted', () => user.api.media.deleteMedia({ key })],
    ['its post is deleted', (id) => user.api.posts.deletePost({ id })],
    ['an edit removes it', (id) => createTestPost(user, { id, photoKey: null, editedAt: 2 })],
    ['its uploader is deleted', () => server.database.deleteFrom('users').where('id', '=', user.id).execute()],
  ])('has its files deleted when %s', async (_description, removePhoto) => {
    const post = await createTestPost(user, { photoKey: key });

    await removePhoto(post.id);

    expect(await countFiles(key)).toBe(0);
  });
});

describe('an avatar', () => {
  let key: string;

  beforeEach(async () => {
    key = await uploadTestPhoto(user);
    await user.api.media.setAvatar({ key });
  });

  it('appears in the profile', async () => {
    expect(await otherUser.api.profiles.getProfile({ userId: user.id })).toMatchObject({ avatarKey: key });
  });

  it('can be set again with the same key', async () => {
    expect(await user.api.media.setAvatar({ key })).toMatchObject({ avatarKey: key });
  });

  it('is visible to a stranger', async () => {
    expect(await getDownloadStatus(otherUser, key)).toBe(200);
  });

  it('is hidden from a blocked user', async () => {
    await user.api.friends.blockUser({ userId: otherUser.id });

    expect(await getDownloadStatus(otherUser, key)).toBe(404);
  });

  it.each<[string, () => Promise<unknown>]>([
    ['it is replaced', async () => user.api.media.setAvatar({ key: await uploadTestPhoto(user) })],
    ['it is removed', () => user.api.media.removeAvatar()],
    ['its user is deleted', () => server.database.deleteFrom('users').where('id', '=', user.id).execute()],
  ])('has its files deleted when %s', async (_description, removeAvatar) => {
    await removeAvatar();

    expect(await countFiles(key)).toBe(0);
  });
});
