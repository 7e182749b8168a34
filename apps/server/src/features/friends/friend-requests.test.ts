import { beforeEach, describe, expect, it } from 'vitest';
import { collectEvents, createUserPair, getRelationship } from '../../../test/test-relationships.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createFriendship, sendTestMessage } from '../../../test/test-social.ts';
import type { TestUser } from '../../../test/test-users.ts';

const server = await startTestServer();

const EMPTY_LISTS = { friends: [], incoming: [], outgoing: [] };

let sender: TestUser;
let recipient: TestUser;

beforeEach(async () => {
  [sender, recipient] = await createUserPair(server);
});

it('refuses a request to oneself', async () => {
  await expect(sender.api.friends.sendRequest({ userId: sender.id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

it('makes friends of two users who request each other at the same time', async () => {
  await Promise.all([
    sender.api.friends.sendRequest({ userId: recipient.id }),
    recipient.api.friends.sendRequest({ userId: sender.id }),
  ]);

  expect(await getRelationship(sender, recipient)).toBe('friend');
});

describe('a pending request', () => {
  beforeEach(async () => {
    await sender.api.friends.sendRequest({ userId: recipient.id });
  });

  it('is outgoing for its sender, without presence', async () => {
    expect(await sender.api.friends.list()).toMatchObject({
      ...EMPTY_LISTS,
      outgoing: [{ id: recipient.id, presence: null }],
    });
  });

  it('is incoming for its recipient, without presence', async () => {
    expect(await recipient.api.friends.list()).toMatchObject({
      ...EMPTY_LISTS,
      incoming: [{ id: sender.id, presence: null }],
    });
  });

  it('becomes a friendship with presence when it is accepted', async () => {
    await recipient.api.friends.acceptRequest({ userId: sender.id });

    expect(await sender.api.friends.list()).toMatchObject({
      ...EMPTY_LISTS,
      friends: [{ id: recipient.id, presence: { isOnline: false } }],
    });
  });

  it('cannot be accepted by its sender', async () => {
    await expect(sender.api.friends.acceptRequest({ userId: recipient.id })).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  });

  it('cannot be accepted once it is cancelled', async () => {
    await sender.api.friends.cancelRequest({ userId: recipient.id });

    await expect(recipient.api.friends.acceptRequest({ userId: sender.id })).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  });

  it('sends its sender no event when it is declined', async () => {
    const events = await collectEvents(server, sender, () =>
      recipient.api.friends.declineRequest({ userId: sender.id }),
    );

    expect(events).toEqual([]);
  });

  it('looks the same to its sender once it is declined', async () => {
    const listsBeforeDecline = await sender.api.friends.list();

    await recipient.api.friends.declineRequest({ userId: sender.id });

    expect(await sender.api.friends.list()).toEqual(listsBeforeDecline);
  });
});

describe('a declined request', () => {
  beforeEach(async () => {
    await sender.api.friends.sendRequest({ userId: recipient.id });
    await recipient.api.friends.declineRequest({ userId: sender.id });
  });

  it.each([
    { actions: ['sendRequest'] },
    { actions: ['cancelRequest', 'sendRequest'] },
    { actions: ['blockUser', 'unblockUser', 'sendRequest'] },
  ] as const)('stays hidden from its recipient after $actions', async ({ actions }) => {
    for (const action of actions) await sender.api.friends[action]({ userId: recipient.id });

    expect(await recipient.api.friends.list()).toEqual(EMPTY_LISTS);
  });

  it('becomes a friendship when its recipient sends a request back', async () => {
    await recipient.api.friends.sendRequest({ userId: sender.id });

    expect(await getRelationship(sender, recipient)).toBe('friend');
  });
});

describe('a friendship', () => {
  it('accepts a declined message request', async () => {
    const { threadId } = await sendTestMessage(sender, recipient);
    await recipient.api.messages.declineThread({ threadId });

    await createFriendship(sender, recipient);

    expect(await recipient.api.messages.findThread({ userId: sender.id })).toMatchObject({
      thread: { state: 'accepted' },
    });
  });

  it('ends for both users when one removes it', async () => {
    await createFriendship(sender, recipient);

    await recipient.api.friends.removeFriend({ userId: sender.id });

    expect(await sender.api.friends.list()).toEqual(EMPTY_LISTS);
    expect(await recipient.api.friends.list()).toEqual(EMPTY_LISTS);
  });

  it("tells the removed friend's app to drop the user", async () => {
    await createFriendship(sender, recipient);

    const events = await collectEvents(server, sender, () => recipient.api.friends.removeFriend({ userId: sender.id }));

    expect(events).toEqual([{ type: 'relationshipChanged', userId: recipient.id }]);
  });

  it('is refused when either user has 2,000 friends', async () => {
    await server.context.pool.query(
      `with friends as (
         insert into users (handle, created_at, offset_secret)
         select 'friend_' || number, now(), '' from generate_series(1, 2000) as number returning id)
       insert into friendships select $1::uuid, id, now() from friends union all select id, $1, now() from friends`,
      [sender.id],
    );

    await expect(createFriendship(sender, recipient)).rejects.toMatchObject({ code: 'CONFLICT' });
  });
});
