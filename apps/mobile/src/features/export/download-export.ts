import { EXPORT_PATH, getExportFileName } from '@streetglow/api/contracts/export';
import type { UserServices } from '../../data/services.ts';
import { countUploads } from '../../data/uploads.ts';
import { findUnsavedActivity } from '../activities/local-activities.ts';

export type ExportProgress = { transferredBytes: number; estimatedBytes: number };

export type ExportArchive = {
  uri: string;
  fileName: string;
  /** The items that exist only on this phone, and that the archive therefore lacks. */
  omittedItemCount: number;
};

type DownloadOptions = { signal: AbortSignal; onProgress: (progress: ExportProgress) => void };

/** Uploads the pending items, then downloads the archive to a temporary file, which the caller deletes. */
export async function downloadExport(
  services: UserServices,
  { signal, onProgress }: DownloadOptions,
): Promise<ExportArchive> {
  const { platform, api, apiUrl, tokenManager, uploadQueue } = services;
  await uploadQueue.processUploads();
  const omittedItemCount = countUploads(services) + (findUnsavedActivity(services) ? 1 : 0);

  const { estimatedBytes } = await api.export.prepareDownload(undefined, { signal });
  onProgress({ transferredBytes: 0, estimatedBytes });
  const fileName = getExportFileName(platform.clock.getTimeMs());
  const uri = await platform.fileStore.downloadFile(fileName, {
    url: apiUrl + EXPORT_PATH,
    headers: { Authorization: `Bearer ${await tokenManager.getSessionToken()}` },
    signal,
    onProgress: ({ transferredBytes }) => onProgress({ transferredBytes, estimatedBytes }),
  });
  return { uri, fileName, omittedItemCount };
}
