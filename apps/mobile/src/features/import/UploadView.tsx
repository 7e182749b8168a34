import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useUserServices } from '../../data/services.ts';
import { Button } from '../../ui/Button.tsx';
import { formatByteCount } from '../../ui/byte-format.ts';
import { Notice } from '../../ui/Notice.tsx';
import { ProgressPanel } from '../../ui/ProgressPanel.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { discardDocumentUploads, sumDocumentBytes, type ActiveUpload } from './document-uploads.ts';
import { refreshLatestImport } from './import-queries.ts';
import { ImportHeader } from './ImportHeader.tsx';

export function UploadView({ upload }: { upload: ActiveUpload }): ReactNode {
  const services = useUserServices();
  const { documents, documentIndex, sentBytes } = upload;
  // The picker does not know every document's size.
  const totalBytes = Math.max(sumDocumentBytes(documents), sentBytes);

  function cancelUpload(): void {
    discardDocumentUploads(services);
    void refreshLatestImport(services);
  }

  return (
    <ScrollScreen
      header={<ImportHeader />}
      footer={<Button label="Cancel upload" variant="secondary" onPress={cancelUpload} />}
    >
      <ProgressPanel
        title={documents.length === 1 ? 'Uploading' : `Uploading ${documentIndex + 1} of ${documents.length}`}
        detail={`${formatByteCount(sentBytes)} of ${formatByteCount(totalBytes)}`}
        fraction={sentBytes > 0 ? sentBytes / totalBytes : null}
      />
      <Notice
        icon={Smartphone}
        title="Keep Streetglow open"
        message="You can use its other screens, but don’t lock your phone."
      />
    </ScrollScreen>
  );
}
