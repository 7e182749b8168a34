import type { TestServer } from '../../../server/test/test-server.ts';

/** `response` is set once the server has processed the request. */
type Exchange = {
  url: string;
  init: RequestInit;
  response?: Response;
  resolve(response: Response): void;
  reject(error: Error): void;
};

/** A network to the real server on which nothing moves until the test says so. `index` wraps around. */
export function createManualNetwork({ app }: TestServer) {
  const pendingExchanges: Exchange[] = [];
  /** Requests that are still under way although the phone no longer waits for them. */
  const delayedExchanges: Exchange[] = [];

  async function callServer({ url, init }: Exchange) {
    const headers = Object.fromEntries(new Headers(init.headers));
    const payload = init.body ? Buffer.from(init.body) : undefined;
    const response = await app.inject({ url, method: init.method, headers, payload });
    return new Response(response.body || null, { status: response.statusCode, headers: response.headers });
  }

  function createAction(exchanges: Exchange[], handleExchange: (exchange: Exchange) => unknown) {
    return async (index = 0) => {
      const [exchange] = exchanges.splice(index % exchanges.length, 1);
      if (exchange) await handleExchange(exchange);
    };
  }

  return {
    sendRequest(url: string, init: RequestInit) {
      return new Promise<Response>((resolve, reject) => pendingExchanges.push({ url, init, resolve, reject }));
    },
    hasPendingRequests: () => pendingExchanges.length > 0,
    hasDelayedRequests: () => delayedExchanges.length > 0,
    /** As when the app is killed: its promises never settle, and its requests may still arrive. */
    abandonRequests() {
      delayedExchanges.push(...pendingExchanges.splice(0));
    },
    completeRequest: createAction(pendingExchanges, async (exchange) => {
      exchange.resolve(exchange.response ?? (await callServer(exchange)));
    }),
    duplicateRequest: createAction(pendingExchanges, async (exchange) => {
      delayedExchanges.push(exchange);
      exchange.resolve(await callServer(exchange));
    }),
    delayResponse: createAction(pendingExchanges, async (exchange) => {
      exchange.response ??= await callServer(exchange);
      pendingExchanges.push(exchange);
    }),
    dropRequest: createAction(pendingExchanges, rejectWithTimeout),
    delayRequestPastTimeout: createAction(pendingExchanges, (exchange) => {
      delayedExchanges.push(exchange);
      rejectWithTimeout(exchange);
    }),
    respondAfterTimeout: createAction(pendingExchanges, async (exchange) => {
      await callServer(exchange);
      rejectWithTimeout(exchange);
    }),
    respondWithBadGateway: createAction(pendingExchanges, (exchange) => {
      exchange.resolve(new Response('Bad Gateway', { status: 502 }));
    }),
    deliverDelayedRequest: createAction(delayedExchanges, callServer),
  };
}

function rejectWithTimeout(exchange: Exchange) {
  exchange.reject(new DOMException('request timed out', 'TimeoutError'));
}
