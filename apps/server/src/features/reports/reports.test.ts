import { randomUUID } from 'node:crypto';
import type { NewReport } from '@streetglow/api/contracts/reports';
import { beforeEach, expect, it } from 'vitest';
import { createTestPost } from '../../../test/test-posts.ts';
import { createUserPair, describeResponse } from '../../../test/test-relationships.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { sendTestMessage } from '../../../test/test-social.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';
import { deletePost } from '../posts/post-deletion.ts';
import { listOpenReports } from './report-queries.ts';
import { sendReportReminderJob } from './report-reminder.ts';

const server = await startTestServer();
const { database } = server;

let reporter: TestUser;
let author: TestUser;

beforeEach(async () => {
  await database.deleteFrom('reports').execute();
  [reporter, author] = await createUserPair(server);
});

function sendReport(overrides: Partial<NewReport> = {}) {
  return reporter.api.reports.create({ targetKind: 'user', targetId: author.id, reason: 'spam', ...overrides });
}

it('stores the reason, the details and a copy of a reported message', async () => {
  const { id } = await sendTestMessage(author, reporter, 'Buy followers');

  await sendReport({ targetKind: 'message', targetId: id, details: 'שוב 🙄' });

  expect(await listOpenReports(database)).toMatchObject([
    { reportedUserId: author.id, reason: 'spam', targetText: 'Buy followers', details: 'שוב 🙄' },
  ]);
});

it('keeps the text of a reported post that its author then deletes', async () => {
  const { id } = await createTestPost(author, { visibility: 'everyone', text: 'Rude' });
  await sendReport({ targetKind: 'post', targetId: id });

  await deletePost(database, author.id, id);

  expect(await listOpenReports(database)).toMatchObject([{ targetText: 'Rude' }]);
});

it.each([
  ['post', () => createTestPost(author, { visibility: 'friends' })],
  ['message', async () => sendTestMessage(author, await createTestUser(server))],
] as const)('answers for a %s that the reporter cannot see as for a missing one', async (targetKind, createTarget) => {
  const { id } = await createTarget();
  const reportTarget = (targetId: string) => sendReport({ targetKind, targetId });

  const response = await describeResponse(id, reportTarget);

  expect(response).toContain('NOT_FOUND');
  expect(response).toBe(await describeResponse(randomUUID(), reportTarget));
});

it('refuses a report of oneself', async () => {
  await expect(sendReport({ targetId: reporter.id })).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});

it('refuses details of 1,001 characters', async () => {
  await expect(sendReport({ details: 'a'.repeat(1001) })).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});

it('replaces an earlier report of the same target', async () => {
  await sendReport({ reason: 'spam' });

  await sendReport({ reason: 'harassment' });

  expect(await listOpenReports(database)).toMatchObject([{ reason: 'harassment' }]);
});

it('refuses the 21st report within an hour', async () => {
  for (let index = 0; index < 20; index++) await sendReport();

  await expect(sendReport()).rejects.toMatchObject({ code: 'TOO_MANY_REQUESTS' });
});

it('sends the operator no reminder without an open report', async () => {
  await sendReportReminderJob.run(server.context, {});

  expect(server.mailer.sentMails).toEqual([]);
});

it('sends the operator the number of open reports', async () => {
  await sendReport();

  await sendReportReminderJob.run(server.context, {});

  expect(server.mailer.sentMails).toMatchObject([
    { to: server.context.settings.contactEmail, subject: 'Open Streetglow reports: 1' },
  ]);
});

const PARTIES = [
  ['reporter', () => reporter.id],
  ['reported user', () => author.id],
] as const;

it.each(PARTIES)('hides a report as soon as the %s is marked as deleted', async (_party, getUserId) => {
  await sendReport();

  await database.updateTable('users').set({ deletedAt: new Date() }).where('id', '=', getUserId()).execute();

  expect(await listOpenReports(database)).toEqual([]);
});

it.each(PARTIES)('deletes a report with the row of the %s', async (_party, getUserId) => {
  await sendReport();

  await database.deleteFrom('users').where('id', '=', getUserId()).execute();

  expect(await database.selectFrom('reports').selectAll().execute()).toEqual([]);
});
