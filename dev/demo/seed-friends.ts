import type { ActivityType } from '@streetglow/core/activity';
import { DAY_MS } from '@streetglow/core/clock';
import type { Server } from '@streetglow/server/create-server';
import { acceptFriendRequest, sendFriendRequest } from '@streetglow/server/features/friends/friend-requests';
import type { ServerContext } from '@streetglow/server/infrastructure/context';
import { createRandomGenerator, type RandomGenerator } from '../simulation/random.ts';
import { generateCommunityRoute, pickNeighborhoodPosition } from './community-routes.ts';
import { createDemoActivity } from './demo-activities.ts';
import { DEMO_ACCOUNT } from './demo-constants.ts';
import {
  DEMO_FRIEND_REQUEST_RECIPIENT,
  DEMO_FRIEND_REQUEST_SENDERS,
  DEMO_FRIENDS,
  DEMO_MESSAGE_REQUEST_SENDER,
  getDemoUserId,
} from './demo-people.ts';
import { createDemoUser } from './demo-users.ts';
import { seedConversations } from './seed-conversations.ts';

const SHARED_ACTIVITIES: { type: ActivityType; ageDays: number; titles: string[] }[] = [
  { type: 'run', ageDays: 1, titles: ['Before the wind', 'Sunrise shakeout', 'Easy and chatty'] },
  { type: 'run', ageDays: 3, titles: ['Tempo, sort of', 'Strides after work', 'New shoes'] },
  { type: 'ride', ageDays: 6, titles: ['Coffee ride', 'Recovery spin'] },
  { type: 'walk', ageDays: 9, titles: ['Rest day wander', 'The long way home'] },
];

/** Gives the demo account friends with shared traces, open requests and conversations. */
export async function seedFriends({ context }: Server): Promise<void> {
  const accountId = await getDemoUserId(context, DEMO_ACCOUNT);
  const random = createRandomGenerator(3);

  for (const profile of Object.values(DEMO_FRIENDS)) {
    const friendId = await createDemoUser(context, profile);
    await sendFriendRequest(context, friendId, accountId);
    await acceptFriendRequest(context, accountId, friendId);
    await seedSharedActivities(context, friendId, random);
  }
  for (const profile of DEMO_FRIEND_REQUEST_SENDERS) {
    await sendFriendRequest(context, await createDemoUser(context, profile), accountId);
  }
  await sendFriendRequest(context, accountId, await createDemoUser(context, DEMO_FRIEND_REQUEST_RECIPIENT));
  await createDemoUser(context, DEMO_MESSAGE_REQUEST_SENDER);
  await seedConversations(context, accountId);
}

async function seedSharedActivities(context: ServerContext, userId: string, random: RandomGenerator): Promise<void> {
  const home = pickNeighborhoodPosition(random);
  for (const { type, ageDays, titles } of SHARED_ACTIVITIES) {
    await createDemoActivity(context, userId, {
      route: generateCommunityRoute(random, home, type),
      type,
      title: random.pickItem(titles),
      traceVisibility: 'friends',
      startedAt: context.clock.getTimeMs() - ageDays * DAY_MS,
      seed: random.sampleInteger(1, 2 ** 31),
      fixIntervalSeconds: 4,
    });
  }
}
