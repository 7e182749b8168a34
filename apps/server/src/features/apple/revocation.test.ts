import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@streetglow/core/clock';
import { sql } from 'kysely';
import { afterEach, expect, it } from 'vitest';
import { signInAppleUser, startAppleTestServer } from '../../../test/test-apple.ts';
import { skipRetryDelays } from '../../../test/test-jobs.ts';
import { deleteAccount } from '../account-deletion/account-deletion.ts';

const server = await startAppleTestServer();
const { appleServer } = server;

afterEach(() => appleServer.setAvailable(true));

async function createDeletedAppleUser() {
  const subject = randomUUID();
  const { account } = await signInAppleUser(server, { subject });
  await deleteAccount(server.context, account.id);
  return { subject, userId: account.id };
}

it('revokes the authorization of a deleted account', async () => {
  const { subject } = await createDeletedAppleUser();

  await server.runDueJobs();

  expect(appleServer.isAuthorized(subject)).toBe(false);
});

it('retries the revocation after an outage', async () => {
  const { subject } = await createDeletedAppleUser();
  appleServer.setAvailable(false);
  await server.runDueJobs();
  appleServer.setAvailable(true);

  await skipRetryDelays(server);
  await server.runDueJobs();

  expect(appleServer.isAuthorized(subject)).toBe(false);
});

it('discards the token after an outage of 14 days', async () => {
  await createDeletedAppleUser();
  appleServer.setAvailable(false);
  server.clock.advanceTime(14 * DAY_MS);

  await server.runDueJobs();

  expect((await sql`select from graphile_worker.jobs`.execute(server.database)).rows).toEqual([]);
});

it('gives the subject a new account before any job has run', async () => {
  const { subject, userId } = await createDeletedAppleUser();

  const { account } = await signInAppleUser(server, { subject });

  expect(account.id).not.toBe(userId);
});

it('keeps the authorization of a subject that has signed up again', async () => {
  const { subject } = await createDeletedAppleUser();
  await signInAppleUser(server, { subject });

  await server.runDueJobs();

  expect(appleServer.isAuthorized(subject)).toBe(true);
});
