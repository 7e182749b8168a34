import { useUploads, type Upload } from '../../data/uploads.ts';
import { activityUploadHandler } from './activity-sync.ts';

export type SyncState = Upload<unknown>['state'] | 'synced';

/** Meaningful only for a saved activity. `errorCode` is set in the `failed` state. */
export function useSyncStatus(activityId: string): { state: SyncState; errorCode: string | null } {
  const upload = useUploads(activityUploadHandler).find(({ itemId }) => itemId === activityId);
  return upload ?? { state: 'synced', errorCode: null };
}
