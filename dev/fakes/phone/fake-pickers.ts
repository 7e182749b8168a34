import type { DocumentPicker, PhotoPicker, PickedDocument, PickedPhoto } from '@streetglow/mobile/platform/files.ts';

export type FakePhotoPicker = PhotoPicker & {
  /** Sets the result of the next `takePhoto` or `choosePhoto`. Without one, the user cancels. */
  setNextPhoto(result: PickedPhoto | Error): void;
  /** Sets the result of the next `recoverPendingPhoto`. */
  setPendingPhoto(photo: PickedPhoto): void;
};

export type FakeDocumentPicker = DocumentPicker & {
  /** Sets the result of the next `pickDocuments`. Without one, the user cancels. */
  setNextDocuments(documents: PickedDocument[]): void;
};

export function createFakePhotoPicker(): FakePhotoPicker {
  let nextResult: PickedPhoto | Error | null = null;
  let pendingPhoto: PickedPhoto | null = null;

  async function takeNextPhoto(): Promise<PickedPhoto | null> {
    const result = nextResult;
    nextResult = null;
    if (result instanceof Error) throw result;
    return result;
  }

  return {
    takePhoto: takeNextPhoto,
    choosePhoto: takeNextPhoto,
    async recoverPendingPhoto() {
      const photo = pendingPhoto;
      pendingPhoto = null;
      return photo;
    },
    setNextPhoto(result) {
      nextResult = result;
    },
    setPendingPhoto(photo) {
      pendingPhoto = photo;
    },
  };
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  let nextDocuments: PickedDocument[] = [];
  return {
    pickDocuments: async () => nextDocuments.splice(0),
    setNextDocuments(documents) {
      nextDocuments = [...documents];
    },
  };
}
