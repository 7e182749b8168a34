import type { Mail, Mailer } from '@streetglow/server/infrastructure/mailer';

export type FakeMailer = Mailer & {
  sentMails: Mail[];
  /** Returns the code of the latest mail to `email`, and throws when there is none. */
  getSignInCode(email: string): string;
};

export function createFakeMailer(onMail?: (mail: Mail) => void): FakeMailer {
  const sentMails: Mail[] = [];
  return {
    sentMails,
    async sendMail(mail) {
      sentMails.push(mail);
      onMail?.(mail);
    },
    getSignInCode(email) {
      const code = sentMails.findLast((mail) => mail.to === email)?.subject.match(/\d{6}/)?.[0];
      if (!code) throw new Error(`no sign-in code was sent to ${email}`);
      return code;
    },
  };
}
