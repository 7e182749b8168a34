import type { ReactNode } from 'react';
import { ArchiveView } from './ArchiveView.tsx';
import { ContentsView } from './ContentsView.tsx';
import { DownloadView } from './DownloadView.tsx';
import { useExport } from './use-export.ts';

export function ExportScreen(): ReactNode {
  const { state, startExport, cancelExport } = useExport();
  if (state.stage === 'running') return <DownloadView progress={state.progress} onCancel={cancelExport} />;
  if (state.stage === 'ready') return <ArchiveView archive={state.archive} />;
  return <ContentsView error={state.error} onExport={startExport} />;
}
