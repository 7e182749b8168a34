import type { FakeFileStore } from '@streetglow/dev/fakes/phone/fake-file-store.ts';
import type { DocumentPicker, PhotoPicker, PickedDocument, PickedPhoto } from '@streetglow/mobile/platform/files.ts';

const MAX_PHOTO_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true }, options);
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function writeTemporaryBlob(fileStore: FakeFileStore, blob: Blob): Promise<string> {
  return fileStore.addFile(crypto.randomUUID(), new Uint8Array(await blob.arrayBuffer()));
}

export function createBrowserPhotoPicker(fileStore: FakeFileStore): PhotoPicker {
  async function choosePhoto(): Promise<PickedPhoto | null> {
    const [file] = await chooseFiles({ accept: 'image/*' });
    if (!file) return null;
    const bitmap = await createImageBitmap(file);
    const scale = Math.min(1, MAX_PHOTO_PIXELS / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { uri: await writeTemporaryBlob(fileStore, jpeg), width, height };
  }

  return { choosePhoto, takePhoto: choosePhoto, recoverPendingPhoto: async () => null };
}

export function createBrowserDocumentPicker(fileStore: FakeFileStore): DocumentPicker {
  async function copyDocument(file: File): Promise<PickedDocument> {
    return { uri: await writeTemporaryBlob(fileStore, file), fileName: file.name, sizeBytes: file.size };
  }

  return {
    async pickDocuments() {
      const files = await chooseFiles({ multiple: true });
      return Promise.all(files.map(copyDocument));
    },
  };
}
