import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../data/device-hooks.ts';
import { getErrorMessage } from '../../data/errors.ts';
import { ErrorState } from '../../ui/ErrorState.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { SkeletonRows } from '../../ui/SkeletonRows.tsx';
import { spacing } from '../../ui/tokens.ts';

export type QueryStatus = { error: Error | null; refetch: () => Promise<unknown> };

type ListFallbackProps = {
  query: QueryStatus;
  /** Completes "Loading …" and "Couldn’t load …". */
  subject: string;
  skeleton?: ReactNode;
};

/** The skeleton or the error of a query that has no data. */
export function ListFallback({ query, subject, skeleton }: ListFallbackProps): ReactNode {
  const isOnline = useIsOnline();
  if (!query.error) {
    return (
      <LoadingState label={`Loading ${subject}`} style={styles.loading}>
        {skeleton ?? <SkeletonRows />}
      </LoadingState>
    );
  }
  return (
    <ErrorState
      icon={isOnline ? undefined : WifiOff}
      title={isOnline ? `Couldn’t load ${subject}` : 'You’re offline'}
      message={isOnline ? getErrorMessage(query.error) : `Connect to see ${subject}.`}
      onRetry={() => void query.refetch()}
    />
  );
}

const styles = StyleSheet.create({ loading: { paddingVertical: spacing.md } });
