import type { UserServices } from '../../data/services.ts';
import { readStoredValue, writeStoredValue, type StorageKey } from '../../data/stored-values.ts';

/** The user's photos in persistent storage. The file store cannot list them. */
const FILE_NAMES_KEY: StorageKey<string[]> = { name: 'localPhotoFileNames' };

/** Records a persistent file, so that `deleteLocalPhotos` finds it. */
export function registerLocalPhoto(services: UserServices, fileName: string): void {
  writeStoredValue(services, FILE_NAMES_KEY, [...listFileNames(services), fileName]);
}

/** Deletes the photos of the user's draft and queued posts, except `keptFileNames`. */
export async function deleteLocalPhotos(services: UserServices, keptFileNames: readonly string[] = []): Promise<void> {
  const deletedFileNames = listFileNames(services).filter((fileName) => !keptFileNames.includes(fileName));
  if (deletedFileNames.length === 0) return;

  await Promise.all(deletedFileNames.map((fileName) => services.platform.fileStore.deleteFile(fileName)));
  const remainingFileNames = listFileNames(services).filter((fileName) => !deletedFileNames.includes(fileName));
  writeStoredValue(services, FILE_NAMES_KEY, remainingFileNames.length > 0 ? remainingFileNames : null);
}

function listFileNames(services: UserServices): string[] {
  return readStoredValue(services, FILE_NAMES_KEY) ?? [];
}
