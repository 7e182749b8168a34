import { DAY_MS } from '@streetglow/core/clock';
import { beforeEach, describe, expect, it } from 'vitest';
import { collectEvents, createUserPair, describeResponse } from '../../../test/test-relationships.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { sendTestMessage } from '../../../test/test-social.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';

const server = await startTestServer();

let sender: TestUser;
let recipient: TestUser;
let threadId: string;

beforeEach(async () => {
  [sender, recipient] = await createUserPair(server);
  ({ threadId } = await sendTestMessage(sender, recipient));
});

describe('a message request', () => {
  it('is listed under requests, without presence', async () => {
    const { threads } = await recipient.api.messages.listThreads({ category: 'requests' });

    expect(threads).toMatchObject([{ state: 'request_received', otherUser: { id: sender.id, presence: null } }]);
  });

  it('holds one message', async () => {
    await expect(sendTestMessage(sender, recipient)).rejects.toMatchObject({ code: 'CONFLICT' });
  });

  it('gives no read receipt', async () => {
    await recipient.api.messages.markRead({ threadId, sequenceNumber: 1 });

    expect(await sender.api.messages.listMessages({ threadId })).toMatchObject([{ readAt: null }]);
  });

  it('cannot be accepted by its sender', async () => {
    await expect(sender.api.messages.acceptThread({ threadId })).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });

  it('allows more messages once it is accepted', async () => {
    await recipient.api.messages.acceptThread({ threadId });

    expect(await sendTestMessage(sender, recipient)).toMatchObject({ sequenceNumber: 2 });
  });

  it('is accepted by a reply, and still gives no presence', async () => {
    await sendTestMessage(recipient, sender);

    const { thread } = await sender.api.messages.findThread({ userId: recipient.id });
    expect(thread).toMatchObject({ state: 'accepted', otherUser: { presence: null } });
  });
});

describe('declining a request', () => {
  it('removes it for its recipient', async () => {
    await recipient.api.messages.declineThread({ threadId });

    expect(await recipient.api.messages.listThreads({ category: 'requests' })).toMatchObject({ threads: [] });
    expect(await recipient.api.messages.getUnreadCounts()).toMatchObject({ requestCount: 0 });
  });

  it('sends its sender no event', async () => {
    expect(await collectEvents(server, sender, () => recipient.api.messages.declineThread({ threadId }))).toEqual([]);
  });

  it.each<[string, () => Promise<unknown>]>([
    ['listThreads', () => sender.api.messages.listThreads({ category: 'requests' })],
    ['findThread', () => sender.api.messages.findThread({ userId: recipient.id })],
    ['listMessages', () => sender.api.messages.listMessages({ threadId })],
    ['sendMessage', () => sendTestMessage(sender, recipient)],
    ['acceptThread', () => sender.api.messages.acceptThread({ threadId })],
    ['markRead', () => sender.api.messages.markRead({ threadId, sequenceNumber: 1 })],
  ])("leaves its sender's response to %s unchanged", async (_name, sendRequest) => {
    const pendingResponse = await describeResponse(threadId, sendRequest);

    await recipient.api.messages.declineThread({ threadId });

    expect(await describeResponse(threadId, sendRequest)).toBe(pendingResponse);
  });
});

describe('after 20 requests, one of them declined', () => {
  beforeEach(async () => {
    await recipient.api.messages.declineThread({ threadId });
    for (let index = 0; index < 19; index++) await sendTestMessage(sender, await createTestUser(server));
  });

  it('refuses another request', async () => {
    await expect(sendTestMessage(sender, await createTestUser(server))).rejects.toMatchObject({
      code: 'UNPROCESSABLE_CONTENT',
    });
  });

  it('allows another request a day later', async () => {
    server.clock.advanceTime(DAY_MS);

    expect(await sendTestMessage(sender, await createTestUser(server))).toMatchObject({ sequenceNumber: 1 });
  });
});
