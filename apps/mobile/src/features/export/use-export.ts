import { useEffect, useRef, useState } from 'react';
import { logBackgroundError } from '../../data/errors.ts';
import { useUserServices } from '../../data/services.ts';
import { downloadExport, type ExportArchive, type ExportProgress } from './download-export.ts';

type ExportState =
  | { stage: 'idle'; error?: unknown }
  | { stage: 'running'; progress: ExportProgress | null }
  | { stage: 'ready'; archive: ExportArchive };

type ExportControls = { state: ExportState; startExport: () => void; cancelExport: () => void };

/**
 * Leaving the screen cancels the export and deletes its archive. It is not deleted when the share sheet closes,
 * because on Android the receiving app may not have read it by then.
 */
export function useExport(): ExportControls {
  const services = useUserServices();
  const [state, setState] = useState<ExportState>({ stage: 'idle' });
  const abortControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function deleteArchive({ uri }: ExportArchive): void {
    services.platform.fileStore.deleteTemporaryFile(uri).catch(logBackgroundError);
  }

  async function runExport(signal: AbortSignal): Promise<void> {
    function reportState(nextState: ExportState): void {
      if (!signal.aborted) setState(nextState);
    }

    reportState({ stage: 'running', progress: null });
    const allowAutoLock = services.platform.appLifecycle.preventAutoLock();
    try {
      const archive = await downloadExport(services, {
        signal,
        onProgress: (progress) => reportState({ stage: 'running', progress }),
      });
      if (signal.aborted) deleteArchive(archive);
      else signal.addEventListener('abort', () => deleteArchive(archive));
      reportState({ stage: 'ready', archive });
    } catch (error) {
      reportState({ stage: 'idle', error });
    } finally {
      allowAutoLock();
    }
  }

  function startExport(): void {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    void runExport(abortControllerRef.current.signal);
  }

  function cancelExport(): void {
    abortControllerRef.current?.abort();
    setState({ stage: 'idle' });
  }

  return { state, startExport, cancelExport };
}
