import { useQuery } from '@tanstack/react-query';
import { useIsOnline } from '../../data/device-hooks.ts';
import { useUserServices } from '../../data/services.ts';
import { getActivityChangesQuery } from '../activities/activity-sync.ts';

export type HistoryDownload = {
  /** `loading` applies only until the first download of this launch has ended. */
  status: 'offline' | 'loading' | 'error' | 'success';
  error: Error | null;
  isFetching: boolean;
  refreshHistory: () => Promise<unknown>;
};

/** Downloads the changes from the user's other phones, which on a new phone is the whole history. */
export function useHistoryDownload(): HistoryDownload {
  const isOnline = useIsOnline();
  const { status, error, isFetching, refetch } = useQuery(getActivityChangesQuery(useUserServices()));
  const onlineStatus = status === 'pending' ? 'loading' : status;
  return { status: isOnline ? onlineStatus : 'offline', error, isFetching, refreshHistory: () => refetch() };
}
