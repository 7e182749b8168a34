import { Image } from 'expo-image';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { logBackgroundError } from '../../data/errors.ts';
import { userServicesAtom, useServices } from '../../data/services.ts';

/** Deletes cached photos and temporary files at sign-out, and at each launch without a user. */
export function useMediaCacheCleanup(): void {
  const { fileStore } = useServices().platform;
  const isSignedOut = useAtomValue(userServicesAtom) === null;

  useEffect(() => {
    if (!isSignedOut) return;
    Promise.all([Image.clearMemoryCache(), Image.clearDiskCache(), fileStore.deleteTemporaryFiles()]).catch(
      logBackgroundError,
    );
  }, [isSignedOut, fileStore]);
}
