import { CLOSE_CODES } from '@streetglow/api/realtime';
import { DAY_MS } from '@streetglow/core/clock';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { uploadTestActivity } from '../../../test/test-activities.ts';
import { createTestPost, uploadTestPhoto } from '../../../test/test-posts.ts';
import { createUserPair } from '../../../test/test-relationships.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { buildLiveUpdate, createFriendship, sendTestMessage } from '../../../test/test-social.ts';
import { connectTestSocket } from '../../../test/test-socket.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';
import { deleteFailedJobsJob, purgeDeletedAccountsJob } from './deletion-jobs.ts';

const server = await startTestServer();

const deleteAccount = ({ api }: TestUser) => api.accountDeletion.deleteAccount({ confirmation: 'DELETE' });

async function createFriends() {
  const [user, friend] = await createUserPair(server);
  await createFriendship(user, friend);
  return { user, friend };
}

it('counts the activities and posts of the user only', async () => {
  const { user, friend } = await createFriends();
  await uploadTestActivity(user);
  for (const author of [user, user, friend]) await createTestPost(author);

  expect(await user.api.accountDeletion.getContentCounts()).toEqual({ activityCount: 1, postCount: 2 });
});

it('refuses a deletion without the confirmation', async () => {
  const user = await createTestUser(server);

  const response = await user.sendRequest('/me/deletion', { method: 'POST' });

  expect(response.status).toBe(400);
});

describe('before any job has run', () => {
  it('revokes the session of another phone', async () => {
    const user = await createTestUser(server);
    const secondSession = await createTestUser(server, user);

    await deleteAccount(user);

    await expect(secondSession.api.account.getAccount()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });

  it('closes the sockets', async () => {
    const user = await createTestUser(server);
    const { closeCode } = await connectTestSocket(server, user);

    await deleteAccount(user);

    expect(await closeCode).toBe(CLOSE_CODES.unauthorized);
  });

  it('tells a connected friend', async () => {
    const { user, friend } = await createFriends();
    const { receivedMessages } = await connectTestSocket(server, friend);

    await deleteAccount(user);

    await expect
      .poll(() => receivedMessages, { timeout: 10_000 })
      .toContainEqual({ type: 'relationshipChanged', userId: user.id });
  });

  it('frees the e-mail address and the handle', async () => {
    const user = await createTestUser(server);
    await deleteAccount(user);

    const newUser = await createTestUser(server, { email: user.email, handle: user.handle });

    expect(newUser.id).not.toBe(user.id);
  });

  it.each(['profile', 'post', 'photo'] as const)('hides the %s from a friend', async (resource) => {
    const { user, friend } = await createFriends();
    const photoKey = await uploadTestPhoto(user);
    const post = await createTestPost(user, { photoKey });
    const paths = { profile: `/users/${user.id}`, post: `/posts/${post.id}`, photo: `/media/${photoKey}` };
    expect((await friend.sendRequest(paths[resource])).status).toBe(200);

    await deleteAccount(user);

    expect((await friend.sendRequest(paths[resource])).status).toBe(404);
  });

  it('hides the traces from a friend', async () => {
    const { user, friend } = await createFriends();
    await uploadTestActivity(user);
    expect((await friend.api.profiles.listTraces({ userId: user.id })).traces).toHaveLength(1);

    await deleteAccount(user);

    expect((await friend.api.profiles.listTraces({ userId: user.id })).traces).toEqual([]);
  });

  it.each(['/friends', '/threads?category=accepted', '/live-locations'])('removes the user from %s', async (path) => {
    const { user, friend } = await createFriends();
    await sendTestMessage(user, friend);
    await user.api.live.updateShare(buildLiveUpdate());
    expect(await (await friend.sendRequest(path)).text()).toContain(user.id);

    await deleteAccount(user);

    const response = await friend.sendRequest(path);
    expect(response.status).toBe(200);
    expect(await response.text()).not.toContain(user.id);
  });
});

describe('a token refresh', () => {
  it('answers GONE after the purge', async () => {
    const user = await createTestUser(server);
    await deleteAccount(user);
    await server.runDueJobs();

    await expect(server.signedOutApi.auth.refreshSession(user.tokens)).rejects.toMatchObject({ code: 'GONE' });
  });

  it('answers UNAUTHORIZED for a user that a restored backup lacks', async () => {
    const user = await createTestUser(server);
    await server.database.deleteFrom('users').where('id', '=', user.id).execute();

    await expect(server.signedOutApi.auth.refreshSession(user.tokens)).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });
});

it('deletes a tombstone once every refresh token has expired', async () => {
  await deleteAccount(await createTestUser(server));
  server.clock.advanceTime(366 * DAY_MS);

  await purgeDeletedAccountsJob.run(server.context, {});

  expect(await server.database.selectFrom('deletedAccounts').selectAll().execute()).toEqual([]);
});

it.each([
  { attemptCount: 25, ageDays: 8, expectedJobCount: 0 },
  { attemptCount: 25, ageDays: 6, expectedJobCount: 1 },
  { attemptCount: 24, ageDays: 8, expectedJobCount: 1 },
])(
  'keeps $expectedJobCount jobs that failed $attemptCount of 25 attempts $ageDays days ago',
  async ({ attemptCount, ageDays, expectedJobCount }) => {
    const {
      rows: [job],
    } = await sql<{ id: string }>`
    select id from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.add_job('failingJob')),
      run_at => now() - make_interval(days => ${ageDays}), attempts => ${attemptCount})`.execute(server.database);

    await deleteFailedJobsJob.run(server.context, {});

    const { rows } = await sql`select from graphile_worker.jobs where id = ${job!.id}`.execute(server.database);
    expect(rows).toHaveLength(expectedJobCount);
  },
);
