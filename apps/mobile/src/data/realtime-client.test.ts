import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createOnlinePhone } from '../../test/test-phone.ts';
import { isReconnectingAtom, type RealtimeEvent } from './realtime-client.ts';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] }));
afterEach(() => void vi.useRealTimers());

/** Starts a client that has joined `presence`, and whose socket is still connecting. */
async function startClient() {
  const phone = await createOnlinePhone();
  const events: RealtimeEvent[] = [];
  phone.realtime.subscribeToEvents((event) => events.push(event));
  const leavePresence = phone.realtime.joinChannel('presence');
  const stopConnection = phone.realtime.startConnection();
  await vi.advanceTimersByTimeAsync(0);
  return {
    ...phone,
    ...phone.socketServer,
    events,
    leavePresence,
    stopConnection,
    countResyncs: () => events.filter(({ type }) => type === 'resync').length,
    isReconnecting: () => phone.store.get(isReconnectingAtom),
  };
}

async function connectClient() {
  const client = await startClient();
  client.acceptSocket();
  client.events.length = 0;
  return client;
}

describe('connecting', () => {
  it('authenticates before it joins', async () => {
    const client = await connectClient();
    expect(client.getSocket().sentMessages).toEqual([
      { type: 'authenticate', sessionToken: 'session-token' },
      { type: 'join', channel: 'presence' },
    ]);
  });

  it.each(['joined', 'refused'] as const)('resyncs only after the answer "%s"', async (type) => {
    const client = await startClient();
    client.emitMessage({ type: 'ready' });
    expect(client.countResyncs()).toBe(0);
    client.emitMessage({ type, channel: 'presence' });
    expect(client.countResyncs()).toBe(1);
  });

  it('is not reported as reconnecting at first', async () => {
    expect((await startClient()).isReconnecting()).toBe(false);
  });

  it('fails after 10 s', async () => {
    const client = await startClient();
    await vi.advanceTimersByTimeAsync(10_000);
    expect(client.isReconnecting()).toBe(true);
  });

  it('closes an abandoned socket that opens late', async () => {
    const client = await startClient();
    client.stopConnection();
    client.acceptSocket();
    expect(client.getSocket()).toMatchObject({ sentMessages: [], closeCount: 2 });
  });
});

describe('a connection', () => {
  it('ignores an unknown message type', async () => {
    const client = await connectClient();
    client.getSocket().onmessage?.({ data: '{"type":"typing"}' });
    expect(client.events).toEqual([]);
  });

  it('leaves a channel only with its last user', async () => {
    const client = await connectClient();
    const leaveAgain = client.realtime.joinChannel('presence');
    client.leavePresence();
    expect(client.getSocket().sentMessages).toHaveLength(2);
    leaveAgain();
    expect(client.getSocket().sentMessages.at(-1)).toEqual({ type: 'leave', channel: 'presence' });
  });

  it('stays open while heartbeats arrive', async () => {
    const client = await connectClient();
    await vi.advanceTimersByTimeAsync(25_000);
    client.emitMessage({ type: 'heartbeat' });
    await vi.advanceTimersByTimeAsync(25_000);
    expect(client.isReconnecting()).toBe(false);
  });

  it('is lost after 37.5 s without a message', async () => {
    const client = await connectClient();
    await vi.advanceTimersByTimeAsync(37_500);
    expect(client.isReconnecting()).toBe(true);
  });

  it('stays closed in the background', async () => {
    const client = await connectClient();
    client.platform.appLifecycle.setInForeground(false);
    await vi.advanceTimersByTimeAsync(60_000);
    expect(client.sockets).toMatchObject([{ closeCount: 1 }]);
  });
});

describe('after a lost connection', () => {
  async function disconnectClient(closeCode?: number) {
    const client = await connectClient();
    client.closeSocket(closeCode);
    return client;
  }

  it('polls every 30 s', async () => {
    const client = await disconnectClient();
    await vi.advanceTimersByTimeAsync(90_000);
    expect(client.countResyncs()).toBe(3);
  });

  it('stops polling in the background', async () => {
    const client = await disconnectClient();
    client.platform.appLifecycle.setInForeground(false);
    await vi.advanceTimersByTimeAsync(90_000);
    expect(client.countResyncs()).toBe(0);
  });

  it('rejoins its channels within a second', async () => {
    const client = await disconnectClient();
    await vi.advanceTimersByTimeAsync(1000);
    client.acceptSocket();
    expect(client.sockets[1]?.sentMessages).toContainEqual({ type: 'join', channel: 'presence' });
  });

  it('resyncs once and stops polling when it has reconnected', async () => {
    const client = await disconnectClient();
    await vi.advanceTimersByTimeAsync(1000);
    client.acceptSocket();
    await vi.advanceTimersByTimeAsync(35_000);
    expect(client.countResyncs()).toBe(1);
  });

  it('waits at least 15 s after six failures', async () => {
    const client = await disconnectClient();
    for (let failureCount = 1; failureCount < 6; failureCount += 1) {
      while (client.sockets.length === failureCount) await vi.advanceTimersToNextTimerAsync();
      client.closeSocket();
    }
    await vi.advanceTimersByTimeAsync(14_999);
    expect(client.sockets).toHaveLength(6);
  });

  it('reconnects at once when the phone is online again', async () => {
    const client = await disconnectClient();
    client.platform.connectivity.setOnline(false);
    await vi.advanceTimersByTimeAsync(60_000);
    client.platform.connectivity.setOnline(true);
    await vi.advanceTimersByTimeAsync(0);
    expect(client.sockets).toHaveLength(2);
  });

  it('replaces a refused token', async () => {
    const client = await disconnectClient(4401);
    client.fakeApi.setHandler('auth.refreshSession', () => ({ sessionToken: 'next-token', refreshToken: 'next' }));
    await vi.advanceTimersByTimeAsync(1000);
    await expect.poll(() => client.sockets).toHaveLength(2);
    client.acceptSocket();
    expect(client.getSocket().sentMessages[0]).toEqual({ type: 'authenticate', sessionToken: 'next-token' });
  });
});
