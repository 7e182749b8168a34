import type { Connectivity, Unsubscribe } from '@streetglow/mobile/platform/device-state.ts';
import type { FileStore } from '@streetglow/mobile/platform/files.ts';
import { createListenerSet } from './listener-set.ts';

export type StoredFile = { fileName: string; bytes: Uint8Array<ArrayBuffer>; directory: 'documents' | 'cache' };

export type FakeFileStore = FileStore & {
  /** Stores a file and returns its URI. `directory` defaults to `cache`, which holds the temporary files. */
  addFile(fileName: string, bytes: StoredFile['bytes'], directory?: StoredFile['directory']): string;
  /** Throws when no file exists at `uri`. */
  getFile(uri: string): StoredFile;
  listFiles(): StoredFile[];
  subscribeToChanges(listener: () => void): Unsubscribe;
};

function createFileUri({ directory, fileName }: Omit<StoredFile, 'bytes'>): string {
  return `file:///${directory}/${fileName}`;
}

/** Keeps files in memory. A browser passes a `createUri` whose result an image element can load. */
export function createFakeFileStore(
  connectivity: Connectivity,
  createUri: (file: StoredFile) => string = createFileUri,
): FakeFileStore {
  const filesByUri = new Map<string, StoredFile>();
  const listeners = createListenerSet();

  function findUri(fileName: string, directory: StoredFile['directory']): string | undefined {
    return [...filesByUri].find(([, file]) => file.fileName === fileName && file.directory === directory)?.[0];
  }

  function addFile(fileName: string, bytes: StoredFile['bytes'], directory: StoredFile['directory'] = 'cache'): string {
    const replacedUri = findUri(fileName, directory);
    if (replacedUri) filesByUri.delete(replacedUri);
    const file = { fileName, bytes, directory };
    const uri = createUri(file);
    filesByUri.set(uri, file);
    listeners.notifyListeners();
    return uri;
  }

  function getFile(uri: string): StoredFile {
    const file = filesByUri.get(uri);
    if (!file) throw new Error(`No file exists at uri ${uri}`);
    return file;
  }

  function getFileUri(fileName: string): string {
    return findUri(fileName, 'documents') ?? createFileUri({ fileName, directory: 'documents' });
  }

  return {
    addFile,
    getFile,
    getFileUri,
    hasFile: (uri) => filesByUri.has(uri),
    listFiles: () => [...filesByUri.values()],
    subscribeToChanges: listeners.addListener,
    async persistFile(temporaryUri, fileName) {
      const { bytes } = getFile(temporaryUri);
      filesByUri.delete(temporaryUri);
      addFile(fileName, bytes, 'documents');
    },
    async deleteFile(fileName) {
      filesByUri.delete(getFileUri(fileName));
      listeners.notifyListeners();
    },
    writeTemporaryFile: async (fileName, text) => addFile(fileName, new TextEncoder().encode(text)),
    async deleteTemporaryFile(uri) {
      filesByUri.delete(uri);
      listeners.notifyListeners();
    },
    async deleteTemporaryFiles() {
      for (const [uri, file] of filesByUri) {
        if (file.directory === 'cache') filesByUri.delete(uri);
      }
      listeners.notifyListeners();
    },
    async downloadFile(fileName, { url, headers, signal, onProgress }) {
      const response = await connectivity.sendRequest(url, { method: 'GET', headers, signal });
      if (!response.ok) throw new Error(`Download of ${fileName} failed with status ${response.status}`);
      const bytes = new Uint8Array(await response.arrayBuffer());
      const totalBytes = response.headers.has('content-length') ? bytes.length : null;
      onProgress({ transferredBytes: bytes.length, totalBytes });
      return addFile(fileName, bytes);
    },
    async uploadFile(uri, { url, headers, signal, onProgress }) {
      const { bytes } = getFile(uri);
      onProgress({ transferredBytes: 0, totalBytes: bytes.length });
      const response = await connectivity.sendRequest(url, { method: 'POST', headers, signal, body: bytes });
      onProgress({ transferredBytes: bytes.length, totalBytes: bytes.length });
      return { status: response.status, body: await response.text() };
    },
  };
}
