import { randomUUID } from 'node:crypto';
import { on } from 'node:events';
import type { WebSocket } from '@fastify/websocket';
import { ORPCError } from '@orpc/server';
import { clientMessageSchema, CLOSE_CODES, type ClientMessage } from '@streetglow/api/realtime';
import { type } from '@streetglow/api/schema';
import { assertSessionExists, authenticateToken } from '../../infrastructure/authentication.ts';
import { getCurrentDate, type ServerContext } from '../../infrastructure/context.ts';
import { consumePoint } from '../../infrastructure/rate-limit.ts';
import { recordConnection, recordDisconnection } from '../presence/presence.ts';
import { filterChannelAudience } from './channel-access.ts';
import { sendToConnections, type Connection, type ConnectionRegistry } from './connection-registry.ts';
import { startHeartbeats } from './heartbeats.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAX_CONNECTIONS_PER_USER = 20;
const MAX_CHANNELS_PER_CONNECTION = 500;
/** The socket stops reading while this many messages await processing. */
const MAX_QUEUED_MESSAGE_COUNT = 100;

const CLOSE_CODE_BY_ERROR_CODE: Record<string, number> = {
  BAD_REQUEST: CLOSE_CODES.badMessage,
  UNAUTHORIZED: CLOSE_CODES.unauthorized,
  TOO_MANY_REQUESTS: CLOSE_CODES.tooManyMessages,
};

const clientJsonSchema = type('string.json.parse').to(clientMessageSchema);

/** Processes one socket's messages in order until it closes. */
export async function handleSocket(
  context: ServerContext,
  registry: ConnectionRegistry,
  socket: WebSocket,
): Promise<void> {
  const authenticationTimer = setTimeout(() => socket.close(CLOSE_CODES.unauthorized), AUTHENTICATION_TIMEOUT_MS);
  let heartbeatTimer: NodeJS.Timeout | undefined;
  let connection: Connection | undefined;
  try {
    for await (const [data] of on(socket, 'message', { close: ['close'], highWaterMark: MAX_QUEUED_MESSAGE_COUNT })) {
      const message = parseClientMessage(String(data));
      if (connection) {
        await handleChannelMessage(context, registry, connection, message);
      } else {
        connection = await authenticateConnection(context, socket, message);
        clearTimeout(authenticationTimer);
        heartbeatTimer = startHeartbeats(connection);
        await registerConnection(context, registry, connection);
      }
    }
  } catch (error) {
    const closeCode = error instanceof ORPCError ? CLOSE_CODE_BY_ERROR_CODE[error.code] : undefined;
    if (!closeCode) context.logger.warn({ err: error }, 'socket failed');
    socket.close(closeCode ?? CLOSE_CODES.reconnect);
    // A paused socket would never read the client's half of the closing handshake.
    socket.resume();
  }

  clearTimeout(authenticationTimer);
  clearInterval(heartbeatTimer);
  if (!connection) return;
  registry.removeConnection(connection);
  await recordDisconnection(context, connection.id, getCurrentDate(context));
}

function parseClientMessage(json: string): ClientMessage {
  const message = clientJsonSchema(json);
  if (message instanceof type.errors) throw new ORPCError('BAD_REQUEST');
  return message;
}

async function authenticateConnection(
  context: ServerContext,
  socket: WebSocket,
  message: ClientMessage,
): Promise<Connection> {
  if (message.type !== 'authenticate') throw new ORPCError('UNAUTHORIZED');
  const session = await authenticateToken(context, message.sessionToken);
  return { ...session, id: randomUUID(), socket, channels: new Set() };
}

async function registerConnection(
  context: ServerContext,
  registry: ConnectionRegistry,
  connection: Connection,
): Promise<void> {
  if (registry.listUserConnections(connection.userId).length >= MAX_CONNECTIONS_PER_USER) {
    throw new ORPCError('TOO_MANY_REQUESTS');
  }
  registry.addConnection(connection);
  // A revocation between authentication and registration would have found no socket to close.
  await assertSessionExists(context.database, connection.sessionId);
  await recordConnection(context, connection.id, connection.userId);
  sendToConnections([connection], { type: 'ready' });
}

async function handleChannelMessage(
  context: ServerContext,
  registry: ConnectionRegistry,
  connection: Connection,
  message: ClientMessage,
): Promise<void> {
  if (message.type === 'authenticate') throw new ORPCError('BAD_REQUEST');
  await consumePoint(context.requestLimiter, connection.userId);

  const { channel } = message;
  if (message.type === 'leave') {
    registry.leaveChannel(connection, channel);
    return;
  }

  const audience = await filterChannelAudience(context.database, channel, [connection.userId]);
  const canJoin = audience.length > 0 && connection.channels.size < MAX_CHANNELS_PER_CONNECTION;
  if (canJoin) registry.joinChannel(connection, channel);
  sendToConnections([connection], { type: canJoin ? 'joined' : 'refused', channel });
}
