import {
  createFakeFileStore,
  type FakeFileStore,
  type StoredFile,
} from '@streetglow/dev/fakes/phone/fake-file-store.ts';
import type { Connectivity } from '@streetglow/mobile/platform/device-state.ts';
import { get } from 'idb-keyval';
import { createPersistedValue } from './persisted-value.ts';

const STORAGE_KEY = 'files';

/** Persistent files survive a relaunch, under a new URI. Temporary files do not. */
export async function openBrowserFileStore(
  connectivity: Connectivity,
): Promise<FakeFileStore & { flushChanges(): Promise<void> }> {
  const fileStore = createFakeFileStore(connectivity, ({ bytes }) => URL.createObjectURL(new Blob([bytes])));
  const storedFiles = (await get<StoredFile[]>(STORAGE_KEY)) ?? [];
  for (const { fileName, bytes, directory } of storedFiles) fileStore.addFile(fileName, bytes, directory);

  const persistedFiles = createPersistedValue(STORAGE_KEY, () =>
    fileStore.listFiles().filter((file) => file.directory === 'documents'),
  );
  fileStore.subscribeToChanges(persistedFiles.scheduleSave);
  return { ...fileStore, flushChanges: persistedFiles.saveValue };
}
