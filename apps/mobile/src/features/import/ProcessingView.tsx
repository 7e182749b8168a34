import type { ImportSummary } from '@streetglow/api/contracts/imports';
import { useMutation } from '@tanstack/react-query';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState, type ReactNode } from 'react';
import { getErrorMessage } from '../../data/errors.ts';
import { useUserServices } from '../../data/services.ts';
import { Button } from '../../ui/Button.tsx';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { ProgressPanel } from '../../ui/ProgressPanel.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { FailedUploadNotice } from './FailedUploadNotice.tsx';
import { stopImport } from './import-queries.ts';
import { ImportHeader } from './ImportHeader.tsx';
import { ResultCounts } from './ResultCounts.tsx';

export function ProcessingView({ summary }: { summary: ImportSummary }): ReactNode {
  const services = useUserServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const stopMutation = useMutation({ mutationFn: () => stopImport(services, summary.id) });
  const resultCount = Object.values(summary.resultCounts).reduce((total, count) => total + count, 0);
  const hasProgress = resultCount > 0 && resultCount <= summary.fileCount;

  return (
    <ScrollScreen
      header={<ImportHeader />}
      footer={<Button label="Stop import" variant="secondary" onPress={() => setIsConfirming(true)} />}
    >
      <FailedUploadNotice />
      <ProgressPanel
        title="Adding your activities"
        detail={hasProgress ? `${resultCount} of ${summary.fileCount} files` : 'Opening your files'}
        fraction={hasProgress ? resultCount / summary.fileCount : null}
      />
      <ResultCounts summary={summary} />
      <Notice icon={CloudCheck} tone="success" message="You can close the app now. The import carries on." />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Stop this import?"
        message="The activities added so far stay in your history. To add the rest, choose the same files again."
        confirmLabel="Stop"
        cancelLabel="Keep going"
        isPending={stopMutation.isPending}
        error={stopMutation.error && getErrorMessage(stopMutation.error)}
        onConfirm={stopMutation.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </ScrollScreen>
  );
}
