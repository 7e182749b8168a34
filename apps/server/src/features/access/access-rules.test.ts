import { ORPCError } from '@orpc/client';
import { CLOSE_CODES } from '@streetglow/api/realtime';
import { offsetCoordinate } from '@streetglow/core/geometry';
import { POST_VISIBILITIES, type PostVisibility } from '@streetglow/core/privacy';
import { describe, expect, it } from 'vitest';
import { TEST_ORIGIN, uploadTestActivity } from '../../../test/test-activities.ts';
import { createTestPost, uploadTestPhoto } from '../../../test/test-posts.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { buildLiveUpdate, createFriendship, sendTestMessage } from '../../../test/test-social.ts';
import { connectTestSocket, flushSocket, openTestSocket } from '../../../test/test-socket.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';
import { buildZoneEdit } from '../../../test/test-zones.ts';

const server = await startTestServer();
const owner = await createTestUser(server);

/** Each user is named after their relationship to `owner`. */
const users = {
  owner,
  friend: await createTestUser(server),
  selectedFriend: await createTestUser(server),
  pending: await createTestUser(server),
  declined: await createTestUser(server),
  acceptedThreadOnly: await createTestUser(server),
  removedFriend: await createTestUser(server),
  blockedByOwner: await createTestUser(server),
  blockingOwner: await createTestUser(server),
  stranger: await createTestUser(server),
};

type Relationship = keyof typeof users | 'signedOut';
type Client = Pick<TestUser, 'api' | 'sendRequest'>;

const signedOut: Client = { api: server.signedOutApi, sendRequest: (path) => fetch(server.url + path) };

const FRIENDS: Relationship[] = ['friend', 'selectedFriend'];
const UNBLOCKED_NON_FRIENDS: Relationship[] = [
  'pending',
  'declined',
  'acceptedThreadOnly',
  'removedFriend',
  'stranger',
];
const POST_AUDIENCES: Record<PostVisibility, Relationship[]> = {
  everyone: ['owner', ...FRIENDS, ...UNBLOCKED_NON_FRIENDS],
  friends: ['owner', ...FRIENDS],
  selected: ['owner', 'selectedFriend'],
  only_me: ['owner'],
};

// The former friends had access to everything before their friendship ended.
const formerFriends = [users.removedFriend, users.blockedByOwner, users.blockingOwner];
const threadIdsByUser = await createRelationships();
const { activity, zoneId, avatarKey, posts } = await createOwnerData();
await owner.api.friends.removeFriend({ userId: users.removedFriend.id });
await owner.api.friends.blockUser({ userId: users.blockedByOwner.id });
await users.blockingOwner.api.friends.blockUser({ userId: owner.id });

/** Returns the id of each user's thread with the owner. */
async function createRelationships() {
  const { friend, selectedFriend, pending, declined, acceptedThreadOnly } = users;
  const friends = [friend, selectedFriend, ...formerFriends];
  const threadIds = new Map<Client, string>();
  for (const user of [...friends, pending, declined, acceptedThreadOnly]) {
    threadIds.set(user, (await sendTestMessage(user, owner)).threadId);
  }
  for (const user of friends) await createFriendship(user, owner);
  for (const user of [pending, declined]) await user.api.friends.sendRequest({ userId: owner.id });
  await owner.api.friends.declineRequest({ userId: declined.id });
  await owner.api.messages.declineThread({ threadId: threadIds.get(declined)! });
  await owner.api.messages.acceptThread({ threadId: threadIds.get(acceptedThreadOnly)! });
  return threadIds;
}

async function createOwnerData() {
  const zone = buildZoneEdit(offsetCoordinate(TEST_ORIGIN, 0, 3000));
  await owner.api.account.savePrivacyZone(zone);
  await owner.api.live.updateShare(buildLiveUpdate());
  const account = await owner.api.media.setAvatar({ key: await uploadTestPhoto(owner) });
  const audienceIds = [users.selectedFriend, ...formerFriends].map(({ id }) => id);
  const createPost = async (visibility: PostVisibility) =>
    createTestPost(owner, { visibility, audienceIds, photoKey: await uploadTestPhoto(owner) });
  return {
    activity: await uploadTestActivity(owner),
    zoneId: zone.id,
    avatarKey: account.avatarKey,
    posts: await Promise.all(POST_VISIBILITIES.map(createPost)),
  };
}

/** A user without a thread of their own asks for the one between the owner and the friend. */
function getThreadId(client: Client) {
  return threadIdsByUser.get(client) ?? threadIdsByUser.get(users.friend)!;
}

function convertRefusalToNull(error: unknown) {
  if (error instanceof ORPCError && ['NOT_FOUND', 'UNAUTHORIZED'].includes(error.code)) return null;
  throw error;
}

async function filterRelationships(hasAccess: (client: Client) => Promise<boolean>) {
  const relationships = [];
  for (const [relationship, client] of Object.entries({ ...users, signedOut })) {
    if (await hasAccess(client)) relationships.push(relationship);
  }
  return relationships;
}

/** Returns the relationships whose response contains `expectedText`. */
function listReaders(sendRequest: (api: Client['api']) => Promise<unknown>, expectedText: string) {
  return filterRelationships(async ({ api }) =>
    JSON.stringify(await sendRequest(api).catch(convertRefusalToNull)).includes(expectedText),
  );
}

