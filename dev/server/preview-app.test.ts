import { afterAll, expect, it } from 'vitest';
import { createFakeDependencies } from '../fakes/server/fake-dependencies.ts';
import { createPreviewApp } from './preview-app.ts';

const dependencies = createFakeDependencies('', { mediaDirectory: '' });
const app = await createPreviewApp({
  dependencies,
  getApiUrl: () => '',
  metroUrl: 'http://metro.invalid',
  hasBaseMap: false,
});
afterAll(() => app.close());

it('lists only the latest code of an address', async () => {
  await dependencies.mailer.sendMail({ to: 'ana@example.com', subject: '111111 is your code', text: '' });
  await dependencies.mailer.sendMail({ to: 'ana@example.com', subject: '222222 is your code', text: '' });

  const response = await app.inject({ url: '/_preview/inbox' });

  expect(response.json().codes).toEqual([{ email: 'ana@example.com', code: '222222' }]);
});

it.each([
  ['another website', { host: 'localhost:8082', origin: 'https://other.example' }],
  ['another local port', { host: 'localhost:8082', origin: 'http://localhost:3000' }],
  ['a host name that resolves to loopback', { host: 'other.example:8082' }],
])('refuses the inbox to %s', async (_source, headers) => {
  const response = await app.inject({ url: '/_preview/inbox', headers });

  expect(response.statusCode).toBe(403);
});
