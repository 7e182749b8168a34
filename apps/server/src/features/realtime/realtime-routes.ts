import websocketPlugin from '@fastify/websocket';
import { HEARTBEAT_INTERVAL_MS, REALTIME_PATH } from '@streetglow/api/realtime';
import type { FastifyInstance } from 'fastify';
import { getClientAddress } from '../../infrastructure/client-address.ts';
import type { ServerContext } from '../../infrastructure/context.ts';
import { consumePoint } from '../../infrastructure/rate-limit.ts';
import { renewConnections } from '../presence/presence.ts';
import { createConnectionRegistry } from './connection-registry.ts';
import { startEventDelivery } from './event-delivery.ts';
import { handleSocket } from './socket-handler.ts';

/** The largest client message is `authenticate`, at about 400 bytes. */
const MAX_CLIENT_MESSAGE_BYTES = 4096;

export async function registerRealtimeRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  const registry = createConnectionRegistry();
  const socketHandlers = new Set<Promise<void>>();
  startEventDelivery(context, registry);

  const renewalTimer = setInterval(() => {
    const connectionIds = registry.listConnections().map(({ id }) => id);
    if (connectionIds.length === 0) return;
    renewConnections(context, connectionIds).catch((error: unknown) =>
      context.logger.warn({ err: error }, 'renewing connections failed'),
    );
  }, HEARTBEAT_INTERVAL_MS).unref();

  await app.register(websocketPlugin, {
    options: { maxPayload: MAX_CLIENT_MESSAGE_BYTES },
    async preClose() {
      clearInterval(renewalTimer);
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
