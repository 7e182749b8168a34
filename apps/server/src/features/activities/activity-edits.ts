import type { ActivityEdit } from '@streetglow/api/contracts/activities';
import type { Database } from '../../infrastructure/database.ts';
import { scheduleGlowUpdate } from './activity-processing.ts';
import { incrementChangeNumber, type ActivityRow } from './activity-queries.ts';

/** The title and the visibility each keep the value with the greater edit time. */
export async function applyActivityEdit(
  transaction: Database,
  activity: ActivityRow,
  edit: ActivityEdit,
): Promise<void> {
  const isTitleNewer = edit.titleEditedAt > activity.titleEditedAt.getTime();
  const isVisibilityNewer = edit.traceVisibilityEditedAt > activity.traceVisibilityEditedAt.getTime();
  if (!isTitleNewer && !isVisibilityNewer) return;

  const update = transaction.updateTable('activities').where('id', '=', activity.id);
  if (isTitleNewer) await update.set({ title: edit.title, titleEditedAt: new Date(edit.titleEditedAt) }).execute();
  if (isVisibilityNewer) {
    const traceVisibilityEditedAt = new Date(edit.traceVisibilityEditedAt);
    await update.set({ traceVisibility: edit.traceVisibility, traceVisibilityEditedAt }).execute();
  }

  const isUploadComplete = activity.statistics !== null;
  if (!isUploadComplete) return;
  await update.set({ changeNumber: await incrementChangeNumber(transaction, activity.userId) }).execute();
  if (isVisibilityNewer) await scheduleGlowUpdate(transaction, activity.id);
}
