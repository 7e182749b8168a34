import type { QueryClient, QueryKey } from '@tanstack/react-query';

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
