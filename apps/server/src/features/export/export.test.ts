import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { EXPORT_PATH } from '@streetglow/api/contracts/export';
import { beforeEach, describe, expect, it } from 'vitest';
import { TEST_ORIGIN, uploadTestActivity } from '../../../test/test-activities.ts';
import { downloadExportFile } from '../../../test/test-imports.ts';
import { createTestPost, uploadTestPhoto } from '../../../test/test-posts.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createFriendship, sendTestMessage } from '../../../test/test-social.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';
import { readZipFile } from '../../../test/zip-files.ts';
import { getMediaFilePath } from '../media/media-files.ts';

const server = await startTestServer();
let user: TestUser;
beforeEach(async () => {
  user = await createTestUser(server);
});

async function readExport(): Promise<Record<string, Buffer>> {
  return readZipFile(await downloadExportFile(user));
}

async function readExportedJson(path: string) {
  return JSON.parse(String((await readExport())[path]));
}

describe('the archive', () => {
  it('names its entries without user text', async () => {
    await uploadTestActivity(user, { title: '../../etc/passwd' });

    expect(Object.keys(await readExport())).toEqual([
      'profile.json',
      'settings.json',
      'zones.json',
      'posts.json',
      'friends.json',
      'messages.json',
      'activities.json',
      'activities/2027-01-08-run-1.gpx',
      'points/2027-01-08-run-1.json',
    ]);
  });

  it('holds the profile', async () => {
    const { id, email, handle, displayName } = user;

    const profile = await readExportedJson('profile.json');

    expect(profile).toEqual({
      id,
      email,
      handle,
      displayName,
      avatarFile: null,
      createdAt: '2027-01-09T07:00:00.000Z',
    });
  });

  it('holds the privacy zones', async () => {
    const zone = { id: randomUUID(), kind: 'home', ...TEST_ORIGIN, radiusMeters: 400 } as const;
    await user.api.account.savePrivacyZone({ ...zone, editedAt: 1 });

    expect(await readExportedJson('zones.json')).toEqual([zone]);
  });

  it('holds every raw point with an ISO time', async () => {
    const { pointCount } = await uploadTestActivity(user);

    const points = await readExportedJson('points/2027-01-08-run-1.json');

    expect(points).toHaveLength(pointCount);
    expect(points[0].recordedAt).toBe('2027-01-08T07:00:00.000Z');
  });

  it('holds each post with its photo', async () => {
    const photoKey = await uploadTestPhoto(user);
    await createTestPost(user, { photoKey });

    const [{ photoFile }] = await readExportedJson('posts.json');

    const storedPhoto = await readFile(getMediaFilePath(server.context.settings, photoKey, 'full'));
    expect((await readExport())[photoFile]).toEqual(storedPhoto);
  });

  it('holds the avatar', async () => {
    const key = await uploadTestPhoto(user);
    await user.api.media.setAvatar({ key });

    expect(Object.keys(await readExport())).toContain(`photos/${key}.jpg`);
  });

  it('omits the offset secret', async () => {
    const { offsetSecret } = await user.api.account.getAccount();

    expect(Object.values(await readExport()).join()).not.toContain(offsetSecret);
  });
});

describe('the archive of a user with a friend', () => {
  let friend: TestUser;
  beforeEach(async () => {
    friend = await createTestUser(server);
    await createFriendship(user, friend);
  });

  it('lists the friend without an e-mail address', async () => {
    const { id, handle, displayName } = friend;

    const friends = await readExportedJson('friends.json');

    expect(friends).toEqual([{ id, handle, displayName, friendsSince: '2027-01-09T07:00:00.000Z' }]);
  });

  it('holds sent messages and no received ones', async () => {
    await sendTestMessage(friend, user, 'Received');
    await sendTestMessage(user, friend, 'Sent "🏃"');

    expect(await readExportedJson('messages.json')).toMatchObject([
      { body: 'Sent "🏃"', recipientHandle: friend.handle },
    ]);
  });

  it('omits the handle of a recipient who has blocked the user', async () => {
    await sendTestMessage(user, friend, 'Sent');
    await friend.api.friends.blockUser({ userId: user.id });

    expect(await readExportedJson('messages.json')).toMatchObject([{ body: 'Sent', recipientHandle: null }]);
  });

  it.each(['activities.json', 'posts.json'])('holds nothing of the friend’s in %s', async (path) => {
    await uploadTestActivity(friend);
    await createTestPost(friend, { visibility: 'everyone' });

    expect(await readExportedJson(path)).toEqual([]);
  });
});

describe('the download', () => {
  it('lists a photo whose file is missing', async () => {
    const photoKey = await uploadTestPhoto(user);
    await createTestPost(user, { photoKey });
    await rm(getMediaFilePath(server.context.settings, photoKey, 'full'));

    expect(await readExportedJson('missing-photos.json')).toEqual([`photos/${photoKey}.jpg`]);
  });

  it('is refused when signed out', async () => {
    expect((await fetch(server.url + EXPORT_PATH)).status).toBe(401);
  });

  it('is refused after ten in an hour, as its preparation is', async () => {
    for (let count = 0; count < 10; count++) {
      await user.api.export.prepareDownload();
      await readExport();
    }

    await expect(user.api.export.prepareDownload()).rejects.toMatchObject({ code: 'TOO_MANY_REQUESTS' });
    expect((await user.sendRequest(EXPORT_PATH)).status).toBe(429);
  });
});

it('counts the activities and posts', async () => {
  await uploadTestActivity(user);
  await createTestPost(user);
  await createTestPost(user);

  expect(await user.api.export.getSummary()).toMatchObject({ activityCount: 1, postCount: 2 });
});
