import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker, PickedPhoto } from '../files.ts';
import { moveToTemporaryDirectory } from './file-store.ts';

const MAX_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1, exif: false };

/** The manipulator applies the EXIF orientation and writes pixels only, which removes the GPS position. */
async function encodeJpeg(sourceUri: string): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker's own dimensions can be 0, so the size comes from the decoded image.
  const decodedImage = await context.renderAsync();
  if (Math.max(decodedImage.width, decodedImage.height) > MAX_SIDE_PIXELS) {
    const isLandscape = decodedImage.width > decodedImage.height;
    context.resize(isLandscape ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const resizedImage = await context.renderAsync();
  const { uri, width, height } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo holds tens of megabytes of native memory until it is released or garbage-collected.
  for (const nativeObject of [resizedImage, decodedImage, context]) nativeObject.release();
  return { uri: await moveToTemporaryDirectory(uri), width, height };
}

async function convertPickerResult(result: ImagePicker.ImagePickerResult): Promise<PickedPhoto | null> {
  const asset = result.assets?.[0];
  if (!asset) return null;
  try {
    return await encodeJpeg(asset.uri);
  } finally {
    // An image is a cached copy that still has its metadata. For an unknown type, Android returns the original's URI.
    if (asset.type === 'image') new File(asset.uri).delete();
  }
}

export const photoPicker: PhotoPicker = {
  takePhoto: async () => convertPickerResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),
  choosePhoto: async () => convertPickerResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
  async recoverPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    if (!result) return null;
    if ('code' in result) throw new Error(`The pending photo failed with ${result.code}: ${result.message}`);
    return convertPickerResult(result);
  },
};
