import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@streetglow/core/clock';
import { describe, expect, it, vi } from 'vitest';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser } from '../../../test/test-users.ts';

const server = await startTestServer();
const { auth } = server.signedOutApi;

async function requestCode(email = `${randomUUID()}@example.com`) {
  await auth.sendCode({ email });
  return { email, code: server.mailer.getSignInCode(email) };
}

function submitWrongCodes({ email, code }: { email: string; code: string }, attemptCount: number) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.allSettled(Array.from({ length: attemptCount }, () => auth.verifyCode({ email, code: wrongCode })));
}

describe('POST /auth/send-code', () => {
  it('stores neither the code nor the address in clear', async () => {
    const { email, code } = await requestCode();

    const storedText = JSON.stringify(await server.database.selectFrom('signInCodes').selectAll().execute());

    expect(storedText).not.toMatch(new RegExp(`${code}|${email}`));
  });

  it('refuses a sixth code for one address within an hour', async () => {
    const { email } = await requestCode();
    for (let index = 0; index < 4; index++) await requestCode(email);

    await expect(auth.sendCode({ email })).rejects.toMatchObject({ code: 'TOO_MANY_REQUESTS' });
  });

  it('answers 503 when the mail cannot be sent', async () => {
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('connection refused'));

    await expect(requestCode()).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  });
});

describe('POST /auth/verify-code', () => {
  it('creates an account without a handle on first sign-in', async () => {
    const credentials = await requestCode();

    const { account } = await auth.verifyCode(credentials);

    expect(account).toMatchObject({ email: credentials.email, handle: null, displayName: null });
  });

  it('finds the existing account regardless of letter case and spaces', async () => {
    const user = await createTestUser(server);
    const { code } = await requestCode(user.email);

    const { account } = await auth.verifyCode({ email: ` ${user.email.toUpperCase()} `, code });

    expect(account.id).toBe(user.id);
  });

  it('accepts a code once under concurrent requests', async () => {
    const credentials = await requestCode();

    const results = await Promise.allSettled([1, 2, 3].map(() => auth.verifyCode(credentials)));

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('refuses a code after 10 minutes', async () => {
    const credentials = await requestCode();
    server.clock.advanceTime(10 * MINUTE_MS);

    await expect(auth.verifyCode(credentials)).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });

  it('accepts the right code as the fifth attempt', async () => {
    const credentials = await requestCode();
    await submitWrongCodes(credentials, 4);

    await expect(auth.verifyCode(credentials)).resolves.toHaveProperty('tokens');
  });

  it('refuses the right code after five concurrent wrong attempts', async () => {
    const credentials = await requestCode();
    await submitWrongCodes(credentials, 5);

    await expect(auth.verifyCode(credentials)).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });

  it('refuses a new code after 20 failures in a day', async () => {
    const credentials = await requestCode();
    await submitWrongCodes(credentials, 20);

    const result = auth.verifyCode(await requestCode(credentials.email));

    await expect(result).rejects.toMatchObject({ code: 'TOO_MANY_REQUESTS' });
  });

  it('refuses a suspended account', async () => {
    const user = await createTestUser(server);
    await server.database.updateTable('users').set({ suspendedAt: new Date() }).where('id', '=', user.id).execute();

    await expect(auth.verifyCode(await requestCode(user.email))).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });
});
