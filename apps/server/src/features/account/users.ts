import { randomBytes } from 'node:crypto';
import { ORPCError } from '@orpc/server';
import { getCurrentDate, type ServerContext } from '../../infrastructure/context.ts';
import { isUniqueViolation, type Database } from '../../infrastructure/database.ts';

/** Returns the id of the user with this verified address. A null `email` always creates a user. */
export async function findOrCreateUser(context: ServerContext, email: string | null): Promise<string> {
  const user = await context.database
    .insertInto('users')
    .values({ email, createdAt: getCurrentDate(context), offsetSecret: randomBytes(32).toString('hex') })
    // DO NOTHING would return no row for an existing user.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

/** Serializes the transactions that change one user's data. */
export function lockUserRow(
  transaction: Database,
  userId: string,
): Promise<{ deletedAt: Date | null; suspendedAt: Date | null } | undefined> {
  return transaction
    .selectFrom('users')
    .select(['deletedAt', 'suspendedAt'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Like `lockUserRow`, and refuses a deleted or suspended user. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  const user = await lockUserRow(transaction, userId);
  if (!user || user.deletedAt) throw new ORPCError('UNAUTHORIZED', { message: 'account was deleted' });
  if (user.suspendedAt) throw new ORPCError('FORBIDDEN', { message: 'account is suspended' });
}

export async function updateProfile(
  database: Database,
  userId: string,
  profile: { handle: string; displayName: string },
): Promise<void> {
  try {
    await database.updateTable('users').set(profile).where('id', '=', userId).execute();
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new ORPCError('CONFLICT', { message: `handle "${profile.handle}" belongs to another user` });
  }
}
