import websocketPlugin from '@fastify/websocket';
import { HEARTBEAT_INTERVAL_MS, REALTIME_PATH } from '@streetglow/api/realtime';
import type { FastifyInstance } from 'fastify';
import { getClientAddress } from '../../infrastructure/client-address.ts';
import type { ServerContext } from '../../infrastructure/context.ts';
import { consumePoint } from '../../infrastructure/rate-limit.ts';
import { renewConnections } from '../presence/presence.ts';
import { createConnectionRegistry, sendToConnections, type ConnectionRegistry } from './connection-registry.ts';
import { startEventDelivery } from './event-delivery.ts';
import { handleSocket } from './socket-handler.ts';

/** The largest client message is `authenticate`, at about 400 bytes. */
const MAX_CLIENT_MESSAGE_BYTES = 4096;

export async function registerRealtimeRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  const registry = createConnectionRegistry();
  const socketHandlers = new Set<Promise<void>>();
  startEventDelivery(context, registry);

  const heartbeatTimer = setInterval(() => {
    sendHeartbeats(context, registry).catch((error: unknown) =>
      context.logger.warn({ err: error }, 'heartbeat failed'),
    );
  }, HEARTBEAT_INTERVAL_MS).unref();

  await app.register(websocketPlugin, {
    options: { maxPayload: MAX_CLIENT_MESSAGE_BYTES },
    async preClose() {
      clearInterval(heartbeatTimer);
      // A closing handshake with an unreachable phone would delay the shutdown by 30 s.
      for (const socket of app.websocketServer.clients) socket.terminate();
      app.websocketServer.close();
      await Promise.allSettled(socketHandlers);
    },
  });

  app.get(
    REALTIME_PATH,
    { websocket: true, onRequest: (request) => consumePoint(context.requestLimiter, getClientAddress(request)) },
    (socket) => {
      const socketHandler = handleSocket(context, registry, socket)
        .catch((error: unknown) => context.logger.warn({ err: error }, 'recording a disconnection failed'))
        .finally(() => socketHandlers.delete(socketHandler));
      socketHandlers.add(socketHandler);
    },
  );
}

/** Pings detect a dead client. The app cannot observe pings, so a `heartbeat` message lets it detect a dead server. */
async function sendHeartbeats(context: ServerContext, registry: ConnectionRegistry): Promise<void> {
  const connections = registry.listConnections();
  if (connections.length === 0) return;

  for (const connection of connections) {
    if (connection.isAwaitingPong) connection.socket.terminate();
    else connection.socket.ping();
    connection.isAwaitingPong = true;
  }
  sendToConnections(connections, { type: 'heartbeat' });
  await renewConnections(
    context,
    connections.map(({ id }) => id),
  );
}
