import { useQuery } from '@tanstack/react-query';
import { useUserServices } from '../../data/services.ts';
import { useUploads } from '../../data/uploads.ts';
import { useActivityTotals } from '../activities/activity-totals.ts';
import { postUploadHandler } from '../posts/post-uploads.ts';

/** Counts what deletion erases, including what is not uploaded yet. `postCount` is null until the server has answered. */
export function useContentCounts(): { activityCount: number; postCount: number | null } {
  const { api } = useUserServices();
  const localActivityCount = useActivityTotals().allTime.activityCount;
  const queuedPostCount = useUploads(postUploadHandler).filter(({ payload }) => payload.draft?.isNew).length;
  const { data: serverCounts } = useQuery({
    // A completed upload moves a post from the queue to the server's count.
    queryKey: ['contentCounts', queuedPostCount],
    queryFn: () => api.accountDeletion.getContentCounts(),
    staleTime: 0,
  });
  return {
    // A new phone may still be downloading its history.
    activityCount: Math.max(localActivityCount, serverCounts?.activityCount ?? 0),
    postCount: serverCounts ? serverCounts.postCount + queuedPostCount : null,
  };
}
