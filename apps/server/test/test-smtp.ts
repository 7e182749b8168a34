import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

/** Starts an SMTP server without TLS on a loopback port. */
export async function startSmtpServer(
  options: SMTPServerOptions,
): Promise<{ url: string; close: () => Promise<void> }> {
  const smtpServer = new SMTPServer({ disabledCommands: ['STARTTLS'], authOptional: true, ...options });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtpServer.server.address() as AddressInfo;
  return { url: `smtp://127.0.0.1:${port}`, close: () => new Promise((resolve) => smtpServer.close(resolve)) };
}
