import type { Activity, ActivityChanges } from '@streetglow/api/contracts/activities';
import { sendActivity } from '@streetglow/api/send-activity';
import type { UseQueryOptions } from '@tanstack/react-query';
import { getTrimSettings } from '../../data/account.ts';
import { getErrorCode } from '../../data/errors.ts';
import { notifyLocalChange } from '../../data/local-data.ts';
import type { UserServices } from '../../data/services.ts';
import { cancelUpload, type UploadHandler } from '../../data/uploads.ts';
import { buildRoute, computeCurrentVisibleRanges } from './activity-route.ts';
import { findActivity, findActivityState, removeActivity, writeActivity } from './local-activities.ts';
import { readTrackPointsInPages } from './track-point-loading.ts';

/** Brings the server's copy of one activity up to date with the local one, whatever changed. */
export const activityUploadHandler: UploadHandler<{ activityId: string }> = {
  kind: 'activity',
  async sendItem(services, { activityId }) {
    const activity = findActivity(services, activityId);
    if (!activity) {
      await services.api.activities.deleteActivity({ id: activityId });
      return;
    }

    try {
      const serverActivity = await uploadActivity(services, activity);
      if (findActivity(services, activityId)) mergeServerActivity(services, serverActivity);
    } catch (error) {
      const isDeletedOnAnotherPhone = getErrorCode(error) === 'GONE';
      if (!isDeletedOnAnotherPhone) throw error;
      removeActivity(services, activityId);
    }
    notifyLocalChange(services, 'activities');
  },
};

/** A query, so that concurrent callers share one download and screens can show its state. */
export function getActivityChangesQuery(services: UserServices): UseQueryOptions<number> {
  return { queryKey: ['activityChanges'], queryFn: () => downloadChangePages(services) };
}

/** Downloads the activities that were added, edited or deleted elsewhere. Their points are downloaded on demand. */
export async function downloadActivityChanges(services: UserServices): Promise<void> {
  await services.queryClient.fetchQuery(getActivityChangesQuery(services));
}

async function uploadActivity(services: UserServices, activity: Activity): Promise<Activity> {
  const points = await readTrackPointsInPages(services, activity.id);
  const hasLocalPoints = points.length === activity.pointCount;
  if (!hasLocalPoints) return sendActivity(services.api, activity, []);

  // A zone that was added since Finish may still be in the queue, so the server cannot apply it yet.
  const route = await buildRoute(activity.type, points);
  const visibleRanges = computeCurrentVisibleRanges(activity, route, getTrimSettings(services));
  return sendActivity(services.api, { ...activity, visibleRanges }, points);
}

/** Returns the last change number. */
async function downloadChangePages(services: UserServices): Promise<number> {
  for (;;) {
    const afterChangeNumber = readLastChangeNumber(services);
    const changes = await services.api.activities.listChanges({ afterChangeNumber });
    // A pull to refresh can overlap this download. The page that arrives second is stale.
    if (readLastChangeNumber(services) !== afterChangeNumber) continue;

    services.platform.database.runTransaction(() => applyChanges(services, changes));
    notifyLocalChange(services, 'activities');
    if (!changes.hasMore) return changes.lastChangeNumber;
  }
}

function readLastChangeNumber({ platform, userId }: UserServices): number {
  const account = platform.database.getFirstRow<{ changeNumber: number }>(
    'select last_change_number as changeNumber from accounts where user_id = ?',
    [userId],
  );
  return account?.changeNumber ?? 0;
}

function applyChanges(services: UserServices, changes: ActivityChanges): void {
  for (const activity of changes.activities) {
    if (findActivityState(services, activity.id) !== 'deleted') mergeServerActivity(services, activity);
  }
  for (const activityId of changes.deletedActivityIds) {
    removeActivity(services, activityId);
    cancelUpload(services, activityUploadHandler, activityId);
  }
  services.platform.database.runStatement('update accounts set last_change_number = ? where user_id = ?', [
    changes.lastChangeNumber,
    services.userId,
  ]);
}

/** Stores the server's copy, except for the fields that were edited here more recently. */
function mergeServerActivity(services: UserServices, serverActivity: Activity): void {
  const localActivity = findActivity(services, serverActivity.id) ?? serverActivity;
  const { title, titleEditedAt } =
    localActivity.titleEditedAt > serverActivity.titleEditedAt ? localActivity : serverActivity;
  const { traceVisibility, traceVisibilityEditedAt } =
    localActivity.traceVisibilityEditedAt > serverActivity.traceVisibilityEditedAt ? localActivity : serverActivity;
  writeActivity(
    services,
    { ...serverActivity, title, titleEditedAt, traceVisibility, traceVisibilityEditedAt },
    'saved',
  );
}
