import { sql } from 'kysely';
import { getCurrentDate, type ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { computeKeyedHash } from '../../infrastructure/keyed-hash.ts';
import { TOKEN_LIFETIMES_MS, verifyToken } from '../../infrastructure/tokens.ts';
import { deleteAppleIdentities } from '../apple/revocation.ts';
import { revokeUserSessions } from '../auth/sessions.ts';
import { publishUserVisibilityChange } from '../friends/relationship-changes.ts';
import { purgeDeletedAccountsJob } from './deletion-jobs.ts';

/** Hides the account, ends its sessions and frees its address, handle and Apple identity. A job removes the rest. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const { database, clock, settings } = context;
  const userIdHash = computeKeyedHash(settings, userId);
  const tombstone = { userIdHash, expiresAt: new Date(clock.getTimeMs() + TOKEN_LIFETIMES_MS.refresh) };

  await database.transaction().execute(async (transaction) => {
    // Unlike `lockUser`, this also proceeds for a suspended user.
    const user = await transaction
      .selectFrom('users')
      .select('email')
      .where('id', '=', userId)
      .where('deletedAt', 'is', null)
      .forUpdate()
      .executeTakeFirst();
    if (!user) return;

    await transaction
      .updateTable('users')
      .set({ deletedAt: getCurrentDate(context), email: null, handle: null, displayName: null })
      .where('id', '=', userId)
      .execute();
    await transaction.insertInto('deletedAccounts').values(tombstone).execute();
    await revokeUserSessions(transaction, userId);
    await publishUserVisibilityChange(transaction, userId);
    await deleteAppleIdentities(transaction, userId, clock.getTimeMs());
    await deleteRowsByKeyedHash(transaction, userIdHash);
    if (user.email) await deleteRowsByKeyedHash(transaction, computeKeyedHash(settings, user.email));
    await enqueueJob(transaction, purgeDeletedAccountsJob, {});
  });
}

/** Does nothing for an address without an account. */
export async function deleteAccountByEmail(context: ServerContext, email: string): Promise<void> {
  const user = await context.database.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  if (user) await deleteAccount(context, user.id);
}

/** Only a tombstone counts: a user's row is also missing after an older backup was restored. */
export async function isTokenOfDeletedAccount(context: ServerContext, refreshToken: string): Promise<boolean> {
  const claims = await verifyToken(context, 'refresh', refreshToken);
  if (!claims) return false;
  const tombstone = await context.database
    .selectFrom('deletedAccounts')
    .select('userIdHash')
    .where('userIdHash', '=', computeKeyedHash(context.settings, claims.userId))
    .executeTakeFirst();
  return tombstone !== undefined;
}

/** These tables identify a user by a keyed hash instead of a foreign key, so no cascade reaches them. */
async function deleteRowsByKeyedHash(transaction: Database, keyedHash: string): Promise<void> {
  await transaction.deleteFrom('signInCodes').where('emailHash', '=', keyedHash).execute();
  await transaction
    .deleteFrom('rateLimits')
    .where(sql`right(key, ${keyedHash.length})`, '=', keyedHash)
    .execute();
}
