import { randomInt } from 'node:crypto';
import { ORPCError } from '@orpc/server';
import { SIGN_IN_CODE_LENGTH } from '@streetglow/api/contracts/auth';
import { MINUTE_MS } from '@streetglow/core/clock';
import { getCurrentDate, type ServerContext } from '../../infrastructure/context.ts';
import { computeKeyedHash } from '../../infrastructure/keyed-hash.ts';
import { consumeRateLimit, releaseRateLimit, type RateLimit } from '../../infrastructure/rate-limit.ts';

/** A code is valid only for the purpose that its e-mail names. */
type CodePurpose = 'signIn' | 'accountDeletion';

const MAIL_TEXT_BY_PURPOSE: Record<CodePurpose, { subjectSuffix: string; textPrefix: string }> = {
  signIn: { subjectSuffix: 'is your Streetglow code', textPrefix: 'Your Streetglow sign-in code is' },
  accountDeletion: {
    subjectSuffix: 'is your code to delete your Streetglow account',
    textPrefix: 'To delete your Streetglow account for good, enter the code',
  },
};

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

const SEND_RATE_LIMIT_PER_EMAIL: RateLimit = { name: 'sign-in codes per address', maxCount: 5, windowSeconds: 3600 };
/** High enough for a running club that signs up behind one carrier gateway. */
const SEND_RATE_LIMIT_PER_IP: RateLimit = { name: 'sign-in codes per IP address', maxCount: 200, windowSeconds: 3600 };
const FAILURE_RATE_LIMIT: RateLimit = { name: 'failed sign-ins', maxCount: 20, windowSeconds: 86_400 };

/** Replaces any earlier code. It never reads `users`, so known and unknown addresses answer alike. */
export async function sendSignInCode(
  context: ServerContext,
  email: string,
  ipAddress: string,
  purpose: CodePurpose = 'signIn',
): Promise<void> {
  await consumeRateLimit(context, SEND_RATE_LIMIT_PER_IP, ipAddress);
  await consumeRateLimit(context, SEND_RATE_LIMIT_PER_EMAIL, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await storeCode(context, email, code, purpose);
  try {
    await context.mailer.sendMail({
      to: email,
      subject: `${code} ${MAIL_TEXT_BY_PURPOSE[purpose].subjectSuffix}`,
      text: `${MAIL_TEXT_BY_PURPOSE[purpose].textPrefix} ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this e-mail.\n`,
    });
  } catch (error) {
    context.logger.warn({ err: error }, 'sending a sign-in code failed');
    await releaseRateLimit(context, SEND_RATE_LIMIT_PER_EMAIL, email);
    throw new ORPCError('SERVICE_UNAVAILABLE', { message: 'the SMTP server did not accept the message' });
  }
}

/** Returns whether `code` was valid. A valid code is deleted. */
export async function consumeSignInCode(
  context: ServerContext,
  email: string,
  code: string,
  purpose: CodePurpose = 'signIn',
): Promise<boolean> {
  // Each attempt is counted before it is checked, so that concurrent guesses cannot exceed either limit.
  await consumeRateLimit(context, FAILURE_RATE_LIMIT, email);
  const { emailHash, codeHash } = hashCode(context, email, code, purpose);
  const attempt = await context.database
    .updateTable('signInCodes')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .where('expiresAt', '>', getCurrentDate(context))
    .executeTakeFirst();
  if (attempt.numUpdatedRows === 0n) return false;

  const deletion = await context.database
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  if (deletion.numDeletedRows === 0n) return false;

  await releaseRateLimit(context, FAILURE_RATE_LIMIT, email);
  return true;
}

async function storeCode(context: ServerContext, email: string, code: string, purpose: CodePurpose): Promise<void> {
  const expiresAt = new Date(context.clock.getTimeMs() + CODE_LIFETIME_MINUTES * MINUTE_MS);
  const row = { ...hashCode(context, email, code, purpose), attemptCount: 0, expiresAt };
  await context.database
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(row))
    .execute();
}

function hashCode(
  { settings }: ServerContext,
  email: string,
  code: string,
  purpose: CodePurpose,
): { emailHash: string; codeHash: string } {
  return {
    emailHash: computeKeyedHash(settings, email),
    codeHash: computeKeyedHash(settings, `${purpose} ${email} ${code}`),
  };
}
