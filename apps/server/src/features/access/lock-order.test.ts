import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { POLL_OPTIONS } from '../../../test/database-faults.ts';
import { createTestPost } from '../../../test/test-posts.ts';
import { createUserPair } from '../../../test/test-relationships.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createFriendship } from '../../../test/test-social.ts';
import { createTestUser } from '../../../test/test-users.ts';
import { recordConnection, recordDisconnection } from '../presence/presence.ts';

const server = await startTestServer();

async function countBlockedStatements() {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await query.execute(server.database)).rows.length;
}

/**
 * Starts `action` after a deletion has locked the parent row and before it cascades. An action that locks a child row
 * before that parent row deadlocks.
 */
async function runDuringDeletion(tableName: string, columnName: string, id: string, action: () => Promise<unknown>) {
  const parentRows = sql`from ${sql.table(tableName)} where ${sql.ref(columnName)} = ${id}`;
  const { results } = await server.database.transaction().execute(async (transaction) => {
    await sql`select ${parentRows} for update`.execute(transaction);
    const pendingResults = Promise.allSettled([action()]);
    await expect.poll(countBlockedStatements, POLL_OPTIONS).toBe(1);
    await sql`delete ${parentRows}`.execute(transaction);
    return { results: pendingResults };
  });
  return (await results)[0];
}

it('records a disconnection during the purge of its user', async () => {
  const user = await createTestUser(server);
  const connectionId = randomUUID();
  await recordConnection(server.context, connectionId, user.id);

  const result = await runDuringDeletion('users', 'id', user.id, () =>
    recordDisconnection(server.context, connectionId, new Date(0)),
  );

  expect(result).toMatchObject({ status: 'fulfilled' });
});

it('refuses a new device token during the sign-out of its session', async () => {
  const { id, api } = await createTestUser(server);
  await api.push.registerDeviceToken({ token: 'old', provider: 'apns' });

  const result = await runDuringDeletion('sessions', 'userId', id, () =>
    api.push.registerDeviceToken({ token: 'new', provider: 'apns' }),
  );

  expect(result).toMatchObject({ reason: { code: 'UNAUTHORIZED' } });
});

it('saves an edit of a post during the removal of its selected friend', async () => {
  const [author, friend] = await createUserPair(server);
  await createFriendship(author, friend);
  const post = { id: randomUUID(), visibility: 'selected' as const, audienceIds: [friend.id] };
  await createTestPost(author, post);

  const result = await runDuringDeletion('friendships', 'userId', author.id, () =>
    createTestPost(author, { ...post, editedAt: 2 }),
  );

  expect(result).toMatchObject({ value: { ownerFields: { editedAt: 2, audienceIds: [] } } });
});
