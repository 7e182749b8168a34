import type { TestServer } from '../../../server/test/test-server.ts';
import { createFriendship } from '../../../server/test/test-social.ts';
import { createTestUser, type TestUser } from '../../../server/test/test-users.ts';
import { enqueueMessage } from '../../src/features/messages/message-outbox.ts';
import type { UploadModel } from './schedules.ts';

export async function createMessageModel(user: TestUser, server: TestServer): Promise<UploadModel> {
  const friend = await createTestUser(server);
  await createFriendship(user, friend);
  const bodies: string[] = [];
  return {
    applyChange(services) {
      const body = `Message ${bodies.length}`;
      bodies.push(body);
      enqueueMessage(services, { ...friend, avatarKey: null }, body);
    },
    getExpectedState: () => bodies,
    async loadServerState() {
      const { thread } = await friend.api.messages.findThread({ userId: user.id });
      const messages = thread ? await friend.api.messages.listMessages({ threadId: thread.id }) : [];
      return messages.map(({ body }) => body).reverse();
    },
  };
}
