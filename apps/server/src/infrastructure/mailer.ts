import { createTransport } from 'nodemailer';

export type Mail = { to: string; subject: string; text: string };

export type Mailer = { sendMail(mail: Mail): Promise<void> };

export type SmtpSettings = {
  url: string;
  senderAddress: string;
  /** Fails instead of sending in clear when the server, or an attacker in between, offers no STARTTLS. */
  isTlsRequired: boolean;
};

/** Below the app's 10 s request timeout, so that the user learns that no code was sent. */
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer({ url, senderAddress, isTlsRequired }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    requireTLS: isTlsRequired,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      // An address object is never parsed as a list of recipients.
      await transport.sendMail({ from: senderAddress, to: { name: '', address: to }, subject, text });
    },
  };
}
