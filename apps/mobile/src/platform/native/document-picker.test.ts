import { expect, it, jest } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { createCachedFile } from '../../../test/native/cached-file.ts';
import { documentPicker } from './document-picker.ts';

jest.mock('expo-document-picker');
jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

it('allows several files of any type', async () => {
  await documentPicker.pickDocuments();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', multiple: true, copyToCacheDirectory: true });
});

it('returns no documents when the user cancels', async () => {
  expect(await documentPicker.pickDocuments()).toEqual([]);
});

it('returns a temporary file with the original name', async () => {
  const asset = { uri: createCachedFile('copy.fit').uri, name: 'Morning Run.fit', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });

  expect(await documentPicker.pickDocuments()).toEqual([
    { uri: 'file:///mock/cache/temporary/copy.fit', fileName: 'Morning Run.fit', sizeBytes: null },
  ]);
});
