import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MEDIA_SIZES, type MediaSize } from '@streetglow/api/contracts/media';
import type { ServerSettings } from '../../infrastructure/context.ts';
import type { EncodedPhoto } from './photo-encoding.ts';

/** The first two characters of `key` spread the files over 256 directories. */
export function getMediaFilePath(
  { mediaDirectory }: Pick<ServerSettings, 'mediaDirectory'>,
  key: string,
  size: MediaSize,
): string {
  return path.join(mediaDirectory, 'photos', key.slice(0, 2), `${key}.${size}.jpg`);
}

export async function writeMediaFiles(settings: ServerSettings, key: string, photo: EncodedPhoto): Promise<void> {
  for (const size of MEDIA_SIZES) {
    const filePath = getMediaFilePath(settings, key, size);
    await mkdir(path.dirname(filePath), { recursive: true });
    // The phone deletes its copy once the upload is confirmed, so the bytes must have reached the disk.
    await writeFile(filePath, photo[size], { flush: true });
  }
}

export async function deleteMediaFiles(settings: ServerSettings, key: string): Promise<void> {
  for (const size of MEDIA_SIZES) await rm(getMediaFilePath(settings, key, size), { force: true });
}
