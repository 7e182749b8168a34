import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useUserServices } from '../../data/services.ts';
import { useDocumentUploads } from './document-uploads.ts';
import { GuideView } from './GuideView.tsx';
import { getLatestImportQuery } from './import-queries.ts';
import { LoadingView } from './LoadingView.tsx';
import { ProcessingView } from './ProcessingView.tsx';
import { ResultsView } from './ResultsView.tsx';
import { UploadView } from './UploadView.tsx';

export function ImportScreen(): ReactNode {
  const { data: latestImport, isPending, errorUpdateCount } = useQuery(getLatestImportQuery(useUserServices()));
  const { activeUpload, failedUpload } = useDocumentUploads();
  const [closedImportId, setClosedImportId] = useState<string | null>(null);

  if (activeUpload) return <UploadView upload={activeUpload} />;
  if (isPending && errorUpdateCount === 0) return <LoadingView />;

  const hasEveryUploadFailed = failedUpload !== null && failedUpload.importId !== latestImport?.id;
  if (!latestImport || hasEveryUploadFailed) return <GuideView />;
  if (!latestImport.isFinished) return <ProcessingView summary={latestImport} />;
  if (latestImport.id === closedImportId) return <GuideView onShowResults={() => setClosedImportId(null)} />;
  return <ResultsView summary={latestImport} onImportMore={() => setClosedImportId(latestImport.id)} />;
}
