import { readFile, stat } from 'node:fs/promises';
import { createFailedSource, listArchiveSources, type ActivitySource } from './archive-sources.ts';
import { ActivityFileError, assertByteCount } from './parsers/activity-file-error.ts';
import { parseActivityFile } from './parsers/activity-file.ts';
import type { ImportedActivity } from './parsers/imported-activity.ts';
import { MAX_ACTIVITY_FILE_BYTES } from './parsers/limits.ts';
import { isZipFile, openZipArchive } from './parsers/zip-archive.ts';

type OpenUpload = { sources: ActivitySource[]; close?(): void };

/** Lists at least one source: an unreadable archive is one source that fails. The caller closes the upload. */
export async function openUpload(filePath: string, fileName: string): Promise<OpenUpload> {
  if (!(await isZipFile(filePath))) return { sources: [{ fileName, readActivity: () => readActivityFile(filePath) }] };

  try {
    return await openArchiveUpload(filePath);
  } catch (error) {
    if (!(error instanceof ActivityFileError)) throw error;
    return { sources: [createFailedSource(fileName, error)] };
  }
}

async function openArchiveUpload(filePath: string): Promise<OpenUpload> {
  const archive = await openZipArchive(filePath);
  try {
    return { sources: await listArchiveSources(archive.entries), close: () => archive.close() };
  } catch (error) {
    archive.close();
    throw error;
  }
}

async function readActivityFile(filePath: string): Promise<ImportedActivity> {
  assertByteCount((await stat(filePath)).size, MAX_ACTIVITY_FILE_BYTES);
  return parseActivityFile(await readFile(filePath));
}
