import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import type { DocumentPicker, PickedDocument } from '../files.ts';
import { moveToTemporaryDirectory } from './file-store.ts';

async function convertAsset(asset: DocumentPickerAsset): Promise<PickedDocument> {
  return { uri: await moveToTemporaryDirectory(asset.uri), fileName: asset.name, sizeBytes: asset.size ?? null };
}

export const documentPicker: DocumentPicker = {
  async pickDocuments() {
    // Neither system has a MIME type for FIT or TCX, so a narrower filter would disable those files.
    const result = await getDocumentAsync({ type: '*/*', multiple: true, copyToCacheDirectory: true });
    return result.canceled ? [] : Promise.all(result.assets.map(convertAsset));
  },
};
