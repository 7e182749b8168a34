import { ConfigurationError } from '../../infrastructure/command.ts';
import type { Database } from '../../infrastructure/database.ts';
import { publishEvent } from '../../infrastructure/event-bus.ts';
import { sessionRevokedTopic } from '../auth/sessions.ts';
import { publishUserVisibilityChange } from '../friends/relationship-changes.ts';
import { quoteUserText } from './report-format.ts';

/** Deleting the sessions also deletes their device tokens and live location. The event closes their sockets. */
export async function suspendUser(transaction: Database, userId: string, suspendedAt: Date): Promise<void> {
  await transaction.updateTable('users').set({ suspendedAt }).where('id', '=', userId).execute();
  const sessions = await transaction
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .returning(['userId', 'id as sessionId'])
    .execute();
  for (const session of sessions) await publishEvent(transaction, sessionRevokedTopic, session);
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
