import { ORPCError } from '@orpc/client';
import { getImportUploadPath, MAX_IMPORT_UPLOAD_BYTES } from '@streetglow/api/contracts/imports';
import { atom, useAtomValue } from 'jotai';
import { getErrorCode, logBackgroundError } from '../../data/errors.ts';
import { uploadFile } from '../../data/file-upload.ts';
import type { UserServices } from '../../data/services.ts';
import type { PickedDocument, TransferOptions } from '../../platform/files.ts';
import { refreshLatestImport } from './import-queries.ts';

type UploadProgress = { documentIndex: number; sentBytes: number };
type UploadFailure = { document: PickedDocument; errorCode: string };

export type ActiveUpload = UploadProgress & { documents: PickedDocument[]; abortController: AbortController };
export type FailedUpload = { importId: string; failures: UploadFailure[] };

// The state is outside React, so an upload continues when the user leaves the screen.
const activeUploadAtom = atom<ActiveUpload | null>(null);
const failedUploadAtom = atom<FailedUpload | null>(null);

export function useDocumentUploads(): { activeUpload: ActiveUpload | null; failedUpload: FailedUpload | null } {
  return { activeUpload: useAtomValue(activeUploadAtom), failedUpload: useAtomValue(failedUploadAtom) };
}

export function sumDocumentBytes(documents: PickedDocument[]): number {
  return documents.reduce((total, document) => total + (document.sizeBytes ?? 0), 0);
}

/** Uploads the documents as one import, and publishes its progress and failures. It never rejects. */
export async function uploadDocuments(
  services: UserServices,
  importId: string,
  documents: PickedDocument[],
): Promise<void> {
  const { store, platform, uploadQueue } = services;
  const abortController = new AbortController();
  const { signal } = abortController;

  function reportProgress(progress: UploadProgress): void {
    if (!signal.aborted) store.set(activeUploadAtom, { ...progress, documents, abortController });
  }

  store.set(failedUploadAtom, null);
  reportProgress({ documentIndex: 0, sentBytes: 0 });
  const allowAutoLock = platform.appLifecycle.preventAutoLock();
  // The server can only recognize a duplicate of a recording that it has.
  await uploadQueue.processUploads();
  const failures = await sendDocuments(services, importId, documents, { signal, onProgress: reportProgress });
  allowAutoLock();

  if (!signal.aborted) await refreshLatestImport(services);
  if (signal.aborted) return;
  if (failures.length > 0) store.set(failedUploadAtom, { importId, failures });
  store.set(activeUploadAtom, null);
}

/** Aborts the active upload, forgets the failures and deletes the picker's copies of both. */
export function discardDocumentUploads(services: UserServices): void {
  const { store } = services;
  const activeUpload = store.get(activeUploadAtom);
  activeUpload?.abortController.abort();
  for (const document of activeUpload?.documents ?? []) deleteDocument(services, document);
  for (const { document } of store.get(failedUploadAtom)?.failures ?? []) deleteDocument(services, document);
  store.set(activeUploadAtom, null);
  store.set(failedUploadAtom, null);
}

/** Sends one document at a time, and deletes the picker's copy of each that arrives. */
async function sendDocuments(
  services: UserServices,
  importId: string,
  documents: PickedDocument[],
  { signal, onProgress }: { signal: AbortSignal; onProgress: (progress: UploadProgress) => void },
): Promise<UploadFailure[]> {
  const failures: UploadFailure[] = [];
  for (const [documentIndex, document] of documents.entries()) {
    if (signal.aborted) break;
    const earlierBytes = sumDocumentBytes(documents.slice(0, documentIndex));
    onProgress({ documentIndex, sentBytes: earlierBytes });
    try {
      await sendDocument(services, importId, document, {
        signal,
        onProgress: ({ transferredBytes }) => onProgress({ documentIndex, sentBytes: earlierBytes + transferredBytes }),
      });
      deleteDocument(services, document);
    } catch (error) {
      failures.push({ document, errorCode: getErrorCode(error) });
    }
  }
  return failures;
}

async function sendDocument(
  services: UserServices,
  importId: string,
  { uri, fileName, sizeBytes }: PickedDocument,
  options: Pick<TransferOptions, 'signal' | 'onProgress'>,
): Promise<void> {
  if (sizeBytes !== null && sizeBytes > MAX_IMPORT_UPLOAD_BYTES) {
    const message = `sizeBytes must be at most ${MAX_IMPORT_UPLOAD_BYTES}, received ${sizeBytes}`;
    throw new ORPCError('PAYLOAD_TOO_LARGE', { message });
  }
  const path = getImportUploadPath({ importId, fileName, timeZone: services.platform.locale.getTimeZone() });
  await uploadFile(services, uri, { ...options, path, contentType: 'application/octet-stream' });
}

function deleteDocument({ platform }: UserServices, { uri }: PickedDocument): void {
  platform.fileStore.deleteTemporaryFile(uri).catch(logBackgroundError);
}
