import { ConfigurationError } from '../../infrastructure/command.ts';
import type { Database } from '../../infrastructure/database.ts';
import { revokeUserSessions } from '../auth/sessions.ts';
import { publishUserVisibilityChange } from '../friends/relationship-changes.ts';
import { quoteUserText } from './report-format.ts';

/** Revoking the sessions also closes their sockets, and deletes their device tokens and live location. */
export async function suspendUser(transaction: Database, userId: string, suspendedAt: Date): Promise<void> {
  await transaction.updateTable('users').set({ suspendedAt }).where('id', '=', userId).execute();
  await revokeUserSessions(transaction, userId);
  await publishUserVisibilityChange(transaction, userId);
}

export async function reinstateUser(database: Database, handle: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const user = await transaction
      .updateTable('users')
      .set({ suspendedAt: null })
      .where('handle', '=', handle)
      .where('suspendedAt', 'is not', null)
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new ConfigurationError(`No suspended account has the handle ${quoteUserText(handle)}.`),
      );
    await publishUserVisibilityChange(transaction, user.id);
  });
}
