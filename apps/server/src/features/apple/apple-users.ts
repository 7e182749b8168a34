import { displayNameSchema, MAX_DISPLAY_NAME_CHARACTERS } from '@streetglow/api/contracts/account';
import { type } from '@streetglow/api/schema';
import { acquireLock } from '../../infrastructure/advisory-locks.ts';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { findOrCreateUser, lockUser } from '../account/users.ts';
import type { AppleIdentity } from '../../infrastructure/apple/identity-token.ts';

/** Returns the id of the user with this subject, else of the user with this verified address, else of a new user. */
export function findOrCreateAppleUser(
  context: ServerContext,
  { subject, verifiedEmail }: AppleIdentity,
  { encryptedRefreshToken, fullName }: { encryptedRefreshToken: string; fullName: string | null },
): Promise<string> {
  return context.database.transaction().execute(async (transaction) => {
    // Without the lock, concurrent first sign-ins of one subject could each create a user.
    await acquireLock(transaction, `apple-subject:${subject}`);
    const storedIdentity = await transaction
      .selectFrom('appleIdentities')
      .select('userId')
      .where('subject', '=', subject)
      .executeTakeFirst();
    const userId =
      storedIdentity?.userId ?? (await findOrCreateUser({ ...context, database: transaction }, verifiedEmail));

    await lockUser(transaction, userId);
    await transaction
      .insertInto('appleIdentities')
      .values({ subject, userId, encryptedRefreshToken })
      .onConflict((conflict) => conflict.column('subject').doUpdateSet({ encryptedRefreshToken }))
      .execute();
    if (fullName) await setInitialDisplayName(transaction, userId, fullName);
    return userId;
  });
}

/** The name only prefills the profile step, so a long one is truncated and an unusable one never fails the sign-in. */
async function setInitialDisplayName(transaction: Database, userId: string, fullName: string): Promise<void> {
  const displayName = displayNameSchema(Array.from(fullName).slice(0, MAX_DISPLAY_NAME_CHARACTERS).join(''));
  if (displayName instanceof type.errors) return;
  await transaction
    .updateTable('users')
    .set({ displayName })
    .where('id', '=', userId)
    .where('displayName', 'is', null)
    .execute();
}
