import { assertSessionExists } from '../../infrastructure/authentication.ts';
import type { Database } from '../../infrastructure/database.ts';
import type { PushTarget } from '../../infrastructure/push/push-sender.ts';

/** Replaces the session's token, and takes the token away from any other account that had it. */
export async function registerDeviceToken(database: Database, sessionId: string, target: PushTarget): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // A sign-out locks the session's row and then the token's. The opposite order would deadlock.
    await transaction.selectFrom('sessions').select('id').where('id', '=', sessionId).forNoKeyUpdate().execute();
    await assertSessionExists(transaction, sessionId);
    await transaction.deleteFrom('deviceTokens').where('sessionId', '=', sessionId).execute();
    await transaction
      .insertInto('deviceTokens')
      .values({ ...target, sessionId })
      .onConflict((conflict) => conflict.column('token').doUpdateSet({ provider: target.provider, sessionId }))
      .execute();
  });
}
