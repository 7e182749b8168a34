import type { ImportResult, ImportSummary } from '@streetglow/api/contracts/imports';
import type { TraceVisibility } from '@streetglow/core/activity';
import { SECOND_MS } from '@streetglow/core/clock';
import { useInfiniteQuery, type UseInfiniteQueryResult, type UseQueryOptions } from '@tanstack/react-query';
import { useUserServices, type UserServices } from '../../data/services.ts';
import { downloadActivityChanges, getActivityChangesQuery } from '../activities/activity-sync.ts';

const LATEST_IMPORT_KEY = ['imports', 'latest'];
const POLL_INTERVAL_MS = SECOND_MS;

/** Polls while the import runs. It resolves once the activities that it counts are on the phone. */
export function getLatestImportQuery(services: UserServices): UseQueryOptions<ImportSummary | null> {
  return {
    queryKey: LATEST_IMPORT_KEY,
    async queryFn() {
      const { latestImport } = await services.api.imports.getLatestImport();
      if (latestImport) await downloadCurrentActivities(services);
      return latestImport;
    },
    refetchInterval: ({ state }) => (state.data?.isFinished === false ? POLL_INTERVAL_MS : false),
  };
}

/** Never rejects: a failure becomes the query's error. */
export async function refreshLatestImport(services: UserServices): Promise<void> {
  await services.queryClient.cancelQueries({ queryKey: LATEST_IMPORT_KEY });
  await services.queryClient.prefetchQuery(getLatestImportQuery(services));
}

export async function setImportVisibility(
  services: UserServices,
  id: string,
  traceVisibility: TraceVisibility,
): Promise<void> {
  // A zone that is still in the queue must reach the server before any route is shared.
  await services.uploadQueue.processUploads();
  await services.api.imports.setVisibility({ id, traceVisibility });
  await refreshLatestImport(services);
}

export async function stopImport(services: UserServices, id: string): Promise<void> {
  await services.api.imports.stopImport({ id });
  await refreshLatestImport(services);
}

/** For a finished import. `fileCount` is part of the key, because a repeated upload adds results. */
export function useImportResults({ id, fileCount }: ImportSummary): UseInfiniteQueryResult<ImportResult[]> {
  const { api } = useUserServices();
  return useInfiniteQuery({
    queryKey: ['imports', 'results', id, fileCount],
    queryFn: ({ pageParam }) => api.imports.listResults({ id, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: ({ pages }) => pages.flatMap((page) => page.results),
  });
}

async function downloadCurrentActivities(services: UserServices): Promise<void> {
  // Callers share a running download, which may have started before the newest activity was added.
  const { queryKey } = getActivityChangesQuery(services);
  if (services.queryClient.isFetching({ queryKey }) > 0) await downloadActivityChanges(services);
  await downloadActivityChanges(services);
}
