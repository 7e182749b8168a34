import { randomUUID } from 'node:crypto';
import type { TestServer } from './test-server.ts';
import { createFriendship } from './test-social.ts';
import type { openTestSocket } from './test-socket.ts';
import { createTestUser } from './test-users.ts';

export async function createFriendPair(server: TestServer) {
  const sender = await createTestUser(server, { displayName: 'Lucía P.' });
  const viewer = await createTestUser(server);
  await createFriendship(sender, viewer);
  return { sender, viewer };
}

export function listLiveLocationRows({ database }: TestServer, user: { id: string }) {
  return database.selectFrom('liveLocations').select(['lat', 'lon']).where('userId', '=', user.id).execute();
}

/** Returns after a round trip, and so after every message that the server sent before. */
export async function flushSocket(socket: Awaited<ReturnType<typeof openTestSocket>>) {
  await socket.joinChannel(`live:${randomUUID()}`);
}
