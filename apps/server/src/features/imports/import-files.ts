import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { ServerSettings } from '../../infrastructure/context.ts';
import type { Job } from '../../infrastructure/jobs.ts';

export function getImportFilePath({ mediaDirectory }: ServerSettings, uploadId: string): string {
  return path.join(mediaDirectory, 'imports', uploadId);
}

export async function writeImportFile(settings: ServerSettings, uploadId: string, body: Readable): Promise<void> {
  const filePath = getImportFilePath(settings, uploadId);
  await mkdir(path.dirname(filePath), { recursive: true });
  await pipeline(body, createWriteStream(filePath, { flush: true }));
}

export function deleteImportFile(settings: ServerSettings, uploadId: string): Promise<void> {
  return rm(getImportFilePath(settings, uploadId), { force: true });
}

/** A trigger on `import_uploads` also enqueues it, by name, for each deleted row that is not finished. */
export const deleteImportFileJob: Job<{ uploadId: string }> = {
  name: 'deleteImportFile',
  run: ({ settings }, { uploadId }) => deleteImportFile(settings, uploadId),
};
