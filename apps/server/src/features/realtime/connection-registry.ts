import type { WebSocket } from '@fastify/websocket';
import type { ServerMessage } from '@streetglow/api/realtime';
import type { Session } from '../../infrastructure/authentication.ts';

export type Connection = Session & { id: string; socket: WebSocket; channels: Set<string> };

/** The authenticated sockets of this instance. */
export type ConnectionRegistry = {
  addConnection(connection: Connection): void;
  removeConnection(connection: Connection): void;
  joinChannel(connection: Connection, channel: string): void;
  leaveChannel(connection: Connection, channel: string): void;
  listConnections(): Connection[];
  listUserConnections(userId: string): Connection[];
  listChannelConnections(channel: string): Connection[];
  hasChannelConnections(channel: string): boolean;
};

type ConnectionIndex = Map<string, Set<Connection>>;

/** A client that is this far behind has stopped reading. It reconnects and fetches what it missed. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

export function createConnectionRegistry(): ConnectionRegistry {
  const connectionsByUserId: ConnectionIndex = new Map();
  const connectionsByChannel: ConnectionIndex = new Map();
  return {
    addConnection: (connection) => addToIndex(connectionsByUserId, connection.userId, connection),
    removeConnection(connection) {
      removeFromIndex(connectionsByUserId, connection.userId, connection);
      for (const channel of connection.channels) removeFromIndex(connectionsByChannel, channel, connection);
    },
    joinChannel(connection, channel) {
      connection.channels.add(channel);
      addToIndex(connectionsByChannel, channel, connection);
    },
    leaveChannel(connection, channel) {
      connection.channels.delete(channel);
      removeFromIndex(connectionsByChannel, channel, connection);
    },
    listConnections: () => [...connectionsByUserId.values()].flatMap((connections) => [...connections]),
    listUserConnections: (userId) => [...(connectionsByUserId.get(userId) ?? [])],
    listChannelConnections: (channel) => [...(connectionsByChannel.get(channel) ?? [])],
    hasChannelConnections: (channel) => connectionsByChannel.has(channel),
  };
}

export function sendToConnections(connections: Connection[], message: ServerMessage): void {
  const json = JSON.stringify(message);
  for (const { socket } of connections) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(json);
  }
}

function addToIndex(index: ConnectionIndex, key: string, connection: Connection): void {
  index.set(key, (index.get(key) ?? new Set()).add(connection));
}

function removeFromIndex(index: ConnectionIndex, key: string, connection: Connection): void {
  const connections = index.get(key);
  connections?.delete(connection);
  if (connections?.size === 0) index.delete(key);
}
