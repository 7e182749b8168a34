import { ORPCError } from '@orpc/client';
import { afterEach, expect, it, vi } from 'vitest';
import { buildTestAccount, signInTestAccount } from '../../test/test-account.ts';
import { createOfflinePhone } from '../../test/test-phone.ts';
import { NetworkError } from './errors.ts';
import { endSession } from './session.ts';
import { startUploadRetries } from './sync-triggers.ts';
import { createUploadQueue } from './upload-queue.ts';
import { enqueueUpload, listUploads, retryUpload } from './uploads.ts';

afterEach(() => vi.useRealTimers());

/** Creates an online phone whose queue has one kind of item, sent by the mock `sendPayload`. */
async function createQueue() {
  const phone = await createOfflinePhone();
  const sendPayload = vi.fn(async (_payload) => {});
  const handler = { kind: 'note', sendItem: (_services, payload) => sendPayload(payload) };
  const uploadQueue = createUploadQueue(phone.store, [handler]);
  const services = await signInTestAccount({ ...phone, uploadQueue });
  phone.platform.connectivity.setOnline(true);
  return {
    ...uploadQueue,
    platform: phone.platform,
    services,
    handler,
    sendPayload,
    enqueueItem: (itemId, options = {}) => enqueueUpload(services, handler, { itemId, payload: itemId, ...options }),
    getSentPayloads: () => sendPayload.mock.calls.flat(),
  };
}

it('removes an item once it is sent', async () => {
  const queue = await createQueue();

  queue.enqueueItem('a');
  await queue.processDueUploads();

  expect(queue.getSentPayloads()).toEqual(['a']);
  expect(listUploads(queue.services, queue.handler)).toEqual([]);
});

it('retries after 5 s, 30 s, 2 min and then every 10 min', async () => {
  const queue = await createQueue();
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(queue.platform.clock, 'getTimeMs').mockImplementation(Date.now);
  const attemptSeconds = [];
  queue.sendPayload.mockImplementation(async () => {
    attemptSeconds.push(Math.round(Date.now() / 1000));
    throw new NetworkError();
  });

  startUploadRetries(queue.services);
  queue.enqueueItem('a');
  await vi.advanceTimersByTimeAsync(1_400_000);

  expect(attemptSeconds).toEqual([0, 5, 35, 155, 755, 1355]);
});

it('retries at once when connectivity returns', async () => {
  const queue = await createQueue();
  const stopRetries = startUploadRetries(queue.services);
  queue.sendPayload.mockRejectedValueOnce(new NetworkError());
  queue.enqueueItem('a');
  await queue.processDueUploads();

  queue.platform.connectivity.setOnline(false);
  queue.platform.connectivity.setOnline(true);
  await queue.processDueUploads();

  expect(queue.getSentPayloads()).toEqual(['a', 'a']);
  stopRetries();
});

it.each([
  ['INTERNAL_SERVER_ERROR', 'queued'],
  ['TOO_MANY_REQUESTS', 'queued'],
  ['UNAUTHORIZED', 'queued'],
  ['FORBIDDEN', 'failed'],
  ['BAD_REQUEST', 'failed'],
])('after %s keeps the item as %s', async (errorCode, expectedState) => {
  const queue = await createQueue();
  queue.sendPayload.mockRejectedValueOnce(new ORPCError(errorCode));

  queue.enqueueItem('a');
  await queue.processDueUploads();

  expect(listUploads(queue.services, queue.handler)).toMatchObject([{ payload: 'a', state: expectedState }]);
});

it('holds an item behind an earlier one with the same orderingKey', async () => {
  const queue = await createQueue();
  queue.sendPayload.mockRejectedValueOnce(new NetworkError());

  queue.enqueueItem('a', { orderingKey: 'thread' });
  queue.enqueueItem('b', { orderingKey: 'thread' });
  queue.enqueueItem('c');
  await queue.processDueUploads();

  expect(queue.getSentPayloads()).toEqual(['a', 'c']);
});

it('does not hold an item behind a failed one', async () => {
  const queue = await createQueue();
  queue.sendPayload.mockRejectedValueOnce(new ORPCError('FORBIDDEN'));

  queue.enqueueItem('a', { orderingKey: 'thread' });
  queue.enqueueItem('b', { orderingKey: 'thread' });
  await queue.processDueUploads();

  expect(queue.getSentPayloads()).toEqual(['a', 'b']);
});

it('sends a failed item again only on retryUpload', async () => {
  const queue = await createQueue();
  queue.sendPayload.mockRejectedValueOnce(new ORPCError('FORBIDDEN'));
  queue.enqueueItem('a');
  await queue.processDueUploads();
  await queue.processUploads();
  expect(queue.getSentPayloads()).toEqual(['a']);

  retryUpload(queue.services, queue.handler, 'a');
  await queue.processDueUploads();

  expect(queue.getSentPayloads()).toEqual(['a', 'a']);
});

it('sends an item again when it is edited during its upload', async () => {
  const queue = await createQueue();
  queue.sendPayload.mockImplementationOnce(async () => queue.enqueueItem('a', { payload: 'edited' }));

  queue.enqueueItem('a');
  await queue.processDueUploads();

  expect(queue.getSentPayloads()).toEqual(['a', 'edited']);
});

it("does not send one user's items in another user's session", async () => {
  const queue = await createQueue();
  queue.platform.connectivity.setOnline(false);
  queue.enqueueItem('a');
  endSession(queue.services);
  queue.platform.secureStorage.items.clear();
  await signInTestAccount(queue.services, buildTestAccount({ id: '00000000-0000-4000-8000-000000000002' }));

  queue.platform.connectivity.setOnline(true);
  await queue.processUploads();

  expect(queue.getSentPayloads()).toEqual([]);
});
