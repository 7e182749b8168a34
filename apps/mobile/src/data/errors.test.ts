import { createApiClient } from '@streetglow/api/client';
import { expect, it } from 'vitest';
import { TEST_API_URL } from '../../test/test-account.ts';
import { getErrorMessage, isPermanentError } from './errors.ts';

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
