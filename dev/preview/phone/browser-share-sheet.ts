import type { FakeFileStore } from '@streetglow/dev/fakes/phone/fake-file-store.ts';
import type { ShareSheet } from '@streetglow/mobile/platform/files.ts';
import { showSystemSheet } from '../system-ui/system-sheet.tsx';

export function createBrowserShareSheet(fileStore: FakeFileStore): ShareSheet {
  return {
    async shareText(text) {
      await showSystemSheet({ name: 'Share sheet', title: 'Share', message: text, confirmLabel: 'Done' });
    },
    async shareFile(uri, fileType) {
      const { fileName, bytes } = fileStore.getFile(uri);
      const isConfirmed = await showSystemSheet({
        name: 'Share sheet',
        title: fileName,
        message: `${fileType.toUpperCase()} file · ${Math.ceil(bytes.length / 1000)} KB`,
        confirmLabel: 'Save to Files',
      });
      if (isConfirmed) Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    },
  };
}
