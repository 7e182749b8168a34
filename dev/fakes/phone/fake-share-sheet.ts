import type { ShareSheet } from '@streetglow/mobile/platform/files.ts';

export type FakeShareSheet = ShareSheet & { sharedFiles: { uri: string; fileType: 'zip' | 'gpx' }[] };

export function createFakeShareSheet(): FakeShareSheet {
  const sharedFiles: FakeShareSheet['sharedFiles'] = [];
  return {
    sharedFiles,
    async shareFile(uri, fileType) {
      sharedFiles.push({ uri, fileType });
    },
  };
}
