import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getErrorCode, getErrorMessage } from '../../data/errors.ts';
import { useUserServices, type UserServices } from '../../data/services.ts';
import { evictFromInbox } from '../messages/inbox-queries.ts';
import { evictFromFriendLists } from './friend-queries.ts';
import { getUserKey } from './user-query-keys.ts';

type RelationshipAction =
  'sendRequest' | 'cancelRequest' | 'acceptRequest' | 'declineRequest' | 'removeFriend' | 'blockUser' | 'unblockUser';

type ActionCallbacks = { onSuccess?: () => void; onError?: (error: Error) => void };

/** Drops everything that is cached about the user, then fetches whatever is still visible. */
export async function evictUser(services: UserServices, userId: string): Promise<void> {
  await Promise.all([
    evictFromFriendLists(services, userId),
    evictFromInbox(services, userId),
    services.queryClient.resetQueries({ queryKey: getUserKey(userId) }),
  ]);
}

/** `mutate` takes the other user's id. The callbacks run even if the change has unmounted the calling component. */
export function useRelationshipAction(
  action: RelationshipAction,
  { onSuccess, onError }: ActionCallbacks,
): UseMutationResult<unknown, Error, string> {
  const services = useUserServices();
  return useMutation({
    mutationFn: (userId: string) => services.api.friends[action]({ userId }),
    onSuccess(_result, userId) {
      onSuccess?.();
      return evictUser(services, userId);
    },
    onError(error, userId) {
      onError?.(error);
      if (getErrorCode(error) === 'NOT_FOUND') void evictUser(services, userId);
    },
  });
}

export function getRelationshipErrorMessage(error: Error): string {
  return getErrorMessage(error, { CONFLICT: 'One of you has reached the limit of friends.' });
}
