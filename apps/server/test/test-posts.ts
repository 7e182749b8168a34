import { randomUUID } from 'node:crypto';
import { MEDIA_PATH, mediaKeySchema } from '@streetglow/api/contracts/media';
import type { PostUpload } from '@streetglow/api/contracts/posts';
import sharp from 'sharp';
import { TEST_ORIGIN } from './test-activities.ts';
import type { TestUser } from './test-users.ts';

export function createTestImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#FF7A2F' } });
}

export function sendPhotoUpload(user: TestUser, bytes: Uint8Array, contentType = 'image/jpeg') {
  const body = new Uint8Array(bytes);
  return user.sendRequest(MEDIA_PATH, { method: 'POST', headers: { 'content-type': contentType }, body });
}

/** Returns the key. */
export async function uploadTestPhoto(user: TestUser, bytes?: Uint8Array) {
  const response = await sendPhotoUpload(user, bytes ?? (await createTestImage().jpeg().toBuffer()));
  return mediaKeySchema.assert(await response.json()).key;
}

/** Builds a public text post at `TEST_ORIGIN`, made an hour before the fake clock's start. */
export function buildPostUpload(overrides: Partial<PostUpload> = {}): PostUpload {
  return {
    id: randomUUID(),
    activityId: null,
    activityType: 'run',
    ...TEST_ORIGIN,
    locationState: 'visible',
    text: 'Worth the alarm.',
    photoKey: null,
    visibility: 'everyone',
    audienceIds: [],
    createdAt: Date.parse('2027-01-09T06:00:00Z'),
    editedAt: 1,
    ...overrides,
  };
}

export function createTestPost(author: TestUser, overrides: Partial<PostUpload> = {}) {
  return author.api.posts.upsertPost(buildPostUpload(overrides));
}
