import { createReadStream, existsSync } from 'node:fs';
import type { ServerContext, ServerSettings } from '../../infrastructure/context.ts';
import { getMediaFilePath } from '../media/media-files.ts';
import { createJsonEntry } from './json-entries.ts';
import type { ZipEntry } from './zip-stream.ts';

export function getPhotoPath(key: string): string {
  return `photos/${key}.jpg`;
}

/** A file is missing after a partial restore, for example. It is listed instead, or no export could ever succeed. */
export function listPhotoEntries({ settings, logger }: ServerContext, keys: string[]): ZipEntry[] {
  const missingKeys = new Set(keys.filter((key) => !existsSync(getMediaFilePath(settings, key, 'full'))));
  const entries = keys.filter((key) => !missingKeys.has(key)).map((key) => createPhotoEntry(settings, key));
  if (missingKeys.size === 0) return entries;

  logger.error({ photoCount: missingKeys.size }, 'photos of an export are missing from the media directory');
  return [...entries, createJsonEntry('missing-photos.json', [...missingKeys].map(getPhotoPath))];
}

function createPhotoEntry(settings: ServerSettings, key: string): ZipEntry {
  return {
    path: getPhotoPath(key),
    isCompressible: false,
    async *generateContent() {
      yield* createReadStream(getMediaFilePath(settings, key, 'full'));
    },
  };
}
