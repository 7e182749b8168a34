import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createSmtpMailer } from './mailer.ts';

const mail = { to: 'sam@example.com', subject: 'Your code', text: 'The code is 123456.' };

async function startSmtpServer(options) {
  const smtpServer = new SMTPServer({ disabledCommands: ['STARTTLS'], authOptional: true, ...options });
  await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return `smtp://127.0.0.1:${smtpServer.server.address().port}`;
}

function createMailer(url: string, isTlsRequired = false) {
  return createSmtpMailer({ url, senderAddress: 'hello@streetglow.example', isTlsRequired });
}

it('sends no credentials to a server without STARTTLS when TLS is required', async () => {
  const onAuth = vi.fn((_credentials, _session, callback) => callback(null, { user: 'streetglow' }));
  const smtpUrl = await startSmtpServer({ allowInsecureAuth: true, onAuth });

  const result = createMailer(smtpUrl.replace('//', '//streetglow:password@'), true).sendMail(mail);

  await expect(result).rejects.toMatchObject({ code: 'ETLS' });
  expect(onAuth).not.toHaveBeenCalled();
});

it('delivers a mail over SMTP', async () => {
  const receivedMails = [];
  const smtpUrl = await startSmtpServer({
    async onData(stream, session, callback) {
      receivedMails.push({ to: session.envelope.rcptTo[0].address, content: await text(stream) });
      callback();
    },
  });

  await createMailer(smtpUrl).sendMail(mail);

  expect(receivedMails).toEqual([{ to: 'sam@example.com', content: expect.stringContaining('The code is 123456.') }]);
});

it('rejects when the SMTP server refuses the recipient', async () => {
  const smtpUrl = await startSmtpServer({ onRcptTo: (_address, _session, callback) => callback(new Error('unknown')) });

  const result = createMailer(smtpUrl).sendMail(mail);

  await expect(result).rejects.toMatchObject({ code: 'EENVELOPE' });
});
