import type { ShareSheet } from '@streetglow/mobile/platform/files.ts';

export type FakeShareSheet = ShareSheet & {
  sharedFiles: { uri: string; fileType: 'zip' | 'gpx' }[];
  sharedTexts: string[];
};

export function createFakeShareSheet(): FakeShareSheet {
  const sharedFiles: FakeShareSheet['sharedFiles'] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    sharedTexts,
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareFile(uri, fileType) {
      sharedFiles.push({ uri, fileType });
    },
  };
}
