import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../test/test-server.ts';
import { createHttpApp } from './http.ts';

const { context } = await startTestServer();
const routeOptions = { config: { bodyTimeoutMs: 50 } };
const streamError = Promise.withResolvers<unknown>();

const app = createHttpApp(context);
app.addContentTypeParser('application/zip', (_request, _body, done) => done(null));
app.post('/buffered', routeOptions, async () => ({}));
app.post('/refused', routeOptions, (_request, reply) => reply.status(401).send({}));
app.post('/streamed', routeOptions, (request) => text(request.raw).catch(streamError.resolve));
const { port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
afterAll(() => app.close());

/** Sends one of the 100 announced bytes, and returns the response once the server has closed the connection. */
function sendStalledRequest(path: string, contentType: string) {
  const socket = connect(Number(port), '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  socket.write(`POST ${path} HTTP/1.1\r\nHost: test\r\nContent-Type: ${contentType}\r\nContent-Length: 100\r\n\r\n{`);
  return text(socket);
}

it('answers 408 to a stalled body', async () => {
  const response = await sendStalledRequest('/buffered', 'application/json');

  expect(response).toMatch(/^HTTP\/1.1 408 .*request body must arrive within 50 ms/s);
});

it('closes the connection of a refused request whose body stalls', async () => {
  expect(await sendStalledRequest('/refused', 'application/zip')).toMatch(/^HTTP\/1.1 401 /);
});

it('ends a handler that streams a stalled body', async () => {
  await sendStalledRequest('/streamed', 'application/zip');

  expect(await streamError.promise).toMatchObject({ code: 'ERR_STREAM_PREMATURE_CLOSE' });
});
