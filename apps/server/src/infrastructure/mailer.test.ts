import { text } from 'node:stream/consumers';
import type { SMTPServerOptions } from 'smtp-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startSmtpServer } from '../../test/test-smtp.ts';
import { createSmtpMailer } from './mailer.ts';

const mail = { to: 'sam@example.com', subject: 'Your code', text: 'The code is 123456.' };

async function startSmtpServerForTest(options: SMTPServerOptions) {
  const { url, close } = await startSmtpServer(options);
  onTestFinished(close);
  return url;
}

function createMailer(url: string, isTlsRequired = false) {
  return createSmtpMailer({ url, senderAddress: 'hello@streetglow.example', isTlsRequired });
}

it('sends no credentials to a server without STARTTLS when TLS is required', async () => {
  const onAuth = vi.fn((_credentials, _session, callback) => callback(null, { user: 'streetglow' }));
  const smtpUrl = await startSmtpServerForTest({ allowInsecureAuth: true, onAuth });

  const result = createMailer(smtpUrl.replace('//', '//streetglow:password@'), true).sendMail(mail);

  await expect(result).rejects.toMatchObject({ code: 'ETLS' });
  expect(onAuth).not.toHaveBeenCalled();
});

it('delivers a mail over SMTP', async () => {
  const receivedMails: object[] = [];
  const smtpUrl = await startSmtpServerForTest({
    async onData(stream, session, callback) {
      receivedMails.push({ to: session.envelope.rcptTo[0]?.address, content: await text(stream) });
      callback();
    },
  });

  await createMailer(smtpUrl).sendMail(mail);

  expect(receivedMails).toEqual([{ to: 'sam@example.com', content: expect.stringContaining('The code is 123456.') }]);
});

it('rejects when the SMTP server refuses the recipient', async () => {
  const smtpUrl = await startSmtpServerForTest({
    onRcptTo: (_address, _session, callback) => callback(new Error('unknown')),
  });

  const result = createMailer(smtpUrl).sendMail(mail);

  await expect(result).rejects.toMatchObject({ code: 'EENVELOPE' });
});
