import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { REALTIME_PATH, serverMessageSchema, type ServerMessage } from '@streetglow/api/realtime';
import { expect, vi } from 'vitest';
import type { TestUser } from './test-users.ts';

/** Opens a socket without authenticating it. */
export async function openTestSocket(server: { url: string }) {
  const socket = new WebSocket(server.url + REALTIME_PATH);
  const receivedMessages: ServerMessage[] = [];
  socket.addEventListener('message', ({ data }) => receivedMessages.push(serverMessageSchema.assert(JSON.parse(data))));
  const closeCode = new Promise<number>((resolve) => socket.addEventListener('close', ({ code }) => resolve(code)));
  await once(socket, 'open');

  async function waitForMessage(expectedFields: object) {
    const expectedMessage = expect.objectContaining(expectedFields);
    await vi.waitFor(() => expect(receivedMessages).toContainEqual(expectedMessage), { timeout: 20_000, interval: 10 });
  }

  /** Returns whether the server allowed the join. */
  async function joinChannel(channel: string) {
    socket.send(JSON.stringify({ type: 'join', channel }));
    await waitForMessage({ channel });
    return receivedMessages.some((message) => message.type === 'joined' && message.channel === channel);
  }

  return { socket, receivedMessages, closeCode, waitForMessage, joinChannel };
}

export async function connectTestSocket(server: { url: string }, user: TestUser, channels: string[] = []) {
  const testSocket = await openTestSocket(server);
  testSocket.socket.send(JSON.stringify({ type: 'authenticate', sessionToken: await user.getSessionToken() }));
  await testSocket.waitForMessage({ type: 'ready' });
  for (const channel of channels) await testSocket.joinChannel(channel);
  return testSocket;
}

/** Returns after a round trip, and so after every message that the server sent before. */
export async function flushSocket(socket: Awaited<ReturnType<typeof openTestSocket>>) {
  await socket.joinChannel(`live:${randomUUID()}`);
}
