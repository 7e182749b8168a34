import type { TraceVisibility } from '@streetglow/core/activity';
import { sql } from 'kysely';
import { getCurrentDate, type ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { lockUser } from '../account/users.ts';
import { scheduleGlowUpdate } from '../activities/activity-processing.ts';
import { getWindowStart } from '../glow/contributions.ts';
import { deleteImportFileJob } from './import-files.ts';
import { getOwnImport } from './import-queries.ts';

type VisibilityEdit = { id: string; traceVisibility: TraceVisibility };

/** Applies to every activity that the import has added, or still adds. */
export function setImportVisibility(context: ServerContext, userId: string, edit: VisibilityEdit): Promise<void> {
  const { id, traceVisibility } = edit;
  return context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await getOwnImport(transaction, userId, id);
    await transaction.updateTable('imports').set({ traceVisibility }).where('id', '=', id).execute();

    const activities = await updateImportedActivities(transaction, userId, edit, getCurrentDate(context));
    const windowStart = getWindowStart(context);
    for (const activity of activities) {
      if (activity.startedAt >= windowStart) await scheduleGlowUpdate(transaction, activity.id);
    }
  });
}

/** Drops the files that have no result yet. The results and activities so far stay. */
export function stopImport(database: Database, userId: string, importId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await getOwnImport(transaction, userId, importId);
    const stoppedUploads = await transaction
      .updateTable('importUploads')
      .set(({ ref }) => ({ state: 'finished', fileCount: ref('processedFileCount') }))
      .where('importId', '=', importId)
      .where('state', '=', 'queued')
      .returning('id')
      .execute();
    for (const { id } of stoppedUploads) await enqueueJob(transaction, deleteImportFileJob, { uploadId: id });
  });
}

/** Updates thousands of activities in one statement, and gives each a change number of its own. */
async function updateImportedActivities(
  transaction: Database,
  userId: string,
  { id: importId, traceVisibility }: VisibilityEdit,
  editedAt: Date,
): Promise<{ id: string; startedAt: Date }[]> {
  const { rows } = await sql<{ id: string; startedAt: Date }>`
    with imported as (
      select activity_id, row_number() over (order by id) as ordinal from import_results
      where import_id = ${importId} and status = 'imported' and activity_id is not null)
    update activities set
      trace_visibility = ${traceVisibility},
      trace_visibility_edited_at = greatest(${editedAt}, trace_visibility_edited_at + interval '1 millisecond'),
      change_number = users.last_activity_change_number + imported.ordinal
    from imported, users
    where activities.id = imported.activity_id and users.id = ${userId}
    returning activities.id, activities.started_at`.execute(transaction);
  await transaction
    .updateTable('users')
    .set((expression) => ({ lastActivityChangeNumber: expression('lastActivityChangeNumber', '+', rows.length) }))
    .where('id', '=', userId)
    .execute();
  return rows;
}
