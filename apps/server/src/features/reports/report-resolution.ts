import { randomBytes } from 'node:crypto';
import type { Database } from '../../infrastructure/database.ts';
import { lockUserRow } from '../account/users.ts';
import { publishUserVisibilityChange } from '../friends/relationship-changes.ts';
import { removeMessage } from '../messages/messages.ts';
import { replacePostWithTombstone } from '../posts/post-deletion.ts';
import type { Report } from './report-queries.ts';
import { suspendUser } from './suspensions.ts';

/** A closed report keeps no user text. Its row remains, so that `remove` and `suspend` can follow each other. */
const CLOSED_REPORT = { isOpen: false, targetText: null, details: null, photoKey: null };

export async function dismissReport(database: Database, report: Report): Promise<void> {
  await database.updateTable('reports').set(CLOSED_REPORT).where('id', '=', report.id).execute();
}

export async function removeReportedContent(database: Database, report: Report): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockUserRow(transaction, report.reportedUserId);
    await removeTarget(transaction, report);
    await closeTargetReports(transaction, report);
  });
}

export async function suspendReportedUser(database: Database, report: Report, suspendedAt: Date): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await suspendUser(transaction, report.reportedUserId, suspendedAt);
    await closeTargetReports(transaction, report);
  });
}

async function closeTargetReports(
  transaction: Database,
  { targetKind, targetId, reportedUserId }: Report,
): Promise<void> {
  await transaction
    .updateTable('reports')
    .set(CLOSED_REPORT)
    .where((expression) => expression.and({ targetKind, targetId, reportedUserId }))
    .execute();
}

function removeTarget(transaction: Database, { targetKind, targetId, reportedUserId }: Report): Promise<void> {
  switch (targetKind) {
    case 'post':
      return replacePostWithTombstone(transaction, reportedUserId, targetId);
    case 'message':
      return removeMessage(transaction, targetId);
    case 'user':
      return resetProfile(transaction, targetId);
  }
}

/** Replaces the name and the handle with neutral ones, and deletes the avatar. */
async function resetProfile(transaction: Database, userId: string): Promise<void> {
  const { avatarKey } = await transaction
    .updateTable('users')
    .set({ displayName: 'Runner', handle: `runner_${randomBytes(6).toString('hex')}` })
    .where('id', '=', userId)
    .returning('avatarKey')
    .executeTakeFirstOrThrow();
  if (avatarKey) await transaction.deleteFrom('media').where('key', '=', avatarKey).execute();
  await publishUserVisibilityChange(transaction, userId);
}
