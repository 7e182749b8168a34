import type { Activity } from '@streetglow/api/contracts/activities';
import { useCallback } from 'react';
import { useLocalData } from '../../data/local-data.ts';
import type { UserServices } from '../../data/services.ts';
import { useUploads, type Upload } from '../../data/uploads.ts';
import { activityUploadHandler } from './activity-sync.ts';
import { findActivity, findActivityState } from './local-activities.ts';

export type SyncState = Upload<unknown>['state'] | 'synced';

/** Returns null unless the activity is finished or saved. */
export function useActivity(activityId: string): { activity: Activity; isSaved: boolean } | null {
  const readActivity = useCallback(
    (services: UserServices) => {
      const activity = findActivity(services, activityId);
      return activity && { activity, isSaved: findActivityState(services, activityId) === 'saved' };
    },
    [activityId],
  );
  return useLocalData('activities', readActivity);
}

/** Meaningful only for a saved activity. `errorCode` is set in the `failed` state. */
export function useSyncStatus(activityId: string): { state: SyncState; errorCode: string | null } {
  const upload = useUploads(activityUploadHandler).find(({ itemId }) => itemId === activityId);
  return upload ?? { state: 'synced', errorCode: null };
}
