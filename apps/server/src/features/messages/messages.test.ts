import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUserPair } from '../../../test/test-relationships.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createFriendship, sendTestMessage } from '../../../test/test-social.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';

const server = await startTestServer();

let sender: TestUser;
let recipient: TestUser;

beforeEach(async () => {
  [sender, recipient] = await createUserPair(server);
  await createFriendship(sender, recipient);
});

describe('sending', () => {
  it.each([
    ['emoji sequences', '🏃🏽‍♀️ 👨‍👩‍👧 🇺🇾'],
    ['right-to-left text', '‏נתראה ב־7:00 مرحبا'],
    ['combining marks', 'Luci\u0301a'],
    ['markup and quotes', `<b>"it's"</b> \\ %s $1`],
    ['line breaks and outer spaces', ' one\r\n\ttwo '],
    ['2,000 emoji', '🔥'.repeat(2000)],
  ])('delivers %s unchanged', async (_description, body) => {
    const { threadId } = await sendTestMessage(sender, recipient, body);

    expect(await recipient.api.messages.listMessages({ threadId })).toMatchObject([{ body }]);
  });

  it.each([
    ['2,001 characters', 'a'.repeat(2001)],
    ['blank text', ' \n'],
    ['a NUL character', 'a\0'],
    ['an unpaired surrogate', '\ud83d'],
  ])('refuses %s', async (_description, body) => {
    await expect(sendTestMessage(sender, recipient, body)).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  });

  it('stores a message once when its id is sent twice at the same time', async () => {
    const message = { id: randomUUID(), recipientId: recipient.id, body: 'Once' };

    const [{ threadId }] = await Promise.all([
      sender.api.messages.sendMessage(message),
      sender.api.messages.sendMessage(message),
    ]);

    expect(await recipient.api.messages.listMessages({ threadId })).toHaveLength(1);
  });

  it("refuses the id of another user's message", async () => {
    const { id } = await sendTestMessage(sender, recipient);

    await expect(recipient.api.messages.sendMessage({ id, recipientId: sender.id, body: 'Hi' })).rejects.toMatchObject({
      code: 'FORBIDDEN',
    });
  });

  it('numbers simultaneous first messages within one thread', async () => {
    const [{ threadId }] = await Promise.all([sendTestMessage(sender, recipient), sendTestMessage(recipient, sender)]);

    expect(await sender.api.messages.listMessages({ threadId })).toMatchObject([
      { sequenceNumber: 2 },
      { sequenceNumber: 1 },
    ]);
  });

  it('refuses a message to oneself', async () => {
    await expect(sendTestMessage(sender, sender)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});

describe('reading', () => {
  it('continues with the oldest message after a page of 50', async () => {
    const { threadId } = await sendTestMessage(sender, recipient, 'Oldest');
    for (let index = 0; index < 50; index++) await sendTestMessage(sender, recipient);
    const firstPage = await recipient.api.messages.listMessages({ threadId });

    const secondPage = await recipient.api.messages.listMessages({
      threadId,
      beforeSequenceNumber: firstPage.at(-1)!.sequenceNumber,
    });

    expect(secondPage).toMatchObject([{ body: 'Oldest' }]);
  });

  it('marks only the received messages up to the given one as read', async () => {
    await sendTestMessage(recipient, sender);
    const { threadId, sequenceNumber } = await sendTestMessage(sender, recipient);
    await sendTestMessage(sender, recipient);

    await recipient.api.messages.markRead({ threadId, sequenceNumber });

    const messages = await sender.api.messages.listMessages({ threadId });
    expect(messages.map(({ readAt }) => readAt)).toEqual([null, server.clock.getTimeMs(), null]);
  });

  it.each(['listMessages', 'markRead', 'acceptThread', 'declineThread'] as const)(
    'answers NOT_FOUND to %s from a third user',
    async (procedureName) => {
      const { threadId, sequenceNumber } = await sendTestMessage(sender, recipient);
      const { api } = await createTestUser(server);

      await expect(api.messages[procedureName]({ threadId, sequenceNumber })).rejects.toMatchObject({
        code: 'NOT_FOUND',
      });
    },
  );
});

describe('the inbox', () => {
  it("gives a thread's last message and its unread count", async () => {
    await sendTestMessage(recipient, sender, 'First');
    await sendTestMessage(sender, recipient, 'Second');
    await sendTestMessage(sender, recipient, 'Third');

    const { threads } = await recipient.api.messages.listThreads({ category: 'accepted' });

    expect(threads).toMatchObject([{ otherUser: { id: sender.id }, lastMessage: { body: 'Third' }, unreadCount: 2 }]);
  });

  it('counts unread messages apart from requests', async () => {
    await sendTestMessage(sender, recipient);
    await sendTestMessage(sender, recipient);
    await sendTestMessage(await createTestUser(server), recipient);

    expect(await recipient.api.messages.getUnreadCounts()).toEqual({ messageCount: 2, requestCount: 1 });
  });

  it('lists each of 31 threads with the same time once across two pages', async () => {
    for (let index = 0; index < 31; index++) await sendTestMessage(await createTestUser(server), recipient);

    const firstPage = await recipient.api.messages.listThreads({ category: 'requests' });
    const secondPage = await recipient.api.messages.listThreads({
      category: 'requests',
      cursor: firstPage.nextCursor!,
    });

    expect(secondPage.threads).toHaveLength(1);
    expect(new Set([...firstPage.threads, ...secondPage.threads].map(({ id }) => id)).size).toBe(31);
  });
});
