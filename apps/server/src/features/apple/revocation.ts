import { DAY_MS } from '@streetglow/core/clock';
import type { Database } from '../../infrastructure/database.ts';
import { enqueueJob, type Job } from '../../infrastructure/jobs.ts';
import { decryptAuthorization } from './authorization-encryption.ts';

/** The queued token is the last data of a deleted account, so it is discarded well within the promised 30 days. */
const RETRY_PERIOD_DAYS = 14;

/** Frees the user's Apple identities at once, and leaves their revocation to a job. */
export async function deleteAppleIdentities(transaction: Database, userId: string, nowMs: number): Promise<void> {
  const identities = await transaction
    .deleteFrom('appleIdentities')
    .where('userId', '=', userId)
    .returning('encryptedRefreshToken')
    .execute();
  const expiresAt = nowMs + RETRY_PERIOD_DAYS * DAY_MS;
  for (const { encryptedRefreshToken } of identities) {
    await enqueueJob(transaction, revokeAppleAuthorizationJob, { encryptedRefreshToken, expiresAt });
  }
}

export const revokeAppleAuthorizationJob: Job<{ encryptedRefreshToken: string; expiresAt: number }> = {
  name: 'revokeAppleAuthorization',
  // The backoff reaches six hours, so 100 attempts span about 23 days and one of them comes after `expiresAt`.
  maxAttempts: 100,
  async run({ appleClient, clock, database, logger, settings }, { encryptedRefreshToken, expiresAt }) {
    if (clock.getTimeMs() >= expiresAt) {
      logger.warn(`discarded an Apple refresh token that could not be revoked within ${RETRY_PERIOD_DAYS} days`);
      return;
    }

    const { subject, refreshToken } = await decryptAuthorization(settings, encryptedRefreshToken);
    const newIdentity = await database
      .selectFrom('appleIdentities')
      .select('subject')
      .where('subject', '=', subject)
      .executeTakeFirst();
    // Revocation ends the user's whole authorization of the app, which a new account now depends on.
    if (newIdentity) return;

    if (!appleClient) throw new Error('revoking a refresh token requires the Sign in with Apple settings');
    await appleClient.revokeRefreshToken(refreshToken);
  },
};
