import { expect, it, jest } from '@jest/globals';
import { shareAsync } from 'expo-sharing';
import { shareSheet } from './share-sheet.ts';

jest.mock('expo-sharing');

it.each([
  ['zip', { mimeType: 'application/zip', UTI: 'public.zip-archive' }],
  ['gpx', { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' }],
] as const)('declares the type of a %s file to both systems', async (fileType, expectedOptions) => {
  await shareSheet.shareFile('file:///cache/export', fileType);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/export', expectedOptions);
});
