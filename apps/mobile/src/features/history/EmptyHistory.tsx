import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../data/errors.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ErrorState } from '../../ui/ErrorState.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { SkeletonRows } from '../../ui/SkeletonRows.tsx';
import { radii, sizes } from '../../ui/tokens.ts';
import { DownloadBanner } from './DownloadBanner.tsx';
import type { HistoryDownload } from './use-history-download.ts';

/** The content of History while this phone holds no saved activity. */
export function EmptyHistory({ download }: { download: HistoryDownload }): ReactNode {
  if (download.status === 'loading') {
    return (
      <LoadingState label="Loading your activities">
        <Skeleton height={sizes.touchTarget} />
        <Skeleton height={220} radius={radii.card} />
        <SkeletonRows leading="thumbnail" />
      </LoadingState>
    );
  }
  if (download.status === 'error') {
    return (
      <ErrorState
        title="Couldn’t load your history"
        message={getErrorMessage(download.error)}
        isRetrying={download.isFetching}
        onRetry={() => void download.refreshHistory()}
      />
    );
  }
  return (
    <>
      <DownloadBanner download={download} />
      <EmptyState
        icon={Footprints}
        title="No activities yet"
        message="Your runs, walks and rides will appear here, even when you’re offline."
        action={{ label: 'Record your first', onPress: () => router.dismissTo('/record') }}
        secondaryAction={{ label: 'Import from another app', onPress: () => router.navigate('/import') }}
      />
    </>
  );
}
