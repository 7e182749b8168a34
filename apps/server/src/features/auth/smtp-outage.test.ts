import { afterAll, beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../../../test/test-server.ts';
import { startSmtpServer } from '../../../test/test-smtp.ts';
import { createLogger } from '../../infrastructure/logger.ts';
import { createSmtpMailer } from '../../infrastructure/mailer.ts';

let isSmtpAvailable = false;
const smtpServer = await startSmtpServer({
  onRcptTo: ({ address }, _session, callback) => callback(isSmtpAvailable ? null : new Error(`<${address}> deferred`)),
});
afterAll(smtpServer.close);

const logLines: string[] = [];
const { signedOutApi } = await startTestServer({
  mailer: createSmtpMailer({ url: smtpServer.url, senderAddress: 'hello@streetglow.example', isTlsRequired: false }),
  logger: createLogger('warn', { write: (line) => logLines.push(line) }),
});

beforeEach(() => {
  isSmtpAvailable = false;
});

it('does not count the attempts during an outage against the five codes an hour', async () => {
  const sendCode = () => signedOutApi.auth.sendCode({ email: 'sam@example.com' });
  await Promise.allSettled(Array.from({ length: 5 }, sendCode));

  isSmtpAvailable = true;

  await expect(sendCode()).resolves.toBeUndefined();
});

it('logs a refusal without the address that the SMTP server repeats', async () => {
  await Promise.allSettled([signedOutApi.auth.sendCode({ email: 'lucia@example.com' })]);

  expect(logLines.at(-1)).toContain('EENVELOPE');
  expect(logLines.at(-1)).not.toContain('lucia');
});
