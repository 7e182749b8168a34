import type { ClientMessage, ServerMessage } from '@streetglow/api/realtime';

type FakeSocket = ReturnType<typeof createFakeSocket>;

function createFakeSocket() {
  const sentMessages: ClientMessage[] = [];
  const socket = {
    sentMessages,
    closeCount: 0,
    onopen: null as (() => void) | null,
    onmessage: null as ((event: { data: string }) => void) | null,
    onclose: null as ((event: { code: number }) => void) | null,
    send: (json: string) => sentMessages.push(JSON.parse(json)),
    close() {
      socket.closeCount += 1;
    },
  };
  return socket;
}

/** The server's side of the app's sockets, driven by the test. Its functions act on the newest socket. */
export function createFakeSocketServer() {
  const sockets: FakeSocket[] = [];
  const getSocket = () => sockets.at(-1)!;

  function emitMessage(message: ServerMessage) {
    getSocket().onmessage?.({ data: JSON.stringify(message) });
  }

  return {
    sockets,
    getSocket,
    emitMessage,
    openWebSocket() {
      sockets.push(createFakeSocket());
      return getSocket() as unknown as WebSocket;
    },
    /** Opens the socket, and accepts its authentication and its rejoins. */
    acceptSocket() {
      getSocket().onopen?.();
      emitMessage({ type: 'ready' });
      for (const message of getSocket().sentMessages) {
        if (message.type === 'join') emitMessage({ type: 'joined', channel: message.channel });
      }
    },
    closeSocket(code = 1006) {
      getSocket().onclose?.({ code });
    },
  };
}
