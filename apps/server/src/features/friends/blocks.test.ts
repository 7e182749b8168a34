import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { collectEvents, createUserPair, describeResponse, getRelationship } from '../../../test/test-relationships.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createFriendship, sendTestMessage } from '../../../test/test-social.ts';
import type { TestUser } from '../../../test/test-users.ts';

const server = await startTestServer();

const REQUESTS: Record<string, (viewer: TestUser, userId: string) => Promise<unknown>> = {
  getProfile: ({ api }, userId) => api.profiles.getProfile({ userId }),
  listTraces: ({ api }, userId) => api.profiles.listTraces({ userId }),
  sendRequest: ({ api }, userId) => api.friends.sendRequest({ userId }),
  cancelRequest: ({ api }, userId) => api.friends.cancelRequest({ userId }),
  acceptRequest: ({ api }, userId) => api.friends.acceptRequest({ userId }),
  declineRequest: ({ api }, userId) => api.friends.declineRequest({ userId }),
  removeFriend: ({ api }, userId) => api.friends.removeFriend({ userId }),
  blockUser: ({ api }, userId) => api.friends.blockUser({ userId }),
  unblockUser: ({ api }, userId) => api.friends.unblockUser({ userId }),
  findThread: ({ api }, userId) => api.messages.findThread({ userId }),
  sendMessage: (viewer, id) => sendTestMessage(viewer, { id }),
  createReport: ({ api }, targetId) => api.reports.create({ targetKind: 'user', targetId, reason: 'spam' }),
};

let blocker: TestUser;
let blocked: TestUser;

beforeEach(async () => {
  [blocker, blocked] = await createUserPair(server);
});

it('sends a blocked stranger no event', async () => {
  const events = await collectEvents(server, blocked, () => blocker.api.friends.blockUser({ userId: blocked.id }));

  expect(events).toEqual([]);
});

it("tells a blocked friend's app to drop the blocker", async () => {
  await createFriendship(blocker, blocked);

  const events = await collectEvents(server, blocked, () => blocker.api.friends.blockUser({ userId: blocked.id }));

  expect(events).toEqual([{ type: 'relationshipChanged', userId: blocker.id }]);
});

describe('after a friend is blocked', () => {
  let threadId: string;

  beforeEach(async () => {
    await createFriendship(blocker, blocked);
    ({ threadId } = await sendTestMessage(blocked, blocker));
    await blocker.api.friends.blockUser({ userId: blocked.id });
  });

  it.each(Object.entries(REQUESTS))('%s answers as for a user who does not exist', async (_name, sendRequest) => {
    const expectedResponse = await describeResponse(randomUUID(), (id) => sendRequest(blocked, id));

    expect(await describeResponse(blocker.id, (id) => sendRequest(blocked, id))).toBe(expectedResponse);
  });

  it('finds neither user in the search of the other', async () => {
    expect(await blocked.api.profiles.search({ handle: blocker.handle })).toEqual([]);
    expect(await blocker.api.profiles.search({ handle: blocked.handle })).toEqual([]);
  });

  it('hides their messages from both users', async () => {
    await expect(blocked.api.messages.listMessages({ threadId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
    await expect(blocker.api.messages.listMessages({ threadId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  it('counts no unread messages from the blocked user', async () => {
    expect(await blocker.api.messages.getUnreadCounts()).toEqual({ messageCount: 0, requestCount: 0 });
  });

  it('lists the block for the blocker only', async () => {
    expect(await blocker.api.friends.listBlocked()).toMatchObject([{ id: blocked.id }]);
    expect(await blocked.api.friends.listBlocked()).toEqual([]);
  });

  it('accepts the same block again', async () => {
    await expect(blocker.api.friends.blockUser({ userId: blocked.id })).resolves.toBeUndefined();
  });

  it('does not restore the friendship at unblocking', async () => {
    await blocker.api.friends.unblockUser({ userId: blocked.id });

    expect(await getRelationship(blocked, blocker)).toBe('none');
  });
});
