import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { createSecureServer } from 'node:http2';
import type { AddressInfo, Server, Socket } from 'node:net';
import { text } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { onTestFinished } from 'vitest';
import type { PushMessage } from '../src/infrastructure/push/push-sender.ts';

type ReceivedRequest = { path: string; headers: IncomingHttpHeaders; body: string };

/** Null leaves the request unanswered. */
export type ServiceResponse = { status: number; body?: object } | null;

export const apnsKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
export const fcmKeyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const TEST_APNS_SETTINGS = {
  privateKey: String(apnsKeyPair.privateKey.export({ type: 'pkcs8', format: 'pem' })),
  keyId: 'KEY1234567',
  teamId: 'TEAM123456',
  bundleId: 'app.streetglow',
};

export const TEST_FCM_SETTINGS = {
  serviceAccountJson: JSON.stringify({
    project_id: 'streetglow-test',
    client_email: 'push@streetglow.example',
    private_key: fcmKeyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  }),
};

export const TEST_PUSH_MESSAGE: PushMessage = {
  title: 'Lucía 🏃',
  body: 'Sent you a message',
  routingData: { kind: 'message', senderId: 'sender-id' },
  collapseKey: 'message:sender-id',
  lifetimeMs: 3_600_000,
};

const certificate = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});

/** Listens on a loopback port until `stopServer` or the end of the test. */
async function listenOnLoopback(server: Server) {
  const sockets: Socket[] = [];
  server.on('connection', (socket) => sockets.push(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function stopServer() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(stopServer);
  return { port: (server.address() as AddressInfo).port, stopServer };
}

function takeResponse(responses: ServiceResponse[]): ServiceResponse {
  const response = responses.shift();
  return response === undefined ? { status: 200 } : response;
}

/** Starts an HTTP/2 server with TLS that gives `responses` in order, and then status 200. */
export async function startApnsServer(...responses: ServiceResponse[]) {
  const requests: ReceivedRequest[] = [];
  const server = createSecureServer({ key: certificate.private, cert: certificate.cert }, async (request, reply) => {
    requests.push({ path: request.url, headers: request.headers, body: await text(request) });
    const response = takeResponse(responses);
    if (response) reply.writeHead(response.status).end(JSON.stringify(response.body));
  });
  const { port, stopServer } = await listenOnLoopback(server);
  return { requests, stopServer, endpoint: { address: '127.0.0.1', port, ca: [certificate.cert] } };
}

/** Starts one server for Google's token endpoint and for FCM, which gives `responses` in order, and then status 200. */
export async function startGoogleServer(...responses: ServiceResponse[]) {
  const tokenRequests: ReceivedRequest[] = [];
  const requests: ReceivedRequest[] = [];
  const tokenResponse = { status: 200, body: { access_token: 'access-token', expires_in: 3600 } };
  const server = createServer(async (request, reply) => {
    const { url: path = '', headers } = request;
    const isTokenRequest = path === '/oauth2.googleapis.com/token';
    (isTokenRequest ? tokenRequests : requests).push({ path, headers, body: await text(request) });
    const response = isTokenRequest ? tokenResponse : takeResponse(responses);
    if (!response) return;
    reply.writeHead(response.status, { 'content-type': 'application/json' }).end(JSON.stringify(response.body));
  });
  const { port, stopServer } = await listenOnLoopback(server);

  /** Sends every request to this server, with the original host as the first path segment. */
  const sendRequest: typeof fetch = (input, init) => {
    const { host, pathname } = new URL(new Request(input).url);
    return fetch(`http://127.0.0.1:${port}/${host}${pathname}`, init);
  };
  return { requests, tokenRequests, tokenResponse, stopServer, sendRequest };
}
