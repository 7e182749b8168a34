import { expect, it, jest } from '@jest/globals';
import { File, UploadType } from 'expo-file-system';
import { createCachedFile } from '../../../test/native/cached-file.ts';
import { fileStore } from './file-store.ts';

const downloadFile = jest.spyOn(File, 'downloadFileAsync');
const uploadFile = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 413, body: '{}', headers: {} });

function createTransferOptions() {
  return {
    url: 'https://api.example.com/transfer',
    headers: { Authorization: 'Bearer token' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
}

it('keeps a persisted file when the temporary files are deleted', async () => {
  await fileStore.persistFile(await fileStore.writeTemporaryFile('picked.jpg', 'pixels'), 'photo.jpg');

  await fileStore.deleteTemporaryFiles();

  expect(await new File(fileStore.getFileUri('photo.jpg')).text()).toBe('pixels');
});

it('deletes a persisted file', async () => {
  await fileStore.persistFile(createCachedFile('picked.jpg').uri, 'photo.jpg');

  await fileStore.deleteFile('photo.jpg');

  expect(new File(fileStore.getFileUri('photo.jpg')).exists).toBe(false);
});

it('reports that a file exists until it is deleted', async () => {
  const uri = await fileStore.writeTemporaryFile('picked.jpg', 'pixels');
  expect(fileStore.hasFile(uri)).toBe(true);

  await fileStore.deleteTemporaryFile(uri);

  expect(fileStore.hasFile(uri)).toBe(false);
});

it('succeeds in deleting a file that does not exist', async () => {
  await expect(fileStore.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

it('overwrites a temporary file of the same name', async () => {
  await fileStore.writeTemporaryFile('run.gpx', 'first version');

  const uri = await fileStore.writeTemporaryFile('run.gpx', 'second');

  expect(await new File(uri).text()).toBe('second');
});

it('deletes the temporary files', async () => {
  const uri = await fileStore.writeTemporaryFile('run.gpx', '<gpx/>');

  await fileStore.deleteTemporaryFiles();

  expect(new File(uri).exists).toBe(false);
});

it.each(['', '..', 'SQLite/streetglow.db'])('rejects the file name %p', async (fileName) => {
  await expect(fileStore.deleteFile(fileName)).rejects.toThrow('fileName must be a single path segment');
});

it('downloads over an existing file, with the headers and the abort signal', async () => {
  const options = createTransferOptions();

  await fileStore.downloadFile('export.zip', options);

  expect(downloadFile.mock.lastCall?.[2]).toMatchObject({
    headers: options.headers,
    signal: options.signal,
    idempotent: true,
  });
});

it('deletes one temporary file', async () => {
  const uri = await fileStore.writeTemporaryFile('export.zip', 'content');

  await fileStore.deleteTemporaryFile(uri);

  expect(new File(uri).exists).toBe(false);
});

it('deletes the partial file of a failed download', async () => {
  const uri = await fileStore.writeTemporaryFile('export.zip', 'partial content');
  downloadFile.mockRejectedValueOnce(new Error('connection reset'));

  await expect(fileStore.downloadFile('export.zip', createTransferOptions())).rejects.toThrow('connection reset');

  expect(new File(uri).exists).toBe(false);
});

it('reports an unknown download length as null', async () => {
  const options = createTransferOptions();
  await fileStore.downloadFile('export.zip', options);

  downloadFile.mock.lastCall?.[2]?.onProgress?.({ bytesWritten: 512, totalBytes: -1 });

  expect(options.onProgress).toHaveBeenLastCalledWith({ transferredBytes: 512, totalBytes: null });
});

it('uploads the raw file in a foreground session', async () => {
  const options = createTransferOptions();

  await fileStore.uploadFile(createCachedFile('photo.jpg').uri, options);

  expect(uploadFile.mock.lastCall?.[1]).toMatchObject({
    httpMethod: 'POST',
    uploadType: UploadType.BINARY_CONTENT,
    sessionType: 'foreground',
    headers: options.headers,
    signal: options.signal,
  });
});

it('resolves an upload with the status and body of an error response', async () => {
  const response = await fileStore.uploadFile(createCachedFile('photo.jpg').uri, createTransferOptions());

  expect(response).toEqual({ status: 413, body: '{}' });
});

it('reports upload progress', async () => {
  const options = createTransferOptions();
  await fileStore.uploadFile(createCachedFile('photo.jpg').uri, options);

  uploadFile.mock.lastCall?.[1]?.onProgress?.({ bytesSent: 3, totalBytes: 7 });

  expect(options.onProgress).toHaveBeenLastCalledWith({ transferredBytes: 3, totalBytes: 7 });
});
