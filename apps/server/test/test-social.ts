import { randomUUID } from 'node:crypto';
import type { LiveUpdate } from '@streetglow/api/contracts/live';
import { TEST_ORIGIN } from './test-activities.ts';
import type { TestUser } from './test-users.ts';

export async function createFriendship(user: TestUser, friend: TestUser) {
  await user.api.friends.sendRequest({ userId: friend.id });
  await friend.api.friends.acceptRequest({ userId: user.id });
}

export function sendTestMessage(sender: TestUser, recipient: { id: string }, body = 'Easy 5k tomorrow?') {
  return sender.api.messages.sendMessage({ id: randomUUID(), recipientId: recipient.id, body });
}

export function buildLiveUpdate(overrides: Partial<LiveUpdate> = {}): LiveUpdate {
  return {
    shareId: randomUUID(),
    activityId: randomUUID(),
    activityType: 'run',
    position: TEST_ORIGIN,
    recordedAt: 1,
    ...overrides,
  };
}
