import { expect, it, vi } from 'vitest';
import { TEST_API_URL } from '../../test/test-account.ts';
import { createOfflinePhone } from '../../test/test-phone.ts';
import { NetworkError } from './errors.ts';
import { sendWithTimeout } from './http.ts';

async function receiveResponse(response: Response, init: RequestInit = {}): Promise<Response> {
  const { connectivity } = (await createOfflinePhone()).platform;
  vi.spyOn(connectivity, 'sendRequest').mockResolvedValue(response);
  return sendWithTimeout(connectivity, TEST_API_URL, init);
}

it('rejects with NetworkError when the connection is lost during the body', async () => {
  const body = new ReadableStream({ pull: (controller) => controller.error(new Error('connection reset')) });

  await expect(receiveResponse(new Response(body))).rejects.toThrow(NetworkError);
});

it('rejects with NetworkError when an aborted request yields a partial body', async () => {
  const init = { signal: AbortSignal.abort() };

  await expect(receiveResponse(new Response('{"status":'), init)).rejects.toThrow(NetworkError);
});

it('returns a response without a body', async () => {
  expect((await receiveResponse(new Response(null, { status: 204 }))).status).toBe(204);
});
