import { describe, expect, it, vi } from 'vitest';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser } from '../../../test/test-users.ts';

const PAGE_PATHS = ['/privacy', '/terms', '/delete-account'];

const server = await startTestServer({ settings: { contactEmail: '"<r&d>"@example.com', glowMinUsers: 5 } });

async function fetchPage(path: string, init?: RequestInit) {
  const response = await fetch(server.url + path, init);
  return { status: response.status, headers: response.headers, html: await response.text() };
}

function submitForm(fields: Record<string, string>) {
  return fetchPage('/delete-account', { method: 'POST', body: new URLSearchParams(fields) });
}

async function requestCode(email: string) {
  await submitForm({ step: 'send-code', email });
  return server.mailer.getSignInCode(email);
}

function submitCode(email: string, code: string, confirmation = 'DELETE') {
  return submitForm({ step: 'confirm', email, code, confirmation });
}

async function hasAccount(email: string) {
  return (await server.database.selectFrom('users').select('id').where('email', '=', email).execute()).length > 0;
}

describe('pages', () => {
  it.each(PAGE_PATHS)('%s shows the escaped contact address', async (path) => {
    const { html } = await fetchPage(path);

    expect(html).toContain(
      '<a href="mailto:%22%3Cr%26d%3E%22@example.com">&quot;&lt;r&amp;d&gt;&quot;@example.com</a>',
    );
  });

  it.each(PAGE_PATHS)('%s credits the map data', async (path) => {
    expect((await fetchPage(path)).html).toMatch(/OpenStreetMap contributors.+GeoNames/s);
  });

  it.each(PAGE_PATHS)('%s allows no other resource', async (path) => {
    expect((await fetchPage(path)).headers.get('content-security-policy')).toContain("default-src 'none'");
  });

  it('states the configured glow threshold', async () => {
    expect((await fetchPage('/privacy')).html).toContain('at least 5 different people');
  });
});

describe('the deletion form', () => {
  it('deletes the account with an e-mailed code', async () => {
    const { email } = await createTestUser(server);

    await submitCode(` ${email.toUpperCase()}`, `${await requestCode(email)} `);

    expect(await hasAccount(email)).toBe(false);
  });

  it('deletes a suspended account', async () => {
    const { email } = await createTestUser(server);
    await server.database.updateTable('users').set({ suspendedAt: new Date() }).where('email', '=', email).execute();

    await submitCode(email, await requestCode(email));

    expect(await hasAccount(email)).toBe(false);
  });

  it('creates no account for an unknown address', async () => {
    const listUsers = () => server.database.selectFrom('users').select('id').execute();
    const expectedUsers = await listUsers();

    await submitCode('new@example.com', await requestCode('new@example.com'));

    expect(await listUsers()).toEqual(expectedUsers);
  });

  it('answers known and unknown addresses alike', async () => {
    async function collectResponses(email: string) {
      const responses = [
        await submitForm({ step: 'send-code', email }),
        await submitCode(email, 'incorrect'),
        await submitCode(email, server.mailer.getSignInCode(email)),
      ];
      return responses.map(({ status, html }) => [status, html.replaceAll(email, '')]);
    }
    const { email } = await createTestUser(server);

    expect(await collectResponses(email)).toEqual(await collectResponses('unknown@example.com'));
  });

  it('names the purpose of the code in the e-mail', async () => {
    const code = await requestCode('purpose@example.com');

    expect(server.mailer.sentMails.at(-1)?.subject).toBe(`${code} is your code to delete your Streetglow account`);
  });

  it('refuses a sign-in code', async () => {
    const { email } = await createTestUser(server);
    await server.signedOutApi.auth.sendCode({ email });

    const { html } = await submitCode(email, server.mailer.getSignInCode(email));

    expect(html).toContain('Code invalid or expired');
    expect(await hasAccount(email)).toBe(true);
  });

  it('sends a code that cannot sign in', async () => {
    const email = 'sign-in@example.com';

    const signIn = server.signedOutApi.auth.verifyCode({ email, code: await requestCode(email) });

    await expect(signIn).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });

  it('keeps the account after a mistyped confirmation', async () => {
    const { email } = await createTestUser(server);

    await submitCode(email, await requestCode(email), 'DELET');

    expect(await hasAccount(email)).toBe(true);
  });

  it('keeps the code valid after a mistyped confirmation', async () => {
    const { email } = await createTestUser(server);
    const code = await requestCode(email);

    await submitCode(email, code, 'DELET');

    expect((await submitCode(email, code)).status).toBe(200);
  });

  it.each(['email', 'code', 'confirmation'])('returns an invalid %s as escaped text', async (fieldName) => {
    const fields = { step: 'confirm', email: 'text@example.com', code: '1', confirmation: 'DELETE' };

    const { html } = await submitForm({ ...fields, [fieldName]: '"Sam" <sam>' });

    expect(html).toContain(`name="${fieldName}" value="&quot;Sam&quot; &lt;sam&gt;"`);
  });

  it('explains the limit of five codes an hour', async () => {
    for (let count = 0; count < 5; count++) await requestCode('limit@example.com');

    const response = await submitForm({ step: 'send-code', email: 'limit@example.com' });

    expect(response).toMatchObject({ status: 429, html: expect.stringContaining('Too many attempts') });
  });

  it('explains a mail outage', async () => {
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('connection refused'));

    const response = await submitForm({ step: 'send-code', email: 'outage@example.com' });

    expect(response).toMatchObject({ status: 503, html: expect.stringContaining('Try again in a moment') });
  });

  it('returns the first step for an empty request', async () => {
    const response = await fetchPage('/delete-account', { method: 'POST' });

    expect(response).toMatchObject({ status: 400, html: expect.stringContaining('Send me a code') });
  });
});
