import { CLOSE_CODES, type ServerMessage } from '@streetglow/api/realtime';
import { SECOND_MS } from '@streetglow/core/clock';
import { atom } from 'jotai';
import type { Unsubscribe } from '../platform/device-state.ts';
import { logBackgroundError } from './errors.ts';
import { openRealtimeSocket, type RealtimeSocket } from './realtime-socket.ts';
import type { Services } from './services.ts';
import type { TokenManager } from './token-manager.ts';

/** `resync` asks listeners to fetch over HTTP: once a connection has rejoined its channels, and every 30 s without one. */
export type RealtimeEvent = ServerMessage | { type: 'resync' };

export type RealtimeClient = {
  /** Keeps a socket open while the app is in the foreground. */
  startConnection(): Unsubscribe;
  /** Stays joined across reconnections. Events before the channel's `joined` event are not delivered. */
  joinChannel(channel: string): Unsubscribe;
  subscribeToEvents(listener: (event: RealtimeEvent) => void): Unsubscribe;
};

const POLLING_INTERVAL_MS = 30 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

/** True from a lost or failed connection until the next one is ready. */
export const isReconnectingAtom = atom(false);

export function createRealtimeClient(services: Services, tokenManager: TokenManager): RealtimeClient {
  const { appLifecycle, connectivity } = services.platform;
  const listeners = new Set<(event: RealtimeEvent) => void>();
  const joinCountByChannel = new Map<string, number>();
  const unansweredRejoins = new Set<string>();
  let socket: RealtimeSocket | null = null;
  let isReady = false;
  let failureCount = 0;
  /** Increases at each disconnection, which cancels a connection attempt that is still waiting for its token. */
  let attemptId = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let pollingTimer: ReturnType<typeof setInterval> | undefined;

  function emitEvent(event: RealtimeEvent): void {
    for (const listener of listeners) listener(event);
  }

  function setReconnecting(isReconnecting: boolean): void {
    if (services.store.get(isReconnectingAtom) === isReconnecting) return;
    services.store.set(isReconnectingAtom, isReconnecting);
    clearInterval(pollingTimer);
    if (isReconnecting) pollingTimer = setInterval(() => emitEvent({ type: 'resync' }), POLLING_INTERVAL_MS);
  }

  function closeSocket(): void {
    attemptId++;
    clearTimeout(reconnectTimer);
    socket?.close();
    socket = null;
    isReady = false;
    unansweredRejoins.clear();
  }

  async function openSocket(refusedToken?: string): Promise<void> {
    const currentAttemptId = attemptId;
    try {
      const token = await (refusedToken
        ? tokenManager.replaceSessionToken(refusedToken)
        : tokenManager.getSessionToken());
      if (currentAttemptId !== attemptId) return;
      socket = openRealtimeSocket(services, token, {
        onMessage: handleMessage,
        onClose: (closeCode) => scheduleReconnect(closeCode === CLOSE_CODES.unauthorized ? token : undefined),
      });
    } catch (error) {
      logBackgroundError(error);
      if (currentAttemptId === attemptId) scheduleReconnect();
    }
  }

  function scheduleReconnect(refusedToken?: string): void {
    closeSocket();
    setReconnecting(true);
    const maxDelayMs = Math.min(SECOND_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount++;
    // The jitter spreads the reconnections after a server restart.
    reconnectTimer = setTimeout(() => void openSocket(refusedToken), (maxDelayMs * (1 + Math.random())) / 2);
  }

  function handleMessage(message: ServerMessage): void {
    if (message.type === 'ready') {
      rejoinChannels();
      return;
    }
    emitEvent(message);
    const isJoinAnswer = message.type === 'joined' || message.type === 'refused';
    if (isJoinAnswer && unansweredRejoins.delete(message.channel)) emitResyncOnceRejoined();
  }

  function rejoinChannels(): void {
    isReady = true;
    for (const channel of joinCountByChannel.keys()) {
      unansweredRejoins.add(channel);
      socket?.sendMessage({ type: 'join', channel });
    }
    emitResyncOnceRejoined();
  }

  /** An event between a fetch and a later join would reach the app through neither. */
  function emitResyncOnceRejoined(): void {
    if (unansweredRejoins.size > 0) return;
    failureCount = 0;
    setReconnecting(false);
    emitEvent({ type: 'resync' });
  }

  function restartConnection(): void {
    closeSocket();
    if (!appLifecycle.isInForeground()) setReconnecting(false);
    else if (connectivity.isOnline()) void openSocket();
    else setReconnecting(true);
  }

  function changeJoinCount(channel: string, change: 1 | -1): void {
    const previousCount = joinCountByChannel.get(channel) ?? 0;
    const count = previousCount + change;
    if (count === 0) joinCountByChannel.delete(channel);
    else joinCountByChannel.set(channel, count);

    if (isReady && previousCount === 0) socket?.sendMessage({ type: 'join', channel });
    if (isReady && count === 0) socket?.sendMessage({ type: 'leave', channel });
  }

  return {
    startConnection() {
      const unsubscribeFromLifecycle = appLifecycle.subscribeToChanges(restartConnection);
      const unsubscribeFromConnectivity = connectivity.subscribeToChanges(restartConnection);
      restartConnection();
      return () => {
        unsubscribeFromLifecycle();
        unsubscribeFromConnectivity();
        closeSocket();
        setReconnecting(false);
      };
    },
    joinChannel(channel) {
      changeJoinCount(channel, 1);
      return () => changeJoinCount(channel, -1);
    },
    subscribeToEvents(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
