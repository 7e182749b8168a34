import { InfiniteQueryObserver } from '@tanstack/react-query';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createUserPair } from '../../../../server/test/test-relationships.ts';
import { startTestServer } from '../../../../server/test/test-server.ts';
import { createFriendship, sendTestMessage } from '../../../../server/test/test-social.ts';
import type { TestUser } from '../../../../server/test/test-users.ts';
import { createConnectedPhone, relaunchPhone } from '../../../test/connected-phone.ts';
import { listUploads } from '../../data/uploads.ts';
import { getFriendListsQuery } from '../friends/friend-queries.ts';
import { startFriendSync } from '../friends/friend-sync.ts';
import { enqueueMessage, messageUploadHandler } from './message-outbox.ts';
import { getMessagesQuery, storeMessage } from './message-queries.ts';
import { startThreadSync } from './message-sync.ts';

const server = await startTestServer();

const POLL_OPTIONS = { timeout: 20_000 };

let user: TestUser;
let friend: TestUser;
let phone: Awaited<ReturnType<typeof createConnectedPhone>>;

beforeEach(async () => {
  [user, friend] = await createUserPair(server);
  await createFriendship(user, friend);
  phone = await createConnectedPhone(server, user);
});

describe('messages written offline', () => {
  beforeEach(async () => {
    phone.platform.connectivity.setOnline(false);
    for (const body of ['One', 'Two', 'Three']) enqueueMessage(phone, { ...friend, avatarKey: null }, body);
    await phone.uploadQueue.processDueUploads();
    phone.platform.connectivity.setOnline(true);
  });

  async function listReceivedBodies() {
    const { thread } = await friend.api.messages.findThread({ userId: user.id });
    const messages = await friend.api.messages.listMessages({ threadId: thread!.id });
    return messages.map(({ body }) => body).reverse();
  }

  it('are sent in order after a restart', async () => {
    await relaunchPhone(server, phone.platform).uploadQueue.processUploads();

    expect(await listReceivedBodies()).toEqual(['One', 'Two', 'Three']);
  });

  it('keep their order when the first attempt meets an outage', async () => {
    await phone.tokenManager.getSessionToken();
    vi.spyOn(phone.platform.connectivity, 'sendRequest').mockResolvedValueOnce(new Response(null, { status: 503 }));
    await phone.uploadQueue.processUploads();

    await phone.uploadQueue.processUploads();

    expect(await listReceivedBodies()).toEqual(['One', 'Two', 'Three']);
  });

  it('arrive once when a response is lost', async () => {
    await phone.tokenManager.getSessionToken();
    vi.spyOn(phone.platform.connectivity, 'sendRequest').mockImplementationOnce(async (url, init) => {
      await fetch(url, init);
      throw new TypeError('connection reset');
    });
    await phone.uploadQueue.processUploads();
    expect(await listReceivedBodies()).toEqual(['One']);

    await phone.uploadQueue.processUploads();

    expect(await listReceivedBodies()).toEqual(['One', 'Two', 'Three']);
  });

  it('fail and keep their text when the recipient has blocked the sender', async () => {
    await friend.api.friends.blockUser({ userId: user.id });

    await phone.uploadQueue.processUploads();

    expect(listUploads(phone, messageUploadHandler)[0]).toMatchObject({ state: 'failed', payload: { body: 'One' } });
  });
});

describe('an open conversation', () => {
  async function openConversation() {
    const { threadId } = await sendTestMessage(user, friend);
    const observer = new InfiniteQueryObserver(phone.queryClient, getMessagesQuery(phone, friend.id, threadId));
    onTestFinished(observer.subscribe(() => undefined));
    await observer.refetch();
    const listMessages = () => observer.getCurrentResult().data?.pages.flat() ?? [];
    const listSequenceNumbers = () => listMessages().map(({ sequenceNumber }) => sequenceNumber);
    return { threadId, observer, listMessages, listSequenceNumbers };
  }

  async function openConnectedConversation() {
    const conversation = await openConversation();
    const listener = vi.fn();
    phone.realtime.subscribeToEvents(listener);
    onTestFinished(startFriendSync(phone));
    onTestFinished(startThreadSync(phone, friend.id, conversation.threadId));
    onTestFinished(phone.realtime.startConnection());
    await expect.poll(() => listener, POLL_OPTIONS).toHaveBeenCalledWith({ type: 'resync' });
    await expect.poll(() => phone.queryClient.isFetching(), POLL_OPTIONS).toBe(0);
    return conversation;
  }

  function failHttpRequests() {
    vi.spyOn(phone.platform.connectivity, 'sendRequest').mockRejectedValue(new TypeError('connection reset'));
  }

  it('receives a message through the socket alone', async () => {
    const { listSequenceNumbers } = await openConnectedConversation();
    failHttpRequests();

    await sendTestMessage(friend, user);

    await expect.poll(listSequenceNumbers, POLL_OPTIONS).toEqual([2, 1]);
  });

  it('receives a read receipt', async () => {
    const { threadId, listMessages } = await openConnectedConversation();

    await friend.api.messages.markRead({ threadId, sequenceNumber: 1 });

    await expect.poll(listMessages, POLL_OPTIONS).toMatchObject([{ readAt: server.clock.getTimeMs() }]);
  });

  it('fetches a missed message when a later one arrives', async () => {
    const { listSequenceNumbers } = await openConversation();
    await sendTestMessage(friend, user);

    await storeMessage(phone, friend.id, await sendTestMessage(friend, user));

    expect(listSequenceNumbers()).toEqual([3, 2, 1]);
  });

  it('has no gap after missing more than a page while disconnected', async () => {
    const { observer, listSequenceNumbers } = await openConnectedConversation();
    phone.platform.connectivity.setOnline(false);
    for (let index = 0; index < 59; index++) await sendTestMessage(friend, user);

    phone.platform.connectivity.setOnline(true);
    await expect.poll(listSequenceNumbers, POLL_OPTIONS).toContain(60);
    await observer.fetchNextPage();

    expect(listSequenceNumbers()).toEqual(Array.from({ length: 60 }, (_value, index) => 60 - index));
  });

  it('drops a user who blocks, without waiting for a request', async () => {
    const { listMessages } = await openConnectedConversation();
    const friendListsQuery = getFriendListsQuery(phone);
    await phone.queryClient.query(friendListsQuery);
    failHttpRequests();

    await friend.api.friends.blockUser({ userId: user.id });

    await expect.poll(listMessages, POLL_OPTIONS).toEqual([]);
    expect(phone.queryClient.getQueryData(friendListsQuery.queryKey)).toMatchObject({ friends: [] });
  });
});
