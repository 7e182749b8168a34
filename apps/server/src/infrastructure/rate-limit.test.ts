import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startSecondInstance, startTestServer, type TestServer } from '../../test/test-server.ts';
import { createTestUser } from '../../test/test-users.ts';

const server = await startTestServer();
const { databaseUrl } = server.context;

describe('shared limits', async () => {
  const secondServer = await startSecondInstance(server);

  it('allows five codes for one address across two instances', async () => {
    const instances = Array.from({ length: 10 }, (_, index) => (index % 2 === 0 ? server : secondServer));

    await Promise.allSettled(
      instances.map(({ signedOutApi }) => signedOutApi.auth.sendCode({ email: 'a@example.com' })),
    );

    expect([...server.mailer.sentMails, ...secondServer.mailer.sentMails]).toHaveLength(5);
  });

  it('refuses the 10,001st deletion of a day', async () => {
    const { api } = await createTestUser(server);
    await api.posts.deletePost({ id: randomUUID() });
    await server.database
      .updateTable('rateLimits')
      .set({ points: 10_000 })
      .where('key', 'like', 'deletions:%')
      .execute();

    const result = api.activities.deleteActivity({ id: randomUUID() });

    await expect(result).rejects.toMatchObject({ code: 'TOO_MANY_REQUESTS' });
  });
});

describe('one request a minute per address', async () => {
  const settings = { maxRequestsPerMinute: 1 };
  const proxiedServer = await startTestServer({
    databaseUrl,
    settings: { ...settings, trustedProxies: ['127.0.0.1'] },
  });
  const directServer = await startTestServer({ databaseUrl, settings });

  async function getStatus({ url }: TestServer, forwardedFor: string) {
    return (await fetch(`${url}/config`, { headers: { 'x-forwarded-for': forwardedFor } })).status;
  }

  it.each([
    ['separates two clients behind the proxy', '192.0.2.1', '192.0.2.2', 200],
    ['separates two IPv4-mapped addresses', '::ffff:192.0.2.3', '::ffff:192.0.2.4', 200],
    ['separates two IPv6 networks', '2001:db8:0:1::1', '2001:db8:0:2::1', 200],
    ['combines the addresses of one IPv6 network', '2001:db8:0:3::1', '2001:db8:0:3:ffff::2', 429],
    ['ignores an address that the client prepended', '192.0.2.5', '192.0.2.6, 192.0.2.5', 429],
  ])('%s', async (_description, firstAddress, secondAddress, expectedStatus) => {
    await getStatus(proxiedServer, firstAddress);

    expect(await getStatus(proxiedServer, secondAddress)).toBe(expectedStatus);
  });

  it('ignores X-Forwarded-For from an untrusted peer', async () => {
    await getStatus(directServer, '192.0.2.1');

    expect(await getStatus(directServer, '192.0.2.2')).toBe(429);
  });
});
