import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { FileStore, TransferProgress } from '../files.ts';

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

function resolveFile(directory: Directory, fileName: string): File {
  if (fileName.includes('/') || ['', '.', '..'].includes(fileName)) {
    throw new Error(`fileName must be a single path segment, received "${fileName}"`);
  }
  return new File(directory, fileName);
}

/** The system can delete the directory at any time, so it is created before each use. */
function prepareTemporaryFile(fileName: string): File {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });
  return resolveFile(directory, fileName);
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

/** The native modules report an unknown length as -1. */
function createProgress(transferredBytes: number, totalBytes: number): TransferProgress {
  return { transferredBytes, totalBytes: totalBytes < 0 ? null : totalBytes };
}

/** Moves a picker's output into the directory that `deleteTemporaryFiles` clears, and returns its new URI. */
export async function moveToTemporaryDirectory(uri: string): Promise<string> {
  const source = new File(uri);
  const destination = prepareTemporaryFile(source.name);
  await source.move(destination, { overwrite: true });
  return destination.uri;
}

export const fileStore: FileStore = {
  async persistFile(temporaryUri, fileName) {
    await new File(temporaryUri).move(resolveFile(Paths.document, fileName), { overwrite: true });
  },

  getFileUri: (fileName) => resolveFile(Paths.document, fileName).uri,

  hasFile: (uri) => new File(uri).exists,

  deleteFile: async (fileName) => deleteIfExists(resolveFile(Paths.document, fileName)),

  async writeTemporaryFile(fileName, text) {
    const file = prepareTemporaryFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  },

  deleteTemporaryFile: async (uri) => deleteIfExists(new File(uri)),

  async deleteTemporaryFiles() {
    const directory = getTemporaryDirectory();
    if (directory.exists) directory.delete();
  },

  async downloadFile(fileName, { url, headers, signal, onProgress }) {
    const destination = prepareTemporaryFile(fileName);
    const file = await File.downloadFileAsync(url, destination, {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(createProgress(bytesWritten, totalBytes)),
    }).catch((error: unknown) => {
      // Android writes directly to the destination, which leaves a partial file.
      deleteIfExists(destination);
      throw error;
    });
    return file.uri;
  },

  async uploadFile(uri, { url, headers, signal, onProgress }) {
    const { status, body } = await new File(uri).upload(url, {
      httpMethod: 'POST',
      uploadType: UploadType.BINARY_CONTENT,
      // An iOS background session waits for an unreachable server instead of failing, which would bypass the backoff.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(createProgress(bytesSent, totalBytes)),
    });
    return { status, body };
  },
};
