import { randomUUID } from 'node:crypto';
import type { Coordinate } from '@streetglow/core/geometry';
import { writeGpx } from '@streetglow/core/gpx';
import { vi } from 'vitest';
import { uploadTestActivity } from './test-activities.ts';
import { signInAppleUser, type AppleTestServer } from './test-apple.ts';
import { buildRecording, downloadExportFile, importFiles, uploadImport } from './test-imports.ts';
import { createTestPost, uploadTestPhoto } from './test-posts.ts';
import { buildLiveUpdate, createFriendship, sendTestMessage } from './test-social.ts';
import { connectTestSocket } from './test-socket.ts';
import type { TestUser } from './test-users.ts';
import { buildZoneEdit } from './test-zones.ts';

type AccountFixture = {
  user: TestUser;
  friend: TestUser;
  stranger: TestUser;
  blockedUser: TestUser;
  appleSubject: string;
  routes: Coordinate[][];
};

/** Makes `user` use every feature that stores data. A feature with a new table adds its step here. */
export async function populateAccount(server: AppleTestServer, fixture: AccountFixture) {
  await createAccountData(server, fixture);
  await createSocialData(server, fixture);
  await createRealtimeData(server, fixture);
  await createPostData(fixture);
  await createActivityData(server, fixture);
  await downloadExportFile(fixture.user);
  await createPendingJobs(fixture);
}

async function createAccountData(server: AppleTestServer, { user, appleSubject }: AccountFixture) {
  await signInAppleUser(server, { subject: appleSubject, claims: { email: user.email, email_verified: true } });
  await server.signedOutApi.auth.sendCode({ email: user.email });
  await user.api.media.setAvatar({ key: await uploadTestPhoto(user) });
  await user.api.push.registerDeviceToken({ token: randomUUID(), provider: 'apns' });
}

async function createSocialData(server: AppleTestServer, { user, friend, stranger, blockedUser }: AccountFixture) {
  await createFriendship(user, friend);
  await user.api.friends.sendRequest({ userId: stranger.id });
  await user.api.reports.create({ targetKind: 'user', targetId: blockedUser.id, reason: 'spam', details: 'Adverts' });
  await user.api.friends.blockUser({ userId: blockedUser.id });
  await sendTestMessage(stranger, user);
  await sendTestMessage(friend, user);
  const message = await sendTestMessage(user, friend);
  await friend.api.reports.create({ targetKind: 'message', targetId: message.id, reason: 'other' });
}

/** A closed socket stores the time last seen, and an open one stores its connection. */
async function createRealtimeData(server: AppleTestServer, { user }: AccountFixture) {
  (await connectTestSocket(server, user)).socket.close();
  await vi.waitFor(() => server.database.selectFrom('presences').select('userId').executeTakeFirstOrThrow(), 10_000);
  await connectTestSocket(server, user);
  await user.api.live.updateShare(buildLiveUpdate());
}

async function createPostData({ user, friend }: AccountFixture) {
  const photoKey = await uploadTestPhoto(user);
  const post = await createTestPost(user, { photoKey, visibility: 'selected', audienceIds: [friend.id] });
  await friend.api.reports.create({ targetKind: 'post', targetId: post.id, reason: 'privacy' });
  await user.api.posts.deletePost({ id: (await createTestPost(user)).id });
  await uploadTestPhoto(user);
}

async function createActivityData(server: AppleTestServer, { user, routes }: AccountFixture) {
  for (const route of routes) await uploadTestActivity(user, { route, seed: 3 });
  await user.api.activities.deleteActivity({ id: (await uploadTestActivity(user)).id });
  await importFiles(server, user, {
    'imported.gpx': writeGpx(buildRecording({ startedAt: Date.parse('2026-12-01') })),
  });
}

/** Leaves an import, a push and a retrim in the job queue. */
async function createPendingJobs({ user, friend }: AccountFixture) {
  await uploadImport(user, { 'pending.gpx': writeGpx(buildRecording({ startedAt: Date.parse('2026-12-02') })) });
  await sendTestMessage(user, friend);
  await user.api.account.savePrivacyZone(buildZoneEdit());
}
