import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { SkeletonRows } from '../../ui/SkeletonRows.tsx';
import { spacing } from '../../ui/tokens.ts';
import type { QueryStatus } from './query-status.ts';
import { QueryErrorState } from './QueryErrorState.tsx';

type QueryFallbackProps = {
  query: QueryStatus;
  /** Completes "Loading …" and "Couldn’t load …". */
  subject: string;
  skeleton?: ReactNode;
};

/** The skeleton or the error of a query that has no data. */
export function QueryFallback({ query, subject, skeleton }: QueryFallbackProps): ReactNode {
  if (query.error) return <QueryErrorState query={query} subject={subject} />;
  return (
    <LoadingState label={`Loading ${subject}`} style={styles.loading}>
      {skeleton ?? <SkeletonRows />}
    </LoadingState>
  );
}

const styles = StyleSheet.create({ loading: { paddingVertical: spacing.md } });
