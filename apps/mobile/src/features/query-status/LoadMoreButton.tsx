import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button.tsx';

export function loadNextPage(query: UseInfiniteQueryResult): void {
  // `cancelRefetch` would abort a refresh, and leave the newest items missing.
  if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
}

/** The end of a paged list: a spinner while a page loads, and the way to try again if it fails. */
export function LoadMoreButton({ query, label }: { query: UseInfiniteQueryResult; label: string }): ReactNode {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={label}
      variant="link"
      size="small"
      isPending={query.isFetchingNextPage}
      onPress={() => loadNextPage(query)}
    />
  );
}
