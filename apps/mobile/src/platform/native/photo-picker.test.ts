import { beforeEach, expect, it, jest } from '@jest/globals';
import * as ExpoImagePicker from 'expo-image-picker';
import { createCachedFile } from '../../../test/native/cached-file.ts';
import { photoPicker } from './photo-picker.ts';

const mockContext = { renderAsync: jest.fn<() => Promise<object>>(), resize: jest.fn(), release: jest.fn() };
const saveImage = jest.fn(async () => ({ uri: createCachedFile('encoded.jpg').uri, width: 800, height: 600 }));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker');
const ImagePicker = jest.mocked(ExpoImagePicker);

beforeEach(() => {
  jest.clearAllMocks();
});

function mockPickedImage(overrides: Partial<ExpoImagePicker.ImagePickerAsset> = {}) {
  const pickedFile = createCachedFile('picked.heic');
  const asset = { uri: pickedFile.uri, type: 'image' as const, width: 800, height: 600, ...overrides };
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  ImagePicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  mockContext.renderAsync.mockResolvedValue({ ...asset, saveAsync: saveImage, release: jest.fn() });
  return pickedFile;
}

it.each(['takePhoto', 'choosePhoto', 'recoverPendingPhoto'] as const)(
  '%s returns the re-encoded file',
  async (methodName) => {
    mockPickedImage();

    expect(await photoPicker[methodName]()).toEqual({
      uri: 'file:///mock/cache/temporary/encoded.jpg',
      width: 800,
      height: 600,
    });
  },
);

it('encodes a HEIC photo as JPEG', async () => {
  mockPickedImage();

  await photoPicker.choosePhoto();

  expect(saveImage).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
});

it.each([
  [4032, 3024, [{ width: 2048 }]],
  [3024, 4032, [{ height: 2048 }]],
  [2048, 1000, []],
])('applies to a photo of %i by %i pixels the resizes %j', async (width, height, expectedSizes) => {
  mockPickedImage({ width, height });

  await photoPicker.choosePhoto();

  expect(mockContext.resize.mock.calls.flat()).toEqual(expectedSizes);
});

it('deletes the picked copy with its metadata', async () => {
  const pickedFile = mockPickedImage();

  await photoPicker.choosePhoto();

  expect(pickedFile.exists).toBe(false);
});

it('does not delete an asset of an unknown type, which is the original', async () => {
  const pickedFile = mockPickedImage({ type: null });

  await photoPicker.choosePhoto();

  expect(pickedFile.exists).toBe(true);
});

it('rejects a file that cannot be decoded', async () => {
  mockPickedImage();
  mockContext.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(photoPicker.choosePhoto()).rejects.toThrow('Could not load the image');
});

it('resolves to null when the user cancels', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.takePhoto()).toBeNull();
});

it('resolves to null when no photo is pending', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);

  expect(await photoPicker.recoverPendingPhoto()).toBeNull();
});

it('rejects a pending error result', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED_TO_WRITE_FILE', message: 'No space' });

  await expect(photoPicker.recoverPendingPhoto()).rejects.toThrow('ERR_FAILED_TO_WRITE_FILE');
});
