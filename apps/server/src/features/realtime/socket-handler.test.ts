import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createFriendPair } from '../../../test/test-relationships.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { sendTestMessage } from '../../../test/test-social.ts';
import { connectTestSocket, openTestSocket } from '../../../test/test-socket.ts';
import { createTestUser } from '../../../test/test-users.ts';

const server = await startTestServer();
const user = await createTestUser(server);

describe('before authentication', () => {
  it.each([
    ['a join', { type: 'join', channel: 'presence' }],
    ['an invalid token', { type: 'authenticate', sessionToken: 'invalid' }],
    ['a refresh token', { type: 'authenticate', sessionToken: user.tokens.refreshToken }],
  ])('%s closes the socket with 4401', async (_description, message) => {
    const { socket, closeCode } = await openTestSocket(server);
    socket.send(JSON.stringify(message));
    expect(await closeCode).toBe(4401);
  });

  it('10 s without a message close the socket with 4401', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    const { closeCode } = await openTestSocket(server);
    vi.advanceTimersByTime(10_000);
    expect(await closeCode).toBe(4401);
  });
});

it.each([
  ['invalid JSON', '{"type":'],
  ['an unknown type', '{"type":"publish"}'],
  ['a malformed channel', '{"type":"join","channel":"live:everyone"}'],
  ['a second authentication', JSON.stringify({ type: 'authenticate', sessionToken: user.tokens.sessionToken })],
])('%s closes the socket with 4400', async (_description, json) => {
  const { socket, closeCode } = await connectTestSocket(server, user);
  socket.send(json);
  expect(await closeCode).toBe(4400);
});

describe('a join', () => {
  it('is refused for the live channel of a stranger', async () => {
    const socket = await connectTestSocket(server, await createTestUser(server));
    expect(await socket.joinChannel(`live:${user.id}`)).toBe(false);
  });

  it('is refused for the thread of two other users', async () => {
    const { sender, viewer } = await createFriendPair(server);
    const { threadId } = await sendTestMessage(sender, viewer);
    const socket = await connectTestSocket(server, user);
    expect(await socket.joinChannel(`thread:${threadId}`)).toBe(false);
  });

  it('is refused for a message request that is not accepted', async () => {
    const { threadId } = await sendTestMessage(user, await createTestUser(server));
    const socket = await connectTestSocket(server, user);
    expect(await socket.joinChannel(`thread:${threadId}`)).toBe(false);
  });
});

describe('limits', async () => {
  const limitedServer = await startTestServer({ settings: { maxRequestsPerMinute: 5 } });

  it('close a socket that sends over 4,096 bytes', async () => {
    const { socket, closeCode } = await connectTestSocket(server, user);
    socket.send('x'.repeat(4097));
    expect(await closeCode).toBe(1009);
  });

  it('close the 21st socket of a user', async () => {
    const connectedUser = await createTestUser(server);
    await Promise.all(Array.from({ length: 20 }, () => connectTestSocket(server, connectedUser)));
    const { socket, closeCode } = await openTestSocket(server);
    socket.send(JSON.stringify({ type: 'authenticate', sessionToken: connectedUser.tokens.sessionToken }));
    expect(await closeCode).toBe(4429);
  });

  it('close a socket that exceeds the request rate', async () => {
    const { socket, closeCode } = await connectTestSocket(limitedServer, await createTestUser(limitedServer));
    for (let index = 0; index < 1000; index += 1)
      socket.send(JSON.stringify({ type: 'join', channel: `live:${randomUUID()}` }));
    expect(await closeCode).toBe(4429);
  });
});
