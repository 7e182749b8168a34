import { HEARTBEAT_INTERVAL_MS } from '@streetglow/api/realtime';
import { sendToConnections, type Connection } from './connection-registry.ts';

/**
 * Pings detect a dead client. The app cannot observe pings, so a `heartbeat` message lets it detect a dead server.
 * Each socket has its own timer, because writing to all sockets at once would block the event loop and delay deliveries.
 */
export function startHeartbeats(connection: Connection): NodeJS.Timeout {
  const { socket } = connection;
  let isAwaitingPong = false;
  socket.on('pong', () => {
    isAwaitingPong = false;
  });

  return setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
      return;
    }
    isAwaitingPong = true;
    socket.ping();
    sendToConnections([connection], { type: 'heartbeat' });
  }, HEARTBEAT_INTERVAL_MS).unref();
}
