import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { OfflineBanner } from '../query-status/OfflineBanner.tsx';
import type { HistoryDownload } from './use-history-download.ts';

/** Says why the list may be incomplete. */
export function DownloadBanner({ download }: { download: HistoryDownload }): ReactNode {
  switch (download.status) {
    case 'offline':
      return <OfflineBanner consequence="Showing what’s on this phone." />;
    case 'loading':
      return <Banner icon={CloudDownload} tone="neutral" message="Updating your history…" />;
    case 'error':
      return (
        <Banner
          icon={CloudAlert}
          message="Couldn’t update your history."
          action={{ label: 'Retry', isPending: download.isFetching, onPress: () => void download.refreshHistory() }}
        />
      );
    case 'success':
      return null;
  }
}
