import type { SessionTokens, SignInResult } from '@streetglow/api/contracts/auth';
import type { Session } from '../../infrastructure/authentication.ts';
import { getCurrentDate, type ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { publishEvent, type EventTopic } from '../../infrastructure/event-bus.ts';
import { signToken, verifyToken, type TokenClaims } from '../../infrastructure/tokens.ts';
import { getAccount } from '../account/account-queries.ts';
import { lockUser } from '../account/users.ts';

export const sessionRevokedTopic: EventTopic<Session> = { name: 'sessionRevoked' };

/** Creates a session for a user whose identity the caller has verified. */
export async function signInUser(context: ServerContext, userId: string): Promise<SignInResult> {
  return context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const claims = await transaction
      .insertInto('sessions')
      .values({ userId, refreshedAt: getCurrentDate(context) })
      .returning(['userId', 'id as sessionId', 'refreshGeneration'])
      .executeTakeFirstOrThrow();
    return { tokens: await issueTokens(context, claims), account: await getAccount(transaction, userId) };
  });
}

/**
 * Issues the successor of `refreshToken`, or returns null. A token stays valid until its successor is used, so a
 * lost response signs nobody out. An older token can only be a stolen copy, and revokes the session.
 */
export async function refreshSession(context: ServerContext, refreshToken: string): Promise<SessionTokens | null> {
  const claims = await verifyToken(context, 'refresh', refreshToken);
  if (!claims) return null;

  const nextGeneration = claims.refreshGeneration + 1;
  const { numUpdatedRows } = await context.database
    .updateTable('sessions')
    .set({ refreshGeneration: nextGeneration, refreshedAt: getCurrentDate(context) })
    .where('id', '=', claims.sessionId)
    .where('refreshGeneration', '<=', nextGeneration)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) {
    await revokeSession(context, claims);
    return null;
  }
  return issueTokens(context, { ...claims, refreshGeneration: nextGeneration });
}

export async function revokeSession({ database }: ServerContext, { userId, sessionId }: Session): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('sessions').where('id', '=', sessionId).execute();
    await publishEvent(transaction, sessionRevokedTopic, { userId, sessionId });
  });
}

/** Deleting the sessions also deletes their device tokens and live location. The event closes their sockets. */
export async function revokeUserSessions(transaction: Database, userId: string): Promise<void> {
  const sessions = await transaction
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .returning(['userId', 'id as sessionId'])
    .execute();
  for (const session of sessions) await publishEvent(transaction, sessionRevokedTopic, session);
}

async function issueTokens(context: ServerContext, claims: TokenClaims): Promise<SessionTokens> {
  return {
    sessionToken: await signToken(context, 'session', claims),
    refreshToken: await signToken(context, 'refresh', claims),
  };
}
