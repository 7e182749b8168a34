import type { QueryClient, QueryKey } from '@tanstack/react-query';

export const USERS_KEY = ['users'];

/** The prefix of every query about one other user. A relationship change resets them all. */
export function getUserKey(userId: string): string[] {
  return [...USERS_KEY, userId];
}

/** Unlike `invalidateQueries` alone, this also restarts a first fetch, whose response may predate the change. */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Applies an event to cached data, and restarts any running fetch, whose older response would overwrite it. */
export function patchQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data) => Data,
): void {
  queryClient.setQueriesData<Data>({ queryKey }, (data) => data && updateData(data));
  if (queryClient.isFetching({ queryKey }) > 0) void refreshQueries(queryClient, queryKey);
}
