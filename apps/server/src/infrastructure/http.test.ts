import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/test-server.ts';
import { createTestUser } from '../../test/test-users.ts';
import { createLogger } from './logger.ts';

const logLines: string[] = [];
const logger = createLogger('info', { write: (line) => logLines.push(line) });
const server = await startTestServer({ logger, settings: { maxRequestsPerMinute: 20 } });

function postJson(path: string, body: string) {
  return fetch(server.url + path, { method: 'POST', headers: { 'content-type': 'application/json' }, body });
}

describe('system routes', () => {
  it('reports health', async () => {
    expect(await server.signedOutApi.system.getHealth()).toEqual({ status: 'ok' });
  });

  it('serves the flags without a session', async () => {
    expect(await server.signedOutApi.system.getConfig()).toEqual({ glow_min_users: 3, live_share_enabled: true });
  });
});

describe('refusals', () => {
  it.each([
    ['malformed JSON', '/auth/send-code', '{"email":', 400, 'BAD_REQUEST'],
    ['a sign-in body over 32 KiB', '/auth/send-code', 'x'.repeat(32_769), 413, 'PAYLOAD_TOO_LARGE'],
    ['a large signed-out body, without parsing it,', '/reports', 'x'.repeat(32_769), 401, 'UNAUTHORIZED'],
    ['an unknown path', '/unknown', '{}', 404, 'NOT_FOUND'],
  ])('answers %s with an error code', async (_description, path, body, expectedStatus, expectedCode) => {
    const response = await postJson(path, body);

    expect([response.status, (await response.json()).code]).toEqual([expectedStatus, expectedCode]);
  });

  it('names the limit that a body exceeds', async () => {
    const user = await createTestUser(server);
    const headers = { 'content-type': 'application/json' };

    const response = await user.sendRequest('/reports', { method: 'POST', headers, body: 'x'.repeat(1_048_577) });

    expect(await response.json()).toMatchObject({ message: 'request body must be at most 1048576 bytes' });
  });

  it.each(['application/octet-stream', 'multipart/form-data; boundary=x'])(
    'refuses a body of type %s',
    async (type) => {
      const headers = { 'content-type': type };

      const response = await fetch(`${server.url}/auth/send-code`, { method: 'POST', headers, body: 'x' });

      expect(response.status).toBe(415);
    },
  );

  it('refuses requests beyond the limit per minute', async () => {
    const { api } = await createTestUser(server);
    for (let index = 0; index < 20; index++) await api.account.getAccount();

    await expect(api.account.getAccount()).rejects.toMatchObject({ code: 'TOO_MANY_REQUESTS' });
  });
});

describe('request log', () => {
  it('holds only the method, path, status and duration of a request', async () => {
    const user = await createTestUser(server);

    await user.sendRequest('/activities?limit=1&lat=51.33512');

    await expect
      .poll(() => logLines.at(-1))
      .toMatch(/"method":"GET","path":"\/activities","status":200,"durationMs":\d+}/);
  });

  it('omits the properties of an error, which can hold row values', () => {
    logger.error({ err: Object.assign(new Error('insert failed'), { detail: 'Key (lat)=(51.33512)' }) });

    expect(logLines.at(-1)).not.toContain('51.33512');
  });
});
