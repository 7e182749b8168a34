import type { MediaSize } from '@streetglow/api/contracts/media';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useServices } from '../../data/services.ts';
import { useMediaSource } from '../media/use-media-source.ts';
import type { Pin } from './pins.ts';

/** Returns the source of a post's photo: its file on this phone until it is uploaded. */
export function usePhotoSource(
  { photoKey, draft }: Pick<Pin, 'photoKey' | 'draft'>,
  size: MediaSize,
): ImageSource | null {
  const { fileStore } = useServices().platform;
  const fileName = draft?.photoFileName;
  const localSource = useMemo(() => (fileName ? { uri: fileStore.getFileUri(fileName) } : null), [fileStore, fileName]);
  const remoteSource = useMediaSource(photoKey, size);
  return localSource ?? remoteSource;
}
