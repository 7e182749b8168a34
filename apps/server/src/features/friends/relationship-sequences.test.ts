import { ORPCError } from '@orpc/server';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  createRelationshipModel,
  RELATIONSHIP_OPERATIONS,
  type RelationshipOperation,
} from '../../../test/relationship-model.ts';
import { uploadTestActivity } from '../../../test/test-activities.ts';
import { createTestPost } from '../../../test/test-posts.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { buildLiveUpdate, sendTestMessage } from '../../../test/test-social.ts';
import { createTestUser } from '../../../test/test-users.ts';
import { findThreadBetween } from '../messages/threads.ts';
import { getPost } from '../posts/post-queries.ts';

type SharingUser = Awaited<ReturnType<typeof createSharingUser>>;

const server = await startTestServer();
const { database } = server;

const TIMEOUT_MS = 180_000;
const REFUSAL_CODES = ['NOT_FOUND', 'FORBIDDEN', 'CONFLICT'];

/** Requests and unblocks are more frequent, or most steps would find the users blocked or unrelated. */
const operationArbitrary = fc.oneof(
  { weight: 2, arbitrary: fc.constantFrom(...RELATIONSHIP_OPERATIONS) },
  { weight: 1, arbitrary: fc.constantFrom('sendRequest', 'unblockUser') },
);
const stepsArbitrary = fc.array(fc.record({ operation: operationArbitrary, isReversed: fc.boolean() }), {
  minLength: 8,
  maxLength: 16,
});

async function createSharingUser() {
  const user = await createTestUser(server);
  const publicPost = await createTestPost(user, { visibility: 'everyone' });
  const friendsPost = await createTestPost(user, { visibility: 'friends' });
  await uploadTestActivity(user);
  await user.api.live.updateShare(buildLiveUpdate({ recordedAt: server.clock.getTimeMs() }));
  return { ...user, publicPost, friendsPost };
}

function ignoreRefusal(error: unknown): null {
  if (error instanceof ORPCError && REFUSAL_CODES.includes(error.code)) return null;
  throw error;
}

async function sendOperation(operation: RelationshipOperation, actor: SharingUser, other: SharingUser) {
  if (operation === 'sendMessage') return sendTestMessage(actor, other);
  if (operation !== 'acceptThread' && operation !== 'declineThread')
    return actor.api.friends[operation]({ userId: other.id });

  const thread = await findThreadBetween(database, actor.id, other.id);
  return thread && actor.api.messages[operation]({ threadId: thread.id });
}

async function readView({ api, id: viewerId }: SharingUser, { id: userId, publicPost, friendsPost }: SharingUser) {
  const profile = await api.profiles.getProfile({ userId }).catch(ignoreRefusal);
  return {
    relationship: profile?.relationship ?? null,
    threadState: (await api.messages.findThread({ userId })).thread?.state ?? null,
    hasPublicPost: (await getPost(database, viewerId, publicPost.id).catch(ignoreRefusal)) !== null,
    hasFriendsPost: (await getPost(database, viewerId, friendsPost.id).catch(ignoreRefusal)) !== null,
    hasPresence: Boolean(profile?.presence),
    hasLiveLocation: (await api.live.listLocations()).length > 0,
    hasTrace: (await api.profiles.listTraces({ userId })).traces.length > 0,
  };
}

it(
  'shows both users what the model predicts after each of a random sequence of operations',
  { timeout: TIMEOUT_MS },
  async () => {
    const [first, second] = [await createSharingUser(), await createSharingUser()];

    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      for (const table of ['friendships', 'friendRequests', 'blocks', 'threads', 'rateLimits'] as const) {
        await database.deleteFrom(table).execute();
      }
      const model = createRelationshipModel();

      for (const { operation, isReversed } of steps) {
        const [actor, other] = isReversed ? [second, first] : [first, second];
        await sendOperation(operation, actor, other).catch(ignoreRefusal);
        model.applyOperation(operation, actor.id, other.id);

        const views = await Promise.all([readView(actor, other), readView(other, actor)]);
        expect(views).toEqual([model.getView(actor.id, other.id), model.getView(other.id, actor.id)]);
      }
    });

    await fc.assert(property, { seed: 1, numRuns: 30 });
  },
);
