import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button.tsx';
import { formatByteCount } from '../../ui/byte-format.ts';
import { Header } from '../../ui/Header.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { ProgressPanel } from '../../ui/ProgressPanel.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import type { ExportProgress } from './download-export.ts';

/** `progress` is null while the pending items are uploaded. */
type DownloadViewProps = { progress: ExportProgress | null; onCancel: () => void };

/** The total is an estimate, which the download can exceed. */
const MAX_ESTIMATED_FRACTION = 0.99;

export function DownloadView({ progress, onCancel }: DownloadViewProps): ReactNode {
  return (
    <ScrollScreen
      header={<Header title="Export my data" />}
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      {progress ? (
        <ProgressPanel
          title="Packing your data"
          detail={`${formatByteCount(progress.transferredBytes)} so far`}
          fraction={Math.min(progress.transferredBytes / progress.estimatedBytes, MAX_ESTIMATED_FRACTION)}
        />
      ) : (
        <ProgressPanel title="Getting ready" detail="Uploading your latest changes" fraction={null} />
      )}
      <Notice
        icon={Smartphone}
        title="Keep this screen open"
        message="You choose where the file goes as soon as it’s ready."
      />
    </ScrollScreen>
  );
}
