import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../data/device-hooks.ts';
import { getErrorMessage } from '../../data/errors.ts';
import { ErrorState } from '../../ui/ErrorState.tsx';
import type { QueryStatus } from './query-status.ts';

type QueryErrorStateProps = {
  query: QueryStatus;
  /** Completes "Couldn’t load …" and "Connect to see …". */
  subject: string;
};

/** Fills a screen whose query has failed. */
export function QueryErrorState({ query, subject }: QueryErrorStateProps): ReactNode {
  const content = useIsOnline()
    ? { title: `Couldn’t load ${subject}`, message: getErrorMessage(query.error) }
    : { icon: CloudOff, title: 'You’re offline', message: `Connect to see ${subject}.` };
  return <ErrorState {...content} isRetrying={query.isFetching} onRetry={query.refetch} />;
}