function listDownloaders(mediaKey: string | null) {
  return filterRelationships(async ({ sendRequest }) => (await sendRequest(`/media/${mediaKey}`)).ok);
}

async function listChannelMembers(getChannel: (user: TestUser) => string) {
  const relationships = [];
  for (const [relationship, user] of Object.entries(users)) {
    const { socket, joinChannel } = await connectTestSocket(server, user);
    if (await joinChannel(getChannel(user))) relationships.push(relationship);
    socket.close();
  }
  return relationships;
}

describe.each(posts)('a post with the visibility $visibility', ({ id, photoKey, visibility }) => {
  const expectedAudience = POST_AUDIENCES[visibility];

  it.each<[string, (api: Client['api']) => Promise<unknown>]>([
    ['by id', (api) => api.posts.getPost({ id })],
    ['in Nearby', (api) => api.posts.listNearbyPosts(TEST_ORIGIN)],
    ['on the map', (api) => api.posts.listAreaPosts({ bbox: '12,51,13,52' })],
  ])('reaches exactly its audience %s', async (_description, sendRequest) => {
    expect(await listReaders(sendRequest, id)).toEqual(expectedAudience);
  });

  it('shows its photo to exactly its audience', async () => {
    expect(await listDownloaders(photoKey)).toEqual(expectedAudience);
  });
});

describe('over HTTP', () => {
  const userId = owner.id;

  it.each<[string, (api: Client['api']) => Promise<unknown>, string, Relationship[]]>([
    ['the trace', (api) => api.profiles.listTraces({ userId }), activity.id, ['owner', ...FRIENDS]],
    ['the trace by id', (api) => api.activities.getPublicTrace({ id: activity.id }), 'encodedLines', ['owner']],
    ['the statistics', (api) => api.activities.listChanges({}), activity.id, ['owner']],
    ['raw points', (api) => api.activities.getTrackPoints({ id: activity.id, batchIndex: 0 }), 'recordedAt', ['owner']],
    ['zones', (api) => api.account.getAccount(), zoneId, ['owner']],
    ['zones in the profile', (api) => api.profiles.getProfile({ userId }), zoneId, []],
    ['presence in the profile', (api) => api.profiles.getProfile({ userId }), '"isRecording":true', FRIENDS],
    ['presence in search', (api) => api.profiles.search({ handle: owner.handle }), '"isRecording":true', FRIENDS],
    ['presence in the friend lists', (api) => api.friends.list(), '"isRecording":true', FRIENDS],
    ['presence in the thread', (api) => api.messages.findThread({ userId }), '"isRecording":true', FRIENDS],
    ['the live location', (api) => api.live.listLocations(), userId, FRIENDS],
  ])('limits %s', async (_resource, sendRequest, expectedText, expectedAudience) => {
    expect(await listReaders(sendRequest, expectedText)).toEqual(expectedAudience);
  });

  it('limits the avatar to users without a block', async () => {
    expect(await listDownloaders(avatarKey)).toEqual(POST_AUDIENCES.everyone);
  });

  it('limits messages to the members of a thread without a block', async () => {
    const readers = await filterRelationships(async (client) =>
      Boolean(await client.api.messages.listMessages({ threadId: getThreadId(client) }).catch(convertRefusalToNull)),
    );

    expect(readers).toEqual(['owner', ...FRIENDS, 'pending', 'declined', 'acceptedThreadOnly', 'removedFriend']);
  });
});

describe('over a socket', () => {
  it('admits only friends to the live channel', async () => {
    expect(await listChannelMembers(() => `live:${owner.id}`)).toEqual(FRIENDS);
  });

  it('admits only the members of an accepted thread to its channel', async () => {
    const members = await listChannelMembers((user) => `thread:${getThreadId(user)}`);

    expect(members).toEqual(['owner', ...FRIENDS, 'acceptedThreadOnly', 'removedFriend']);
  });

  it('delivers presence only to friends', async () => {
    const sockets = new Map<Client, Awaited<ReturnType<typeof connectTestSocket>>>();
    // The owner connects last. One event goes to all its recipients at once.
    for (const user of Object.values(users).toReversed())
      sockets.set(user, await connectTestSocket(server, user, ['presence']));
    await sockets.get(users.friend)!.waitForMessage({ type: 'presence', userId: owner.id });

    const recipients = await filterRelationships(async (client) => {
      const testSocket = sockets.get(client);
      if (!testSocket) return false;
      await flushSocket(testSocket);
      testSocket.socket.close();
      return testSocket.receivedMessages.some((message) => message.type === 'presence' && message.userId === owner.id);
    });

    expect(recipients).toEqual(FRIENDS);
  });

  it.each([
    ['presence', 'presence'],
    ['live', `live:${owner.id}`],
    ['thread', `thread:${getThreadId(owner)}`],
  ])('closes when a signed-out client joins the %s channel', async (_channelKind, channel) => {
    const { socket, closeCode } = await openTestSocket(server);

    socket.send(JSON.stringify({ type: 'join', channel }));

    expect(await closeCode).toBe(CLOSE_CODES.unauthorized);
  });
});
