import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@streetglow/core/clock';
import { describe, expect, it, vi } from 'vitest';
import { skipRetryDelays } from '../../../test/test-jobs.ts';
import { createFriendPair, createUserPair } from '../../../test/test-relationships.ts';
import { startSecondInstance, startTestServer } from '../../../test/test-server.ts';
import { buildLiveUpdate, sendTestMessage } from '../../../test/test-social.ts';
import { createApiWithToken, createTestUser, type TestUser } from '../../../test/test-users.ts';
import { signInUser } from '../auth/sessions.ts';

// Requests go to `server`, and `worker` runs the jobs.
const server = await startTestServer();
const worker = await startSecondInstance(server);
const sendPushSpy = vi.spyOn(worker.pushSender, 'sendPush');

async function registerToken({ api }: Pick<TestUser, 'api'>, token: string = randomUUID()) {
  await api.push.registerDeviceToken({ token, provider: 'apns' });
  return token;
}

async function createRecipient() {
  const { sender, viewer } = await createFriendPair(server);
  return { sender, recipient: viewer, token: await registerToken(viewer) };
}

/** Runs the due jobs, and returns every push that `token` has received. */
async function deliverPushes(token: string) {
  await worker.runDueJobs();
  return worker.pushSender.sentPushes.filter(({ target }) => target.token === token).map(({ message }) => message);
}

describe('a message', () => {
  it('is announced with the name of the sender and without its text', async () => {
    const { sender, recipient, token } = await createRecipient();
    await sendTestMessage(sender, recipient);
    expect(await deliverPushes(token)).toEqual([
      {
        title: 'Lucía P.',
        body: 'Sent you a message',
        routingData: { kind: 'message', senderId: sender.id },
        collapseKey: `message:${sender.id}`,
        lifetimeMs: 604_800_000,
      },
    ]);
  });

  it('is announced on each phone', async () => {
    const { sender, recipient, token } = await createRecipient();
    const { tokens } = await signInUser(server.context, recipient.id);
    const secondToken = await registerToken({ api: createApiWithToken(server, tokens.sessionToken) });
    await sendTestMessage(sender, recipient);
    expect([await deliverPushes(token), await deliverPushes(secondToken)].map(({ length }) => length)).toEqual([1, 1]);
  });

  it('is not announced after a block', async () => {
    const { sender, recipient, token } = await createRecipient();
    await sendTestMessage(sender, recipient);
    await recipient.api.friends.blockUser({ userId: sender.id });
    expect(await deliverPushes(token)).toEqual([]);
  });
});

describe('a friend request', () => {
  async function sendFriendRequest() {
    const [sender, recipient] = await createUserPair(server);
    const token = await registerToken(recipient);
    await sender.api.friends.sendRequest({ userId: recipient.id });
    return { sender, recipient, token };
  }

  it('is announced', async () => {
    const { sender, token } = await sendFriendRequest();
    expect(await deliverPushes(token)).toMatchObject([
      { routingData: { kind: 'friend_request', senderId: sender.id } },
    ]);
  });

  it('is not announced once it is cancelled', async () => {
    const { sender, recipient, token } = await sendFriendRequest();
    await sender.api.friends.cancelRequest({ userId: recipient.id });
    expect(await deliverPushes(token)).toEqual([]);
  });
});

describe('a live share', () => {
  it('is announced without a position', async () => {
    const { sender, token } = await createRecipient();
    await sender.api.live.updateShare(buildLiveUpdate());
    const pushes = await deliverPushes(token);
    expect(pushes.map(({ routingData }) => routingData)).toEqual([{ kind: 'live_share', senderId: sender.id }]);
  });

  it.each([
    { description: 'the same activity', delayMinutes: 10, isSameActivity: true, expectedCount: 1 },
    { description: 'another activity', delayMinutes: 4, isSameActivity: false, expectedCount: 1 },
    { description: 'another activity', delayMinutes: 5, isSameActivity: false, expectedCount: 2 },
  ])(
    'and one of $description $delayMinutes min later give $expectedCount pushes',
    async ({ delayMinutes, isSameActivity, expectedCount }) => {
      const { sender, token } = await createRecipient();
      const update = buildLiveUpdate();
      await sender.api.live.updateShare(update);
      server.clock.advanceTime(delayMinutes * MINUTE_MS);
      await sender.api.live.updateShare(
        buildLiveUpdate({ activityId: isSameActivity ? update.activityId : randomUUID() }),
      );
      expect(await deliverPushes(token)).toHaveLength(expectedCount);
    },
  );

  it('is not announced once it has ended', async () => {
    const { sender, token } = await createRecipient();
    const update = buildLiveUpdate();
    await sender.api.live.updateShare(update);
    await sender.api.live.endShare(update);
    expect(await deliverPushes(token)).toEqual([]);
  });

  it('is not announced after unfriending', async () => {
    const { sender, recipient, token } = await createRecipient();
    await sender.api.live.updateShare(buildLiveUpdate());
    await sender.api.friends.removeFriend({ userId: recipient.id });
    expect(await deliverPushes(token)).toEqual([]);
  });
});

describe('a device token', () => {
  it.each<[string, (recipient: TestUser, token: string) => Promise<unknown>]>([
    ['sign-out', (recipient) => server.signedOutApi.auth.signOut(recipient.tokens)],
    ['its replacement', (recipient) => registerToken(recipient)],
    [
      'another account has registered it',
      async (_recipient, token) => registerToken(await createTestUser(server), token),
    ],
  ])('receives no pending push after %s', async (_description, releaseToken) => {
    const { sender, recipient, token } = await createRecipient();
    await sendTestMessage(sender, recipient);
    await releaseToken(recipient, token);
    expect(await deliverPushes(token)).toEqual([]);
  });

  it.each([
    ['unregistered', 0],
    ['rejected', 1],
  ] as const)('that is reported as %s has %i rows', async (result, expectedRowCount) => {
    const { sender, recipient, token } = await createRecipient();
    sendPushSpy.mockResolvedValueOnce(result);
    await sendTestMessage(sender, recipient);
    await worker.runDueJobs();
    const rows = await server.database.selectFrom('deviceTokens').select('token').where('token', '=', token).execute();
    expect(rows).toHaveLength(expectedRowCount);
  });

  it.each(['', '..', 'a/b', 'a'.repeat(1001)])('is refused when malformed (%#)', async (token) => {
    await expect(registerToken(await createTestUser(server), token)).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  });
});

it('retries a push after an outage', async () => {
  const { sender, recipient, token } = await createRecipient();
  sendPushSpy.mockRejectedValueOnce(new Error('simulated outage'));
  await sendTestMessage(sender, recipient);
  expect(await deliverPushes(token)).toHaveLength(0);
  await skipRetryDelays(server);
  expect(await deliverPushes(token)).toHaveLength(1);
});
