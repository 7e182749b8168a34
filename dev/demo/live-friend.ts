import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { addSessionToken, createApiClient } from '@streetglow/api/client';
import { REALTIME_PATH, type ClientMessage } from '@streetglow/api/realtime';
import { SECOND_MS } from '@streetglow/core/clock';
import type { Coordinate } from '@streetglow/core/geometry';
import { extractCoordinates } from '@streetglow/core/route-lines';
import { signInUser } from '@streetglow/server/features/auth/sessions';
import type { ServerContext } from '@streetglow/server/infrastructure/context';
import { simulateTrackPoints } from '../simulation/track-points.ts';
import { DEMO_FRIENDS, getDemoUserId } from './demo-people.ts';

const UPDATE_INTERVAL_MS = 10 * SECOND_MS;

/** From Trouville to Punta Carretas. Building the city's route graph would block the running server for seconds. */
const RAMBLA_LINE: Coordinate[] = [
  { lat: -34.92049, lon: -56.14926 },
  { lat: -34.92097, lon: -56.14956 },
  { lat: -34.92598, lon: -56.15649 },
  { lat: -34.92883, lon: -56.16011 },
];

/** Returns one position per second of a run that ends where it starts. */
function simulateLoop(): Coordinate[] {
  const route = [...RAMBLA_LINE, ...RAMBLA_LINE.toReversed().slice(1)];
  return extractCoordinates(simulateTrackPoints({ route, movement: 'run', startedAt: 0 }).points);
}

async function connectSocket(apiUrl: string, sessionToken: string): Promise<WebSocket> {
  const socket = new WebSocket(apiUrl + REALTIME_PATH);
  const signal = AbortSignal.timeout(UPDATE_INTERVAL_MS);
  await once(socket, 'open', { signal });
  socket.send(JSON.stringify({ type: 'authenticate', sessionToken } satisfies ClientMessage));
  await once(socket, 'message', { signal });
  return socket;
}

/** Keeps the demo friend Lucía online and running along the Rambla, through the API, until it is disposed. */
export async function startLiveFriend(context: ServerContext, apiUrl: string): Promise<AsyncDisposable> {
  let { tokens } = await signInUser(context, await getDemoUserId(context, DEMO_FRIENDS.lucia));
  const api = createApiClient(apiUrl, (url, init) => fetch(url, addSessionToken(init, tokens.sessionToken)));
  const share = { shareId: randomUUID(), activityId: randomUUID(), activityType: 'run' } as const;
  const positions = simulateLoop();
  let elapsedSeconds = 0;
  let socket: WebSocket | undefined;

  async function sendUpdate(): Promise<void> {
    // Refreshing each time keeps the session token valid after the computer has been suspended.
    tokens = await api.auth.refreshSession({ refreshToken: tokens.refreshToken });
    if (socket?.readyState !== WebSocket.OPEN) socket = await connectSocket(apiUrl, tokens.sessionToken);
    const position = positions[elapsedSeconds % positions.length]!;
    await api.live.updateShare({ ...share, position, recordedAt: context.clock.getTimeMs() });
    elapsedSeconds += UPDATE_INTERVAL_MS / SECOND_MS;
  }

  await sendUpdate();
  let lastUpdate = Promise.resolve();
  const timer = setInterval(() => {
    lastUpdate = lastUpdate
      .then(sendUpdate)
      .catch((error: unknown) => context.logger.error({ err: error }, 'demo live update failed'));
  }, UPDATE_INTERVAL_MS);

  const resources = new AsyncDisposableStack();
  resources.defer(async () => {
    clearInterval(timer);
    await lastUpdate;
    socket?.close();
    await api.auth.signOut({ refreshToken: tokens.refreshToken });
  });
  return resources;
}
