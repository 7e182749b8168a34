import { ORPCError } from '@orpc/server';
import type { NewReport } from '@streetglow/api/contracts/reports';
import { getCurrentDate, type ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limit.ts';
import { canSeeThread } from '../access/access-rules.ts';
import { getPost } from '../posts/post-queries.ts';
import { getProfile } from '../profiles/profiles.ts';

type TargetSnapshot = { reportedUserId: string; targetText: string | null; photoKey: string | null };

const REPORT_RATE_LIMIT: RateLimit = { name: 'reports', maxCount: 20, windowSeconds: 3600 };

/** Reporting the same target again replaces the reporter's earlier report. */
export async function createReport(context: ServerContext, reporterId: string, report: NewReport): Promise<void> {
  await consumeRateLimit(context, REPORT_RATE_LIMIT, reporterId);
  const snapshot = await getTargetSnapshot(context, reporterId, report);
  if (snapshot.reportedUserId === reporterId) {
    throw new ORPCError('BAD_REQUEST', { message: `${report.targetKind} ${report.targetId} is the reporter's own` });
  }

  const row = { ...report, ...snapshot, reporterId, isOpen: true, createdAt: getCurrentDate(context) };
  await context.database
    .insertInto('reports')
    .values(row)
    .onConflict((conflict) => conflict.columns(['reporterId', 'targetKind', 'targetId']).doUpdateSet(row))
    .execute();
}

/** Throws NOT_FOUND unless the reporter can see the target. */
async function getTargetSnapshot(
  context: ServerContext,
  reporterId: string,
  { targetKind, targetId }: NewReport,
): Promise<TargetSnapshot> {
  switch (targetKind) {
    case 'post': {
      const { author, text, photoKey } = await getPost(context.database, reporterId, targetId);
      return { reportedUserId: author.id, targetText: text, photoKey };
    }
    case 'user': {
      const { displayName, handle, avatarKey } = await getProfile(context, reporterId, targetId);
      return { reportedUserId: targetId, targetText: `${displayName} (@${handle})`, photoKey: avatarKey };
    }
    case 'message':
      return getMessageSnapshot(context.database, reporterId, targetId);
  }
}

async function getMessageSnapshot(database: Database, reporterId: string, messageId: string): Promise<TargetSnapshot> {
  const { senderId, body } = await database
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .select(['senderId', 'body'])
    .where('messages.id', '=', messageId)
    .where(canSeeThread(reporterId))
    .executeTakeFirstOrThrow(() => new ORPCError('NOT_FOUND', { message: `message ${messageId} not found` }));
  return { reportedUserId: senderId, targetText: body, photoKey: null };
}
