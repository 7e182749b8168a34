import { createApiClient } from '@streetglow/api/client';
import { CancelledError } from '@tanstack/react-query';
import { afterEach, expect, it, vi } from 'vitest';
import { TEST_API_URL } from '../../test/test-account.ts';
import { getErrorMessage, isPermanentError, logBackgroundError, NetworkError } from './errors.ts';

afterEach(() => vi.restoreAllMocks());

function receiveProxyError(status) {
  const api = createApiClient(TEST_API_URL, async () => new Response('<html></html>', { status }));
  return api.system.getHealth().catch((error) => error);
}

it("shows a proxy's 403 as Not allowed", async () => {
  expect(getErrorMessage(await receiveProxyError(403))).toBe('Not allowed');
});

it.each([200, 404, 410, 502])("treats a proxy's page with status %i as temporary", async (status) => {
  expect(isPermanentError(await receiveProxyError(status))).toBe(false);
});

it.each([
  { kind: 'an unexpected error', error: new TypeError(), expectedLogCount: 1 },
  { kind: 'a network error', error: new NetworkError(), expectedLogCount: 0 },
  { kind: 'a cancelled query', error: new CancelledError(), expectedLogCount: 0 },
])('logs $kind of background work $expectedLogCount times', ({ error, expectedLogCount }) => {
  const logWarning = vi.spyOn(console, 'warn').mockReturnValue();

  logBackgroundError(error);

  expect(logWarning).toHaveBeenCalledTimes(expectedLogCount);
});
