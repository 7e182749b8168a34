import {
  HEARTBEAT_INTERVAL_MS,
  REALTIME_PATH,
  serverMessageSchema,
  type ClientMessage,
  type ServerMessage,
} from '@streetglow/api/realtime';
import { type } from '@streetglow/api/schema';
import type { Services } from './services.ts';

export type RealtimeSocket = {
  sendMessage(message: ClientMessage): void;
  /** Closes the socket without calling `onClose`. */
  close(): void;
};

type SocketListeners = {
  onMessage(message: ServerMessage): void;
  /** `closeCode` is null when the server went silent. */
  onClose(closeCode: number | null): void;
};

const CONNECT_TIMEOUT_MS = 10_000;
/** A socket dies without any event when the phone changes networks. */
const HEARTBEAT_TIMEOUT_MS = 1.5 * HEARTBEAT_INTERVAL_MS;

const serverJsonSchema = type('string.json.parse').to(serverMessageSchema);

/** Opens and authenticates one socket. Messages may be sent once `ready` has arrived. */
export function openRealtimeSocket(
  { platform, apiUrl }: Services,
  sessionToken: string,
  { onMessage, onClose }: SocketListeners,
): RealtimeSocket {
  const socket = platform.connectivity.openWebSocket(apiUrl.replace(/^http/, 'ws') + REALTIME_PATH);
  let timeoutTimer = setTimeout(() => handleClose(null), CONNECT_TIMEOUT_MS);

  function sendMessage(message: ClientMessage): void {
    socket.send(JSON.stringify(message));
  }

  function closeSocket(): void {
    clearTimeout(timeoutTimer);
    // React Native on Android ignores `close` until the socket has opened.
    socket.onopen = () => socket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function handleClose(closeCode: number | null): void {
    closeSocket();
    onClose(closeCode);
  }

  socket.onopen = () => sendMessage({ type: 'authenticate', sessionToken });
  socket.onclose = ({ code }) => handleClose(code ?? null);
  socket.onmessage = ({ data }) => {
    clearTimeout(timeoutTimer);
    timeoutTimer = setTimeout(() => handleClose(null), HEARTBEAT_TIMEOUT_MS);
    const message = serverJsonSchema(data);
    // A newer server may send message types that this version does not know.
    if (!(message instanceof type.errors)) onMessage(message);
  };
  return { sendMessage, close: closeSocket };
}
